import Battery from 'lucide-react-native/icons/battery';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';

import type { BatteryState } from '../../services/power';
import type { IconComponent } from '../../ui/Icon';

export function getBatteryIcon({ level, isCharging }: BatteryState): IconComponent {
  if (isCharging) return BatteryCharging;
  if (level === null) return Battery;
  if (level >= 0.7) return BatteryFull;
  return level >= 0.3 ? BatteryMedium : BatteryLow;
}
