import { TAP_SAMPLE_RATE_HZ } from '../../src/services/captureTap';

interface VoiceOptions {
  pitchHz: number;
  formantHz: number;
  voicedSec: number;
  pauseSec: number;
}

const HARMONIC_COUNT = 12;
const PEAK_HARMONIC_AMPLITUDE = 0.09;

/** One voiced sound whose pitch and level rise and fall, followed by silence. */
function synthesizeVoice({ pitchHz, formantHz, voicedSec, pauseSec }: VoiceOptions): Float32Array {
  const samples = new Float32Array(Math.round((voicedSec + pauseSec) * TAP_SAMPLE_RATE_HZ));
  const voicedSampleCount = Math.floor(voicedSec * TAP_SAMPLE_RATE_HZ);
  let phase = 0;

  for (let index = 0; index < voicedSampleCount; index += 1) {
    const envelope = Math.sqrt(Math.sin((Math.PI * index) / voicedSampleCount));
    const vibrato = 0.02 * Math.sin((2 * Math.PI * 7 * index) / TAP_SAMPLE_RATE_HZ);
    const frequencyHz = pitchHz * (0.75 + 0.25 * envelope + vibrato);
    phase += (2 * Math.PI * frequencyHz) / TAP_SAMPLE_RATE_HZ;

    let sum = 0;
    for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic += 1) {
      const formantDistance = (harmonic * frequencyHz - formantHz) / (0.6 * formantHz);
      sum += Math.sin(harmonic * phase) / (1 + formantDistance ** 2);
    }
    samples[index] = PEAK_HARMONIC_AMPLITUDE * envelope * sum;
  }
  return samples;
}

export function synthesizeCry(): Float32Array {
  return synthesizeVoice({ pitchHz: 480, formantHz: 1_300, voicedSec: 1.1, pauseSec: 0.35 });
}

/** What a phone's microphone captures when it is opened without a camera, for push-to-talk. */
export function synthesizeSpeech(): Float32Array {
  return synthesizeVoice({ pitchHz: 190, formantHz: 450, voicedSec: 0.3, pauseSec: 0.03 });
}
