import BellOff from 'lucide-react-native/icons/bell-off';

import { silenceAlarm } from '../../features/alerts/commands';
import { useAppDispatch } from '../../features/hooks';
import { Button } from '../../ui/Button';

export function SilenceAlarmButton() {
  const dispatch = useAppDispatch();
  return (
    <Button variant="alarm" icon={BellOff} label="Silence alarm" onPress={() => dispatch(silenceAlarm())} />
  );
}
