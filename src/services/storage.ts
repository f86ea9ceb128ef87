/** Small named text records on the device. Every method throws when the file system fails. */
export interface StorageService {
  readText(name: string): string | null;
  /** Atomic: after a kill or a full disk, `readText` returns the whole previous text or the whole new one. */
  writeText(name: string, text: string): void;
  remove(name: string): void;
}
