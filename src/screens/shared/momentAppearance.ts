import AudioLines from 'lucide-react-native/icons/audio-lines';
import Footprints from 'lucide-react-native/icons/footprints';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Scan from 'lucide-react-native/icons/scan';
import UserRound from 'lucide-react-native/icons/user-round';

import type { MomentType } from '../../protocol/moment';
import type { IconComponent } from '../../ui/Icon';

interface MomentAppearance {
  icon: IconComponent;
  /** The text before a Moment's duration. */
  durationPrefix: string;
}

export const MOMENT_APPEARANCES: Record<MomentType, MomentAppearance> = {
  cry: { icon: AudioLines, durationPrefix: 'Lasted' },
  loudSound: { icon: Megaphone, durationPrefix: 'Lasted' },
  motion: { icon: Footprints, durationPrefix: 'Lasted' },
  person: { icon: UserRound, durationPrefix: 'In view for' },
  empty: { icon: Scan, durationPrefix: 'Nobody seen for' },
  pet: { icon: PawPrint, durationPrefix: 'In view for' },
};
