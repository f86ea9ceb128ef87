import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../features/hooks';
import { scanCode } from '../../features/session/commands';
import { useServices } from '../../services/ServicesContext';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ScanFrame } from './ScanFrame';

const APPEARANCES = {
  requestingPermissions: { color: 'outline', caption: 'Allow access if this phone asks.' },
  scanning: { color: 'accent', caption: 'Point at the code on the Camera.' },
  refused: { color: 'statusFault', caption: 'Point at the code on the Camera.' },
  connecting: { color: 'accent', caption: 'Connecting to the Camera…' },
} as const;

interface ViewfinderProps {
  status: keyof typeof APPEARANCES;
  onError(): void;
}

export function Viewfinder({ status, onError }: ViewfinderProps) {
  const dispatch = useAppDispatch();
  const { ScannerView } = useServices().views;
  const { color, caption } = APPEARANCES[status];
  useAnnouncement(caption);

  return (
    <View style={styles.viewfinder}>
      <View style={styles.picture}>
        {status !== 'requestingPermissions' && (
          <ScannerView
            onScan={(text) => dispatch(scanCode(text))}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        )}
        {status === 'connecting' && <View style={styles.scrim} />}
        <View style={styles.frame}>
          <ScanFrame color={color} />
          {status === 'connecting' && <ActivityIndicator aria-hidden size="large" color={colors.accent} />}
        </View>
      </View>
      <Text isCentered maxScale={1.4} style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.cameraBackground,
  },
  picture: { flexGrow: 1, alignItems: 'center', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  frame: {
    flexGrow: 1,
    width: '68%',
    minHeight: 96,
    justifyContent: 'center',
    marginVertical: spacing.md,
    pointerEvents: 'none',
  },
  caption: { padding: spacing.sm, backgroundColor: colors.surfaceControl },
});
