import { useAppSelector } from '../../features/hooks';
import { selectMoments } from '../../features/session/momentsSlice';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { EndConfirmationSheet } from '../shared/EndConfirmationSheet';
import { MomentsSheet } from '../shared/MomentsSheet';
import { SootheSheet } from './SootheSheet';

export type LiveSheetName = 'soothe' | 'moments' | 'talkPermission' | 'end';

function LiveMomentsSheet({ onClose }: { onClose(): void }) {
  return <MomentsSheet moments={useAppSelector(selectMoments)} isInline onClose={onClose} />;
}

function TalkPermissionSheet({ onClose }: { onClose(): void }) {
  const { permissions } = useServices();

  function openSettings() {
    onClose();
    permissions.openAppSettings();
  }

  return (
    <Sheet
      title="Microphone access is off"
      hasCloseButton
      isInline
      onClose={onClose}
      footer={<Button label="Open Settings" onPress={openSettings} />}
    >
      <Text color="textSecondary">
        You need it to talk to your baby. Allowing it can restart the app, so check that you’re still
        monitoring.
      </Text>
    </Sheet>
  );
}

export function LiveSheet({ name, onClose }: { name: LiveSheetName; onClose(): void }) {
  switch (name) {
    case 'soothe':
      return <SootheSheet onClose={onClose} />;
    case 'moments':
      return <LiveMomentsSheet onClose={onClose} />;
    case 'talkPermission':
      return <TalkPermissionSheet onClose={onClose} />;
    case 'end':
      return <EndConfirmationSheet isInline onCancel={onClose} />;
  }
}
