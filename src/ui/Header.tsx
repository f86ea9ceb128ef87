import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { spacing } from './tokens';

interface HeaderProps {
  title?: string;
  backLabel?: string;
  backIcon?: IconComponent;
  trailing?: ReactNode;
  onBack(): void;
}

export function Header({ title, backLabel = 'Back', backIcon = ChevronLeft, trailing, onBack }: HeaderProps) {
  return (
    <View style={styles.header}>
      <IconButton label={backLabel} icon={backIcon} onPress={onBack} />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="heading" numberOfLines={1} maxScale={1.35}>
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
  title: { flex: 1, pointerEvents: 'none' },
});
