import Lock from 'lucide-react-native/icons/lock';
import VideoOff from 'lucide-react-native/icons/video-off';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../features/hooks';
import { useVideoStream } from '../../features/session/hooks';
import { selectIsVideoFresh } from '../../features/session/selectors';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../../ui/Icon';
import { layoutStyles, useIsTallScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/typography';

export function PairedPreview() {
  const { VideoView } = useServices().views;
  const stream = useVideoStream();
  const isVideoFresh = useAppSelector(selectIsVideoFresh);
  const isLargeText = useIsLargeText();
  const isStacked = useIsTallScreen() || isLargeText;

  return (
    <View style={[styles.preview, !isStacked && styles.sideBySide]}>
      <View style={[styles.thumbnail, isStacked && styles.wideThumbnail]}>
        {isVideoFresh ? (
          <VideoView stream={stream} fit="contain" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon icon={VideoOff} color="textMuted" size={28} />
        )}
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="section">
          Paired
        </Text>
        <Text color="textSecondary">
          {isVideoFresh ? 'Can you see the whole\u00A0cot?' : 'Waiting for the picture.'}
        </Text>
        <View style={layoutStyles.row}>
          <Icon icon={Lock} color="text" size={16} />
          <Text variant="label">Encrypted</Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.md },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: {
    width: '44%',
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.cameraBackground,
  },
  wideThumbnail: { width: '100%' },
  text: { flexShrink: 1, gap: 2 },
});
