import { stat } from 'node:fs/promises';

import { LUMA_FRAME_SIZE } from '../../src/features/detection/video/videoAnalysis';
import { type CapturedFrame, TAP_SAMPLE_RATE_HZ } from '../../src/services/captureTap';
import { IMAGE_INPUT_SIZE } from '../../src/services/classifiers';
import { createInputArguments, readOutput, streamOutput } from './ffmpeg';
import { type Recording, type Segment, SEGMENT_MS, SEGMENT_SAMPLE_COUNT } from './recording';

/** A photo is replayed as a still video of this length. */
const PHOTO_DURATION_SEC = 3;

export const TAP_AUDIO_ARGUMENTS = ['-ac', '1', '-ar', String(TAP_SAMPLE_RATE_HZ), '-f', 'f32le'];

interface ProbedStream {
  index: number;
  codec_type: string;
  width: number;
  height: number;
  disposition: { attached_pic: number };
  side_data_list?: { rotation?: number }[];
}

interface ProbeResult {
  streams: ProbedStream[];
  format: { format_name: string };
}

async function probeFile(filePath: string): Promise<ProbeResult> {
  const stats = await stat(filePath);
  if (stats.isDirectory() || stats.size === 0) {
    throw new Error(stats.isDirectory() ? 'The path is a directory' : 'The file is empty');
  }
  const probeArguments = ['-show_streams', '-show_format', '-of', 'json', ...createInputArguments(filePath)];
  return JSON.parse((await readOutput('ffprobe', probeArguments)).toString());
}

async function* decodeAudio(filePath: string, stream: ProbedStream): AsyncGenerator<Segment, void> {
  const decodeArguments = [...createInputArguments(filePath), '-map', `0:${stream.index}`];
  const byteCount = SEGMENT_SAMPLE_COUNT * Float32Array.BYTES_PER_ELEMENT;
  for await (const bytes of streamOutput(
    'ffmpeg',
    [...decodeArguments, ...TAP_AUDIO_ARGUMENTS, '-'],
    byteCount,
  )) {
    yield { samples: new Float32Array(bytes.buffer) };
  }
}

/** The upright dimensions of `stream`, scaled so that the longer side is `size`. */
function fitDimensions(stream: ProbedStream, size: number): Omit<CapturedFrame, 'pixels'> {
  const isRotated = stream.side_data_list?.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  const scaleSide = (side: number) =>
    Math.max(1, Math.round((side * size) / Math.max(stream.width, stream.height)));
  const [width, height] = isRotated ? [stream.height, stream.width] : [stream.width, stream.height];
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Produces the two kinds of frame that the capture tap does, with the same scaling and letterboxing. */
function createVideoDecoders(filePath: string, stream: ProbedStream, isPhoto: boolean) {
  const timingFilter = isPhoto
    ? `loop=-1:1,trim=end_frame=${(PHOTO_DURATION_SEC * 1_000) / SEGMENT_MS}`
    : `fps=${1_000 / SEGMENT_MS}`;

  async function* decodeFrames(
    field: 'lumaFrame' | 'rgbFrame',
    filter: string,
    dimensions: Omit<CapturedFrame, 'pixels'>,
  ): AsyncGenerator<Segment, void> {
    const decodeArguments = [...createInputArguments(filePath), '-map', `0:${stream.index}`];
    const outputArguments = ['-vf', `${timingFilter},${filter}`, '-f', 'rawvideo', '-'];
    const byteCount = dimensions.width * dimensions.height * (field === 'rgbFrame' ? 3 : 1);
    for await (const pixels of streamOutput('ffmpeg', [...decodeArguments, ...outputArguments], byteCount)) {
      yield { [field]: { ...dimensions, pixels } };
    }
  }

  const luma = fitDimensions(stream, LUMA_FRAME_SIZE);
  const rgb = fitDimensions(stream, IMAGE_INPUT_SIZE);
  return [
    decodeFrames('lumaFrame', `scale=${luma.width}:${luma.height}:flags=area,format=gray`, luma),
    decodeFrames(
      'rgbFrame',
      `scale=${rgb.width}:${rgb.height}:flags=area,format=rgb24,pad=${IMAGE_INPUT_SIZE}:${IMAGE_INPUT_SIZE}:-1:-1`,
      { width: IMAGE_INPUT_SIZE, height: IMAGE_INPUT_SIZE },
    ),
  ];
}

/** Combines one segment from each decoder until all have ended. */
async function* mergeSegments(decoders: AsyncGenerator<Segment, void>[]): AsyncGenerator<Segment, void> {
  try {
    for (let segmentCount = 0; ; segmentCount++) {
      const results = await Promise.all(decoders.map((decoder) => decoder.next()));
      if (results.some(({ done }) => !done)) {
        yield Object.assign({}, ...results.map(({ value }) => value));
      } else if (segmentCount === 0) {
        throw new Error('The file has no decodable samples or frames');
      } else {
        return;
      }
    }
  } finally {
    await Promise.all(decoders.map((decoder) => decoder.return()));
  }
}

/** Opens an audio, video or photo file. It is decoded as it is read, so memory use is independent of its length. */
export async function openMediaFile(filePath: string): Promise<Recording> {
  const { streams, format } = await probeFile(filePath);
  const audioStream = streams.find((stream) => stream.codec_type === 'audio');
  const videoStream = streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  if (!audioStream && !videoStream) {
    throw new Error('The file has no audio or video stream');
  }
  const isPhoto = format.format_name === 'image2' || format.format_name.endsWith('_pipe');
  return {
    hasAudio: audioStream !== undefined,
    hasVideo: videoStream !== undefined,
    segments: mergeSegments([
      ...(audioStream ? [decodeAudio(filePath, audioStream)] : []),
      ...(videoStream ? createVideoDecoders(filePath, videoStream, isPhoto) : []),
    ]),
  };
}
