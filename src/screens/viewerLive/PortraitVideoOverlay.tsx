import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/tokens';
import { FlipCameraButton } from '../shared/FlipCameraButton';
import { DarknessBadge, DimButton, MuteButton, PictureInPictureButton } from './VideoTools';

interface PortraitVideoOverlayProps {
  /** True when the picture leaves bars at its sides. The buttons then stack on those bars. */
  isPillarboxed: boolean;
  /** Set in full screen. */
  onExitFullScreen?(): void;
}

export function PortraitVideoOverlay({ isPillarboxed, onExitFullScreen }: PortraitVideoOverlayProps) {
  const groupStyle = [styles.group, !isPillarboxed && styles.horizontalGroup];
  return (
    <View style={[styles.overlay, isPillarboxed && styles.pillarboxedOverlay]}>
      <View style={styles.badge}>
        <DarknessBadge />
      </View>
      <View style={groupStyle}>
        <DimButton />
        <FlipCameraButton />
      </View>
      {onExitFullScreen && (
        <IconButton label="Exit full screen" icon={Minimize2} variant="overlay" onPress={onExitFullScreen} />
      )}
      <View style={groupStyle}>
        <MuteButton />
        <PictureInPictureButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  pillarboxedOverlay: { padding: spacing.xxs },
  badge: { ...StyleSheet.absoluteFill, alignItems: 'center', paddingTop: spacing.xs, pointerEvents: 'none' },
  group: { gap: spacing.xs },
  horizontalGroup: { flexDirection: 'row' },
});
