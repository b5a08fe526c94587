import { z } from 'zod';

/** A file as a ZIP archive holds it, so that the phone need not compress anything. */
const exportedFileSchema = z.object({
  name: z.string(),
  /** Of the file before compression. */
  size: z.int(),
  crc32: z.int(),
  deflatedBase64: z.string(),
});
export type ExportedFile = z.infer<typeof exportedFileSchema>;

export const exportPageSchema = z.object({
  files: z.array(exportedFileSchema),
  /** On the first page: how many files all the pages hold, unless trips change meanwhile. */
  fileCount: z.int().optional(),
  /** Opaque. Send it as `page` to get the next page. Null on the last. */
  next: z.string().nullable(),
});
export type ExportPage = z.infer<typeof exportPageSchema>;
