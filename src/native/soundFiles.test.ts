import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { documentPickerBridge } from '../../test/native/bridges/documentPicker';
import { resetFileSystem } from '../../test/native/bridges/fileSystem';
import { createSoundFileService } from './soundFiles';

const CONTENT = Uint8Array.of(10, 11, 12, 13, 14);
const service = createSoundFileService();

/** Picks a file whose URI is percent-encoded, as both pickers return it. */
async function pickSourceFile(name = 'Lullaby.mp3', size: number | null = CONTENT.length) {
  const source = new File(`file:///mock/cache/${encodeURIComponent(name)}`);
  source.write(CONTENT);
  documentPickerBridge.getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: `file:///mock/cache/${encodeURIComponent(name)}`, name, size, mimeType: null }],
  });
  return { source, pickedFile: (await service.pickFile())! };
}

async function storeFile(relativePath: string) {
  await (await pickSourceFile()).pickedFile.copyTo(relativePath);
}

beforeEach(resetFileSystem);

test('resolves with null when the picker is cancelled', async () => {
  expect(await service.pickFile()).toBeNull();
});

test('asks the picker for audio and generic files, without a copy', async () => {
  await service.pickFile();

  expect(documentPickerBridge.getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      type: expect.arrayContaining(['audio/*', 'application/octet-stream']),
      copyToCacheDirectory: false,
    }),
  );
});

test.each([5, null])('reports a size of %p before copying anything', async (size) => {
  const { pickedFile } = await pickSourceFile('Lullaby.mp3', size);

  expect([pickedFile.sizeBytes, service.listFiles()]).toEqual([size, []]);
});

test.each(['two words.mp3', 'track #1.MP3', '100%.wav', '%20.wav', 'what?.aac', 'Bébé 🌙', 'x'.repeat(200)])(
  'copies a file named %p',
  async (name) => {
    const { pickedFile } = await pickSourceFile(name);

    await pickedFile.copyTo('copy');

    expect([pickedFile.name, service.readBytes('copy', 0, 99)]).toEqual([name, CONTENT]);
  },
);

test('stores files in the directory that backups exclude', async () => {
  await storeFile('copy');

  expect(new File(new Directory(Paths.document, 'no-backup', 'sounds'), 'copy').exists).toBe(true);
});

test("deletes the iOS picker's temporary copy and never the user's file on Android", async () => {
  const { source, pickedFile } = await pickSourceFile();

  pickedFile.release();

  expect(source.exists).toBe(Platform.OS === 'android');
});

test('reads a byte range', async () => {
  await storeFile('copy');

  expect(service.readBytes('copy', 2, 2)).toEqual(Uint8Array.of(12, 13));
});

test('renames a file', async () => {
  await storeFile('copy');

  service.renameFile('copy', 'sound.mp3');

  expect([service.listFiles(), service.getSizeBytes('sound.mp3')]).toEqual([['sound.mp3'], CONTENT.length]);
});

test('removes a file', async () => {
  await storeFile('copy');

  service.removeFile('copy');

  expect(service.listFiles()).toEqual([]);
});

test('ignores the removal of a missing file', () => {
  expect(() => service.removeFile('copy')).not.toThrow();
});
