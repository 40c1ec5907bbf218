import type { ProblemCode } from '@faaji/contract/problems';

/** A refusal by the server, or `no_answer`. The message is fit to show. */
export class ApiError extends Error {
  readonly code: ProblemCode | 'no_answer';

  constructor(code: ApiError['code'], detail: string) {
    super(detail);
    this.code = code;
  }
}

export const hasCode = (error: unknown, ...codes: ApiError['code'][]): boolean =>
  error instanceof ApiError && codes.includes(error.code);

/** After one of these, the request may or may not have taken effect. */
export const isUncertain = (error: unknown): boolean =>
  hasCode(error, 'no_answer', 'unavailable', 'server_error');
