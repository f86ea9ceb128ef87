import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { alarmTestChanged } from '../../features/alerts/alertsSlice';
import { DETECTOR_LABELS } from '../../features/alerts/messages';
import { useAppDispatch, useAppSelector } from '../../features/hooks';
import { startMonitoring } from '../../features/session/commands';
import { detectorsChanged, selectDetectors } from '../../features/session/sessionSlice';
import { DETECTOR_NAMES } from '../../protocol/moment';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { DividedList } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { MOMENT_APPEARANCES } from '../shared/momentAppearance';
import { SetupHeader } from '../shared/SetupHeader';
import { PairedPreview } from './PairedPreview';
import { ReadyChecks } from './ReadyChecks';

function AlarmTestSheet({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  return (
    <ConfirmationSheet
      title="The alarm is loud"
      message="It plays on this phone for a few seconds, even on silent. Step away from your baby first."
      confirmLabel="Play the alarm"
      cancelLabel="Not now"
      onConfirm={() => {
        dispatch(alarmTestChanged(true));
        onClose();
      }}
      onCancel={onClose}
    />
  );
}

export function ReadyScreen() {
  const dispatch = useAppDispatch();
  const detectors = useAppSelector(selectDetectors);
  const [isAlarmSheetOpen, setIsAlarmSheetOpen] = useState(false);

  return (
    <Screen
      header={<SetupHeader title="Ready" />}
      contentStyle={styles.content}
      footer={<Button label="Start Monitoring" onPress={() => dispatch(startMonitoring())} />}
      overlay={isAlarmSheetOpen && <AlarmTestSheet onClose={() => setIsAlarmSheetOpen(false)} />}
    >
      <PairedPreview />
      <ReadyChecks onRequestAlarmTest={() => setIsAlarmSheetOpen(true)} />
      <View>
        <Text role="heading" variant="section">
          Alert me to
        </Text>
        <DividedList>
          {DETECTOR_NAMES.map((name) => (
            <SwitchRow
              key={name}
              icon={MOMENT_APPEARANCES[name].icon}
              title={DETECTOR_LABELS[name]}
              isOn={detectors[name]}
              onChange={(isOn) => dispatch(detectorsChanged({ [name]: isOn }))}
            />
          ))}
        </DividedList>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 14 } });
