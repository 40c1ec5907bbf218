import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makeCertificate } from '../support/certificate.ts';

/** Makes nginx's certificate before the tests' process starts, which is when Node reads whom to trust. */
export default async function trustCertificate() {
  const directory = await mkdtemp(join(tmpdir(), 'faaji-tls-'));
  const { key, cert } = await makeCertificate();
  process.env.NODE_EXTRA_CA_CERTS = join(directory, 'fullchain.pem');
  await writeFile(process.env.NODE_EXTRA_CA_CERTS, cert);
  await writeFile(join(directory, 'privkey.pem'), key);
  return () => rm(directory, { recursive: true });
}
