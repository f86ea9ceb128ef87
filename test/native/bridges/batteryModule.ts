// Import this file before expo-battery, which requires its native module at import.
import { installExpoModule } from './expoModule';

const STATE_UNPLUGGED = 1;

export const batteryBridge = installExpoModule('ExpoBattery', {
  getBatteryLevelAsync: jest.fn(async () => 0.8),
  getBatteryStateAsync: jest.fn(async () => STATE_UNPLUGGED),
});
