import { Directory, File, Paths } from 'expo-file-system';

import { BACKUP_EXCLUDED_DIRECTORY_NAME } from '../../modules/backup-exclusion';
import type { StorageService } from '../services/storage';

const RECORD_DIRECTORY_NAME = 'records';
/** The records that a device backup may contain. Every other record is excluded from it. */
const BACKED_UP_RECORD_NAMES = ['settings', 'trial', 'purchase'];

/**
 * expo-file-system has no atomic replacement: `write` truncates, and an overwriting move deletes the
 * destination before it renames. A write therefore takes three names, and each rename is atomic:
 * `partial` (never read), then `next` (complete, and newer than `current`), then `current`.
 */
function getRecordFiles(name: string) {
  const directory = BACKED_UP_RECORD_NAMES.includes(name)
    ? new Directory(Paths.document, RECORD_DIRECTORY_NAME)
    : new Directory(Paths.document, BACKUP_EXCLUDED_DIRECTORY_NAME, RECORD_DIRECTORY_NAME);

  return {
    directory,
    partial: new File(directory, `${name}.partial`),
    next: new File(directory, `${name}.next`),
    current: new File(directory, `${name}.json`),
  };
}

function moveFile(source: File, destination: File): void {
  // A move changes the `uri` of the object that it is called on.
  new File(source.uri).moveSync(destination, { overwrite: true });
}

export function createStorageService(): StorageService {
  return {
    readText(name) {
      const { next, current } = getRecordFiles(name);
      return [next, current].find((file) => file.exists)?.textSync() ?? null;
    },

    writeText(name, text) {
      const { directory, partial, next, current } = getRecordFiles(name);
      directory.create({ intermediates: true, idempotent: true });
      // After an interrupted write, `next` may be the only complete copy.
      if (next.exists) moveFile(next, current);

      partial.write(text);
      moveFile(partial, next);
      moveFile(next, current);
    },

    remove(name) {
      const { partial, next, current } = getRecordFiles(name);
      // `next` is deleted last, so that an interrupted removal cannot expose an older text.
      for (const file of [partial, current, next]) {
        if (file.exists) file.delete();
      }
    },
  };
}
