import { TAP_SAMPLE_RATE_HZ } from '../../src/services/captureTap';
import type { Unsubscribe } from '../../src/services/observable';
import { type AudioSource, createLoopSource, createRoomNoiseSource } from '../fakes/captureSources';
import type { Scene } from './scene';
import { synthesizeSpeech } from './sounds';

export interface SceneMicrophone {
  /** The room's sound, for the capture tap. */
  audioSource: AudioSource;
  /** `room` carries the same sound as `audioSource`. */
  openTrack(content: 'room' | 'speech'): MediaStreamTrack;
  /** Silences every track. `audioSource` is unaffected. */
  setMuted(isMuted: boolean): void;
}

export function createSceneMicrophone(scene: Scene): SceneMicrophone {
  const readNoise = createRoomNoiseSource();
  const openGains = new Set<GainNode>();
  let gainValue = 1;

  function openTrack(content: 'room' | 'speech'): MediaStreamTrack {
    const context = new AudioContext();
    const gain = new GainNode(context, { gain: gainValue });
    const destination = new MediaStreamAudioDestinationNode(context, { channelCount: 1 });
    gain.connect(destination);
    openGains.add(gain);

    playLoop(gain, content === 'room' ? readNoise(TAP_SAMPLE_RATE_HZ, 0) : synthesizeSpeech());
    const stopCry = content === 'room' ? playCryWhileCrying(scene, gain) : null;

    const track = destination.stream.getAudioTracks()[0]!;
    const stopTrack = track.stop.bind(track);
    track.stop = () => {
      stopTrack();
      stopCry?.();
      if (openGains.delete(gain)) void context.close();
    };
    return track;
  }

  return {
    audioSource(sampleCount, startIndex) {
      const noise = readNoise(sampleCount, startIndex);
      if (!scene.isCrying.getValue()) return noise;
      const cry = createLoopSource(scene.crySamples.getValue())(sampleCount, startIndex);
      return noise.map((sample, index) => sample + cry[index]!);
    },
    openTrack,
    setMuted(isMuted) {
      gainValue = isMuted ? 0 : 1;
      for (const { gain } of openGains) gain.value = gainValue;
    },
  };
}

function playLoop(output: AudioNode, samples: Float32Array): AudioBufferSourceNode {
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: TAP_SAMPLE_RATE_HZ });
  buffer.getChannelData(0).set(samples);
  const source = new AudioBufferSourceNode(output.context, { buffer, loop: true });
  source.connect(output);
  source.start();
  return source;
}

function playCryWhileCrying(scene: Scene, output: AudioNode): Unsubscribe {
  let source: AudioBufferSourceNode | null = null;

  function updateSource(isCrying: boolean): void {
    source?.stop();
    source = isCrying ? playLoop(output, scene.crySamples.getValue()) : null;
  }

  updateSource(scene.isCrying.getValue());
  return scene.isCrying.subscribe(updateSource);
}
