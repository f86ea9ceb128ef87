import type { Services } from '../services/services';
import { createAlertOutputService } from './alertOutput';
import { createAppVisibility } from './appVisibility';
import { createAudioSessionService } from './audioSession/audioSession';
import { createBackgroundService } from './background';
import { applyBackupExclusion } from './backupExclusion';
import { createCameraSupervisor } from './cameraSupervisor';
import { createCaptureTapService } from './captureTap';
import { createClassifierService } from './classifiers';
import { createClock } from './clock';
import { createCryptoService } from './crypto';
import { createDisplayService } from './display';
import { createLocalNetworkService } from './localNetwork';
import { createNotificationService } from './notifications';
import { createPermissionService } from './permissions';
import { createPictureInPictureService } from './pictureInPicture';
import { createPowerService } from './power';
import { createPurchaseService } from './purchases';
import { ScannerView } from './ScannerView';
import { createSoundFileService } from './soundFiles';
import { createSoundPlayerService } from './soundPlayer';
import { createStorageService } from './storage';
import { createTcpService } from './tcp';
import { VideoView } from './VideoView';
import { createWebRtcService } from './webRtc';

/** Call once per process: the adapters keep their native listeners until it ends. */
export function createNativeServices(): Services {
  applyBackupExclusion();

  const clock = createClock();
  const cameraSupervisor = createCameraSupervisor(clock);
  const pictureInPicture = createPictureInPictureService();
  const visibility = createAppVisibility(pictureInPicture.state);

  return {
    alertOutput: createAlertOutputService(clock),
    audioSession: createAudioSessionService(clock, visibility),
    background: createBackgroundService(visibility),
    captureTap: createCaptureTapService(cameraSupervisor),
    classifiers: createClassifierService(),
    clock,
    crypto: createCryptoService(),
    display: createDisplayService(),
    localNetwork: createLocalNetworkService(),
    notifications: createNotificationService(),
    permissions: createPermissionService(),
    pictureInPicture,
    power: createPowerService(),
    purchases: createPurchaseService(),
    soundFiles: createSoundFileService(),
    soundPlayer: createSoundPlayerService(),
    storage: createStorageService(),
    tcp: createTcpService(),
    views: { VideoView, ScannerView },
    webRtc: createWebRtcService(cameraSupervisor),
  };
}
