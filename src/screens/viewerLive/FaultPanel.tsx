import BellOff from 'lucide-react-native/icons/bell-off';
import DoorOpen from 'lucide-react-native/icons/door-open';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wifi from 'lucide-react-native/icons/wifi';
import { ScrollView, StyleSheet, View } from 'react-native';

import { selectAlarmingFault, type Fault, type FaultId } from '../../features/alerts/faults';
import { useAppSelector } from '../../features/hooks';
import { Icon } from '../../ui/Icon';
import { layoutStyles, useScreenPadding } from '../../ui/layout';
import { DividedList, ListRow, type ListRowProps } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { colors, radii, sizes, spacing } from '../../ui/tokens';
import { FaultMessage } from '../shared/FaultMessage';
import { SilenceAlarmButton } from '../shared/SilenceAlarmButton';

const MOVE_CLOSER = { icon: DoorOpen, title: 'Move closer to the Camera' };
const OPEN_APP = { icon: Smartphone, title: 'Keep the app open on the Camera' };
const RESTART = { icon: RotateCcw, title: 'End and start a new session' };

const RECOVERY_STEPS: Partial<Record<FaultId, ListRowProps[]>> = {
  connectionLost: [MOVE_CLOSER, { icon: Wifi, title: 'Check Wi-Fi on this phone' }],
  audioOutputFailed: [{ icon: PhoneOff, title: 'End any call on this phone' }, RESTART],
  audioLost: [OPEN_APP, MOVE_CLOSER],
  microphoneSilent: [{ icon: PhoneOff, title: 'End any call on the Camera' }, OPEN_APP],
  videoLost: [OPEN_APP, MOVE_CLOSER],
  cryDetectorUnavailable: [RESTART],
};

/** Replaces the controls during an alarm or an outage. It appears without a transition. */
export function FaultPanel({ fault }: { fault: Fault }) {
  const padding = useScreenPadding();
  const isAlarming = useAppSelector((state) => selectAlarmingFault(state) !== null);

  return (
    <View style={layoutStyles.fill}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={[layoutStyles.column, styles.content]}
      >
        <FaultMessage title={fault.title} body={fault.body} />
        <DividedList style={styles.recoverySteps}>
          {RECOVERY_STEPS[fault.id]?.map((recoveryStep) => (
            <ListRow key={recoveryStep.title} {...recoveryStep} />
          ))}
        </DividedList>
        {fault.id === 'connectionLost' && (
          <Text color="textSecondary" isCentered>
            The session ends if the timer runs out.
          </Text>
        )}
      </ScrollView>
      <View style={[layoutStyles.column, styles.footer, { paddingBottom: padding.bottom }]}>
        {isAlarming ? (
          <SilenceAlarmButton />
        ) : (
          <View style={styles.silenced}>
            <Icon icon={BellOff} />
            <Text variant="button" color="textSecondary">
              Alarm silenced
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xs, paddingTop: spacing.lg },
  recoverySteps: { flexGrow: 1, justifyContent: 'center' },
  footer: { paddingTop: spacing.sm },
  silenced: {
    minHeight: sizes.alarmButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.faultBorder,
  },
});
