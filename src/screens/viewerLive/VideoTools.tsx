import EyeOff from 'lucide-react-native/icons/eye-off';
import PictureInPicture2 from 'lucide-react-native/icons/picture-in-picture-2';
import SunDim from 'lucide-react-native/icons/sun-dim';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { useAppDispatch, useAppSelector } from '../../features/hooks';
import { selectCameraStatus } from '../../features/session/cameraStatusSlice';
import { selectIsVideoFresh } from '../../features/session/selectors';
import { dimChanged, muteChanged, selectViewer } from '../../features/session/viewerSlice';
import { useServices } from '../../services/ServicesContext';
import { IconButton } from '../../ui/IconButton';
import { Pill } from '../../ui/Pill';
import { useAnnouncement } from '../../ui/useAnnouncement';

const TOO_DARK_LABEL = 'Too dark to see';

export function MuteButton() {
  const dispatch = useAppDispatch();
  const isMuted = useAppSelector((state) => selectViewer(state).isMuted);
  return (
    <IconButton
      label={isMuted ? 'Unmute' : 'Mute'}
      icon={isMuted ? VolumeX : Volume2}
      variant={isMuted ? 'primary' : 'overlay'}
      onPress={() => dispatch(muteChanged(!isMuted))}
    />
  );
}

export function DimButton() {
  const dispatch = useAppDispatch();
  return (
    <IconButton label="Dim" icon={SunDim} variant="overlay" onPress={() => dispatch(dimChanged(true))} />
  );
}

export function PictureInPictureButton() {
  const { pictureInPicture } = useServices();
  if (!pictureInPicture.isSupported) return null;
  return (
    <IconButton
      label="Picture in picture"
      icon={PictureInPicture2}
      variant="overlay"
      onPress={() => pictureInPicture.start()}
    />
  );
}

export function DarknessBadge() {
  const isDark = useAppSelector((state) => selectCameraStatus(state).isDark && selectIsVideoFresh(state));
  useAnnouncement(isDark ? TOO_DARK_LABEL : null);
  return isDark && <Pill icon={EyeOff} label={TOO_DARK_LABEL} />;
}
