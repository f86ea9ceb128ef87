import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MAX_IMPORT_COUNT } from '../../../src/features/sounds/importedLibrary';
import { playerStatusChanged } from '../../../src/features/sounds/soundsSlice';
import type { PhoneDriver } from '../../../test/e2e/support/phoneDriver';
import { COMPACT_LAYOUTS, MAIN_LAYOUTS, type Scenario } from '../scenario';
import { selectOption, tapButtons } from '../steps';

const AUDIO_FILE_PATH = join(__dirname, '../../../assets/alerts/alert.wav');
const LONG_TITLE = 'Grandma singing Twinkle, Twinkle, Little Star at the lake house, second recording';

interface PickedFile {
  name: string;
  /** Defaults to a playable file. Null makes reading fail. */
  content?: Buffer | null;
  sizeBytes?: number;
}

async function importFile(phone: PhoneDriver, file: PickedFile): Promise<void> {
  const { name, content = readFileSync(AUDIO_FILE_PATH), sizeBytes = content?.length ?? 1 } = file;
  await phone.handle.evaluate(
    ({ services }, { base64, ...pick }) =>
      services.soundFiles.setNextPick({
        ...pick,
        async readContent() {
          if (base64 === undefined) throw new Error(`${pick.name} is unreadable`);
          return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
        },
      }),
    { name, sizeBytes, base64: content?.toString('base64') },
  );
  await phone.tapButton(/^Import$/);
}

async function dismissAndImport(phone: PhoneDriver, file: PickedFile): Promise<void> {
  await phone.tapButton(/^OK$/);
  await importFile(phone, file);
}

export const sleepSoundsScenario: Scenario = {
  name: 'sleep-sounds',
  phone: 'viewer',
  states: [
    {
      caption: 'Free library',
      expectedText: 'Ready to play',
      enter: ({ viewer }) => tapButtons(viewer, 'Get Started', 'Sleep Sounds'),
    },
    {
      caption: 'Playing with a timer',
      expectedText: /^Stops in/,
      layouts: MAIN_LAYOUTS,
      async enter({ viewer }) {
        await viewer.tapButton(/^Play$/);
        await selectOption(viewer, '30 minutes');
      },
    },
    {
      caption: 'Night sky',
      expectedText: 'Close night sky',
      layouts: ['small', 'tablet-landscape'],
      enter: ({ viewer }) => viewer.tapButton('Open night sky'),
    },
    {
      caption: 'Sky without controls',
      expectedText: 'Show controls',
      enter: ({ viewer }) => viewer.tapButton('Hide controls'),
    },
    {
      caption: 'Paused',
      expectedText: 'Paused',
      enter: ({ viewer }) => tapButtons(viewer, 'Show controls', 'Close night sky', /^Pause$/),
    },
    {
      caption: 'Playback failed',
      expectedText: 'Couldn’t play. Try again.',
      enter: ({ viewer }) => viewer.dispatchAction(playerStatusChanged('failed')),
    },
  ],
};

export const importScenario: Scenario = {
  name: 'imports',
  phone: 'viewer',
  states: [
    {
      caption: 'Full library',
      expectedText: 'My sounds',
      layouts: COMPACT_LAYOUTS,
      enter: ({ viewer }) =>
        tapButtons(viewer, 'Get Started', '7 days left', 'Buy for', 'Continue', 'Sleep Sounds'),
    },
    {
      caption: 'No imports',
      expectedText: 'Bring a sound from home',
      enter: ({ viewer }) => selectOption(viewer, 'My sounds'),
    },
    {
      caption: 'File too large',
      expectedText: 'That file is too large',
      enter: ({ viewer }) => importFile(viewer, { name: 'large.wav', sizeBytes: 40_000_000 }),
    },
    {
      caption: 'Empty file',
      expectedText: 'That file is empty',
      enter: ({ viewer }) => dismissAndImport(viewer, { name: 'empty.wav', content: Buffer.alloc(0) }),
    },
    {
      caption: 'Not audio',
      expectedText: 'That file won’t play',
      enter: ({ viewer }) => dismissAndImport(viewer, { name: 'text.mp3', content: Buffer.from('text') }),
    },
    {
      caption: 'Unreadable file',
      expectedText: 'That file couldn’t be opened',
      enter: ({ viewer }) => dismissAndImport(viewer, { name: 'remote.wav', content: null }),
    },
    {
      caption: 'Storage full',
      expectedText: 'Not enough storage',
      async enter({ viewer }) {
        await viewer.handle.evaluate(({ services }) => services.soundFiles.setCapacityBytes(0));
        await dismissAndImport(viewer, { name: 'lullaby.wav' });
      },
    },
    {
      caption: 'Long name',
      expectedText: 'Playing',
      layouts: COMPACT_LAYOUTS,
      async enter({ viewer }) {
        await viewer.handle.evaluate(({ services }) => services.soundFiles.setCapacityBytes(2 ** 32));
        await dismissAndImport(viewer, { name: `${LONG_TITLE}.wav` });
        await viewer.tapButton(/^Grandma/);
      },
    },
    {
      caption: 'Delete',
      expectedText: 'Delete this sound?',
      layouts: COMPACT_LAYOUTS,
      enter: ({ viewer }) => tapButtons(viewer, /^Pause$/, /^Delete Grandma/),
    },
    {
      caption: 'Rename, empty name',
      expectedText: 'Enter a name.',
      layouts: COMPACT_LAYOUTS,
      async enter({ viewer }) {
        await tapButtons(viewer, 'Keep it', /^Rename Grandma/);
        await viewer.screen.getByRole('textbox').fill('');
        await viewer.tapButton('Save');
      },
    },
    {
      caption: 'Discard the new name',
      expectedText: 'Discard the new name?',
      async enter({ viewer }) {
        await viewer.screen.getByRole('textbox').fill('Twinkle');
        await viewer.tapButton('Close');
      },
    },
    {
      caption: '20 imports',
      expectedText: '20 of 20 imported',
      async enter({ viewer }) {
        await viewer.tapButton(/^Discard$/);
        for (let importCount = 2; importCount <= MAX_IMPORT_COUNT; importCount++) {
          await importFile(viewer, { name: `Lullaby ${importCount}.wav` });
          await viewer.getText(`${importCount} of ${MAX_IMPORT_COUNT} imported`).waitFor();
        }
      },
    },
    {
      caption: 'Import limit',
      expectedText: 'Limit of 20 imported sounds.',
      enter: ({ viewer }) => viewer.tapButton(/^Import$/),
    },
  ],
};
