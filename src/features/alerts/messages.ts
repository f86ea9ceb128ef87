import type { DetectorName, MomentType } from '../../protocol/moment';
import type { AudioRoute } from '../../services/audioSession';
import type { CaptureInterruption } from '../../services/captureTap';
import type { EndReason } from '../session/sessionSlice';

export const CHECK_ON_BABY = 'Go and check on your baby.';

export const INTERRUPTION_MESSAGES: Record<CaptureInterruption, string> = {
  call: 'A call interrupted the Camera.',
  background: 'The Camera was locked or switched to another app.',
  cameraInUse: 'Another app on the Camera is using its camera.',
  systemPressure: 'The Camera is too hot to film.',
};

/** Why a session ended, for the Viewer's notification and alarm screen. */
export const END_MESSAGES: Record<EndReason, string> = {
  user: 'You ended this session.',
  peerEnded: 'The session was ended on the other phone.',
  decryptFail: 'The encrypted link failed a check, so the session ended.',
  lost: 'The phones lost contact, so the session ended.',
  timeLimit: 'Sessions end after 12 hours.',
};

export const MOMENT_MESSAGES: Record<MomentType, string> = {
  cry: 'Your baby may need you.',
  loudSound: 'The room got louder than usual.',
  motion: 'Something moved in the room.',
  person: 'Someone is in view.',
  empty: 'Nobody is in view any more.',
  pet: 'A pet came into view.',
};

export const DETECTOR_LABELS: Record<DetectorName, string> = {
  cry: 'Crying',
  motion: 'Motion',
  person: 'People',
  empty: 'Empty frame',
  pet: 'Pets',
};

export const ROUTE_LABELS: Record<AudioRoute, string> = {
  speaker: 'speaker',
  earpiece: 'earpiece',
  headphones: 'headphones',
  bluetooth: 'Bluetooth',
  other: 'another device',
};
