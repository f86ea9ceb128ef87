import { Platform } from 'react-native';

import {
  notificationCenter,
  notificationHandlerBridge,
  notificationPresenterBridge,
} from '../../test/native/bridges/notificationModules';
import { flushPromises } from '../../test/native/flushPromises';
import type { LocalNotification } from '../services/alerts';
import { createNotificationService } from './notifications';

const ALERT: LocalNotification = { id: 'moment', channel: 'alert', title: 'Crying', body: 'Just now' };
const ALARM: LocalNotification = { id: 'watchdog', channel: 'alarm', title: 'Stopped', body: 'Open the app' };
const ANDROID_USAGE_ALARM = 4;

beforeEach(() => {
  for (const entries of Object.values(notificationCenter)) entries.clear();
});

test.each([
  [ALERT, false],
  [ALARM, 'alarm.wav'],
])('shows a time-sensitive notification for %j with sound %j', async (notification, sound) => {
  createNotificationService().show(notification);
  await flushPromises();

  expect(notificationCenter.shown.get(notification.id)).toEqual({
    content: expect.objectContaining({
      title: notification.title,
      interruptionLevel: 'timeSensitive',
      sound,
    }),
    trigger: Platform.OS === 'ios' ? null : { type: 'channel', channelId: notification.channel },
  });
});

test.each([
  [15_000, 15],
  [1_200, 2],
  [0, 1],
])('passes a delay of %i ms to the OS as %i s', async (delayMs, seconds) => {
  createNotificationService().schedule(ALARM, delayMs);
  await flushPromises();

  expect(notificationCenter.scheduled.get(ALARM.id)?.trigger).toMatchObject({ seconds, channelId: 'alarm' });
});

test('rescheduling never leaves the OS without a pending request', async () => {
  const notifications = createNotificationService();
  const deleteRequest = jest.spyOn(notificationCenter.scheduled, 'delete');

  notifications.schedule(ALARM, 15_000);
  notifications.schedule(ALARM, 15_000);
  await flushPromises();

  expect(deleteRequest).not.toHaveBeenCalled();
  expect(notificationCenter.scheduled.size).toBe(1);
});

test('schedule replaces a shown notification with the same id', async () => {
  const notifications = createNotificationService();

  notifications.show(ALARM);
  notifications.schedule(ALARM, 15_000);
  await flushPromises();

  expect(notificationCenter.shown.size).toBe(0);
});

test('show replaces a scheduled notification with the same id', async () => {
  const notifications = createNotificationService();

  notifications.schedule(ALARM, 15_000);
  notifications.show(ALARM);
  await flushPromises();

  expect(notificationCenter.scheduled.size).toBe(0);
});

test('cancel removes shown and scheduled notifications that were requested just before it', async () => {
  const notifications = createNotificationService();
  notifications.show(ALERT);
  notifications.schedule(ALARM, 15_000);

  notifications.cancel(ALERT.id);
  notifications.cancel(ALARM.id);
  await flushPromises();

  expect([...notificationCenter.shown, ...notificationCenter.scheduled]).toEqual([]);
});

test('logs a failed native call and delivers the next notification', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const notifications = createNotificationService();
  notificationPresenterBridge.dismissNotificationAsync.mockRejectedValueOnce(new Error('native failure'));

  notifications.cancel(ALERT.id);
  notifications.show(ALARM);
  await flushPromises();

  expect(logError).toHaveBeenCalledTimes(1);
  expect(notificationCenter.shown.has(ALARM.id)).toBe(true);
});

test.each([
  [ALERT, false],
  [ALARM, true],
])('in the foreground %j is silent and has shouldShowList %j', async (notification, shouldShowList) => {
  createNotificationService().show(notification);
  await flushPromises();

  const request = notificationCenter.shown.get(notification.id);
  notificationHandlerBridge.emit('onHandleNotification', { id: notification.id, notification: { request } });
  await flushPromises();

  expect(notificationHandlerBridge.handleNotificationAsync).toHaveBeenLastCalledWith(
    notification.id,
    expect.objectContaining({ shouldShowList, shouldShowBanner: false, shouldPlaySound: false }),
  );
});

if (Platform.OS === 'android') {
  test('creates a silent alert channel and an alarm channel on the alarm stream', async () => {
    createNotificationService();
    await flushPromises();

    expect(Object.fromEntries(notificationCenter.channels)).toMatchObject({
      alert: { sound: null },
      alarm: { sound: 'alarm.wav', audioAttributes: { usage: ANDROID_USAGE_ALARM } },
    });
  });
}
