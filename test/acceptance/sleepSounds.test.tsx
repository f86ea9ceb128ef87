import { fireEvent } from '@testing-library/react-native';

import type { FakePickedFile } from '../../dev/fakes/soundFiles';
import { unlockGranted } from '../../src/features/entitlement/entitlementSlice';
import { DAY_MS } from '../../src/features/entitlement/trial';
import { refreshTrial } from '../../src/features/entitlement/trialCommands';
import { MAX_IMPORT_BYTES } from '../../src/features/sounds/importedLibrary';
import { playTrack } from '../../src/features/sounds/playbackCommands';
import { renderHome, type RenderedApp } from '../support/renderApp';
import { importFile } from '../support/sounds';

async function renderSleepSounds({ isUnlocked }: { isUnlocked: boolean }) {
  const app = await renderHome();
  if (isUnlocked) await app.runAction(() => app.dispatch(unlockGranted()));
  await app.tapButton(/^Sleep Sounds/);
  return app;
}

async function pickFile(app: RenderedApp, file: FakePickedFile) {
  app.services.soundFiles.setNextPick(file);
  await app.tapButton('Import');
}

async function renderWithImport() {
  const app = await renderSleepSounds({ isUnlocked: true });
  await pickFile(app, { name: 'Lullaby.mp3' });
  return app;
}

async function typeName(app: RenderedApp, name: string) {
  await app.tapButton('Rename Lullaby');
  await app.runAction(() => fireEvent.changeText(app.screen.getByLabelText('Name'), name));
}

