import ScanLine from 'lucide-react-native/icons/scan-line';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../features/hooks';
import { resetScanner } from '../../features/session/commands';
import { selectPairingStep, type PairingStep } from '../../features/session/pairingSlice';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { PermissionScreen } from '../permission/PermissionScreen';
import { CenteredMessage } from '../shared/CenteredMessage';
import { HotspotGuide } from '../shared/HotspotGuide';
import { SetupHeader } from '../shared/SetupHeader';
import { SCAN_PROBLEM_MESSAGES } from './scanProblemMessages';
import { Viewfinder } from './Viewfinder';

function ScannerFailure({ onRetry }: { onRetry(): void }) {
  return (
    <Screen header={<SetupHeader title="Scan" />} footer={<Button label="Try again" onPress={onRetry} />}>
      <CenteredMessage
        icon={VideoOff}
        title="The camera didn’t start"
        message="Close other apps that use the camera."
      />
    </Screen>
  );
}

function getViewfinderStatus(pairing: PairingStep, isRefused: boolean) {
  if (pairing.step === 'connecting') return 'connecting';
  if (pairing.step !== 'scanning') return 'requestingPermissions';
  return isRefused ? 'refused' : 'scanning';
}

export function ViewerScanScreen() {
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const pairing = useAppSelector(selectPairingStep);
  const [hasScannerFailed, setHasScannerFailed] = useState(false);

  if (pairing.step === 'permissionDenied') return <PermissionScreen sessionRole="viewer" />;
  if (hasScannerFailed) return <ScannerFailure onRetry={() => setHasScannerFailed(false)} />;

  const problem = pairing.step === 'scanning' ? pairing.problem : null;
  const needsHotspot = problem === 'blocked' || problem === 'unsupportedAddress';
  const isRefused = problem !== null && !needsHotspot;
  const rescanButton = <Button icon={ScanLine} label="Rescan" onPress={() => dispatch(resetScanner())} />;
  const settingsButton = <Button label="Open Settings" onPress={() => permissions.openWifiSettings()} />;

  return (
    <Screen
      header={<SetupHeader title="Scan" />}
      contentStyle={styles.content}
      footer={needsHotspot ? rescanButton : problem === 'noNetwork' && settingsButton}
    >
      <Viewfinder
        status={getViewfinderStatus(pairing, isRefused)}
        onError={() => setHasScannerFailed(true)}
      />
      {pairing.step === 'scanning' && problem === null && (
        <Text color="textSecondary" isCentered>
          {'No code yet?\nTap Set up Camera on the other phone.'}
        </Text>
      )}
      {needsHotspot && <HotspotGuide {...SCAN_PROBLEM_MESSAGES[problem]} />}
      {isRefused && <Notice tone="fault" {...SCAN_PROBLEM_MESSAGES[problem]} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
