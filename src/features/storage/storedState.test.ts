import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestNetwork } from '../../../test/support/devices';
import { launchApp } from '../../../test/support/sessions';
import {
  selectIsUnlocked,
  selectTrialDaysLeft,
  selectUnfinishedPurchase,
} from '../entitlement/entitlementSlice';
import type { RootState } from '../rootReducer';
import { selectSettings } from '../settings/settingsSlice';
import { selectImportedTracks, selectTimerMinutes } from '../sounds/soundsSlice';
import { selectSummary } from '../summary/summarySlice';

/** Records as format version 1 wrote them. Users have these files, so they are never edited. */
const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/storage/v1');
const FIXTURES = Object.fromEntries(
  readdirSync(FIXTURE_DIRECTORY).map((fileName) => [
    path.basename(fileName, '.json'),
    readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'),
  ]),
);

/** One value per record, by record name. */
function selectStoredValues(state: RootState): Record<string, unknown> {
  return {
    importedSounds: selectImportedTracks(state)[0]?.title,
    purchase: selectIsUnlocked(state),
    settings: selectSettings(state),
    soundPreferences: selectTimerMinutes(state),
    summary: selectSummary(state)?.moments[0]?.text,
    trial: state.entitlement.trial?.trialStartedAt,
    'unfinished-purchase': selectUnfinishedPurchase(state)?.isPending,
  };
}

const FIXTURE_VALUES = {
  importedSounds: 'Grand-mère 🌙',
  purchase: true,
  settings: { lockedAudio: false, sensitivity: 'high', petsDefault: true, alertSound: false },
  soundPreferences: 30,
  summary: 'Crying',
  trial: '2027-01-08T13:00:00.000Z',
  'unfinished-purchase': true,
};
const DEFAULT_VALUES: Record<string, unknown> = {
  importedSounds: 'My sound',
  purchase: false,
  settings: { lockedAudio: true, sensitivity: 'medium', petsDefault: false, alertSound: true },
  soundPreferences: null,
};

const CORRUPTIONS: Record<string, (text: string) => string | undefined> = {
  missing: () => undefined,
  empty: () => '',
  truncated: (text) => text.slice(0, text.length / 2),
  'newer-version': (text) => JSON.stringify({ ...JSON.parse(text), version: 2 }),
  'wrongly typed': () => '{"version":1,"value":[]}',
};

async function launchWithRecords(records: Record<string, string | undefined>) {
  const network = createTestNetwork();
  const device = network.addDevice();
  for (const [name, text] of Object.entries(records)) {
    if (text !== undefined) device.services.storage.writeText(name, text);
  }
  device.services.soundFiles.files.set('imported-1.mp3', Uint8Array.of(0));
  const app = launchApp(device);
  await network.clock.advanceTime(60_000);
  return app;
}

test('loads every version 1 fixture', async () => {
  const app = await launchWithRecords(FIXTURES);

  expect(Object.keys(FIXTURES).sort()).toEqual(Object.keys(FIXTURE_VALUES));
  expect(app.select(selectStoredValues)).toEqual(FIXTURE_VALUES);
});

test('continues a version 1 trial', async () => {
  const app = await launchWithRecords({ trial: FIXTURES.trial });

  expect(app.select(selectTrialDaysLeft)).toBe(5);
});

test('writes nothing at a first launch', async () => {
  const app = await launchWithRecords({});

  expect([...app.services.storage.entries.keys()]).toEqual([]);
});

describe.each(Object.keys(FIXTURES))('record %s', (name) => {
  test.each(Object.entries(CORRUPTIONS))(
    'falls back to its default when %s, and every other record is kept',
    async (_description, corruptText) => {
      const app = await launchWithRecords({ ...FIXTURES, [name]: corruptText(FIXTURES[name]!) });

      expect(app.select(selectStoredValues)).toEqual({ ...FIXTURE_VALUES, [name]: DEFAULT_VALUES[name] });
    },
  );

  test('is not overwritten by a launch when it has a newer version', async () => {
    const newerText = CORRUPTIONS['newer-version']!(FIXTURES[name]!);

    const app = await launchWithRecords({ ...FIXTURES, [name]: newerText });

    expect(app.services.storage.readText(name)).toBe(newerText);
  });
});
