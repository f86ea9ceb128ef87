import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useAppDispatch } from '../../features/hooks';
import type { ImportedTrack } from '../../features/sounds/catalog';
import { renameImportedTrack } from '../../features/sounds/importCommands';
import { MAX_TITLE_LENGTH } from '../../features/sounds/trackTitle';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { colors, radii, sizes, spacing } from '../../ui/tokens';
import { useTextVariant } from '../../ui/typography';
import { useAnnouncement } from '../../ui/useAnnouncement';

const ERROR_MESSAGES = {
  emptyTitle: 'Enter a name.',
  storageFull: 'Not saved. Free up storage.',
};

export function RenameSheet({ track, onClose }: { track: ImportedTrack; onClose(): void }) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(track.title);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { style: textStyle, maxFontSizeMultiplier } = useTextVariant('lead', 1.5);
  useAnnouncement(errorMessage);

  function saveTitle() {
    const result = dispatch(renameImportedTrack(track.id, text));
    if (result === 'renamed') onClose();
    else setErrorMessage(ERROR_MESSAGES[result]);
  }

  function requestClose() {
    if (text === track.title || text.trim() === '') onClose();
    else setIsConfirmingDiscard(true);
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmationSheet
        title="Discard the new name?"
        message="The sound will keep its old name."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  return (
    <Sheet
      title="Rename"
      hasCloseButton
      onClose={requestClose}
      footer={<Button label="Save" onPress={saveTitle} />}
    >
      <View style={styles.field}>
        <Text aria-hidden variant="label" color="textSecondary" maxScale={1.3}>
          Name
        </Text>
        <TextInput
          aria-label="Name"
          autoFocus
          selectTextOnFocus
          autoCapitalize="sentences"
          autoComplete="off"
          enterKeyHint="done"
          submitBehavior="submit"
          keyboardAppearance="dark"
          selectionColor={colors.accent}
          maxLength={MAX_TITLE_LENGTH}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            setErrorMessage(null);
          }}
          onSubmitEditing={saveTitle}
          style={[textStyle, styles.input, errorMessage !== null && styles.invalidInput]}
        />
        {errorMessage !== null && (
          <Text role="alert" color="statusFault" maxScale={1.3}>
            {errorMessage}
          </Text>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    backgroundColor: colors.surfaceRaised,
  },
  invalidInput: { borderColor: colors.statusFault },
});
