import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { useIsNarrowScreen } from './layout';
import { Text } from './Text';
import { colors, radii, spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: 'info' | 'fault';
  icon?: IconComponent;
  /** A control at the end of the notice. */
  trailing?: ReactNode;
  /** Limits the text scale where the notice cannot scroll. */
  maxScale?: number;
}

/** An inline message. The screen reader announces it when it appears. */
export function Notice({
  title,
  message,
  tone = 'info',
  icon = CircleAlert,
  trailing,
  maxScale,
}: NoticeProps) {
  const color = tone === 'fault' ? 'statusFault' : 'accent';
  const hasIcon = !useIsNarrowScreen() || !trailing;
  useAnnouncement(message === undefined ? title : `${title} ${message}`);

  return (
    <View style={[styles.notice, styles[tone]]}>
      {hasIcon && <Icon icon={icon} color={color} size={24} />}
      <View accessible role="alert" style={styles.text}>
        <Text variant="rowTitle" color={color} maxScale={maxScale}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" maxScale={maxScale}>
            {message}
          </Text>
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
    borderRadius: radii.notice,
    borderWidth: 1,
  },
  // The control's 48 pt target overlaps the padding, so that the text keeps its width.
  trailing: { margin: -spacing.sm },
  info: { backgroundColor: colors.surfaceControl, borderColor: colors.divider },
  fault: { backgroundColor: colors.faultSurface, borderColor: colors.faultBorder },
  text: { flex: 1 },
});
