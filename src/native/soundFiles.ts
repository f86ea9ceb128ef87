import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile, SoundFileService } from '../services/soundFiles';
import { getSoundDirectory, getSoundFile } from './soundDirectory';

/** The generic type keeps audio files with a missing or unknown extension selectable. */
const PICKER_MIME_TYPES = ['audio/*', 'application/ogg', 'application/octet-stream'];

function deleteIfExists(file: File) {
  if (file.exists) file.delete();
}

async function pickFile(): Promise<PickedFile | null> {
  // With `copyToCacheDirectory` the library would copy the file before its size is known.
  const { assets } = await getDocumentAsync({ type: PICKER_MIME_TYPES, copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (asset === undefined) return null;

  const source = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: asset.size ?? null,
    async copyTo(relativePath) {
      getSoundDirectory().create({ intermediates: true, idempotent: true });
      await source.copy(getSoundFile(relativePath));
    },
    release() {
      // iOS picks a copy in the app's temporary directory. Android's URI names the user's own file.
      if (Platform.OS === 'ios') deleteIfExists(source);
    },
  };
}

export function createSoundFileService(): SoundFileService {
  return {
    pickFile,
    getAvailableBytes: () => Paths.availableDiskSpace,
    listFiles() {
      const directory = getSoundDirectory();
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    getSizeBytes: (relativePath) => getSoundFile(relativePath).size,
    readBytes(relativePath, offset, byteCount) {
      const handle = getSoundFile(relativePath).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    renameFile: (relativePath, newRelativePath) =>
      getSoundFile(relativePath).moveSync(getSoundFile(newRelativePath)),
    removeFile: (relativePath) => deleteIfExists(getSoundFile(relativePath)),
  };
}
