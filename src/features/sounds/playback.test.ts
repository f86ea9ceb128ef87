import fc from 'fast-check';

import { launchApp } from '../../../test/support/sessions';
import { launchPlayingApp, launchUnlockedApp, playRain } from '../../../test/support/sounds';
import { openCameraSetup } from '../session/commands';
import { BUNDLED_TRACKS } from './catalog';
import {
  fadeOutPlayback,
  pausePlayback,
  playTrack,
  setPlaybackDucked,
  setPlaybackVolume,
  setSleepTimer,
} from './playbackCommands';
import { selectIsPlaybackRequested, selectPlayback, selectTimerMinutes } from './soundsSlice';

describe('track access', () => {
  test.each([
    { isUnlocked: false, expectedIds: ['rain', 'white-noise', 'ocean', 'brown-noise', 'heartbeat'] },
    { isUnlocked: true, expectedIds: BUNDLED_TRACKS.map(({ id }) => id) },
  ])('plays $expectedIds.length tracks when isUnlocked is $isUnlocked', ({ isUnlocked, expectedIds }) => {
    const { dispatch } = launchUnlockedApp();

    const playedTracks = BUNDLED_TRACKS.filter(({ id }) => dispatch(playTrack({ trackId: id, isUnlocked })));

    expect(playedTracks.map(({ id }) => id)).toEqual(expectedIds);
  });

  test.each(['forest', 'no-such-track'])('keeps the current track when %s is refused', async (trackId) => {
    const { dispatch, player } = await launchPlayingApp();

    dispatch(playTrack({ trackId, isUnlocked: false }));

    expect(player.getPlayingSource()).toEqual({ kind: 'bundled', trackId: 'rain' });
  });
});

describe('gain', () => {
  test('fades a new track in from silence', async () => {
    const { dispatch, player, advanceTime } = await launchPlayingApp();

    dispatch(playTrack({ trackId: 'ocean', isUnlocked: false }));
    const gains = [player.getGain()];
    await advanceTime(750);
    gains.push(player.getGain());
    await advanceTime(750);

    expect([...gains, player.getGain()]).toEqual([0, 0.25, 1]);
  });

  test('does not restart the track that is playing', async () => {
    const { dispatch, player } = await launchPlayingApp();

    dispatch(playRain());

    expect(player.getGain()).toBe(1);
  });

  test('keeps playback requested until the fade-out has ended', async () => {
    const { dispatch, select, isPlaying, advanceTime } = await launchPlayingApp();

    dispatch(fadeOutPlayback());
    await advanceTime(2_900);
    expect([isPlaying(), select(selectIsPlaybackRequested)]).toEqual([true, true]);

    await advanceTime(100);
    expect([isPlaying(), select(selectIsPlaybackRequested)]).toEqual([false, false]);
  });

  test('cancels a fade-out when the track is played again', async () => {
    const { dispatch, player, isPlaying, advanceTime } = await launchPlayingApp();
    dispatch(fadeOutPlayback());
    await advanceTime(1_000);

    dispatch(playRain());
    await advanceTime(10_000);

    expect([isPlaying(), player.getGain()]).toEqual([true, 1]);
  });

  test('ducks by at least 15 dB and then restores the volume', async () => {
    const { dispatch, player, advanceTime } = await launchPlayingApp();

    dispatch(setPlaybackDucked(true));
    await advanceTime(200);
    expect(20 * Math.log10(player.getGain())).toBeLessThan(-15);

    dispatch(setPlaybackDucked(false));
    await advanceTime(200);
    expect(player.getGain()).toBe(1);
  });
});

