import SwitchCamera from 'lucide-react-native/icons/switch-camera';

import { useAppDispatch } from '../../features/hooks';
import { flipCamera } from '../../features/session/commands';
import { IconButton } from '../../ui/IconButton';

export function FlipCameraButton() {
  const dispatch = useAppDispatch();
  return (
    <IconButton
      label="Flip camera"
      icon={SwitchCamera}
      variant="overlay"
      onPress={() => dispatch(flipCamera())}
    />
  );
}
