import { spawnSync } from 'node:child_process';

import { SAMPLE_RATE_HZ, type Signal } from './dsp/signal';

const AAC_FRAME_LENGTH = 1_024;
const RAW_FORMAT_ARGUMENTS = ['-f', 'f32le', '-ac', '1'];

function runFfmpeg(ffmpegArguments: string[], input?: Signal) {
  const result = spawnSync('ffmpeg', ['-hide_banner', '-nostats', '-y', ...ffmpegArguments], {
    input,
    maxBuffer: 2 ** 28,
  });
  if (result.status !== 0) {
    throw new Error(`ffmpeg ${ffmpegArguments.join(' ')} failed: ${result.error?.message ?? result.stderr}`);
  }
  return result;
}

function pipeToFfmpeg(signal: Signal, outputArguments: string[]) {
  return runFfmpeg(
    [...RAW_FORMAT_ARGUMENTS, '-ar', `${SAMPLE_RATE_HZ}`, '-i', '-', ...outputArguments],
    signal,
  );
}

/** Writes no encoder version or date, so that equal input gives an equal file. */
export function encodeFile(signal: Signal, outputPath: string, codecArguments: string[]): void {
  pipeToFfmpeg(signal, [...codecArguments, '-bitexact', outputPath]);
}

/**
 * Writes an AAC file that loops without a click. An AAC frame overlaps its neighbours, so the loop is encoded
 * between copies of its own end and start. One frame of the lead-in is kept, and the edit list skips it.
 */
export function encodeLoop(loop: Signal, outputPath: string): void {
  const paddedLoop = new Float32Array(loop.length + 3 * AAC_FRAME_LENGTH).map(
    (_, index) => loop[(index - AAC_FRAME_LENGTH + loop.length) % loop.length]!,
  );
  const packetCount = loop.length / AAC_FRAME_LENGTH + 1;
  encodeFile(paddedLoop, outputPath, [
    // The default coder and temporal noise shaping added clicks to rain. Noise substitution would replace
    // the modelled noise with the decoder's own.
    ...[
      '-c:a',
      'aac',
      '-b:a',
      '86k',
      '-cutoff',
      '13000',
      '-aac_coder',
      'fast',
      '-aac_tns',
      '0',
      '-aac_pns',
      '0',
    ],
    // Packet 0 is the encoder's own priming frame.
    ...['-bsf:a', `noise=drop=not(between(n\\,1\\,${packetCount}))`],
    ...['-output_ts_offset', `${-AAC_FRAME_LENGTH / SAMPLE_RATE_HZ}`, '-movflags', '+faststart'],
  ]);
}

export function decodeFile(inputPath: string, sampleRateHz = SAMPLE_RATE_HZ): Signal {
  const { stdout } = runFfmpeg(['-i', inputPath, ...RAW_FORMAT_ARGUMENTS, '-ar', `${sampleRateHz}`, '-']);
  return new Float32Array(Uint8Array.from(stdout).buffer);
}

export interface Loudness {
  integratedLufs: number;
  /** The loudest 400 ms. */
  maxMomentaryLufs: number;
  truePeakDb: number;
}

/** Measures by EBU R 128, after the optional ffmpeg `filters`. */
export function measureLoudness(signal: Signal, filters: string[] = []): Loudness {
  const log = pipeToFfmpeg(signal, [
    '-af',
    [...filters, 'ebur128=peak=true'].join(','),
    '-f',
    'null',
    '-',
  ]).stderr.toString();
  const readValues = (pattern: RegExp) => [...log.matchAll(pattern)].map((match) => Number(match[1]));
  return {
    integratedLufs: readValues(/^ +I: +(\S+) LUFS/gm)[0]!,
    maxMomentaryLufs: Math.max(...readValues(/ M: *(-?[\d.]+)/g)),
    truePeakDb: readValues(/^ +Peak: +(\S+) dBFS/gm)[0]!,
  };
}
