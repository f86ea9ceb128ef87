/** Controls the in-memory native module that expo-file-system ships and jest-expo installs. */

interface NativeFile {
  uri: string;
  exists: boolean;
  write(content: string | Uint8Array): void;
  delete(): void;
  moveSync(destination: NativeFile, options?: { overwrite?: boolean }): void;
}

const nativeModule = jest.requireActual<{
  __resetMockFileSystem(): void;
  FileSystemFile: { prototype: NativeFile };
}>('../../../node_modules/expo-file-system/mocks/FileSystem');

export function resetFileSystem(): void {
  nativeModule.__resetMockFileSystem();
}

/**
 * Runs `operation` and stops it after `stepCount` file system steps, as a kill would. As on both
 * platforms, a write truncates first and an overwriting move deletes its destination first.
 * Returns whether `operation` ran to its end.
 */
export function runUntilKilled(stepCount: number, operation: () => void): boolean {
  const { prototype } = nativeModule.FileSystemFile;
  const { write, delete: deleteFile, moveSync } = prototype;
  const killError = new Error(`killed after stepCount ${stepCount}`);
  let remainingStepCount = stepCount;

  function runStep(step: () => void): void {
    if (remainingStepCount-- <= 0) throw killError;
    step();
  }

  prototype.write = function (content) {
    for (const length of [0, content.length / 2, content.length]) {
      runStep(() => write.call(this, content.slice(0, length)));
    }
  };
  prototype.delete = function () {
    runStep(() => deleteFile.call(this));
  };
  prototype.moveSync = function (destination, options) {
    if (options?.overwrite && destination.exists) destination.delete();
    runStep(() => moveSync.call(this, destination));
  };

  try {
    operation();
    return true;
  } catch (error) {
    if (error !== killError) throw error;
    return false;
  } finally {
    Object.assign(prototype, { write, delete: deleteFile, moveSync });
  }
}
