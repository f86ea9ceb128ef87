import List from 'lucide-react-native/icons/list';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../features/hooks';
import { selectCameraStatus } from '../../features/session/cameraStatusSlice';
import { selectMomentCount } from '../../features/session/momentsSlice';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { isSoothing } from './sootheLabels';

const MAX_BADGE_COUNT = 99;

interface SheetButtonProps {
  size: number;
  /** The distance from the disc to its label. */
  labelGap: number;
  onPress(): void;
}

interface LabelledButtonProps extends SheetButtonProps {
  label: string;
  icon: IconComponent;
  /** A short state, which the accessibility label includes. */
  badge: string | null;
  /** Drawn instead of the text of `badge`. */
  badgeIcon?: IconComponent;
}

function LabelledButton({ label, icon, badge, badgeIcon, size, labelGap, onPress }: LabelledButtonProps) {
  return (
    <Touchable
      aria-label={badge === null ? label : `${label}, ${badge}`}
      onPress={() => onPress()}
      style={[styles.button, { gap: labelGap }]}
    >
      <View style={[styles.disc, { width: size, height: size }]}>
        <Icon icon={icon} color="text" size={26} />
        {badge !== null && (
          <View style={styles.badge}>
            {badgeIcon ? (
              <Icon icon={badgeIcon} color="background" size={12} isFilled />
            ) : (
              <Text variant="pill" color="background" maxScale={1} numberOfLines={1}>
                {badge}
              </Text>
            )}
          </View>
        )}
      </View>
      <Text variant="pill" color="textSecondary" maxScale={1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function SootheButton(props: SheetButtonProps) {
  const isActive = useAppSelector((state) => isSoothing(selectCameraStatus(state).playback));
  return (
    <LabelledButton
      label="Soothe"
      icon={MoonStar}
      badge={isActive ? 'On' : null}
      badgeIcon={Play}
      {...props}
    />
  );
}

export function MomentsButton(props: SheetButtonProps) {
  const count = useAppSelector(selectMomentCount);
  const countText = count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
  return <LabelledButton label="Moments" icon={List} badge={count === 0 ? null : countText} {...props} />;
}

const styles = StyleSheet.create({
  button: { minWidth: 72, alignItems: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceControl,
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -10,
    minWidth: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
