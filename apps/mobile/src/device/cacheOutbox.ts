import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { Outbox } from '../services';

/** The cache is private to the app, is never backed up, and is served by the share library. */
const FOLDER = `${Dirs.CacheDir}/outbox`;

export const cacheOutbox: Outbox = {
  async create(name) {
    const path = `${FOLDER}/${name}`;
    if (!(await FileSystem.exists(FOLDER))) await FileSystem.mkdir(FOLDER);
    await FileSystem.writeFile(path, '');
    return {
      append: (bytes) => FileSystem.appendFile(path, fromByteArray(bytes), 'base64'),
      async share(type) {
        await Share.open({ url: `file://${path}`, type, failOnCancel: false });
        // Android says neither whether the chosen app took the file, nor when it has read it.
        return { mayStillBeRead: Platform.OS === 'android' };
      },
    };
  },

  async empty() {
    if (await FileSystem.exists(FOLDER)) await FileSystem.unlink(FOLDER);
  },
};
