import type { OutputRoute, SessionCategory } from '../../../modules/audio-session';
import type { ForegroundServiceOptions } from '../../../modules/foreground-service';
import type { Clock } from '../../../src/services/clock';
import type { Unsubscribe } from '../../../src/services/observable';
import { installExpoModule } from './expoModule';

/** `hardwareClock` takes the role of the OS timer. */
export function installMonotonicClockBridge(hardwareClock: Clock) {
  let cancelWakeUp: Unsubscribe | undefined;
  let sleepDurationMs = 0;

  const bridge = installExpoModule('MonotonicClock', {
    getMonotonicMs: () => hardwareClock.getMonotonicMs() + sleepDurationMs,
    scheduleWakeUp(delayMs: number): void {
      cancelWakeUp?.();
      cancelWakeUp = hardwareClock.setTimeout(() => bridge.emit('onClockWakeUp'), delayMs);
    },
  });

  return {
    emit: bridge.emit,
    /** Advances monotonic time but not the pending wake-up, as device sleep does. */
    sleepDevice(durationMs: number) {
      sleepDurationMs += durationMs;
    },
  };
}

export function installAppVisibilityBridge() {
  const { emit } = installExpoModule('AppVisibility', {});
  return {
    setVisible: (isVisible: boolean) => emit('onAppVisibilityChange', { isVisible }),
    setLocked: (isLocked: boolean) => emit('onDeviceLockChange', { isLocked }),
  };
}

export function installForegroundServiceBridge() {
  return installExpoModule('ForegroundService', {
    start: jest.fn(async (_options: ForegroundServiceOptions) => {}),
    stop: jest.fn(async () => {}),
  });
}

export function installAudioSessionBridge() {
  return installExpoModule('AudioSession', {
    getVolume: jest.fn(() => 0.8),
    getRoutes: jest.fn((): OutputRoute[] => ['speaker']),
    isCallActive: jest.fn(() => false),
    setCategory: jest.fn(async (_category: SessionCategory) => {}),
    activate: jest.fn(async (_keepAliveSoundName: string | null) => true),
    deactivate: jest.fn(async () => {}),
  });
}

export function installAlertOutputBridge() {
  const alarmPlayer = { soundName: null as string | null };
  const bridge = installExpoModule('AlertOutput', {
    playSound: jest.fn(async (_soundName: string) => {}),
    startAlarm: async (soundName: string) => void (alarmPlayer.soundName = soundName),
    stopAlarm: async () => void (alarmPlayer.soundName = null),
    vibrate: jest.fn(async () => {}),
  });
  return { ...bridge, alarmPlayer };
}

export function installThermalStateBridge() {
  return installExpoModule('ThermalState', { getThermalLevel: jest.fn(() => 0) });
}

export function installBackupExclusionBridge() {
  return installExpoModule('BackupExclusion', { excludeDirectory: jest.fn((_uri: string) => {}) });
}
