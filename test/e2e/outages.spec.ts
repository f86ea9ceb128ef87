import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { createLinkControl } from './support/linkControl';
import { expectVideoToAdvance, expectVoiceAudio } from './support/mediaStatistics';
import type { PhoneDriver } from './support/phoneDriver';

function isAlarmPlaying(phone: PhoneDriver): Promise<boolean> {
  return phone.handle.evaluate(({ services }) => services.alertOutput.isAlarmPlaying());
}

function readConnectionState(phone: PhoneDriver): Promise<string> {
  return phone.handle.evaluate(({ services }) => services.webRtc.connections[0]!.connectionState);
}

function readSendingKinds(phone: PhoneDriver): Promise<string[]> {
  return phone.handle.evaluate(({ services }) =>
    services.webRtc.connections[0]!.getSenders()
      .filter((sender) => sender.getParameters().encodings[0]!.active)
      .map((sender) => sender.track!.kind),
  );
}

test('alarms when every packet is dropped, and resumes media after ICE has failed', async ({ preview }) => {
  const { camera, viewer } = preview;
  const link = await createLinkControl(preview);
  await preview.startLiveSession();

  await link.setLinkUp(false);
  await expect(viewer.getText('Connection lost.')).toBeVisible();
  expect(await isAlarmPlaying(viewer)).toBe(true);
  await expect.poll(() => readConnectionState(camera)).toBe('failed');

  await link.setLinkUp(true);
  await preview.setCrying(true);

  await expect(viewer.getText('Live')).toBeVisible();
  await expectVideoToAdvance(viewer);
  await expectVoiceAudio(viewer);
  expect(await isAlarmPlaying(viewer)).toBe(false);
});

test('covers frozen video and alarms while pongs and audio continue', async ({ preview }) => {
  const { viewer } = preview;
  await preview.startLiveSession();

  await preview.handle.evaluate(({ scene }) => scene.isVideoFrozen.setValue(true));

  await expect(viewer.getText('Sound is still live.')).toBeVisible();
  await expect(viewer.getText('Live')).toBeHidden();
  await expect.poll(() => isAlarmPlaying(viewer)).toBe(true);
  expect(await viewer.selectState(({ session }) => session.state)).toBe('live');
});

test('pauses video while the Viewer is locked and resumes it on unlock', async ({ preview }) => {
  const { camera, viewer } = preview;
  await preview.setCrying(true);
  await preview.startLiveSession();

  await viewer.handle.evaluate(({ services }) => services.background.visibility.setValue('locked'));
  await expect.poll(() => readSendingKinds(camera)).toEqual(['audio']);
  await expectVoiceAudio(viewer);

  await viewer.handle.evaluate(({ services }) => services.background.visibility.setValue('foreground'));

  await expect(viewer.getText('Live')).toBeVisible();
  await expectVideoToAdvance(viewer);
});
