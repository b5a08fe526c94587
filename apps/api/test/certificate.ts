import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';

const IP_ADDRESS = 7;

/** A self-signed certificate for 127.0.0.1, in a folder of its own. */
export async function makeCertificate() {
  const { cert, private: key } = await generate(
    [{ name: 'commonName', value: crypto.randomUUID() }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS, ip: '127.0.0.1' }] }],
    },
  );
  const folder = await mkdtemp(join(tmpdir(), 'fleet-'));
  const certFile = join(folder, 'cert.pem');
  const keyFile = join(folder, 'key.pem');
  await writeFile(certFile, cert);
  await writeFile(keyFile, key);
  return { cert, key, certFile, keyFile, remove: () => rm(folder, { recursive: true }) };
}
