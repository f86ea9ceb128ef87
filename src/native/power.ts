import * as Battery from 'expo-battery';
import { Platform } from 'react-native';

import { requireThermalStateModule } from '../../modules/thermal-state';
import type { PowerService } from '../services/power';

/** The lowest native level of each state: `serious` and `critical` on iOS, `SEVERE` and `CRITICAL` on Android. */
const THERMAL_THRESHOLDS = Platform.OS === 'ios' ? { high: 2, critical: 3 } : { high: 3, critical: 4 };

export function createPowerService(): PowerService {
  const thermalModule = requireThermalStateModule();

  return {
    // expo-battery's Android events stop in the background, so callers poll.
    async getBatteryState() {
      const [level, state] = await Promise.all([
        Battery.getBatteryLevelAsync(),
        Battery.getBatteryStateAsync(),
      ]);
      return {
        level: level < 0 ? null : level,
        isCharging: state === Battery.BatteryState.CHARGING || state === Battery.BatteryState.FULL,
      };
    },
    getThermalState() {
      const level = thermalModule.getThermalLevel();
      if (level >= THERMAL_THRESHOLDS.critical) return 'critical';
      return level >= THERMAL_THRESHOLDS.high ? 'high' : 'nominal';
    },
  };
}
