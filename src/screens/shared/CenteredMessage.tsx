import { StyleSheet, View } from 'react-native';

import { Glow } from '../../ui/Glow';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/typography';
import { useAnnouncement } from '../../ui/useAnnouncement';

const DISC_SIZE = 64;

interface CenteredMessageProps {
  icon: IconComponent;
  title: string;
  message: string;
}

/** A problem that replaces the main content of a setup screen. */
export function CenteredMessage({ icon, title, message }: CenteredMessageProps) {
  const isLargeText = useIsLargeText();
  useAnnouncement(`${title}. ${message}`);
  return (
    <View accessible role="alert" style={[styles.message, !isLargeText && styles.narrow]}>
      <View style={styles.disc}>
        <Glow size={3 * DISC_SIZE} color="statusFault" opacity={0.16} />
        <Icon icon={icon} color="statusFault" size={28} />
      </View>
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  narrow: { maxWidth: 264 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xxs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.faultBorder,
    backgroundColor: colors.faultSurface,
  },
});
