import { AppRegistry, Platform } from 'react-native';

import { installForegroundServiceBridge } from '../../test/native/bridges/deviceModules';
import { flushPromises } from '../../test/native/flushPromises';
import type { AppVisibility } from '../services/background';
import { createObservableValue } from '../services/observable';
import { createBackgroundService } from './background';

function createFixture() {
  const bridge = installForegroundServiceBridge();
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const background = createBackgroundService(createObservableValue<AppVisibility>('foreground'));
  return { bridge, registerHeadlessTask, background };
}

if (Platform.OS === 'android') {
  test.each([
    ['sleepSounds', { isCapturing: false, isWifiLocked: false }],
    ['viewer', { isCapturing: false, isWifiLocked: true }],
    ['camera', { isCapturing: true, isWifiLocked: true }],
  ] as const)('starts the service for %s with %j', async (activity, expectedOptions) => {
    const { bridge, background } = createFixture();

    await background.setActivity(activity);

    expect(bridge.start).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
  });

  test('starts the headless task that it registered', async () => {
    const { bridge, registerHeadlessTask, background } = createFixture();

    await background.setActivity('viewer');

    const headlessTaskKey = registerHeadlessTask.mock.lastCall?.[0];
    expect(bridge.start).toHaveBeenCalledWith(expect.objectContaining({ headlessTaskKey }));
  });

  test('stops the service only after a pending start has finished', async () => {
    const { bridge, background } = createFixture();
    const completedCalls: string[] = [];
    bridge.start.mockImplementation(async () => {
      await flushPromises();
      completedCalls.push('start');
    });
    bridge.stop.mockImplementation(async () => void completedCalls.push('stop'));

    await Promise.all([background.setActivity('viewer'), background.setActivity('none')]);

    expect(completedCalls).toEqual(['start', 'stop']);
  });

  test('rejects a refused start and accepts the next call', async () => {
    const { bridge, background } = createFixture();
    bridge.start.mockRejectedValueOnce(new Error('SecurityException'));

    await expect(background.setActivity('camera')).rejects.toThrow('SecurityException');
    await expect(background.setActivity('camera')).resolves.toBeUndefined();
  });
} else {
  test('starts no service', async () => {
    const { bridge, background } = createFixture();

    await background.setActivity('viewer');

    expect(bridge.start).not.toHaveBeenCalled();
  });
}
