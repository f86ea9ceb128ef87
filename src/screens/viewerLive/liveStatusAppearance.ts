import Headphones from 'lucide-react-native/icons/headphones';
import Pause from 'lucide-react-native/icons/pause';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { LiveStatus } from '../../features/session/selectors';
import type { IconComponent } from '../../ui/Icon';

interface LiveStatusAppearance {
  label: string;
  icon: IconComponent;
  color: 'statusLive' | 'accent' | 'statusFault';
}

export const LIVE_STATUS_APPEARANCES: Record<LiveStatus, LiveStatusAppearance> = {
  live: { label: 'Live', icon: Video, color: 'statusLive' },
  listening: { label: 'Audio only', icon: Headphones, color: 'statusLive' },
  resumingVideo: { label: 'Resuming', icon: Video, color: 'accent' },
  noVideo: { label: 'No video', icon: VideoOff, color: 'statusFault' },
  noAudio: { label: 'No sound', icon: VolumeX, color: 'statusFault' },
  noSignal: { label: 'No signal', icon: WifiOff, color: 'statusFault' },
  reconnecting: { label: 'Reconnecting', icon: WifiOff, color: 'statusFault' },
  paused: { label: 'Paused', icon: Pause, color: 'statusFault' },
};
