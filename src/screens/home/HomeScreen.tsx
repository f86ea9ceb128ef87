import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Settings from 'lucide-react-native/icons/settings';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectCanMonitor } from '../../features/entitlement/entitlementSlice';
import { checkCanMonitor } from '../../features/entitlement/trialCommands';
import { useAppDispatch, useAppSelector } from '../../features/hooks';
import { openCameraSetup, openViewerScan } from '../../features/session/commands';
import { selectCurrentTrack, selectPlayback } from '../../features/sounds/soundsSlice';
import type { AppThunk } from '../../features/store';
import { selectSummary, storedSummaryOpened } from '../../features/summary/summarySlice';
import { useServices } from '../../services/ServicesContext';
import { IconButton } from '../../ui/IconButton';
import { layoutStyles } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAppNavigation } from '../navigation';
import { EntitlementBadge } from '../paywall/EntitlementBadge';
import { getGreeting } from './greeting';
import { HomeCard } from './HomeCard';
import { NowPlayingBar } from './NowPlayingBar';

function HomeHeader() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasSummary = useAppSelector((state) => selectSummary(state) !== null);

  return (
    <View style={layoutStyles.row}>
      <View style={styles.badge}>
        <EntitlementBadge onPress={() => navigation.navigate('Paywall')} />
      </View>
      {hasSummary && (
        <IconButton
          label="Last session"
          icon={ClipboardList}
          onPress={() => dispatch(storedSummaryOpened())}
        />
      )}
      <IconButton label="Settings" icon={Settings} onPress={() => navigation.navigate('Settings')} />
    </View>
  );
}

export function HomeScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { background, clock } = useServices();
  const greeting = useSyncExternalStore(background.visibility.subscribe, () =>
    getGreeting(clock.getWallTimeMs()),
  );
  const canMonitor = useAppSelector(selectCanMonitor);
  const playingTrack = useAppSelector((state) =>
    selectPlayback(state).isPlaying ? selectCurrentTrack(state) : undefined,
  );

  const openSleepSounds = () => navigation.navigate('SleepSounds');

  function openMonitoring(openSetup: () => AppThunk) {
    if (dispatch(checkCanMonitor())) dispatch(openSetup());
    else navigation.navigate('Paywall');
  }

  return (
    <Screen
      header={<HomeHeader />}
      contentStyle={styles.content}
      footer={playingTrack && <NowPlayingBar track={playingTrack} onOpen={openSleepSounds} />}
    >
      <View style={styles.greeting}>
        <Text role="heading" variant="title">
          {greeting}
        </Text>
        <Text variant="lead" color="textSecondary">
          {canMonitor ? 'What will this phone do?' : 'Unlock once to keep monitoring.'}
        </Text>
      </View>
      <HomeCard
        artwork="card-camera"
        title="Set up Camera"
        subtitle="Stays in the baby’s room"
        isLocked={!canMonitor}
        onPress={() => openMonitoring(openCameraSetup)}
      />
      <HomeCard
        artwork="card-viewer"
        title="Set up Viewer"
        subtitle="Comes with you"
        isLocked={!canMonitor}
        onPress={() => openMonitoring(openViewerScan)}
      />
      <HomeCard
        artwork="card-sleep-sounds"
        title="Sleep Sounds"
        subtitle="One phone. Free to play."
        onPress={openSleepSounds}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { flex: 1, alignItems: 'flex-start' },
  content: { justifyContent: 'center', gap: spacing.sm },
  greeting: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxs, paddingBottom: spacing.xs },
});
