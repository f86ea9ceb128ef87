import { nanoid } from '@reduxjs/toolkit';

import type { Services } from '../../services/services';
import type { PickedFile, SoundFileService } from '../../services/soundFiles';
import { detectAudioExtension } from './audioFormat';
import type { ImportedTrack } from './catalog';
import { importedSoundsRecord } from './soundRecords';
import { createUniqueTitle } from './trackTitle';

export const MAX_IMPORT_COUNT = 20;
/** 30 MiB, so that a file of "30 MB" is accepted whether a file manager counts in MB or in MiB. */
export const MAX_IMPORT_BYTES = 30 * 1024 * 1024;
/** An import leaves this much storage free, so that the app's records can still be written. */
const RESERVED_BYTES = 1024 * 1024;
/** A file has this prefix until it is complete and playable. */
const PENDING_PREFIX = 'pending-';
/** An MP3 may start with arbitrary bytes, so it is the one supported format without a reliable signature. */
const FALLBACK_EXTENSION = 'mp3';

export type FileRefusal = 'empty' | 'tooLarge' | 'unplayable' | 'storageFull' | 'unreadable';
type StoredFile = Pick<ImportedTrack, 'id' | 'relativePath' | 'durationSec'>;

function removePendingFiles(soundFiles: SoundFileService) {
  for (const relativePath of soundFiles.listFiles()) {
    if (relativePath.startsWith(PENDING_PREFIX)) soundFiles.removeFile(relativePath);
  }
}

/**
 * Returns one track per complete file. A kill can separate a file from its record entry, and the record
 * can be damaged: an entry without a file is dropped, and a file without an entry gets a default title.
 */
export function loadImportedTracks({ soundFiles, storage }: Services): ImportedTrack[] {
  const recordedTracks = importedSoundsRecord.load(storage)?.tracks ?? [];
  let relativePaths: string[];
  try {
    removePendingFiles(soundFiles);
    relativePaths = soundFiles.listFiles();
  } catch {
    // An unreadable directory must not stop the monitor from launching. Playback reports a missing file.
    return recordedTracks;
  }

  const tracks = recordedTracks.filter((track) => relativePaths.includes(track.relativePath));
  for (const relativePath of relativePaths) {
    if (tracks.some((track) => track.relativePath === relativePath)) continue;
    const title = createUniqueTitle(
      '',
      tracks.map((track) => track.title),
    );
    tracks.push({ id: relativePath, title, relativePath, durationSec: null, addedAt: null });
  }
  return tracks;
}

async function copyAndProbeFile(
  { soundFiles, soundPlayer }: Services,
  pickedFile: PickedFile,
): Promise<StoredFile | FileRefusal> {
  const id = `imported-${nanoid()}`;
  const copyPath = PENDING_PREFIX + id;
  await pickedFile.copyTo(copyPath);

  // The size that the provider reported may be missing or wrong.
  const sizeBytes = soundFiles.getSizeBytes(copyPath);
  if (sizeBytes === 0) return 'empty';
  if (sizeBytes > MAX_IMPORT_BYTES) return 'tooLarge';

  const extension = detectAudioExtension((offset, byteCount) =>
    soundFiles.readBytes(copyPath, offset, byteCount),
  );
  const relativePath = `${id}.${extension ?? FALLBACK_EXTENSION}`;
  soundFiles.renameFile(copyPath, PENDING_PREFIX + relativePath);

  const info = await soundPlayer.probeFile(PENDING_PREFIX + relativePath);
  // Android's player also loads still images. They have neither an audio signature nor a duration.
  if (info === null || (extension === null && info.durationSec === null)) return 'unplayable';

  soundFiles.renameFile(PENDING_PREFIX + relativePath, relativePath);
  return { id, relativePath, durationSec: info.durationSec };
}

/** Copies a playable file into app storage. After a refusal nothing of it remains. */
export async function storePickedFile(
  services: Services,
  pickedFile: PickedFile,
): Promise<StoredFile | FileRefusal> {
  const { soundFiles } = services;
  const sizeBytes = pickedFile.sizeBytes ?? 0;
  if (sizeBytes > MAX_IMPORT_BYTES) return 'tooLarge';
  if (soundFiles.getAvailableBytes() < sizeBytes + RESERVED_BYTES) return 'storageFull';
  try {
    return await copyAndProbeFile(services, pickedFile);
  } catch {
    // The partial copy still occupies storage here.
    return soundFiles.getAvailableBytes() < RESERVED_BYTES ? 'storageFull' : 'unreadable';
  } finally {
    removePendingFiles(soundFiles);
  }
}
