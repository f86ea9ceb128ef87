import type { Clock } from '../../src/services/clock';
import { createFakeAlertOutput } from './alertOutput';
import { createFakeAudioSession } from './audioSession';
import { createFakeBackground } from './background';
import { createFakeCaptureTap } from './captureTap';
import { createFakeDisplay } from './display';
import { createFakeLocalNetwork } from './localNetwork';
import { createFakeNotifications } from './notifications';
import { createFakePermissions } from './permissions';
import { createFakePictureInPicture } from './pictureInPicture';
import { createFakePower } from './power';

/** The hardware and OS services of one device, keyed as in `Services`. */
export function createDeviceFakes(clock: Clock) {
  const permissions = createFakePermissions();

  return {
    alertOutput: createFakeAlertOutput(),
    audioSession: createFakeAudioSession(),
    background: createFakeBackground(),
    captureTap: createFakeCaptureTap(clock),
    display: createFakeDisplay(),
    localNetwork: createFakeLocalNetwork(),
    notifications: createFakeNotifications(
      clock,
      () => permissions.readStatus('notifications') === 'granted',
    ),
    permissions,
    pictureInPicture: createFakePictureInPicture(),
    power: createFakePower(),
  };
}
