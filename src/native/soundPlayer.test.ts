import { audioBridge, resetAudioBridge } from '../../test/native/bridges/audio';
import { BUNDLED_TRACKS } from '../features/sounds/catalog';
import { createSoundPlayerService } from './soundPlayer';

const RAIN = { kind: 'bundled', trackId: 'rain' } as const;

function startRain() {
  const service = createSoundPlayerService();
  service.play(RAIN);
  return { service, player: audioBridge.players[0]! };
}

function createPlayingService() {
  const { service, player } = startRain();
  player.finishLoading();
  return { service, player };
}

beforeEach(resetAudioBridge);

describe('playback', () => {
  test('creates no native player before the first play', () => {
    const service = createSoundPlayerService();

    service.setGain(0.5);
    service.setLockScreenTitle(null);
    service.stop();

    expect(audioBridge.players).toEqual([]);
  });

  test.each(BUNDLED_TRACKS)('has an asset for $id', ({ id }) => {
    const service = createSoundPlayerService();

    service.play({ kind: 'bundled', trackId: id });

    expect(service.status.getValue()).toBe('starting');
  });

  test('reports playing only after the source has loaded', () => {
    const { service, player } = startRain();

    player.emitStatus();
    expect(service.status.getValue()).toBe('starting');

    player.finishLoading();
    expect(service.status.getValue()).toBe('playing');
  });

  test('loops at the gain that was set before the first play', () => {
    const service = createSoundPlayerService();

    service.setGain(0);
    service.play(RAIN);

    expect(audioBridge.players[0]).toMatchObject({ loop: true, volume: 0 });
  });

  test('resolves an imported path against the current document directory', () => {
    createSoundPlayerService().play({ kind: 'imported', relativePath: 'imported-a.mp3' });

    expect(audioBridge.players[0]!.source).toEqual({
      uri: 'file:///mock/document/no-backup/sounds/imported-a.mp3',
    });
  });

  test('never deactivates or reconfigures the audio session', () => {
    const { service, player } = createPlayingService();

    service.pause();
    service.resume();
    service.stop();

    expect(player.keepAudioSessionActive).toBe(true);
    expect(audioBridge.setAudioModeAsync).not.toHaveBeenCalled();
    expect(audioBridge.setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  test('follows a pause and a resume by the OS', () => {
    const { service, player } = createPlayingService();
    const listener = jest.fn();
    service.status.subscribe(listener);

    player.pause();
    player.emitStatus();
    player.play();
    player.emitStatus();

    expect(listener.mock.calls).toEqual([['paused'], ['playing']]);
  });

  test('ignores a playing event that was queued before a pause', () => {
    const { service, player } = createPlayingService();

    service.pause();
    player.emitStatus({ playing: true });

    expect(service.status.getValue()).toBe('paused');
  });

  test('pauses a stopped player that the OS resumes after a call', () => {
    const { service, player } = createPlayingService();
    service.stop();

    player.play();
    player.emitStatus();

    expect([player.playing, service.status.getValue()]).toEqual([false, 'stopped']);
  });

  test('reports a decoder error as failed', () => {
    const { service, player } = startRain();

    player.emitStatus({ error: 'Source error' });

    expect(service.status.getValue()).toBe('failed');
  });

  test('reports a refused audio session as failed', () => {
    audioBridge.isActivationRefused = true;

    expect(startRain().service.status.getValue()).toBe('failed');
  });

  test('plays again after a failure', () => {
    const { service, player } = startRain();
    player.emitStatus({ error: 'Source error' });

    service.play(RAIN);
    player.finishLoading();

    expect(service.status.getValue()).toBe('playing');
  });
});

describe('lock screen', () => {
  test('changes the title without a second activation', () => {
    const { service, player } = createPlayingService();

    service.setLockScreenTitle('Rain');
    service.setLockScreenTitle('Ocean');

    expect(player).toMatchObject({
      lockScreen: { metadata: { title: 'Ocean' } },
      lockScreenActivationCount: 1,
    });
  });

  test('removes the controls for a null title', () => {
    const { service, player } = createPlayingService();
    service.setLockScreenTitle('Rain');

    service.setLockScreenTitle(null);

    expect(player.lockScreen).toBeNull();
  });
});

describe('probeFile', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    { nativeDuration: 93.5, durationSec: 93.5 },
    { nativeDuration: 0, durationSec: null },
  ])('maps a native duration of $nativeDuration to $durationSec', async ({ nativeDuration, durationSec }) => {
    audioBridge.onSourceReplaced = (player) => player.finishLoading(nativeDuration);

    expect(await createSoundPlayerService().probeFile('a.aac')).toEqual({ durationSec });
  });

  test('resolves with null on a decoder error', async () => {
    audioBridge.onSourceReplaced = (player) => player.emitStatus({ error: 'Cannot Open' });

    expect(await createSoundPlayerService().probeFile('a.mp3')).toBeNull();
  });

  test('resolves with null when the player never responds', async () => {
    jest.useFakeTimers();
    const result = createSoundPlayerService().probeFile('a.mp3');

    jest.advanceTimersByTime(10_000);

    expect(await result).toBeNull();
  });

  test('uses a silent player of its own and releases it', async () => {
    const { service, player } = createPlayingService();
    audioBridge.onSourceReplaced = (probePlayer) => probePlayer.finishLoading();

    await service.probeFile('a.mp3');

    expect(player.playing).toBe(true);
    expect(audioBridge.players[1]).toMatchObject({ paused: true, isRemoved: true, isReleased: true });
  });
});
