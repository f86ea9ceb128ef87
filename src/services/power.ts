export interface BatteryState {
  /** 0 to 1, or null when the device does not report it. */
  level: number | null;
  isCharging: boolean;
}

export const UNKNOWN_BATTERY: BatteryState = { level: null, isCharging: false };

export type ThermalState = 'nominal' | 'high' | 'critical';

export interface PowerService {
  getBatteryState(): Promise<BatteryState>;
  getThermalState(): ThermalState;
}
