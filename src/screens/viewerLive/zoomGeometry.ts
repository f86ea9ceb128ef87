import type { VideoSize } from '../../services/views';

const MAX_SCALE = 4;
/** The double-tap scale of a picture that already almost fills the viewport. */
const DETAIL_SCALE = 2;
const MIN_FILL_SCALE = 1.1;

/** Returns the largest size with `aspectRatio` that fits inside `viewport`. */
export function getFittedSize(viewport: VideoSize, aspectRatio: number): VideoSize {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Returns the scale of a double tap: the one at which `picture` covers `viewport`. */
export function getFillScale(viewport: VideoSize, picture: VideoSize): number {
  const coverScale = Math.max(viewport.width / picture.width, viewport.height / picture.height);
  return coverScale >= MIN_FILL_SCALE ? coverScale : DETAIL_SCALE;
}

export function clampScale(scale: number, fillScale: number): number {
  'worklet';
  return Math.min(Math.max(scale, 1), Math.max(MAX_SCALE, fillScale));
}

/** Limits `offset` on one axis, so that panning never moves an edge of the picture into the viewport. */
export function clampOffset(offset: number, pictureLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (pictureLength - viewportLength) / 2);
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}