describe('changes made by the OS', () => {
  test('releases the audio mode after a lock-screen pause', async () => {
    const { services, player, isPlaying } = await launchPlayingApp();

    player.status.setValue('paused');

    expect([isPlaying(), services.audioSession.getMode()]).toEqual([false, 'idle']);
  });

  test('is audible at once after a lock-screen resume, even if the pause interrupted a fade-in', async () => {
    const { dispatch, services, player } = await launchPlayingApp();
    dispatch(playTrack({ trackId: 'ocean', isUnlocked: false }));
    player.status.setValue('paused');

    player.status.setValue('playing');

    expect([player.getGain(), services.audioSession.getMode()]).toEqual([1, 'sleepSounds']);
  });

  test('pauses for an interruption and resumes after it', async () => {
    const { services, isPlaying } = await launchPlayingApp();

    services.audioSession.isInterrupted.setValue(true);
    expect(isPlaying()).toBe(false);

    services.audioSession.isInterrupted.setValue(false);
    expect(isPlaying()).toBe(true);
  });

  test('stays silent after an interruption during which playback was paused', async () => {
    const { dispatch, services, player } = await launchPlayingApp();
    services.audioSession.isInterrupted.setValue(true);

    dispatch(pausePlayback());
    services.audioSession.isInterrupted.setValue(false);

    expect(player.status.getValue()).toBe('stopped');
  });

  test('stops the player when a call interrupts a fade-out', async () => {
    const { dispatch, player } = await launchPlayingApp();
    dispatch(fadeOutPlayback());

    player.status.setValue('paused');

    expect(player.status.getValue()).toBe('stopped');
  });

  test.each(['headphones', 'bluetooth'] as const)(
    'pauses when the route changes from %s to the speaker',
    async (route) => {
      const { services, isPlaying, advanceTime } = await launchPlayingApp();
      services.audioSession.setOutput({ route });
      await advanceTime(500);
      expect(isPlaying()).toBe(true);

      services.audioSession.setOutput({ route: 'speaker' });
      await advanceTime(500);
      expect(isPlaying()).toBe(false);
    },
  );

  test('reports a failure until the next successful play', async () => {
    const { dispatch, select, player } = await launchPlayingApp();

    player.status.setValue('failed');
    expect(select(selectPlayback)).toMatchObject({ isPlaying: false, hasFailed: true });

    dispatch(playRain());
    expect(select(selectPlayback)).toMatchObject({ isPlaying: true, hasFailed: false });
  });
});

describe('lock-screen controls', () => {
  test('stay available while paused', async () => {
    const { dispatch, player } = await launchPlayingApp();

    dispatch(pausePlayback());

    expect(player.getLockScreenTitle()).toBe('Rain');
  });

  test('are removed while a session is open', async () => {
    const { dispatch, player } = await launchPlayingApp();

    dispatch(openCameraSetup());

    expect(player.getLockScreenTitle()).toBeNull();
  });
});

test('restores the track, volume and timer at the next launch without playing', async () => {
  const app = await launchPlayingApp();
  app.dispatch(setPlaybackVolume(0.4));
  app.dispatch(setSleepTimer(30));
  app.services.background.visibility.setValue('background');
  app.dispose();

  const { select } = launchApp(app);

  expect(select(selectPlayback)).toEqual({
    trackId: 'rain',
    volume: 0.4,
    isPlaying: false,
    hasFailed: false,
  });
  expect(select(selectTimerMinutes)).toBe(30);
});

test('matches the player and stays within the volume after any sequence of events', async () => {
  type App = Awaited<ReturnType<typeof launchPlayingApp>>;
  const events: Record<string, (app: App) => unknown> = {
    playRain: (app) => app.dispatch(playRain()),
    playOcean: (app) => app.dispatch(playTrack({ trackId: 'ocean', isUnlocked: false })),
    pause: (app) => app.dispatch(pausePlayback()),
    fadeOut: (app) => app.dispatch(fadeOutPlayback()),
    halveVolume: (app) => app.dispatch(setPlaybackVolume(0.5)),
    duck: (app) => app.dispatch(setPlaybackDucked(true)),
    setTimer: (app) => app.dispatch(setSleepTimer(15)),
    beginInterruption: (app) => app.services.audioSession.isInterrupted.setValue(true),
    endInterruption: (app) => app.services.audioSession.isInterrupted.setValue(false),
    failPlayback: (app) => app.player.setPlaybackFailing(true),
    pauseFromLockScreen: (app) => app.isPlaying() && app.player.pause(),
    resumeFromLockScreen: (app) => app.player.status.getValue() === 'paused' && app.player.resume(),
    advanceTime: (app) => app.advanceTime(2_000),
  };

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...Object.keys(events)), { minLength: 15 }),
      async (eventNames) => {
        const app = await launchPlayingApp();
        for (const eventName of eventNames) {
          await events[eventName]!(app);
          const { trackId, isPlaying, volume } = app.select(selectPlayback);
          expect(app.player.getPlayingSource()).toEqual(isPlaying ? { kind: 'bundled', trackId } : null);
          expect(app.player.getGain()).toBeLessThanOrEqual(volume ** 2);
          expect(!isPlaying || app.select(selectIsPlaybackRequested)).toBe(true);
        }
      },
    ),
    { seed: 5, numRuns: 100 },
  );
});
