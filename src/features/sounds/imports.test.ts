import { createTestNetwork } from '../../../test/support/devices';
import { launchApp } from '../../../test/support/sessions';
import { importFile, launchUnlockedApp } from '../../../test/support/sounds';
import { deleteImportedTrack, importSound, renameImportedTrack } from './importCommands';
import { MAX_IMPORT_BYTES } from './importedLibrary';
import { playTrack } from './playbackCommands';
import { selectImportedTracks, selectIsImporting, selectPlayback } from './soundsSlice';

const FLAC_CONTENT = new TextEncoder().encode('fLaC and audio frames');

function getTitles(app: Pick<ReturnType<typeof launchApp>, 'select'>): string[] {
  return app.select(selectImportedTracks).map(({ title }) => title);
}

async function launchAppWithImport() {
  const app = launchUnlockedApp();
  await importFile(app, { name: 'Lullaby.mp3' });
  return { ...app, track: app.select(selectImportedTracks)[0]! };
}

describe('import', () => {
  test('keeps the track across a relaunch', async () => {
    const app = await launchAppWithImport();

    expect(launchApp(app).select(selectImportedTracks)).toEqual([
      {
        ...app.track,
        title: 'Lullaby',
        durationSec: 90,
        relativePath: app.services.soundFiles.listFiles()[0],
      },
    ]);
  });

  test.each(['song.FLAC', 'song', 'song.mp3', '../song #1 100%.wav'])(
    'names the stored file by its content and not after %p',
    async (name) => {
      const app = launchUnlockedApp();

      await importFile(app, { name, readContent: async () => FLAC_CONTENT });

      expect(app.services.soundFiles.listFiles()).toEqual([expect.stringMatching(/^imported-[\w-]+\.flac$/)]);
    },
  );

  test('gives two files with one name distinct titles and paths', async () => {
    const app = await launchAppWithImport();

    await importFile(app, { name: 'Lullaby.mp3' });

    expect(getTitles(app)).toEqual(['Lullaby (2)', 'Lullaby']);
    expect(app.services.soundFiles.listFiles()).toHaveLength(2);
  });

  test('accepts a file of exactly MAX_IMPORT_BYTES that only the player recognizes', async () => {
    const readContent = async () => new Uint8Array(MAX_IMPORT_BYTES);

    expect(await importFile(launchUnlockedApp(), { name: 'a', readContent })).toBe('imported');
  });

  test('accepts a known format of unknown duration', async () => {
    const app = launchUnlockedApp();
    app.services.soundPlayer.setProbeResult({ durationSec: null });

    expect(await importFile(app, { name: 'a.mp3' })).toBe('imported');
  });

  test('is refused without the unlock', async () => {
    const app = launchApp(createTestNetwork().addDevice());

    expect(await importFile(app, { name: 'a.mp3' })).toBe('locked');
  });

  test('refuses an oversized file without reading it', async () => {
    const readContent = jest.fn();

    const result = await importFile(launchUnlockedApp(), {
      name: 'a.wav',
      sizeBytes: MAX_IMPORT_BYTES + 1,
      readContent,
    });

    expect([result, readContent.mock.calls]).toEqual(['tooLarge', []]);
  });

  test('opens one picker for two simultaneous requests', async () => {
    const app = launchUnlockedApp();
    const pickFile = jest.spyOn(app.services.soundFiles, 'pickFile');

    await Promise.all([app.dispatch(importSound()), app.dispatch(importSound())]);

    expect(pickFile).toHaveBeenCalledTimes(1);
  });
});

