import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { SetupError } from '../src/platform/errors.ts';

const amountKobo = z.int().positive();
const card = z.object({ token: z.string(), amountKobo });
const order = z.object({ type: z.string(), target: z.string(), amountKobo });

const samples = z.object({
  payingCard: card,
  decliningCard: card,
  vends: z.array(order).min(1),
  failingVend: order,
  account: z.object({ billerCode: z.string(), known: z.string(), unknown: z.string() }),
});

/** What succeeds and what fails in a provider's sandbox. */
export type Samples = z.output<typeof samples>;

export async function readSamples(path: string): Promise<Samples> {
  try {
    return samples.parse(JSON.parse(await readFile(path, 'utf8')));
  } catch (error) {
    const fault = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new SetupError(`${path} must have the shape of server/conformance/samples.json.\n${fault}`);
  }
}
