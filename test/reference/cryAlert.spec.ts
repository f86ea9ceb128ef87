import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { TAP_SAMPLE_RATE_HZ } from '../../src/services/captureTap';
import { test } from '../e2e/support/fixtures';
import type { PreviewDriver } from '../e2e/support/previewDriver';

const dataDirectory = process.env.DATA_DIRECTORY;
const modelDirectory = process.env.MODEL_DIRECTORY;
if (!dataDirectory || !modelDirectory) throw new Error('DATA_DIRECTORY and MODEL_DIRECTORY must both be set');

test.use({ modelDirectory });

/** Loops a recording at the Camera's microphone. */
async function playRecording(preview: PreviewDriver, filePath: string): Promise<void> {
  const recording = { bytes: [...(await readFile(filePath))], sampleRate: TAP_SAMPLE_RATE_HZ };
  await preview.handle.evaluate(async ({ scene }, { bytes, sampleRate }) => {
    const audio = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(
      Uint8Array.from(bytes).buffer,
    );
    scene.crySamples.setValue(audio.getChannelData(0));
  }, recording);
  await preview.setCrying(true);
}

test('shows a "Crying" banner on the Viewer for a real cry that YAMNet classifies', async ({ preview }) => {
  expect(await preview.handle.evaluate(({ hasModels }) => hasModels)).toBe(true);
  await preview.startLiveSession();

  await playRecording(preview, join(dataDirectory, 'audio/cry-0001.flac'));

  await expect(preview.viewer.screen.getByRole('alert').filter({ hasText: 'Crying' })).toBeVisible();
});
