import { Platform } from 'react-native';

import { requirePictureInPictureModule } from '../../modules/picture-in-picture';
import { createObservableValue } from '../services/observable';
import type { PictureInPictureService, PictureInPictureState } from '../services/pictureInPicture';
import { logRejection } from './logRejection';

export function createPictureInPictureService(): PictureInPictureService {
  const nativeModule = requirePictureInPictureModule();
  const state = createObservableValue<PictureInPictureState>('inactive');
  const activeState = Platform.OS === 'ios' ? 'videoWindow' : 'appWindow';

  nativeModule.addListener('onPictureInPictureChange', ({ isActive }) =>
    state.setValue(isActive ? activeState : 'inactive'),
  );

  return {
    isSupported: nativeModule.isSupported(),
    state,
    start: () => logRejection('PictureInPicture.start', nativeModule.start()),
    setEnabled: (isEnabled) =>
      logRejection('PictureInPicture.setEnabled', nativeModule.setEnabled(isEnabled)),
  };
}
