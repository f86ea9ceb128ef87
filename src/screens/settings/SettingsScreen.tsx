import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { selectIsUnlocked, selectStoreOperation } from '../../features/entitlement/entitlementSlice';
import { restorePurchase } from '../../features/entitlement/purchaseCommands';
import { useAppDispatch, useAppSelector } from '../../features/hooks';
import {
  selectHasSettingsSaveFailed,
  selectSettings,
  type Settings,
  settingsChanged,
} from '../../features/settings/settingsSlice';
import { saveSettings } from '../../features/settings/startSettings';
import type { Sensitivity } from '../../protocol/moment';
import { Header } from '../../ui/Header';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { layoutStyles } from '../../ui/layout';
import { DividedList, ListRow } from '../../ui/ListRow';
import { NightSkyHeader } from '../../ui/NightSkyHeader';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SegmentedControl, type SegmentOption } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/typography';
import { useAppNavigation } from '../navigation';
import { StoreNotice } from '../paywall/StoreNotice';
import { useStoreOutcome } from '../paywall/useStoreOutcome';

const SENSITIVITY_OPTIONS: SegmentOption<Sensitivity>[] = [
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
];

function MonitoringSettings() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const changeSettings = (changes: Partial<Settings>) => dispatch(settingsChanged(changes));

  return (
    <DividedList>
      <SwitchRow
        title="Audio while locked"
        subtitle="When off, alerts still arrive."
        isOn={settings.lockedAudio}
        onChange={(lockedAudio) => changeSettings({ lockedAudio })}
      />
      <SwitchRow
        title="Alert sound"
        subtitle="Connection alarms always sound."
        isOn={settings.alertSound}
        onChange={(alertSound) => changeSettings({ alertSound })}
      />
      <SwitchRow
        title="Detect pets"
        subtitle="The default for each new session."
        isOn={settings.petsDefault}
        onChange={(petsDefault) => changeSettings({ petsDefault })}
      />
      <View>
        <ListRow title="Detection sensitivity" subtitle="Higher notices fainter sound and motion." />
        <SegmentedControl
          label="Detection sensitivity"
          options={SENSITIVITY_OPTIONS}
          value={settings.sensitivity}
          onChange={(sensitivity) => changeSettings({ sensitivity })}
        />
      </View>
    </DividedList>
  );
}

function PrivacyStatement() {
  return (
    <View style={styles.privacy}>
      <View style={layoutStyles.row}>
        <Icon icon={LockKeyhole} color="accent" />
        <Text role="heading" variant="section">
          Your privacy
        </Text>
      </View>
      <Text color="textSecondary">
        Video and audio go straight between your phones, encrypted. No account, no server, no analytics.
        Moments are text, never images.
      </Text>
      <Text color="textSecondary">
        Not a security camera or a medical device. Not for overnight or unattended use.
      </Text>
    </View>
  );
}

function SaveFailureNotice() {
  const dispatch = useAppDispatch();
  return (
    <Notice
      tone="fault"
      title="Not saved."
      message={useIsLargeText() ? undefined : 'Your change lasts until the app closes. Free up some space.'}
      trailing={
        <IconButton
          label="Save again"
          icon={RotateCcw}
          variant="plain"
          onPress={() => dispatch(saveSettings())}
        />
      }
    />
  );
}

function PurchaseAndLicenseRows() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const isStoreBusy = useAppSelector(selectStoreOperation) !== null;
  const chevron = <Icon icon={ChevronRight} />;

  return (
    <DividedList>
      {isUnlocked ? (
        <ListRow title="Full app" value="Unlocked" valueColor="accent" />
      ) : (
        <ListRow
          title="Unlock the full app"
          trailing={chevron}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <ListRow
        title="Restore purchase"
        subtitle={isStoreBusy ? 'Waiting for the store' : undefined}
        trailing={
          isStoreBusy ? <ActivityIndicator aria-hidden color={colors.accent} /> : <Icon icon={RotateCcw} />
        }
        onPress={() => void dispatch(restorePurchase())}
      />
      <ListRow title="Licenses" trailing={chevron} onPress={() => navigation.navigate('Licenses')} />
    </DividedList>
  );
}

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const hasSaveFailed = useAppSelector(selectHasSettingsSaveFailed);
  const outcome = useStoreOutcome();

  return (
    <Screen
      header={<Header onBack={navigation.goBack} />}
      hero={<NightSkyHeader title="Settings" />}
      contentStyle={styles.content}
      footer={
        (hasSaveFailed || outcome !== null) && (
          <>
            {hasSaveFailed && <SaveFailureNotice />}
            {outcome !== null && <StoreNotice outcome={outcome} />}
          </>
        )
      }
    >
      <MonitoringSettings />
      <PurchaseAndLicenseRows />
      <PrivacyStatement />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xxs },
  privacy: { gap: spacing.xs },
});
