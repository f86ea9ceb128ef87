import type { CapturedFrame } from '../../src/services/captureTap';
import type { VideoConstraints } from '../../src/services/webRtc';
import type { FrameSource } from '../fakes/captureSources';
import type { ScenePicture } from './picture';
import type { Scene } from './scene';

/** Skipping time reads thousands of frames per real second, so a frame is reused for this long. */
const TAP_FRAME_LIFETIME_MS = 100;

export interface SceneCamera {
  /** The picture, for the capture tap. */
  frameSource: FrameSource;
  /** Follows `frameRate`, and mirrors the picture for the `user` facing mode. The size is the scene's. */
  openTrack(constraints: VideoConstraints): MediaStreamTrack;
}

export function createSceneCamera(scene: Scene, picture: ScenePicture): SceneCamera {
  const tapFrames = new Map<string, { frame: CapturedFrame; capturedAtMs: number }>();

  function openTrack(initialConstraints: VideoConstraints): MediaStreamTrack {
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d', { alpha: false })!;
    const track = canvas.captureStream().getVideoTracks()[0]!;
    let constraints = initialConstraints;

    function captureFrame(): void {
      if (track.readyState === 'ended') return;
      setTimeout(captureFrame, 1_000 / constraints.frameRate);
      if (scene.isVideoFrozen.getValue()) return;

      const size = picture.getSize();
      if (canvas.width !== size.width) Object.assign(canvas, size);
      const isMirrored = constraints.facingMode === 'user';
      context.setTransform(isMirrored ? -1 : 1, 0, 0, 1, isMirrored ? size.width : 0, 0);
      picture.drawFrame(context);
    }

    captureFrame();
    return Object.assign(track, {
      async applyConstraints(nextConstraints: VideoConstraints) {
        constraints = nextConstraints;
      },
    });
  }

  return {
    frameSource(channelCount, size) {
      if (scene.isVideoFrozen.getValue()) return null;
      const key = `${channelCount}x${size}`;
      const previous = tapFrames.get(key);
      if (previous && performance.now() - previous.capturedAtMs < TAP_FRAME_LIFETIME_MS)
        return previous.frame;

      const frame = captureTapFrame(picture, channelCount, size);
      tapFrames.set(key, { frame, capturedAtMs: performance.now() });
      return frame;
    },
    openTrack,
  };
}

/** A luma frame keeps the picture's aspect ratio. An RGB frame is letterboxed to a square. */
function captureTapFrame(picture: ScenePicture, channelCount: 1 | 3, size: number): CapturedFrame {
  const source = picture.getSize();
  const scale = size / Math.max(source.width, source.height);
  const width = channelCount === 1 ? Math.round(source.width * scale) : size;
  const height = channelCount === 1 ? Math.round(source.height * scale) : size;

  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.translate((width - source.width * scale) / 2, (height - source.height * scale) / 2);
  context.scale(scale, scale);
  if (channelCount === 1) context.filter = 'grayscale()';
  picture.drawFrame(context);

  const rgba = context.getImageData(0, 0, width, height).data;
  const pixels = new Uint8Array(width * height * channelCount);
  for (let index = 0; index < pixels.length; index += 1) {
    pixels[index] = rgba[4 * Math.floor(index / channelCount) + (index % channelCount)]!;
  }
  return { width, height, pixels };
}
