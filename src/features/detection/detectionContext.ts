import type { DetectorName, Detectors } from '../../protocol/moment';
import type { Services } from '../../services/services';
import type { DetectionListener } from './momentTracker';
import type { Thresholds } from './sensitivity';

export type DetectionServices = Pick<Services, 'clock' | 'captureTap' | 'classifiers'>;

export interface DetectionStatus {
  isDark: boolean;
  isMicrophoneSilent: boolean;
  unavailableDetectors: DetectorName[];
}

/** The conditions from which `DetectionStatus` is derived. Each is false at the start. */
export type DetectionCondition =
  | 'isDark'
  | 'isMicrophoneSilent'
  | 'isSoundClassifierUnavailable'
  | 'isImageClassifierUnavailable'
  | 'isLumaFrameUnavailable'
  | 'isRgbFrameUnavailable';

/** What the audio and video stages share. */
export interface DetectionContext {
  services: DetectionServices;
  detectors: Detectors;
  thresholds: Thresholds;
  recordDetection: DetectionListener;
  setCondition(condition: DetectionCondition, value: boolean): void;
}
