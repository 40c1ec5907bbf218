import { isUncertain } from '../../api/errors';

export function inSignInWords(error: unknown): never {
  throw isUncertain(error) ? new Error("Can't sign in, retry") : error;
}
