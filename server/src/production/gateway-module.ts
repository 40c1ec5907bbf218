import { existsSync } from 'node:fs';
import { isAbsolute } from 'node:path';
import { pathToFileURL } from 'node:url';
import { SetupError } from '../platform/errors.ts';
import type { Gateway } from '../ports.ts';

const METHODS = Object.keys({
  charge: true,
  vend: true,
  status: true,
  lookUpAccount: true,
  lotteryDraws: true,
  startCardSetup: true,
  cardSetup: true,
} satisfies Record<keyof Gateway, true>);

function assertGateway(name: string, exported: unknown): asserts exported is Gateway {
  if (typeof exported !== 'object' || !exported) {
    throw new SetupError(`The default export of ${name} must be an object with ${METHODS.join(', ')}.`);
  }
  const missing = METHODS.filter((method) => typeof Reflect.get(exported, method) !== 'function');
  if (missing.length > 0) throw new SetupError(`The default export of ${name} lacks ${missing.join(', ')}.`);
}

async function importDefault(name: string, copy?: string): Promise<unknown> {
  const isPath = name.startsWith('.') || isAbsolute(name) || existsSync(name);
  const url = isPath ? pathToFileURL(name) : new URL(import.meta.resolve(name));
  if (copy) url.searchParams.set('copy', copy);
  return import(url.href).then((module: { default?: unknown }) => module.default);
}

/** Loads a file, from the working directory, or a package. Each `copy` of it has a memory of its own. */
export async function loadGateway(name: string, copy?: string): Promise<Gateway> {
  const exported = await importDefault(name, copy).catch((error: unknown) => {
    throw new SetupError(`${name} could not be loaded. ${String(error)}`);
  });
  assertGateway(name, exported);
  return exported;
}
