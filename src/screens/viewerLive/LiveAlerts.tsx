import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { selectBannerMoment, warningDismissed } from '../../features/alerts/alertsSlice';
import { selectFaults } from '../../features/alerts/faults';
import { selectVisibleWarning } from '../../features/alerts/warnings';
import { useAppDispatch, useAppSelector } from '../../features/hooks';
import type { RootState } from '../../features/rootReducer';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/tokens';
import { MomentBanner } from './MomentBanner';

/** Larger text would push the video or an open sheet off the screen. */
const MAX_TEXT_SCALE = 1.4;

/** Returns the number of banners that `LiveAlerts` shows. */
export function selectLiveAlertCount(state: RootState): number {
  const alerts = [selectFaults(state)[0], selectBannerMoment(state) ?? selectVisibleWarning(state)];
  return alerts.filter(Boolean).length;
}

interface LiveAlertsProps {
  /** Shows titles without their messages, where space is short. */
  isCompact: boolean;
  /** Rendered when there is nothing to report. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The current fault, then a Moment or a warning. A silenced fault stays here until it is resolved. */
export function LiveAlerts({ isCompact, fallback, style }: LiveAlertsProps) {
  const dispatch = useAppDispatch();
  const fault = useAppSelector((state) => selectFaults(state)[0]);
  const moment = useAppSelector(selectBannerMoment);
  const warning = useAppSelector(selectVisibleWarning);
  if (!fault && !moment && !warning) return fallback;

  return (
    <View style={[styles.alerts, style]}>
      {fault && (
        <Notice
          tone="fault"
          icon={TriangleAlert}
          maxScale={MAX_TEXT_SCALE}
          title={fault.title}
          message={isCompact || moment || warning ? undefined : fault.body}
        />
      )}
      {moment && <MomentBanner key={moment.id} moment={moment} isCompact={isCompact || Boolean(fault)} />}
      {!moment && warning && (
        <Notice
          tone="fault"
          maxScale={MAX_TEXT_SCALE}
          title={warning.title}
          message={isCompact || fault ? undefined : warning.body}
          trailing={
            <IconButton
              label="Dismiss warning"
              icon={X}
              variant="plain"
              onPress={() => dispatch(warningDismissed(warning.id))}
            />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ alerts: { gap: spacing.xs } });
