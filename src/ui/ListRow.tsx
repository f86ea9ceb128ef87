import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, sizes, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  iconColor?: ColorName;
  /** Text at the end of the row. It moves below the title when both do not fit on one line. */
  value?: string;
  valueColor?: ColorName;
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  value,
  valueColor,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} color={iconColor} />}
      <View style={styles.text}>
        <View style={styles.titles}>
          <Text variant="rowTitle">{title}</Text>
          {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
        </View>
        {value !== undefined && (
          <Text
            variant={valueColor ? 'label' : 'body'}
            color={valueColor ?? 'textSecondary'}
            style={styles.value}
          >
            {value}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      feedback="fade"
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** Separates its children with dividers. */
export function DividedList({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  return (
    <View style={style}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  titles: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
  divider: { height: 1, backgroundColor: colors.divider },
});
