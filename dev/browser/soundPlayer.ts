import { Asset } from 'expo-asset';

import { getBundledSoundAsset } from '../../src/native/bundledSounds';
import { createObservableValue } from '../../src/services/observable';
import type { SoundPlayerService, SoundPlayerStatus, SoundSource } from '../../src/services/soundPlayer';
import type { FakeSoundFiles } from '../fakes/soundFiles';

/** Plays through Web Audio, because an audio element leaves a gap at the loop point. */
export function createBrowserSoundPlayer(soundFiles: FakeSoundFiles): SoundPlayerService {
  const status = createObservableValue<SoundPlayerStatus>('stopped');
  let output: { context: AudioContext; gainNode: GainNode } | undefined;
  let bufferNode: AudioBufferSourceNode | undefined;
  let currentSource: SoundSource | undefined;
  let currentGain = 1;
  let requestCount = 0;

  function getOutput() {
    if (output === undefined) {
      const context = new AudioContext();
      output = { context, gainNode: new GainNode(context, { gain: currentGain }) };
      output.gainNode.connect(context.destination);
    }
    return output;
  }

  async function decodeSource(source: SoundSource): Promise<AudioBuffer> {
    const response =
      source.kind === 'bundled'
        ? await fetch(Asset.fromModule(getBundledSoundAsset(source.trackId)).uri)
        : new Response(soundFiles.files.get(source.relativePath)?.slice());
    return getOutput().context.decodeAudioData(await response.arrayBuffer());
  }

  function stopOutput(nextStatus: SoundPlayerStatus) {
    requestCount++;
    bufferNode?.stop();
    bufferNode = undefined;
    status.setValue(nextStatus);
  }

  async function playSource(source: SoundSource) {
    currentSource = source;
    stopOutput('starting');
    const requestIndex = requestCount;
    const buffer = await decodeSource(source).catch(() => null);
    if (requestIndex !== requestCount) return;
    if (buffer === null) return status.setValue('failed');

    const { context, gainNode } = getOutput();
    bufferNode = new AudioBufferSourceNode(context, { buffer, loop: true });
    bufferNode.connect(gainNode);
    bufferNode.start();
    status.setValue('playing');
  }

  return {
    play: (source) => void playSource(source),
    pause: () => stopOutput('paused'),
    resume() {
      if (currentSource !== undefined) void playSource(currentSource);
    },
    stop: () => stopOutput('stopped'),
    setGain(gain) {
      currentGain = gain;
      if (output !== undefined) output.gainNode.gain.value = gain;
    },
    setLockScreenTitle() {},
    status,
    probeFile: (relativePath) =>
      decodeSource({ kind: 'imported', relativePath }).then(
        (buffer) => ({ durationSec: buffer.duration }),
        () => null,
      ),
  };
}
