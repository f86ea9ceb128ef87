import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ruler from 'lucide-react-native/icons/ruler';
import Video from 'lucide-react-native/icons/video';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../features/hooks';
import { selectCameraStatus } from '../../features/session/cameraStatusSlice';
import { useVideoStream } from '../../features/session/hooks';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../../ui/Icon';
import { layoutStyles, useIsNarrowScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { FlipCameraButton } from '../shared/FlipCameraButton';

const PLACEMENT_TIP = 'Keep phone and cable at least 1\u00A0m\u00A0(3\u00A0ft) from the cot.';

/** The whole picture that the Viewer will get, above the placement tip. */
export function CameraPreview({ onOpenGuide }: { onOpenGuide(): void }) {
  const { VideoView } = useServices().views;
  const isNarrow = useIsNarrowScreen();
  const stream = useVideoStream();
  const isMirrored = useAppSelector((state) => selectCameraStatus(state).facingMode === 'user');

  return (
    <View style={styles.card}>
      <View style={styles.picture}>
        {stream === null ? (
          <Icon icon={Video} color="outline" size={32} />
        ) : (
          <>
            <VideoView
              stream={stream}
              fit="contain"
              isMirrored={isMirrored}
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.flip}>
              <FlipCameraButton />
            </View>
          </>
        )}
      </View>
      <Touchable
        aria-label={PLACEMENT_TIP}
        accessibilityHint="Opens the placement guide"
        feedback="fade"
        onPress={() => onOpenGuide()}
        style={[styles.tip, isNarrow && styles.narrowTip]}
      >
        {!isNarrow && <Icon icon={Ruler} color="accent" />}
        <Text variant="label" maxScale={1.4} style={layoutStyles.fill}>
          {PLACEMENT_TIP}
        </Text>
        <Icon icon={ChevronRight} size={20} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceControl },
  picture: {
    flexGrow: 1,
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.cameraBackground,
  },
  narrowTip: { gap: 0, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  flip: { position: 'absolute', top: 10, right: 10 },
  tip: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
