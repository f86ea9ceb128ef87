import { requireCaptureTapModule } from '../../modules/capture-tap';
import type { CaptureTapService } from '../services/captureTap';
import type { CameraSupervisor } from './cameraSupervisor';

const FRAME_TIMEOUT_MS = 1_000;

export function createCaptureTapService({ interruption }: CameraSupervisor): CaptureTapService {
  const nativeModule = requireCaptureTapModule();

  return {
    start: () => nativeModule.setAudioBuffering(true),
    stop: () => nativeModule.setAudioBuffering(false),
    readAudio() {
      const { buffer, byteOffset, byteLength } = nativeModule.readAudio();
      return new Float32Array(buffer, byteOffset, byteLength / Float32Array.BYTES_PER_ELEMENT);
    },
    readLumaFrame: (size) => nativeModule.readLumaFrame(size, FRAME_TIMEOUT_MS),
    readRgbFrame: (size) => nativeModule.readRgbFrame(size, FRAME_TIMEOUT_MS),
    setMicrophoneMuted: (isMuted) => nativeModule.setMicrophoneMuted(isMuted),
    interruption,
  };
}
