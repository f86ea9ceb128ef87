import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../features/hooks';
import { retryCameraSetup } from '../../features/session/commands';
import { selectPairingStep, type PairingStep } from '../../features/session/pairingSlice';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { PermissionScreen } from '../permission/PermissionScreen';
import { CenteredMessage } from '../shared/CenteredMessage';
import { HotspotGuide } from '../shared/HotspotGuide';
import { NO_NETWORK_MESSAGE, UNSUPPORTED_NETWORK_MESSAGE } from '../shared/networkMessages';
import { SetupHeader } from '../shared/SetupHeader';
import { CameraPreview } from './CameraPreview';
import { PlacementGuideSheet } from './PlacementGuideSheet';
import { WaitingForViewer } from './WaitingForViewer';

const FAILURE_MESSAGES = {
  capture: {
    icon: VideoOff,
    title: 'The camera didn’t start',
    message: 'End any call and close other apps that use the camera or microphone.',
  },
  network: {
    icon: WifiOff,
    title: 'Couldn’t make a code',
    message: 'Turn Wi-Fi off and on again, then try again.',
  },
};

const UNSUPPORTED_HOTSPOT_MESSAGE = {
  title: 'This hotspot can’t link the phones.',
  message: 'Turn on the other phone’s hotspot instead, and join it from this one.',
};

function PairingStatus({ pairing }: { pairing: PairingStep }) {
  switch (pairing.step) {
    case 'noNetwork':
      return <CenteredMessage icon={WifiOff} {...NO_NETWORK_MESSAGE} />;
    case 'unsupportedAddress':
      return (
        <HotspotGuide
          {...(pairing.kind === 'hotspot' ? UNSUPPORTED_HOTSPOT_MESSAGE : UNSUPPORTED_NETWORK_MESSAGE)}
        />
      );
    case 'failed':
      return <CenteredMessage {...FAILURE_MESSAGES[pairing.cause]} />;
    default:
      return <WaitingForViewer />;
  }
}

export function CameraSetupScreen() {
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const pairing = useAppSelector(selectPairingStep);
  const [isGuideOpen, setIsGuideOpen] = useState(false);

  if (pairing.step === 'permissionDenied') return <PermissionScreen sessionRole="camera" />;

  const hasFailed = pairing.step === 'failed';
  const needsNetwork = pairing.step === 'noNetwork' || pairing.step === 'unsupportedAddress';
  const retryButton = <Button label="Try again" onPress={() => dispatch(retryCameraSetup())} />;
  const settingsButton = <Button label="Open Settings" onPress={() => permissions.openWifiSettings()} />;

  return (
    <Screen
      header={<SetupHeader title="Camera" />}
      contentStyle={styles.content}
      footer={hasFailed ? retryButton : needsNetwork && settingsButton}
      overlay={isGuideOpen && <PlacementGuideSheet onClose={() => setIsGuideOpen(false)} />}
    >
      {!hasFailed && <CameraPreview onOpenGuide={() => setIsGuideOpen(true)} />}
      <PairingStatus pairing={pairing} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
