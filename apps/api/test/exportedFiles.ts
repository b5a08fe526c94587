import { inflateRawSync } from 'node:zlib';
import { exportPageSchema } from '@fleet/domain';

/** Follows a user's export to its last page. */
export async function exportedFiles(phone: { read(path: string): Promise<unknown> }) {
  const files: { name: string; bytes: Buffer }[] = [];
  let query = '';
  do {
    const page = exportPageSchema.parse(await phone.read(`/me/export${query}`));
    for (const { name, deflatedBase64 } of page.files) {
      files.push({ name, bytes: inflateRawSync(Buffer.from(deflatedBase64, 'base64')) });
    }
    query = page.next ? `?page=${page.next}` : '';
  } while (query);
  return files;
}
