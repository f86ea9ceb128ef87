/** A file that the user chose in the system picker. None of it has been read yet. */
export interface PickedFile {
  name: string;
  /** Null when the file's provider does not report it. */
  sizeBytes: number | null;
  /** Streams the file to `relativePath`. After a rejection a partial file may remain. */
  copyTo(relativePath: string): Promise<void>;
  /** Deletes the picker's temporary copy, if the OS made one. The user's file is never changed. */
  release(): void;
}

/**
 * The imported sounds' directory, which is inside the document directory and excluded from backup.
 * Paths are relative to it, because iOS moves the document directory on update. Every method throws when
 * the file system fails.
 */
export interface SoundFileService {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  getAvailableBytes(): number;
  listFiles(): string[];
  getSizeBytes(relativePath: string): number;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes(relativePath: string, offset: number, byteCount: number): Uint8Array;
  /** Atomic. */
  renameFile(relativePath: string, newRelativePath: string): void;
  /** Has no effect when the file does not exist. */
  removeFile(relativePath: string): void;
}
