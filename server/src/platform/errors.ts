import type { ProblemCode } from '@faaji/contract/problems';

/** A deliberate "no". Its message goes to the caller, and it rolls back the transaction it is thrown in. */
export class Refusal extends Error {
  readonly code: ProblemCode;
  readonly retryAfterMs: number | undefined;

  constructor(code: ProblemCode, detail: string, retryAfterMs?: number) {
    super(detail);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

/** For `executeTakeFirstOrThrow`. Someone else's row gets the same answer as a missing one. */
export const notFound = (thing: string) => (): Refusal =>
  new Refusal('not_found', `We can’t find that ${thing}.`);

/** Something the person starting the server must put right. The message says how. */
export class SetupError extends Error {}
