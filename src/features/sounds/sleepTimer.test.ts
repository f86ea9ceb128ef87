import { launchPlayingApp, playRain } from '../../../test/support/sounds';
import { openCameraSetup } from '../session/commands';
import { pausePlayback, playTrack, setSleepTimer } from './playbackCommands';

const MINUTE_MS = 60_000;

describe('sleep timer', () => {
  test.each([15, 30, 60, 120] as const)('stops a locked device after %i minutes', async (minutes) => {
    const { dispatch, services, isPlaying, advanceTime } = await launchPlayingApp();
    dispatch(setSleepTimer(minutes));
    services.background.visibility.setValue('locked');

    await advanceTime(minutes * MINUTE_MS - 1_000);
    expect([isPlaying(), services.background.getActivity()]).toEqual([true, 'sleepSounds']);

    await advanceTime(1_000);
    expect([isPlaying(), services.background.getActivity()]).toEqual([false, 'none']);
  });

  test('fades out over the last 30 s', async () => {
    const { dispatch, player, advanceTime } = await launchPlayingApp();
    dispatch(setSleepTimer(15));

    await advanceTime(15 * MINUTE_MS - 15_000);

    expect(player.getGain()).toBe(0.25);
  });

  test('restores the volume when it is turned off during its fade-out', async () => {
    const { dispatch, player, isPlaying, advanceTime } = await launchPlayingApp();
    dispatch(setSleepTimer(15));
    await advanceTime(15 * MINUTE_MS - 15_000);

    dispatch(setSleepTimer(null));
    await advanceTime(MINUTE_MS);

    expect([isPlaying(), player.getGain()]).toEqual([true, 1]);
  });

  test('keeps its deadline through a pause and a change of track', async () => {
    const { dispatch, isPlaying, advanceTime } = await launchPlayingApp();
    dispatch(setSleepTimer(15));
    await advanceTime(10 * MINUTE_MS);

    dispatch(pausePlayback());
    dispatch(playTrack({ trackId: 'ocean', isUnlocked: false }));
    await advanceTime(5 * MINUTE_MS);

    expect(isPlaying()).toBe(false);
  });

  test('starts a full countdown at the play after it has expired', async () => {
    const { dispatch, isPlaying, advanceTime } = await launchPlayingApp();
    dispatch(setSleepTimer(15));
    await advanceTime(20 * MINUTE_MS);

    dispatch(playRain());
    await advanceTime(14 * MINUTE_MS);
    expect(isPlaying()).toBe(true);

    await advanceTime(MINUTE_MS);
    expect(isPlaying()).toBe(false);
  });

  test('does not apply to a track that is played during a session', async () => {
    const { dispatch, isPlaying, advanceTime } = await launchPlayingApp();
    dispatch(setSleepTimer(15));
    dispatch(openCameraSetup());

    dispatch(playRain());
    await advanceTime(16 * MINUTE_MS);

    expect(isPlaying()).toBe(true);
  });
});
