import { requireAppVisibilityModule } from '../../modules/app-visibility';
import type { AppVisibility } from '../services/background';
import { createObservableValue, type ObservableValue } from '../services/observable';
import type { PictureInPictureState } from '../services/pictureInPicture';

export function createAppVisibility(
  pictureInPictureState: ObservableValue<PictureInPictureState>,
): ObservableValue<AppVisibility> {
  const nativeModule = requireAppVisibilityModule();
  const visibility = createObservableValue<AppVisibility>('foreground');
  let isVisible = true;
  let isLocked = false;

  function updateVisibility() {
    const isFullScreen = isVisible && pictureInPictureState.getValue() !== 'appWindow';
    if (isLocked) visibility.setValue('locked');
    else visibility.setValue(isFullScreen ? 'foreground' : 'background');
  }

  nativeModule.addListener('onAppVisibilityChange', (event) => {
    isVisible = event.isVisible;
    // A suspended app can miss the unlock event. The app never appears above the lock screen.
    if (isVisible) isLocked = false;
    updateVisibility();
  });
  nativeModule.addListener('onDeviceLockChange', (event) => {
    isLocked = event.isLocked;
    updateVisibility();
  });
  pictureInPictureState.subscribe(updateVisibility);

  return visibility;
}
