import { type BatteryState, UNKNOWN_BATTERY } from '../../services/power';
import type { Services } from '../../services/services';
import type { CleanupScope } from '../cleanupScope';

const BATTERY_POLL_INTERVAL_MS = 5_000;

/** Calls `onChange` with the first reading and each different one. Android has no background battery events. */
export function pollBattery(
  { clock, power }: Services,
  scope: CleanupScope,
  onChange: (battery: BatteryState) => void,
): void {
  let previous: BatteryState | null = null;

  async function readBattery(): Promise<void> {
    const battery = await power.getBatteryState().catch(() => UNKNOWN_BATTERY);
    if (scope.isDisposed()) return;
    if (battery.level !== previous?.level || battery.isCharging !== previous.isCharging) onChange(battery);
    previous = battery;
  }

  void readBattery();
  scope.add(clock.setInterval(() => void readBattery(), BATTERY_POLL_INTERVAL_MS));
}
