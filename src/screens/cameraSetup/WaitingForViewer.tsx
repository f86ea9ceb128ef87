import Wifi from 'lucide-react-native/icons/wifi';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useAppSelector } from '../../features/hooks';
import { usePairingCode } from '../../features/session/hooks';
import { selectPairingStep } from '../../features/session/pairingSlice';
import { Icon } from '../../ui/Icon';
import { layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { StatusDot } from '../shared/StatusDot';
import { PairingCodeCard } from './PairingCodeCard';

const CARD_WIDTH = { min: 192, max: 320, screenHeightFraction: 0.28 };
/** The height of the card's countdown and of the lines below the card. */
const CAPTION_HEIGHT = 100;

/** The pairing code and its captions, or a placeholder of the same size until there is a code. */
export function WaitingForViewer() {
  const pairing = useAppSelector(selectPairingStep);
  const code = usePairingCode();
  const preferredWidth = Math.round(useSafeAreaFrame().height * CARD_WIDTH.screenHeightFraction);
  const width = Math.min(CARD_WIDTH.max, Math.max(CARD_WIDTH.min, preferredWidth));

  if (pairing.step !== 'showingCode' || code === null) {
    return (
      <View style={[styles.section, { minHeight: width + CAPTION_HEIGHT }]}>
        <View style={[styles.placeholder, { width }]}>
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        </View>
        <Text variant="heading" isCentered>
          Getting ready
        </Text>
        <Text color="textSecondary" isCentered>
          Allow access if this phone asks.
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.card}>
        <PairingCodeCard code={code} expiresAtMs={pairing.expiresAtMs} width={width} />
      </View>
      <View style={layoutStyles.row}>
        <StatusDot color="accent" />
        <Text role="heading" variant="heading" maxScale={1.2}>
          Waiting for Viewer
        </Text>
      </View>
      <View style={[layoutStyles.row, styles.caption]}>
        {pairing.networkName !== null && <Icon icon={Wifi} size={18} />}
        <Text color="textSecondary" isCentered numberOfLines={2} style={styles.captionText}>
          {pairing.networkName ?? 'Tap Set up Viewer on the other phone.'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'center', gap: 2 },
  card: { marginBottom: spacing.sm },
  placeholder: {
    flexGrow: 1,
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  caption: { maxWidth: '100%' },
  captionText: { flexShrink: 1 },
});
