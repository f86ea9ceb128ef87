import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { spacing } from './tokens';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isInline?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. Cancelling is the filled button, nearest to the thumb. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isInline,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps) {
  return (
    <Sheet
      title={title}
      isInline={isInline}
      onClose={onCancel}
      footer={
        <>
          <Button variant="secondary" label={confirmLabel} onPress={onConfirm} />
          <Button label={cancelLabel} onPress={onCancel} />
        </>
      }
    >
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.xs } });
