import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../features/hooks';
import { closeSession } from '../../features/session/commands';
import { selectPermissions } from '../../features/session/deviceSlice';
import { REQUIRED_PERMISSIONS } from '../../features/session/permissions';
import type { SessionRole } from '../../features/session/sessionSlice';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { HeroIllustration } from '../../ui/HeroIllustration';
import { DividedList, ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

const PERMISSIONS = [
  {
    kind: 'camera',
    name: 'Camera',
    icon: Video,
    deniedIcon: VideoOff,
    purposes: { camera: 'show your baby on the Viewer', viewer: 'scan the code on the Camera' },
  },
  {
    kind: 'microphone',
    name: 'Microphone',
    icon: Mic,
    deniedIcon: MicOff,
    purposes: { camera: 'let you hear your baby on the Viewer', viewer: 'let you talk to your baby' },
  },
  {
    kind: 'localNetwork',
    name: 'Local network',
    icon: Wifi,
    deniedIcon: WifiOff,
    purposes: { camera: 'reach the Viewer over Wi-Fi', viewer: 'reach the Camera over Wi-Fi' },
  },
] as const;

const STATUS_LABELS = { granted: 'Allowed', denied: 'Not allowed', undetermined: 'Not asked yet' };

/** Explains the permissions that `sessionRole` lacks, and leads to the system settings. */
export function PermissionScreen({ sessionRole }: { sessionRole: SessionRole }) {
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const statuses = useAppSelector(selectPermissions);
  const required = PERMISSIONS.filter(({ kind }) => REQUIRED_PERMISSIONS[sessionRole].includes(kind));
  const missing = required.find(({ kind }) => statuses[kind] !== 'granted') ?? PERMISSIONS[0];
  // The row that the title names comes first, because a short screen hides the last rows.
  const rows = [missing, ...required.filter((permission) => permission !== missing)];
  const closeScreen = () => dispatch(closeSession());

  return (
    <Screen
      header={<Header onBack={closeScreen} />}
      hero={<HeroIllustration name="permission" reservedHeight={500} />}
      contentStyle={styles.content}
      footer={
        <>
          <Button label="Open Settings" onPress={() => permissions.openAppSettings()} />
          <Button variant="text" label="Not now" onPress={closeScreen} />
        </>
      }
    >
      <Text role="heading" variant="title">
        {missing.name} access {'is\u00A0off'}
      </Text>
      <Text variant="lead" color="textSecondary">
        This phone needs it to {missing.purposes[sessionRole]}. Nothing is recorded.
      </Text>
      <DividedList>
        {rows.map(({ kind, name, icon, deniedIcon }) => {
          const faultColor = statuses[kind] === 'denied' ? 'statusFault' : undefined;
          return (
            <ListRow
              key={kind}
              title={name}
              icon={faultColor ? deniedIcon : icon}
              iconColor={faultColor}
              value={STATUS_LABELS[statuses[kind]]}
              valueColor={faultColor}
            />
          );
        })}
      </DividedList>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xs, paddingTop: spacing.xs } });
