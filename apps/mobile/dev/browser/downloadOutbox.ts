import type { Outbox } from '../../src/services';

/** Downloads a file in place of sharing it. */
export const downloadOutbox: Outbox = {
  async create(name) {
    const pieces: BlobPart[] = [];
    return {
      async append(bytes) {
        pieces.push(new Uint8Array(bytes));
      },
      async share(type) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(pieces, { type }));
        link.download = name;
        link.click();
        URL.revokeObjectURL(link.href);
        return { mayStillBeRead: false };
      },
    };
  },
  empty: async () => {},
};
