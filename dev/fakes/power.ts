import type { BatteryState, PowerService, ThermalState } from '../../src/services/power';

interface FakePower extends PowerService {
  setBatteryState(changes: Partial<BatteryState>): void;
  setThermalState(state: ThermalState): void;
}

export function createFakePower(): FakePower {
  let batteryState: BatteryState = { level: 0.82, isCharging: false };
  let thermalState: ThermalState = 'nominal';

  return {
    getBatteryState: async () => batteryState,
    getThermalState: () => thermalState,
    setBatteryState(changes) {
      batteryState = { ...batteryState, ...changes };
    },
    setThermalState(state) {
      thermalState = state;
    },
  };
}
