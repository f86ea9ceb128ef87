import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MoonStar from 'lucide-react-native/icons/moon-star';

import { selectIsUnlocked, selectTrialDaysLeft } from '../../features/entitlement/entitlementSlice';
import { useAppSelector } from '../../features/hooks';
import { Pill } from '../../ui/Pill';

/** Shows the trial or the unlock. Once unlocked it is no longer a button. */
export function EntitlementBadge({ onPress }: { onPress?(): void }) {
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const daysLeft = useAppSelector(selectTrialDaysLeft);

  if (isUnlocked) return <Pill label="Unlocked" icon={BadgeCheck} />;
  if (daysLeft === 0) return <Pill label="Trial ended" icon={Lock} onPress={onPress} />;
  if (daysLeft === 1) return <Pill label="1 day left" icon={Hourglass} onPress={onPress} />;
  return <Pill label={`${daysLeft} days left`} icon={MoonStar} onPress={onPress} />;
}
