import { Platform } from 'react-native';

import { createManualClock } from '../../../dev/fakes/manualClock';
import { audioBridge } from '../../../test/native/bridges/audio';
import { installAudioSessionBridge } from '../../../test/native/bridges/deviceModules';
import { installWebRtcAudioBridge } from '../../../test/native/bridges/webRtcAudioBridge';
import type { AudioMode } from '../../services/audioSession';
import type { AppVisibility } from '../../services/background';
import { createObservableValue } from '../../services/observable';
import { createAudioSessionService } from './audioSession';

const SESSION_MODES = ['viewer', 'viewerTalk', 'camera'] as const;

async function createFixture(mode: AudioMode) {
  audioBridge.setAudioModeAsync.mockClear();
  const clock = createManualClock();
  const visibility = createObservableValue<AppVisibility>('locked');
  const bridge = installAudioSessionBridge();
  const webRtc = installWebRtcAudioBridge();
  const audioSession = createAudioSessionService(clock, visibility);
  await audioSession.setMode(mode);

  async function emitEvent(eventName: string) {
    if (eventName === 'onAudioInterruptionBegin') webRtc.isEngineInterrupted = true;
    bridge.emit(eventName);
    await clock.advanceTime(0);
  }

  return { clock, visibility, bridge, webRtc, audioSession, emitEvent };
}

test.each([
  [['earpiece', 'speaker', 'other'], 'speaker'],
  [['speaker', 'headphones'], 'headphones'],
  [['speaker', 'headphones', 'bluetooth'], 'bluetooth'],
  [['earpiece'], 'earpiece'],
  [[], 'other'],
] as const)('reports the outputs %j as %s', async (routes, route) => {
  const { bridge, audioSession } = await createFixture('viewer');
  bridge.getRoutes.mockReturnValue([...routes]);

  expect(audioSession.getOutput()).toEqual({ volume: 0.8, route });
});

test('lets expo-audio play in the background and in silent mode', async () => {
  await createFixture('idle');

  expect(audioBridge.setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true, playsInSilentMode: true }),
  );
});

