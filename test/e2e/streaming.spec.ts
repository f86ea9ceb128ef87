import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import {
  expectSilentAudio,
  expectVideoToAdvance,
  expectVoiceAudio,
  observeVideoFrames,
} from './support/mediaStatistics';
import { pairFromScreenshot } from './support/pairingCode';
import type { PhoneDriver } from './support/phoneDriver';

async function expectDecryptFailure(phone: PhoneDriver): Promise<void> {
  await expect.poll(() => phone.selectState(({ session }) => session.endReason)).toBe('decryptFail');
  const connectionStates = await phone.handle.evaluate(({ services }) =>
    services.webRtc.connections.map((connection) => connection.connectionState),
  );
  expect(connectionStates).toEqual(['closed']);
}

test('streams video and audio after pairing with the QR code decoded from a screenshot', async ({
  preview,
}) => {
  const hasShownFrame = await observeVideoFrames(preview.viewer);
  await preview.setCrying(true);
  await preview.startTrials();

  await pairFromScreenshot(preview);
  await preview.startMonitoring();

  await expectVideoToAdvance(preview.viewer);
  await expectVoiceAudio(preview.viewer);
  expect(await hasShownFrame()).toBe(true);
});

test('plays no stream audio on Ready', async ({ preview }) => {
  await preview.setCrying(true);
  await preview.startTrials();

  await preview.pairPhones();

  await expectVideoToAdvance(preview.viewer);
  await expectSilentAudio(preview.viewer);
});

test('shows no frame when the Camera seals media with a wrong key', async ({ preview }) => {
  const { camera, viewer } = preview;
  const hasShownFrame = await observeVideoFrames(viewer);
  await camera.handle.evaluate(({ services }) => services.webRtc.enableWrongKey());
  await preview.startTrials();

  await camera.tapButton('Set up Camera');
  await viewer.tapButton('Set up Viewer');

  await expectDecryptFailure(viewer);
  await expect(viewer.getText('Pairing stopped')).toBeVisible();
  expect(await hasShownFrame()).toBe(false);
});

test('ends both sides with decryptFail when a sealed frame is corrupted', async ({ preview }) => {
  const { camera, viewer } = preview;
  await preview.startLiveSession();

  await camera.handle.evaluate(({ services }) => services.webRtc.corruptNextFrame());

  await expectDecryptFailure(viewer);
  await expectDecryptFailure(camera);
  await expect(viewer.getText('Monitoring stopped')).toBeVisible();
});
