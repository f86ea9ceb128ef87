import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('pairs and recovers from a Wi-Fi cut in a laptop-sized window', async ({ preview }) => {
  const { viewer, page } = preview;
  const wifiSwitch = page.getByRole('group', { name: 'Right phone' }).getByLabel('Wi-Fi');
  await page.setViewportSize({ width: 1_280, height: 720 });
  await preview.startLiveSession();

  await wifiSwitch.uncheck();
  await expect(viewer.getText('Connection lost.')).toBeVisible();
  await wifiSwitch.check();

  await expect(viewer.getText('Live')).toBeVisible();
});

test('expires the trial when the date advances by 7 days', async ({ preview }) => {
  const { camera, page } = preview;
  await preview.startTrials();

  await page.getByRole('button', { name: '+7 days' }).click();
  await camera.tapButton('Set up Camera');

  await expect(camera.getButton('Restore')).toBeVisible();
});
