import type { AlertOutputService, NotificationService } from './alerts';
import type { AudioSessionService } from './audioSession';
import type { BackgroundService } from './background';
import type { CaptureTapService } from './captureTap';
import type { ClassifierService } from './classifiers';
import type { Clock } from './clock';
import type { CryptoService } from './crypto';
import type { DisplayService } from './display';
import type { LocalNetworkService } from './localNetwork';
import type { PermissionService } from './permissions';
import type { PictureInPictureService } from './pictureInPicture';
import type { PowerService } from './power';
import type { PurchaseService } from './purchases';
import type { SoundFileService } from './soundFiles';
import type { SoundPlayerService } from './soundPlayer';
import type { StorageService } from './storage';
import type { TcpService } from './tcp';
import type { ViewComponents } from './views';
import type { WebRtcService } from './webRtc';

/** Everything that the device provides. An entry point passes one implementation to `createApp`. */
export interface Services {
  alertOutput: AlertOutputService;
  audioSession: AudioSessionService;
  background: BackgroundService;
  captureTap: CaptureTapService;
  classifiers: ClassifierService;
  clock: Clock;
  crypto: CryptoService;
  display: DisplayService;
  localNetwork: LocalNetworkService;
  notifications: NotificationService;
  permissions: PermissionService;
  pictureInPicture: PictureInPictureService;
  power: PowerService;
  purchases: PurchaseService;
  soundFiles: SoundFileService;
  soundPlayer: SoundPlayerService;
  storage: StorageService;
  tcp: TcpService;
  views: ViewComponents;
  webRtc: WebRtcService;
}
