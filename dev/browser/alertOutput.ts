import { Asset } from 'expo-asset';

import type { FakeAlertOutput } from '../fakes/alertOutput';

/** Makes the alert sound and the alarm of `alertOutput` audible. */
export function createAudibleAlertOutput(alertOutput: FakeAlertOutput): FakeAlertOutput {
  const alertUrl = Asset.fromModule(require('../../assets/alerts/alert.wav')).uri;
  const alarmUrl = Asset.fromModule(require('../../assets/alerts/alarm.wav')).uri;
  let alarm: HTMLAudioElement | null = null;

  return {
    ...alertOutput,
    playAlertSound() {
      alertOutput.playAlertSound();
      new Audio(alertUrl).autoplay = true;
    },
    startAlarm() {
      alertOutput.startAlarm();
      alarm ??= Object.assign(new Audio(alarmUrl), { autoplay: true, loop: true });
    },
    stopAlarm() {
      alertOutput.stopAlarm();
      alarm?.pause();
      alarm = null;
    },
  };
}
