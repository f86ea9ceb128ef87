import { createFakeSoundFiles, type FakePickedFile, type FakeSoundFiles } from '../fakes/soundFiles';

function showFilePicker(): Promise<FakePickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (file === undefined) return resolve(null);
      const readContent = async () => new Uint8Array(await file.arrayBuffer());
      resolve({ name: file.name, sizeBytes: file.size, readContent });
    };
    input.click();
  });
}

/** Picks real files and keeps them in memory until the page reloads. */
export function createBrowserSoundFiles(): FakeSoundFiles {
  return createFakeSoundFiles(showFilePicker);
}
