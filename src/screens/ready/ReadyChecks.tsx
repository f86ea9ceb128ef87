import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet } from 'react-native';

import { alarmTestChanged, selectIsAlarmTestPlaying } from '../../features/alerts/alertsSlice';
import { ROUTE_LABELS } from '../../features/alerts/messages';
import { isBatteryLow, isVolumeLow } from '../../features/alerts/warnings';
import { useAppDispatch, useAppSelector } from '../../features/hooks';
import { selectCameraStatus } from '../../features/session/cameraStatusSlice';
import { selectDevice } from '../../features/session/deviceSlice';
import { useServices } from '../../services/ServicesContext';
import { formatPercent } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { DividedList, ListRow, type ListRowProps } from '../../ui/ListRow';
import { colors, radii, spacing } from '../../ui/tokens';
import { getBatteryIcon } from '../shared/batteryIcon';

interface CheckRowProps extends Pick<ListRowProps, 'title' | 'icon' | 'value' | 'onPress'> {
  /** What to do about a failed check. Null when the check passes. */
  advice: string | null;
}

function CheckRow({ advice, ...rowProps }: CheckRowProps) {
  if (advice === null)
    return <ListRow {...rowProps} trailing={<Icon icon={Check} color="accent" size={20} />} />;
  return (
    <ListRow
      {...rowProps}
      subtitle={advice}
      valueColor="statusFault"
      trailing={<Icon icon={CircleAlert} color="statusFault" size={20} />}
    />
  );
}

/** What decides whether the parent will notice an alert. No check blocks Start. */
export function ReadyChecks({ onRequestAlarmTest }: { onRequestAlarmTest(): void }) {
  const dispatch = useAppDispatch();
  const services = useServices();
  const { output, permissions } = useAppSelector(selectDevice);
  const battery = useAppSelector((state) => selectCameraStatus(state).battery);
  const isAlarmPlaying = useAppSelector(selectIsAlarmTestPlaying);
  const canNotify = permissions.notifications === 'granted';

  return (
    <DividedList style={styles.card}>
      <ListRow
        icon={BellRing}
        title="Alarm"
        value={isAlarmPlaying ? 'Stop test' : 'Play test'}
        valueColor="accent"
        trailing={<Icon icon={isAlarmPlaying ? Square : Play} color="accent" size={18} isFilled />}
        onPress={isAlarmPlaying ? () => dispatch(alarmTestChanged(false)) : onRequestAlarmTest}
      />
      <CheckRow
        icon={Volume2}
        title="Volume"
        value={`${formatPercent(output.volume)}, ${ROUTE_LABELS[output.route]}`}
        advice={isVolumeLow(output.volume) ? 'Turn it up' : null}
      />
      <CheckRow
        icon={Bell}
        title="Notifications"
        value={canNotify ? 'On' : 'Off'}
        advice={canNotify ? null : 'Tap to allow them'}
        onPress={canNotify ? undefined : () => services.permissions.openAppSettings()}
      />
      {battery.level === null ? (
        <ListRow icon={getBatteryIcon(battery)} title="Camera battery" value="Unknown" />
      ) : (
        <CheckRow
          icon={getBatteryIcon(battery)}
          title="Camera battery"
          value={formatPercent(battery.level)}
          advice={isBatteryLow(battery) ? 'Plug it in' : null}
        />
      )}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, borderRadius: radii.notice, backgroundColor: colors.surface },
});
