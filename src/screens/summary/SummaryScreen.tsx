import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { silenceAlarm } from '../../features/alerts/commands';
import { END_MESSAGES } from '../../features/alerts/messages';
import { useAppDispatch, useAppSelector } from '../../features/hooks';
import { closeSession } from '../../features/session/commands';
import { selectIsEndUnacknowledged } from '../../features/session/selectors';
import { selectSession, type EndReason } from '../../features/session/sessionSlice';
import { selectSummary } from '../../features/summary/summarySlice';
import { Button } from '../../ui/Button';
import { HeroIllustration } from '../../ui/HeroIllustration';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { FaultMessage } from '../shared/FaultMessage';
import { SilenceAlarmButton } from '../shared/SilenceAlarmButton';
import { SessionRecap } from './SessionRecap';

function DisconnectedScreen({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  return (
    <Screen
      hero={<HeroIllustration name="disconnected" reservedHeight={360} />}
      contentStyle={styles.content}
      footer={footer}
    >
      {children}
    </Screen>
  );
}

function MonitoringStopped({ endReason }: { endReason: EndReason }) {
  const dispatch = useAppDispatch();
  // `peerEnded` vibrates without sound, so there is no alarm to silence.
  const acknowledgeButton = (
    <Button variant="alarm" label="Got it" onPress={() => dispatch(silenceAlarm())} />
  );

  return (
    <DisconnectedScreen footer={endReason === 'peerEnded' ? acknowledgeButton : <SilenceAlarmButton />}>
      <FaultMessage title="Monitoring stopped" body="You can’t see or hear the room." />
      <Text color="textSecondary">{END_MESSAGES[endReason]} To start again, scan a new code.</Text>
    </DisconnectedScreen>
  );
}

function PairingFailed() {
  const dispatch = useAppDispatch();
  return (
    <DisconnectedScreen footer={<Button label="Done" onPress={() => dispatch(closeSession())} />}>
      <Text role="heading" variant="title">
        Pairing stopped
      </Text>
      <Text variant="lead" color="textSecondary">
        The encrypted link failed a check, so monitoring didn’t start. Set up both phones again.
      </Text>
    </DisconnectedScreen>
  );
}

export function SummaryScreen() {
  const { state, startedAt, endReason } = useAppSelector(selectSession);
  const isEndUnacknowledged = useAppSelector(selectIsEndUnacknowledged);
  const summary = useAppSelector(selectSummary);

  if (isEndUnacknowledged && endReason !== null) return <MonitoringStopped endReason={endReason} />;
  if (state === 'ended' && startedAt === null) return <PairingFailed />;
  return summary && <SessionRecap summary={summary} />;
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingTop: spacing.sm } });
