import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';

import type { PreviewDriver } from './previewDriver';

async function decodeQrCode(png: Buffer): Promise<string | undefined> {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** Goes from Home to Ready with the code that a screenshot of the Camera shows, and returns its text. */
export async function pairFromScreenshot({ camera, viewer }: PreviewDriver): Promise<string> {
  await camera.tapButton('Set up Camera');
  let text = '';
  await expect
    .poll(async () => (text = (await decodeQrCode(await camera.captureScreenshot())) ?? ''))
    .not.toBe('');

  await viewer.handle.evaluate(
    (phone, code) => phone.scannerInput.setValue({ kind: 'text', text: code }),
    text,
  );
  await viewer.tapButton('Set up Viewer');
  await viewer.getButton('Start Monitoring').waitFor();
  return text;
}
