import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { PAIRING_CODE_LIFETIME_MS } from '../../protocol/pairingPayload';
import { formatClock } from '../../ui/format';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { useBrightness } from '../shared/useBrightness';
import { useElapsedSeconds } from '../shared/useElapsedSeconds';

/** Bright enough to scan, without lighting up the room. */
const CODE_BRIGHTNESS = 0.8;
/** The margin as a fraction of the card's width. It is over 4 modules for a code of 45 or more. */
const QUIET_ZONE_FRACTION = 0.08;

interface PairingCodeCardProps {
  code: string;
  /** On the monotonic clock. */
  expiresAtMs: number;
  width: number;
}

export function PairingCodeCard({ code, expiresAtMs, width }: PairingCodeCardProps) {
  const quietZone = Math.ceil(width * QUIET_ZONE_FRACTION);
  useBrightness(CODE_BRIGHTNESS);

  return (
    <View style={[styles.card, { width }]}>
      <View accessible role="img" aria-label="Pairing code" style={{ padding: quietZone }}>
        <QRCode
          value={code}
          size={width - 2 * quietZone}
          ecl="L"
          color={colors.qrModule}
          backgroundColor={colors.qrCard}
        />
      </View>
      <RenewalCountdown expiresAtMs={expiresAtMs} />
    </View>
  );
}

function RenewalCountdown({ expiresAtMs }: { expiresAtMs: number }) {
  const remainingSec = Math.max(0, -useElapsedSeconds(expiresAtMs));
  return (
    <View style={styles.countdown}>
      <ProgressRing
        progress={(remainingSec * 1000) / PAIRING_CODE_LIFETIME_MS}
        size={18}
        strokeWidth={3}
        color="qrAccent"
      />
      <Text variant="pill" color="qrModule" isTabular maxScale={1.1}>
        New code in {formatClock(remainingSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.qrCard },
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
