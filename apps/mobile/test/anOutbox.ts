/** `files` are those on the phone now. `shared` are the copies that the share sheet was given. */
export function anOutbox() {
  const outbox = {
    files: new Map<string, Uint8Array[]>(),
    shared: [],
    /** True acts like Android, where the chosen app reads the file after the sheet has closed. */
    isReadLater: false,
    async create(name) {
      outbox.files.set(name, []);
      return {
        append: async (bytes) => void outbox.files.get(name).push(bytes),
        async share(type) {
          outbox.shared.push({ name, type, bytes: Buffer.concat(outbox.files.get(name)) });
          return { mayStillBeRead: outbox.isReadLater };
        },
      };
    },
    empty: async () => outbox.files.clear(),
  };
  return outbox;
}
