import { useAppDispatch } from '../../features/hooks';
import { endSession } from '../../features/session/commands';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';

export function EndConfirmationSheet({ isInline, onCancel }: { isInline?: boolean; onCancel(): void }) {
  const dispatch = useAppDispatch();
  return (
    <ConfirmationSheet
      title="End this session?"
      message="Video, sound and alerts stop. To start again, scan a new code on the Camera."
      confirmLabel="End session"
      cancelLabel="Keep monitoring"
      isInline={isInline}
      onConfirm={() => dispatch(endSession())}
      onCancel={onCancel}
    />
  );
}
