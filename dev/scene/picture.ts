import type { VideoSize } from '../../src/services/views';
import type { Scene } from './scene';

const ARTWORK_SIZE = { width: 640, height: 480 };
const LIGHT_SPOT_COUNT = 9;

export interface ScenePicture {
  getSize(): VideoSize;
  /** Draws the current frame at the origin, in the size that `getSize` returns. */
  drawFrame(context: CanvasRenderingContext2D): void;
}

async function loadBitmap(url: string): Promise<ImageBitmap> {
  const image = new Image(ARTWORK_SIZE.width, ARTWORK_SIZE.height);
  image.src = url;
  await image.decode();
  const canvas = new OffscreenCanvas(ARTWORK_SIZE.width, ARTWORK_SIZE.height);
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.transferToImageBitmap();
}

/** The spots of a rotating night light. They show that the video is live and are too small to be motion. */
function drawLightSpots(context: CanvasRenderingContext2D, timeSec: number): void {
  context.fillStyle = 'rgb(255 226 170 / 45%)';
  for (let index = 0; index < LIGHT_SPOT_COUNT; index += 1) {
    const angle = timeSec / 6 + (2 * Math.PI * index) / LIGHT_SPOT_COUNT;
    const radius = 190 + 35 * (index % 3);
    context.beginPath();
    context.arc(radius * Math.cos(angle), 0.8 * radius * Math.sin(angle), 4, 0, 2 * Math.PI);
    context.fill();
  }
}

export async function loadScenePicture(scene: Scene): Promise<ScenePicture> {
  const [sleepingBitmap, cryingBitmap] = await Promise.all([
    loadBitmap('/nursery.svg'),
    loadBitmap('/nursery-crying.svg'),
  ]);

  function getSize(): VideoSize {
    const { width, height } = ARTWORK_SIZE;
    return scene.isPortrait.getValue() ? { width: height, height: width } : ARTWORK_SIZE;
  }

  return {
    getSize,
    drawFrame(context) {
      const { width, height } = getSize();
      const bitmap = scene.isCrying.getValue() ? cryingBitmap : sleepingBitmap;
      context.save();
      context.translate(width / 2, height / 2);
      if (scene.isPortrait.getValue()) context.rotate(Math.PI / 2);
      context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
      drawLightSpots(context, performance.now() / 1_000);
      context.restore();
    },
  };
}
