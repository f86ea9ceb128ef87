import type { ScanProblem } from '../../features/session/pairingSlice';
import { NO_NETWORK_MESSAGE, UNSUPPORTED_NETWORK_MESSAGE } from '../shared/networkMessages';

export const SCAN_PROBLEM_MESSAGES: Record<ScanProblem, { title: string; message: string }> = {
  invalid: {
    title: 'Not a monitor code',
    message: 'Tap Set up Camera on the other phone, then scan the code it shows.',
  },
  unsupportedVersion: {
    title: 'Update the app',
    message: 'The Camera has a newer version. Update this phone, then scan again.',
  },
  nonLocalHost: {
    title: 'Not a monitor code',
    message: 'It points outside your local network, so it wasn’t used.',
  },
  expired: { title: 'This code has expired', message: 'Scan the new code that the Camera shows now.' },
  alreadyPaired: {
    title: 'Already paired.',
    message: 'The Camera has another Viewer. Stop it there, then scan the new code.',
  },
  noNetwork: NO_NETWORK_MESSAGE,
  unsupportedAddress: UNSUPPORTED_NETWORK_MESSAGE,
  blocked: {
    title: 'This network may block devices.',
    message: 'Turn on your hotspot, join it from the Camera, and rescan.',
  },
  disconnected: {
    title: 'The Camera disconnected',
    message: 'Scan the new code on the Camera to pair again.',
  },
};
