import { existsSync } from 'node:fs';
import { isAbsolute } from 'node:path';
import { pathToFileURL } from 'node:url';
import { SetupError } from '../platform/errors.ts';
import type { Gateway } from '../ports.ts';

const METHODS = Object.values({
  charge: 'charge',
  vend: 'vend',
  status: 'status',
  lookUpAccount: 'lookUpAccount',
  lotteryDraws: 'lotteryDraws',
  startCardSetup: 'startCardSetup',
  cardSetup: 'cardSetup',
} satisfies { [Method in keyof Gateway]: Method });

export interface GatewayCall {
  method: keyof Gateway;
  values: unknown[];
}

function assertGateway(what: string, thing: unknown): asserts thing is Gateway {
  if (typeof thing !== 'object' || !thing) {
    throw new SetupError(`${what} must be an object with ${METHODS.join(', ')}.`);
  }
  const missing = METHODS.filter((method) => typeof Reflect.get(thing, method) !== 'function');
  if (missing.length > 0) throw new SetupError(`${what} lacks ${missing.join(', ')}.`);
}

/** Loads a file, from the working directory, or a package. */
export async function loadGateway(name: string): Promise<Gateway> {
  const isPath = name.startsWith('.') || isAbsolute(name) || existsSync(name);
  const exported = await import(isPath ? pathToFileURL(name).href : name).then(
    (module: { default?: unknown }) => module.default,
    (error: unknown) => {
      throw new SetupError(`${name} could not be loaded. ${String(error)}`);
    },
  );
  assertGateway(`The default export of ${name}`, exported);
  return exported;
}

/** A gateway that hands each of its calls to `pass`. */
export function relay(pass: (call: GatewayCall) => Promise<unknown>): Gateway {
  const gateway = Object.fromEntries(
    METHODS.map((method) => [method, (...values: unknown[]) => pass({ method, values })]),
  );
  assertGateway('A relay', gateway);
  return gateway;
}

export async function makeCall(gateway: Gateway, { method, values }: GatewayCall): Promise<unknown> {
  try {
    return await Reflect.apply(gateway[method], gateway, values);
  } catch (error) {
    // The log would print any other object whole, and a provider's reply can hold tokens.
    throw error instanceof Error
      ? error
      : new Error(`The gateway’s ${method} threw something that is no Error`);
  }
}