if (Platform.OS === 'ios') {
  test("activates WebRTC's audio session policy", async () => {
    const { webRtc } = await createFixture('camera');

    expect(webRtc.activeHookNames.size).toBe(0);
  });

  test('disables voice processing', async () => {
    const { webRtc } = await createFixture('camera');

    expect(webRtc.isVoiceProcessingEnabled).toBe(false);
  });

  test.each(SESSION_MODES)('%s mixes with other apps and keeps the process running', async (mode) => {
    const { bridge } = await createFixture(mode);

    expect(bridge.setCategory.mock.lastCall?.[0].audioCategoryOptions).toContain('mixWithOthers');
    expect(bridge.activate).toHaveBeenLastCalledWith('alert');
  });

  test.each(SESSION_MODES)('recording in %s plays through the speaker', async (mode) => {
    const { webRtc } = await createFixture(mode);

    expect(webRtc.policy?.recording).toEqual({
      audioCategory: 'playAndRecord',
      audioCategoryOptions: expect.arrayContaining(['defaultToSpeaker']),
      audioMode: 'default',
    });
  });

  test.each(SESSION_MODES)("WebRTC's policy keeps the category and the activation of %s", async (mode) => {
    const { bridge, webRtc } = await createFixture(mode);

    expect(webRtc.policy).toMatchObject({
      playout: bridge.setCategory.mock.lastCall?.[0],
      deactivateOnStop: false,
    });
  });

  test('sleepSounds does not mix and plays no keep-alive sound', async () => {
    const { bridge } = await createFixture('sleepSounds');

    expect(bridge.setCategory).toHaveBeenLastCalledWith({
      audioCategory: 'playback',
      audioCategoryOptions: [],
    });
    expect(bridge.activate).toHaveBeenLastCalledWith(null);
  });

  test('keeps playAndRecord after talk until WebRTC has stopped recording', async () => {
    const { bridge, webRtc, audioSession } = await createFixture('viewerTalk');
    webRtc.isRecording = true;

    await audioSession.setMode('viewer');

    expect(bridge.setCategory.mock.lastCall?.[0].audioCategory).toBe('playAndRecord');
    expect(webRtc.policy?.playout.audioCategory).toBe('playback');
  });

  test('neither deactivates the session nor lets expo-audio rewrite it between modes', async () => {
    const { bridge, audioSession } = await createFixture('sleepSounds');

    for (const mode of ['viewer', 'viewerTalk', 'viewer'] as const) await audioSession.setMode(mode);

    expect(bridge.deactivate).not.toHaveBeenCalled();
    expect(audioBridge.setAudioModeAsync).toHaveBeenCalledTimes(1);
  });

  test('idle releases the session and ends an interruption', async () => {
    const { clock, bridge, audioSession, emitEvent } = await createFixture('viewer');
    await emitEvent('onAudioInterruptionBegin');

    await audioSession.setMode('idle');

    expect(bridge.deactivate).toHaveBeenCalledTimes(1);
    expect(clock.getTimerCount()).toBe(0);
    expect(audioSession.isInterrupted.getValue()).toBe(false);
  });

  test('WebRTC keeps a counted activation after a call has paused sleepSounds', async () => {
    const { webRtc, audioSession, emitEvent } = await createFixture('sleepSounds');
    await emitEvent('onAudioInterruptionBegin');

    await audioSession.setMode('idle');

    expect(webRtc.activationCount).toBeGreaterThan(0);
    expect(webRtc.isEngineInterrupted).toBe(false);
  });

  test.each(['isPlaying', 'isRecording'])('restarts a stopped engine within 2 s while %s', async (field) => {
    const { clock, webRtc } = await createFixture('viewerTalk');
    Object.assign(webRtc, { [field]: true, isEngineRunning: false });

    await clock.advanceTime(2_000);

    expect(webRtc.isEngineRunning).toBe(true);
  });

  test('does not restart an engine that neither plays nor records', async () => {
    const { clock, webRtc } = await createFixture('viewer');
    webRtc.isEngineRunning = false;

    await clock.advanceTime(10_000);

    expect(webRtc.outputAvailabilityChanges).toEqual([]);
  });

  test('does not restart the engine during an interruption', async () => {
    const { clock, webRtc, emitEvent } = await createFixture('viewer');
    Object.assign(webRtc, { isPlaying: true, isEngineRunning: false });
    await emitEvent('onAudioInterruptionBegin');

    await clock.advanceTime(10_000);

    expect(webRtc.outputAvailabilityChanges).toEqual([]);
  });

  test('is interrupted for as long as the engine cannot start', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { clock, webRtc, audioSession } = await createFixture('viewer');
    Object.assign(webRtc, { isPlaying: true, isEngineRunning: false, canStartEngine: false });

    await clock.advanceTime(10_000);
    expect(audioSession.isInterrupted.getValue()).toBe(true);

    webRtc.canStartEngine = true;
    await clock.advanceTime(2_000);
    expect(audioSession.isInterrupted.getValue()).toBe(false);
    logError.mockRestore();
  });

  test('is interrupted from the beginning of an interruption until its end', async () => {
    const { clock, audioSession, emitEvent } = await createFixture('viewer');

    await emitEvent('onAudioInterruptionBegin');
    await clock.advanceTime(10_000);
    expect(audioSession.isInterrupted.getValue()).toBe(true);

    await emitEvent('onAudioInterruptionEnd');
    expect(audioSession.isInterrupted.getValue()).toBe(false);
  });

  test("restarts WebRTC's engine in the foreground after an interruption without an end event", async () => {
    const { clock, visibility, webRtc, audioSession, emitEvent } = await createFixture('viewer');
    await emitEvent('onAudioInterruptionBegin');

    visibility.setValue('foreground');
    await clock.advanceTime(0);

    expect(audioSession.isInterrupted.getValue()).toBe(false);
    expect(webRtc.isEngineInterrupted).toBe(false);
  });

  test('reports a refused activation as an interruption, and retries until it succeeds', async () => {
    const { clock, bridge, audioSession } = await createFixture('idle');
    bridge.activate.mockResolvedValue(false);

    await audioSession.setMode('viewer');
    await clock.advanceTime(10_000);
    expect(audioSession.isInterrupted.getValue()).toBe(true);

    bridge.activate.mockResolvedValue(true);
    await clock.advanceTime(2_000);
    expect(audioSession.isInterrupted.getValue()).toBe(false);
  });

  test('rejects when activation fails for another reason', async () => {
    const { bridge, audioSession } = await createFixture('idle');
    bridge.activate.mockRejectedValueOnce(new Error('SoundNotFound'));

    await expect(audioSession.setMode('viewer')).rejects.toThrow('SoundNotFound');
  });

  test('leaves an interruption of sleepSounds to expo-audio', async () => {
    const { audioSession, emitEvent } = await createFixture('sleepSounds');

    await emitEvent('onAudioInterruptionBegin');

    expect(audioSession.isInterrupted.getValue()).toBe(false);
  });

  test("rebuilds the session and WebRTC's engine after a media services reset", async () => {
    const { bridge, webRtc, emitEvent } = await createFixture('camera');

    await emitEvent('onMediaServicesReset');

    expect(bridge.activate).toHaveBeenCalledTimes(2);
    expect(webRtc.outputAvailabilityChanges).toEqual([false, true]);
  });
} else {
  test('expo-audio takes audio focus only outside a session', async () => {
    const { audioSession } = await createFixture('sleepSounds');

    for (const mode of ['viewer', 'viewerTalk', 'viewer', 'idle'] as const) await audioSession.setMode(mode);

    expect(audioBridge.setAudioModeAsync.mock.calls.flat()).toMatchObject([
      { interruptionMode: 'doNotMix' },
      { interruptionMode: 'mixWithOthers' },
      { interruptionMode: 'doNotMix' },
    ]);
  });

  test.each(SESSION_MODES)('%s is interrupted for the duration of a call', async (mode) => {
    const { clock, bridge, audioSession } = await createFixture(mode);

    bridge.isCallActive.mockReturnValue(true);
    await clock.advanceTime(500);
    expect(audioSession.isInterrupted.getValue()).toBe(true);

    bridge.isCallActive.mockReturnValue(false);
    await clock.advanceTime(500);
    expect(audioSession.isInterrupted.getValue()).toBe(false);
  });

  test('idle ends an interruption and stops polling', async () => {
    const { clock, bridge, audioSession } = await createFixture('viewer');
    bridge.isCallActive.mockReturnValue(true);
    await clock.advanceTime(500);

    await audioSession.setMode('idle');

    expect(audioSession.isInterrupted.getValue()).toBe(false);
    expect(clock.getTimerCount()).toBe(0);
  });
}
