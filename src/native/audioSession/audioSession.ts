import { Platform } from 'react-native';

import { requireAudioSessionModule } from '../../../modules/audio-session';
import type { AudioRoute, AudioSessionService } from '../../services/audioSession';
import type { BackgroundService } from '../../services/background';
import type { Clock } from '../../services/clock';
import { createAndroidModeController } from './androidModeController';
import { createIosModeController } from './iosModeController';

/** Where Android sends media when several outputs are connected, most preferred first. */
const ROUTE_PRIORITY: AudioRoute[] = ['bluetooth', 'headphones', 'speaker', 'earpiece'];

/** The only caller of the audio session, audio mode and audio focus functions of any library. */
export function createAudioSessionService(
  clock: Clock,
  visibility: BackgroundService['visibility'],
): AudioSessionService {
  const nativeModule = requireAudioSessionModule();
  const modeController =
    Platform.OS === 'ios' ? createIosModeController(clock, visibility) : createAndroidModeController(clock);

  return {
    ...modeController,
    getOutput() {
      const routes = nativeModule.getRoutes();
      const route = ROUTE_PRIORITY.find((candidate) => routes.includes(candidate)) ?? 'other';
      return { volume: nativeModule.getVolume(), route };
    },
  };
}
