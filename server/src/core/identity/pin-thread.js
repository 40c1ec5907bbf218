// JavaScript, because a worker thread starts without the TypeScript loader.
import { hashSync, verifySync } from '@node-rs/argon2';

// The library's default algorithm is Argon2id.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** @param {{ pin: string, pepper: string }} task */
export const hash = ({ pin, pepper }) => hashSync(pin, { ...COST, secret: Buffer.from(pepper) });

/** @param {{ pinHash: string, pin: string, pepper: string }} task */
export const verify = ({ pinHash, pin, pepper }) => verifySync(pinHash, pin, { secret: Buffer.from(pepper) });
