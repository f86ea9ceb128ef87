import { Platform } from 'react-native';

import { batteryBridge } from '../../test/native/bridges/batteryModule';
import { installThermalStateBridge } from '../../test/native/bridges/deviceModules';
import { createPowerService } from './power';

const thermalBridge = installThermalStateBridge();

test.each([
  ['unknown', 0, false],
  ['unplugged', 1, false],
  ['charging', 2, true],
  ['full', 3, true],
  ['plugged in but not charging', 4, false],
])('maps the battery state "%s" (%i) to isCharging %j', async (_name, nativeState, isCharging) => {
  batteryBridge.getBatteryStateAsync.mockResolvedValueOnce(nativeState);

  expect(await createPowerService().getBatteryState()).toEqual({ level: 0.8, isCharging });
});

test('reports an unavailable battery level as null', async () => {
  batteryBridge.getBatteryLevelAsync.mockResolvedValueOnce(-1);

  expect((await createPowerService().getBatteryState()).level).toBeNull();
});

const STATES_BY_NATIVE_LEVEL =
  Platform.OS === 'ios'
    ? ['nominal', 'nominal', 'high', 'critical']
    : ['nominal', 'nominal', 'nominal', 'high', 'critical', 'critical', 'critical'];

test.each([...STATES_BY_NATIVE_LEVEL.entries()])('maps thermal level %i to %s', (level, expectedState) => {
  thermalBridge.getThermalLevel.mockReturnValueOnce(level);

  expect(createPowerService().getThermalState()).toBe(expectedState);
});
