import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { createLinkControl } from './support/linkControl';
import { expectSilentAudio, expectVoiceAudio } from './support/mediaStatistics';
import type { PhoneDriver } from './support/phoneDriver';

function isMicrophoneMuted(phone: PhoneDriver): Promise<boolean> {
  return phone.handle.evaluate(({ services }) => services.captureTap.isMicrophoneMuted());
}

test.beforeEach(({ preview }) => preview.setCrying(true));

test("plays speech on the Camera and mutes the Camera's microphone until release", async ({ preview }) => {
  const { camera, viewer, page } = preview;
  await preview.startLiveSession();

  await viewer.holdButton('Hold to talk');
  await expect(viewer.getText('Release to listen')).toBeVisible();
  await expectVoiceAudio(camera);
  await expectSilentAudio(viewer);

  await page.mouse.up();

  await expectVoiceAudio(viewer);
  await expectSilentAudio(camera);
});

test("restores the Camera's microphone when the link drops during a press", async ({ preview }) => {
  const { camera, viewer, page } = preview;
  const link = await createLinkControl(preview);
  await preview.startLiveSession();
  await viewer.holdButton('Hold to talk');
  await expectVoiceAudio(camera);
  expect(await isMicrophoneMuted(camera)).toBe(true);

  await link.setLinkUp(false);
  await expect(viewer.getText('Connection lost.')).toBeVisible();
  expect(await isMicrophoneMuted(camera)).toBe(false);

  await page.mouse.up();
  await link.setLinkUp(true);

  await expectVoiceAudio(viewer);
});

test('plays speech again on a press after an outage', async ({ preview }) => {
  const { camera, viewer, page } = preview;
  const link = await createLinkControl(preview);
  await preview.startLiveSession();
  await viewer.holdButton('Hold to talk');
  await expect(viewer.getText('Release to listen')).toBeVisible();
  await page.mouse.up();
  await link.setLinkUp(false);
  await expect(viewer.getText('Connection lost.')).toBeVisible();
  await link.setLinkUp(true);

  await viewer.holdButton('Hold to talk');

  await expectVoiceAudio(camera);
});
