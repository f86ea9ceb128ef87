import type { PickedFile } from '../../services/soundFiles';
import { selectIsUnlocked } from '../entitlement/entitlementSlice';
import type { AppThunk } from '../store';
import type { ImportedTrack } from './catalog';
import { MAX_IMPORT_COUNT, storePickedFile, type FileRefusal } from './importedLibrary';
import { importedSoundsRecord } from './soundRecords';
import {
  importActivityChanged,
  importedTracksChanged,
  selectImportedTracks,
  selectIsImporting,
} from './soundsSlice';
import { createUniqueTitle, normalizeTitle } from './trackTitle';

export type ImportResult = 'imported' | 'cancelled' | 'locked' | 'limitReached' | FileRefusal;
type RenameResult = 'renamed' | 'emptyTitle' | 'storageFull';

/** Changes the list only if the record was written. */
function saveImportedTracks(tracks: ImportedTrack[]): AppThunk<boolean> {
  return (dispatch, _getState, { services }) => {
    const isSaved = importedSoundsRecord.save(services.storage, { tracks });
    if (isSaved) dispatch(importedTracksChanged(tracks));
    return isSaved;
  };
}

function importPickedFile(pickedFile: PickedFile): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState, { services }) => {
    const storedFile = await storePickedFile(services, pickedFile);
    if (typeof storedFile === 'string') return storedFile;

    const tracks = selectImportedTracks(getState());
    const title = createUniqueTitle(
      pickedFile.name,
      tracks.map((track) => track.title),
    );
    const addedAt = new Date(services.clock.getWallTimeMs()).toISOString();
    if (dispatch(saveImportedTracks([{ ...storedFile, title, addedAt }, ...tracks]))) return 'imported';
    services.soundFiles.removeFile(storedFile.relativePath);
    return 'storageFull';
  };
}

/** Opens the system picker and adds the chosen file at the top of the list. Never rejects. */
export function importSound(): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState, { services }) => {
    if (!selectIsUnlocked(getState())) return 'locked';
    if (selectIsImporting(getState())) return 'cancelled';
    if (selectImportedTracks(getState()).length >= MAX_IMPORT_COUNT) return 'limitReached';

    dispatch(importActivityChanged(true));
    try {
      const pickedFile = await services.soundFiles.pickFile();
      if (pickedFile === null) return 'cancelled';
      return await dispatch(importPickedFile(pickedFile)).finally(() => pickedFile.release());
    } catch {
      return 'unreadable';
    } finally {
      dispatch(importActivityChanged(false));
    }
  };
}

export function renameImportedTrack(trackId: string, text: string): AppThunk<RenameResult> {
  return (dispatch, getState) => {
    const title = normalizeTitle(text);
    if (title === '') return 'emptyTitle';
    const tracks = selectImportedTracks(getState()).map((track) =>
      track.id === trackId ? { ...track, title } : track,
    );
    return dispatch(saveImportedTracks(tracks)) ? 'renamed' : 'storageFull';
  };
}

/** Stops the track if it is playing. Returns false, and keeps the track, if its file cannot be removed. */
export function deleteImportedTrack({ id, relativePath }: ImportedTrack): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    try {
      services.soundFiles.removeFile(relativePath);
    } catch {
      return false;
    }
    const tracks = selectImportedTracks(getState()).filter((track) => track.id !== id);
    dispatch(importedTracksChanged(tracks));
    // If this write fails, the next launch drops the entry because its file is missing.
    importedSoundsRecord.save(services.storage, { tracks });
    return true;
  };
}
