import type { AlertOutputService, VibrationPattern } from '../../src/services/alerts';

export interface FakeAlertOutput extends AlertOutputService {
  isAlarmPlaying(): boolean;
  getAlertSoundCount(): number;
  /** Every pattern played so far, oldest first. */
  getVibrations(): VibrationPattern[];
}

export function createFakeAlertOutput(): FakeAlertOutput {
  const vibrations: VibrationPattern[] = [];
  let isAlarmPlaying = false;
  let alertSoundCount = 0;

  return {
    playAlertSound() {
      alertSoundCount += 1;
    },
    startAlarm() {
      isAlarmPlaying = true;
    },
    stopAlarm() {
      isAlarmPlaying = false;
    },
    vibrate(pattern) {
      vibrations.push(pattern);
    },
    isAlarmPlaying: () => isAlarmPlaying,
    getAlertSoundCount: () => alertSoundCount,
    getVibrations: () => [...vibrations],
  };
}
