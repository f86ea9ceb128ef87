import { Directory, Paths } from 'expo-file-system';

import { resetFileSystem, runUntilKilled } from '../../test/native/bridges/fileSystem';
import { createStorageService } from './storage';

/** More steps than any one operation takes. */
const KILL_STEP_COUNTS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

const storage = createStorageService();

function listFileNames(...segments: string[]): string[] {
  const directory = new Directory(Paths.document, ...segments);
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

beforeEach(resetFileSystem);

test('reads null for a record that was never written', () => {
  expect(storage.readText('settings')).toBeNull();
});

test('reads the last written text', () => {
  storage.writeText('summary', 'first text, which is longer');
  storage.writeText('summary', 'Bébé 🌙');

  expect(createStorageService().readText('summary')).toBe('Bébé 🌙');
});

test('removes only the named record', () => {
  storage.writeText('summary', 'summary text');
  storage.writeText('purchase', 'purchase text');

  storage.remove('summary');

  expect([storage.readText('summary'), storage.readText('purchase')]).toEqual([null, 'purchase text']);
});

test('ignores the removal of a missing record', () => {
  expect(() => storage.remove('summary')).not.toThrow();
});

test('stores only the settings, the trial and the purchase where a backup includes them', () => {
  for (const name of ['settings', 'trial', 'purchase', 'summary', 'importedSounds'])
    storage.writeText(name, '{}');

  expect(listFileNames('records').sort()).toEqual(['purchase.json', 'settings.json', 'trial.json']);
  expect(listFileNames('no-backup', 'records').sort()).toEqual(['importedSounds.json', 'summary.json']);
});

test('KILL_STEP_COUNTS covers a write from its first step to its end', () => {
  const completions = KILL_STEP_COUNTS.map((stepCount) =>
    runUntilKilled(stepCount, () => storage.writeText('purchase', 'text')),
  );

  expect([completions[0], completions.at(-1)]).toEqual([false, true]);
});

describe.each(KILL_STEP_COUNTS)('after a kill at step %i of a write', (stepCount) => {
  function interruptOverwrite(): string | null {
    resetFileSystem();
    storage.writeText('purchase', 'old text');
    runUntilKilled(stepCount, () => storage.writeText('purchase', 'new text'));
    return storage.readText('purchase');
  }

  test('a first write is complete or absent', () => {
    runUntilKilled(stepCount, () => storage.writeText('purchase', 'new text'));

    expect([null, 'new text']).toContain(storage.readText('purchase'));
  });

  test('an overwritten record is the whole old or new text', () => {
    expect(['old text', 'new text']).toContain(interruptOverwrite());
  });

  test('a kill at any step of the next write loses nothing', () => {
    for (const nextStepCount of KILL_STEP_COUNTS) {
      const previousText = interruptOverwrite();
      runUntilKilled(nextStepCount, () => storage.writeText('purchase', 'newest text'));

      expect([previousText, 'newest text']).toContain(storage.readText('purchase'));
    }
  });

  test('a kill at any step of a removal exposes no older text', () => {
    for (const nextStepCount of KILL_STEP_COUNTS) {
      const previousText = interruptOverwrite();
      runUntilKilled(nextStepCount, () => storage.remove('purchase'));

      expect([previousText, null]).toContain(storage.readText('purchase'));
    }
  });

  test('a removal leaves no file', () => {
    interruptOverwrite();

    storage.remove('purchase');

    expect(listFileNames('records')).toEqual([]);
  });
});