test('acceptance 11: a locked track opens the Paywall, and a free user has no Import button', async () => {
  const { screen, services, tapButton } = await renderSleepSounds({ isUnlocked: false });
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();

  await tapButton('Forest, locked');

  expect(screen.getByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
  expect(services.soundPlayer.getPlayingSource()).toBeNull();
});

test('acceptance 12: a 21st import shows the limit message', async () => {
  const app = await renderSleepSounds({ isUnlocked: true });
  for (let index = 0; index < 20; index++)
    await app.runAction(() => importFile(app, { name: `Song ${index}.mp3` }));

  await pickFile(app, { name: 'One more.mp3' });

  expect(app.screen.getByText('Limit of 20 imported sounds.')).toBeOnTheScreen();
  expect(app.services.soundFiles.listFiles()).toHaveLength(20);
});

describe('locks', () => {
  test.each([
    { isUnlocked: false, lockedCount: 15 },
    { isUnlocked: true, lockedCount: 0 },
  ])(
    'marks $lockedCount tracks as locked when isUnlocked is $isUnlocked',
    async ({ isUnlocked, lockedCount }) => {
      const { screen } = await renderSleepSounds({ isUnlocked });

      expect(screen.queryAllByRole('button', { name: /, locked$/ })).toHaveLength(lockedCount);
    },
  );

  test('plays a paid track with the unlock', async () => {
    const { services, tapButton } = await renderSleepSounds({ isUnlocked: true });

    await tapButton('Forest');

    expect(services.soundPlayer.getPlayingSource()).toEqual({ kind: 'bundled', trackId: 'forest' });
  });

  test('plays a free track after the trial has expired', async () => {
    const app = await renderHome();
    app.network.clock.setWallTimeMs(app.network.clock.getWallTimeMs() + 8 * DAY_MS);
    await app.runAction(() => app.dispatch(refreshTrial()));

    await app.tapButton(/^Sleep Sounds/);
    await app.tapButton('Ocean');

    expect(app.services.soundPlayer.getPlayingSource()).toEqual({ kind: 'bundled', trackId: 'ocean' });
  });

  test('does not resume a paid track that Soothe played on a device without the unlock', async () => {
    const app = await renderSleepSounds({ isUnlocked: false });
    await app.runAction(() => app.dispatch(playTrack({ trackId: 'forest', isUnlocked: true })));
    await app.tapButton('Pause');

    await app.tapButton('Play');

    expect(app.services.soundPlayer.getPlayingSource()).toEqual({ kind: 'bundled', trackId: 'rain' });
  });
});

describe('player', () => {
  async function renderPlayingRain() {
    const app = await renderSleepSounds({ isUnlocked: false });
    await app.tapButton('Play');
    return app;
  }

  test('shows a pause that the OS made', async () => {
    const { screen, services, runAction } = await renderPlayingRain();

    await runAction(() => services.soundPlayer.status.setValue('paused'));

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('shows a playback failure', async () => {
    const { screen, services, runAction } = await renderPlayingRain();

    await runAction(() => services.soundPlayer.status.setValue('failed'));

    expect(screen.getByText('Couldn’t play. Try again.')).toBeOnTheScreen();
  });

  test('counts the timer down', async () => {
    const { screen, tapButton, advanceTime } = await renderPlayingRain();

    await tapButton('30 minutes', 'radio');
    await advanceTime(140_000);

    expect(screen.getByText('Stops in 27:40')).toBeOnTheScreen();
  });

  test('changes the volume with a screen reader action', async () => {
    const { screen, services, runAction, advanceTime } = await renderPlayingRain();
    await advanceTime(2_000);

    await runAction(() =>
      fireEvent(screen.getByLabelText('Volume'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      }),
    );

    expect(services.soundPlayer.getGain()).toBeCloseTo(0.8 ** 2);
  });

  test('keeps playing after the screen is closed', async () => {
    const { services, tapButton } = await renderPlayingRain();

    await tapButton('Back');

    expect(services.soundPlayer.getPlayingSource()).not.toBeNull();
  });

  test('keeps the display awake in the full-screen sky only while a sound plays', async () => {
    const { services, tapButton } = await renderPlayingRain();

    await tapButton('Open night sky');
    expect(services.display.getState().isKeptAwake).toBe(true);

    await tapButton('Pause');
    expect(services.display.getState().isKeptAwake).toBe(false);
  });

  test('hides the controls when the full-screen sky is tapped', async () => {
    const { screen, tapButton } = await renderPlayingRain();
    await tapButton('Open night sky');

    await tapButton('Hide controls');

    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  });
});

describe('imports', () => {
  test('lists and plays an imported file', async () => {
    const { services, tapButton } = await renderWithImport();

    await tapButton('Lullaby, 1 min 30 s');

    expect(services.soundPlayer.getPlayingSource()).toEqual({
      kind: 'imported',
      relativePath: services.soundFiles.listFiles()[0],
    });
  });

  test.each([
    { title: 'That file is too large', file: { name: 'a.wav', sizeBytes: MAX_IMPORT_BYTES + 1 } },
    { title: 'That file is empty', file: { name: 'a.mp3', readContent: async () => new Uint8Array(0) } },
  ])('shows "$title"', async ({ title, file }) => {
    const app = await renderSleepSounds({ isUnlocked: true });

    await pickFile(app, file);

    expect(app.screen.getByText(title)).toBeOnTheScreen();
  });

  test('shows no message for a cancelled picker', async () => {
    const { screen, tapButton } = await renderSleepSounds({ isUnlocked: true });

    await tapButton('Import');

    expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
  });

  test('renames a sound', async () => {
    const app = await renderWithImport();

    await typeName(app, 'Nana singing');
    await app.tapButton('Save');

    expect(app.screen.getByRole('button', { name: 'Rename Nana singing' })).toBeOnTheScreen();
  });

  test('refuses a blank name', async () => {
    const app = await renderWithImport();

    await typeName(app, '  ');
    await app.tapButton('Save');

    expect(app.screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('keeps a typed name when closing the sheet is not confirmed', async () => {
    const app = await renderWithImport();
    await typeName(app, 'Nana singing');

    await app.tapButton('Close');
    await app.tapButton('Keep editing');

    expect(app.screen.getByLabelText('Name')).toHaveDisplayValue('Nana singing');
  });

  test.each([
    { answer: 'Keep it', fileCount: 1 },
    { answer: 'Delete', fileCount: 0 },
  ])('leaves $fileCount files after "$answer" in the delete confirmation', async ({ answer, fileCount }) => {
    const { screen, services, tapButton } = await renderWithImport();

    await tapButton('Delete Lullaby');
    await tapButton(answer);

    expect(services.soundFiles.listFiles()).toHaveLength(fileCount);
    expect(screen.queryAllByRole('button', { name: 'Delete Lullaby' })).toHaveLength(fileCount);
  });
});
