import { plural } from '@faaji/contract/words';
import { SetupError } from '../src/platform/errors.ts';
import { runEntry } from '../src/platform/startup.ts';
import { loadGateway } from '../src/production/gateway-module.ts';
import { inOtherProcess } from './other-process.ts';
import { readSamples } from './samples.ts';
import { checkGateway } from './suite.ts';

// `.env` is left unread: it holds the live keys, and these checks spend money.
await runEntry(undefined, async () => {
  const [module, samplesPath] = process.argv.slice(2);
  if (!module || !samplesPath) {
    throw new SetupError(
      'Name a gateway module and its samples:\n  npm run conformance -- ./gateway.js ./samples.json',
    );
  }
  const samples = await readSamples(samplesPath);
  const [gateway, other] = [await loadGateway(module), await inOtherProcess(module)];

  let failures = 0;
  for await (const { name, fault } of checkGateway(gateway, other, samples)) {
    console.log(fault ? `FAIL  ${name}\n${fault.replace(/^/gm, '      ')}` : `ok    ${name}`);
    if (fault) failures++;
  }
  console.log(failures > 0 ? `\n${plural(failures, 'check')} failed.` : '\nEvery check passed.');
  process.exit(failures > 0 ? 1 : 0);
});
