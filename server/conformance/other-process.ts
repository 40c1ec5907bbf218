import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { join } from 'node:path';
import type { Gateway } from '../src/ports.ts';
import { relay } from '../src/production/gateway-module.ts';

type Result = PromiseSettledResult<unknown>;

/** The module as a second server has it: in another process, so that the two share no memory. */
export async function inOtherProcess(module: string): Promise<Gateway> {
  const child = fork(join(import.meta.dirname, 'answer-calls.ts'), [module], { serialization: 'advanced' });
  // It has printed why.
  child.on('exit', () => process.exit(1));
  await once(child, 'message');

  const results = new EventEmitter<Record<string, [Result]>>();
  child.on('message', ([id, result]: [string, Result]) => results.emit(id, result));
  return relay(async (call) => {
    const id = randomUUID();
    child.send([id, call]);
    const result = await new Promise<Result>((heard) => results.once(id, heard));
    if (result.status === 'rejected') throw result.reason;
    return result.value;
  });
}
