import { createObservableValue, type MutableObservableValue } from '../../src/services/observable';
import type { PictureInPictureService, PictureInPictureState } from '../../src/services/pictureInPicture';

interface FakePictureInPicture extends PictureInPictureService {
  state: MutableObservableValue<PictureInPictureState>;
  isEnabled(): boolean;
}

/** `start` behaves as on Android. Assign `isSupported` before the screen renders. */
export function createFakePictureInPicture(): FakePictureInPicture {
  const state = createObservableValue<PictureInPictureState>('inactive');
  let isAutomaticStartEnabled = false;

  return {
    isSupported: true,
    state,
    start() {
      state.setValue('appWindow');
    },
    setEnabled(isEnabled) {
      isAutomaticStartEnabled = isEnabled;
      if (!isEnabled) state.setValue('inactive');
    },
    isEnabled: () => isAutomaticStartEnabled,
  };
}
