import type { SoundFileService } from '../../src/services/soundFiles';

/** The start of an MPEG-1 Layer III frame. */
const MP3_HEADER = Uint8Array.of(0xff, 0xfb, 0x90, 0x00);

export interface FakePickedFile {
  name: string;
  /** The size that the picker reports. Defaults to the content's length. */
  sizeBytes?: number | null;
  /** Defaults to an MP3 header. */
  readContent?(): Promise<Uint8Array>;
}

export interface FakeSoundFiles extends SoundFileService {
  /** The stored files, by relative path. */
  files: Map<string, Uint8Array>;
  /** Sets what the next `pickFile` call picks. Without it the user cancels. */
  setNextPick(file: FakePickedFile): void;
  /** A copy that exceeds the capacity leaves a partial file and rejects. */
  setCapacityBytes(capacityBytes: number): void;
}

/** An in-memory sound directory. `showPicker` runs when no pick was set with `setNextPick`. */
export function createFakeSoundFiles(
  showPicker: () => Promise<FakePickedFile | null> = async () => null,
): FakeSoundFiles {
  const files = new Map<string, Uint8Array>();
  let nextPick: FakePickedFile | null = null;
  let totalCapacityBytes = 2 ** 32;

  function getAvailableBytes() {
    return [...files.values()].reduce((byteCount, file) => byteCount - file.length, totalCapacityBytes);
  }

  function getContent(relativePath: string) {
    const content = files.get(relativePath);
    if (content === undefined) throw new Error(`relativePath ${relativePath} does not exist`);
    return content;
  }

  return {
    async pickFile() {
      const pick = nextPick ?? (await showPicker());
      nextPick = null;
      if (pick === null) return null;
      const { name, readContent = async () => MP3_HEADER } = pick;
      return {
        name,
        sizeBytes: pick.sizeBytes === undefined ? (await readContent()).length : pick.sizeBytes,
        async copyTo(relativePath) {
          const content = await readContent();
          const availableBytes = getAvailableBytes();
          files.set(relativePath, content.subarray(0, availableBytes));
          if (content.length > availableBytes) throw new Error(`no space left for ${relativePath}`);
        },
        release() {},
      };
    },
    getAvailableBytes,
    listFiles: () => [...files.keys()],
    getSizeBytes: (relativePath) => getContent(relativePath).length,
    readBytes: (relativePath, offset, byteCount) =>
      getContent(relativePath).slice(offset, offset + byteCount),
    renameFile(relativePath, newRelativePath) {
      files.set(newRelativePath, getContent(relativePath));
      files.delete(relativePath);
    },
    removeFile: (relativePath) => void files.delete(relativePath),
    files,
    setNextPick(file) {
      nextPick = file;
    },
    setCapacityBytes(capacityBytes) {
      totalCapacityBytes = capacityBytes;
    },
  };
}
