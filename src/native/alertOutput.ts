import { requireAlertOutputModule } from '../../modules/alert-output';
import type { AlertOutputService, VibrationPattern } from '../services/alerts';
import type { Clock } from '../services/clock';
import type { Unsubscribe } from '../services/observable';
import { ALARM_SOUND_NAME, ALERT_SOUND_NAME } from './alertSounds';
import { logRejection } from './logRejection';

/** A call or an audio session change stops the native player, so a requested alarm is started repeatedly. */
const ALARM_RESTART_INTERVAL_MS = 1_000;

/** The start of each 400 ms pulse after the first. */
const LATER_PULSE_OFFSETS_MS: Record<VibrationPattern, number[]> = {
  warning: [],
  alert: [700],
  alarm: [530, 1_060, 1_590],
};

export function createAlertOutputService(clock: Clock): AlertOutputService {
  const nativeModule = requireAlertOutputModule();
  let cancelAlarmRestart: Unsubscribe | null = null;
  let cancelPulses: Unsubscribe[] = [];

  const startAlarmPlayer = () => logRejection('startAlarm', nativeModule.startAlarm(ALARM_SOUND_NAME));
  const startPulse = () => logRejection('vibrate', nativeModule.vibrate());

  return {
    playAlertSound: () => logRejection('playSound', nativeModule.playSound(ALERT_SOUND_NAME)),
    startAlarm() {
      cancelAlarmRestart ??= clock.setInterval(startAlarmPlayer, ALARM_RESTART_INTERVAL_MS);
      startAlarmPlayer();
    },
    stopAlarm() {
      cancelAlarmRestart?.();
      cancelAlarmRestart = null;
      logRejection('stopAlarm', nativeModule.stopAlarm());
    },
    vibrate(pattern) {
      for (const cancelPulse of cancelPulses) cancelPulse();
      cancelPulses = LATER_PULSE_OFFSETS_MS[pattern].map((delayMs) => clock.setTimeout(startPulse, delayMs));
      startPulse();
    },
  };
}
