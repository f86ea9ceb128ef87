import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { selectAlarmingFault, selectFaults } from '../features/alerts/faults';
import { useAppDispatch, useAppSelector } from '../features/hooks';
import { closeSession } from '../features/session/commands';
import { selectIsViewerStarted } from '../features/session/selectors';
import { selectIsStarted } from '../features/session/sessionSlice';
import { talkReleased } from '../features/session/viewerSlice';
import { EndConfirmationSheet } from '../screens/shared/EndConfirmationSheet';
import { SilenceAlarmButton } from '../screens/shared/SilenceAlarmButton';
import { useServices } from '../services/ServicesContext';
import { Button } from '../ui/Button';
import { HeroIllustration } from '../ui/HeroIllustration';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { useBackButton } from '../ui/useBackButton';

const NOTIFICATION = {
  id: 'renderError',
  channel: 'alert',
  title: 'The picture stopped',
  body: 'Open Baby Monitor and tap Reload.',
} as const;

const RUNNING_NOTICE = {
  title: 'The session is still running.',
  message: 'Alerts continue, but this phone shows no picture. Reload, or check on your baby.',
};
const STOPPED_NOTICE = { title: 'This phone is not monitoring.', message: 'Reload to continue.' };

/** Alerts a user who is not looking at the Viewer that it no longer shows video. */
function useViewerWarning(): void {
  const dispatch = useAppDispatch();
  const { alertOutput, notifications } = useServices();
  const isViewerStarted = useAppSelector(selectIsViewerStarted);

  useEffect(() => {
    if (!isViewerStarted) return;
    // The talk button was unmounted and can no longer report its release.
    dispatch(talkReleased());
    alertOutput.vibrate('alarm');
    alertOutput.playAlertSound();
    notifications.show(NOTIFICATION);
    return () => notifications.cancel(NOTIFICATION.id);
  }, [alertOutput, dispatch, isViewerStarted, notifications]);
}

export function RenderErrorScreen({ onReload }: { onReload(): void }) {
  const dispatch = useAppDispatch();
  const isStarted = useAppSelector(selectIsStarted);
  const isAlarming = useAppSelector(selectAlarmingFault) !== null;
  const [fault] = useAppSelector(selectFaults);
  const sessionNotice = isStarted ? RUNNING_NOTICE : STOPPED_NOTICE;
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  useViewerWarning();

  function reloadScreens() {
    // The setup screen or the Summary may be the one that throws. A started session stays open.
    dispatch(closeSession());
    onReload();
  }
  useBackButton(reloadScreens);

  return (
    <Screen
      hero={<HeroIllustration name="disconnected" reservedHeight={460} />}
      contentStyle={styles.content}
      footer={
        <>
          {isAlarming ? (
            <SilenceAlarmButton />
          ) : (
            <Button label="Reload" icon={RotateCcw} onPress={reloadScreens} />
          )}
          {isStarted && (
            <Button label="End session" variant="text" onPress={() => setIsConfirmingEnd(true)} />
          )}
        </>
      }
      overlay={
        isStarted && isConfirmingEnd && <EndConfirmationSheet onCancel={() => setIsConfirmingEnd(false)} />
      }
    >
      <Text role="heading" variant="title">
        This screen stopped working
      </Text>
      <Notice tone="fault" {...(fault ? { title: fault.title, message: fault.body } : sessionNotice)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