describe('a failed import', () => {
  type App = Awaited<ReturnType<typeof launchAppWithImport>>;

  function importContent(app: App, content: Uint8Array, sizeBytes?: null) {
    return importFile(app, { name: 'a.mp3', sizeBytes, readContent: async () => content });
  }

  const cases: Record<string, [expectedResult: string, runImport: (app: App) => Promise<string>]> = {
    'a cancelled picker': ['cancelled', (app) => app.dispatch(importSound())],
    'a picker error': [
      'unreadable',
      (app) => {
        jest.spyOn(app.services.soundFiles, 'pickFile').mockRejectedValue(new Error('provider died'));
        return app.dispatch(importSound());
      },
    ],
    'a read error': [
      'unreadable',
      (app) =>
        importFile(app, {
          name: 'a.mp3',
          sizeBytes: 9,
          readContent: () => Promise.reject(new Error('offline')),
        }),
    ],
    'an empty file': ['empty', (app) => importContent(app, new Uint8Array(0))],
    'an oversized file of unreported size': [
      'tooLarge',
      (app) => importContent(app, new Uint8Array(MAX_IMPORT_BYTES + 1), null),
    ],
    'a file that the player rejects': [
      'unplayable',
      (app) => {
        app.services.soundPlayer.setProbeResult(null);
        return importContent(app, FLAC_CONTENT);
      },
    ],
    'an image that the player loads': [
      'unplayable',
      (app) => {
        app.services.soundPlayer.setProbeResult({ durationSec: null });
        return importContent(app, Uint8Array.of(0xff, 0xd8, 0xff, 0xe0));
      },
    ],
    'too little storage': [
      'storageFull',
      (app) => {
        app.services.soundFiles.setCapacityBytes(2_000_000);
        return importContent(app, new Uint8Array(3_000_000));
      },
    ],
    'storage that fills during the copy': [
      'storageFull',
      (app) => {
        app.services.soundFiles.setCapacityBytes(2_000_000);
        return importContent(app, new Uint8Array(3_000_000), null);
      },
    ],
    'a failed record write': [
      'storageFull',
      (app) => {
        app.services.storage.setDiskFull(true);
        return importContent(app, FLAC_CONTENT);
      },
    ],
  };

  test.each(Object.keys(cases))('names the cause and changes nothing after %s', async (name) => {
    const [expectedResult, runImport] = cases[name]!;
    const app = await launchAppWithImport();

    expect(await runImport(app)).toBe(expectedResult);

    expect(app.services.soundFiles.listFiles()).toEqual([app.track.relativePath]);
    expect([app.select(selectImportedTracks), app.select(selectIsImporting)]).toEqual([[app.track], false]);
  });
});

describe('launch', () => {
  test('removes the copy of an import that a kill interrupted', async () => {
    const app = launchUnlockedApp();
    jest.spyOn(app.services.soundPlayer, 'probeFile').mockReturnValue(new Promise(() => {}));
    void importFile(app, { name: 'a.mp3' });
    await app.advanceTime(0);
    expect(app.services.soundFiles.listFiles()).toHaveLength(1);

    launchApp(app);

    expect(app.services.soundFiles.listFiles()).toEqual([]);
  });

  test('recovers every file when the record is corrupt', async () => {
    const app = await launchAppWithImport();
    await importFile(app, { name: 'Second.mp3' });

    app.services.storage.writeText('importedSounds', '{"version":1,"val');

    expect(getTitles(launchApp(app))).toEqual(['My sound', 'My sound (2)']);
  });

  test('drops a track whose file is missing', async () => {
    const app = await launchAppWithImport();

    app.services.soundFiles.files.clear();

    expect(getTitles(launchApp(app))).toEqual([]);
  });

  test('keeps the recorded tracks when the directory is unreadable', async () => {
    const app = await launchAppWithImport();

    jest.spyOn(app.services.soundFiles, 'listFiles').mockImplementation(() => {
      throw new Error('permission denied');
    });

    expect(getTitles(launchApp(app))).toEqual(['Lullaby']);
  });
});

describe('rename', () => {
  test('stores the trimmed title', async () => {
    const app = await launchAppWithImport();

    app.dispatch(renameImportedTrack(app.track.id, '  <b>Nana</b> 🌙 '));

    expect(getTitles(launchApp(app))).toEqual(['<b>Nana</b> 🌙']);
  });

  test('keeps the title when the record cannot be written', async () => {
    const app = await launchAppWithImport();
    app.services.storage.setDiskFull(true);

    const result = app.dispatch(renameImportedTrack(app.track.id, 'Nana'));

    expect([result, getTitles(app)]).toEqual(['storageFull', ['Lullaby']]);
  });
});

describe('delete', () => {
  test('stops the deleted track', async () => {
    const app = await launchAppWithImport();
    app.dispatch(playTrack({ trackId: app.track.id, isUnlocked: true }));

    app.dispatch(deleteImportedTrack(app.track));

    expect(app.select(selectPlayback)).toMatchObject({ trackId: null, isPlaying: false });
    expect(app.services.soundPlayer.status.getValue()).toBe('stopped');
  });

  test('does not stop another track', async () => {
    const app = await launchAppWithImport();
    app.dispatch(playTrack({ trackId: 'rain', isUnlocked: true }));

    app.dispatch(deleteImportedTrack(app.track));

    expect(app.select(selectPlayback).isPlaying).toBe(true);
  });

  test('frees storage even when the record cannot be written', async () => {
    const app = await launchAppWithImport();
    app.services.storage.setDiskFull(true);

    app.dispatch(deleteImportedTrack(app.track));

    expect([app.services.soundFiles.listFiles(), getTitles(launchApp(app))]).toEqual([[], []]);
  });
});

test('refuses to play an imported track without the unlock', async () => {
  const app = await launchAppWithImport();

  expect(app.dispatch(playTrack({ trackId: app.track.id, isUnlocked: false }))).toBe(false);
});
