import type { StorageService } from '../../src/services/storage';

interface MemoryStorage extends StorageService {
  /** The stored text by record name. */
  entries: Map<string, string>;
  /** While true, `writeText` throws and changes nothing. */
  setDiskFull(isFull: boolean): void;
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));
  let isDiskFull = false;

  return {
    entries,
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    readText: (name) => entries.get(name) ?? null,
    writeText(name, text) {
      if (isDiskFull) throw new Error(`cannot write record ${name}: the disk is full`);
      entries.set(name, text);
    },
    remove: (name) => void entries.delete(name),
  };
}
