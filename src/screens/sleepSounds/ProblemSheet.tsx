import { StyleSheet } from 'react-native';

import { MAX_IMPORT_COUNT, type FileRefusal } from '../../features/sounds/importedLibrary';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export type LibraryProblem = FileRefusal | 'limitReached' | 'deleteFailed';

const PROBLEM_TEXTS: Record<LibraryProblem, { title: string; message: string }> = {
  limitReached: {
    title: `Limit of ${MAX_IMPORT_COUNT} imported sounds.`,
    message: 'Delete one that you no longer use, then import the new one.',
  },
  tooLarge: {
    title: 'That file is too large',
    message:
      'A sound can be up to 30 MB. Sounds repeat by themselves, so a shorter recording works just as well.',
  },
  empty: {
    title: 'That file is empty',
    message: 'If it is still downloading, wait for it to finish and try again.',
  },
  unplayable: {
    title: 'That file won’t play',
    message: 'It isn’t audio, or it is damaged or copy-protected. Choose an MP3, M4A, WAV, AAC or FLAC file.',
  },
  storageFull: {
    title: 'Not enough storage',
    message: 'Free up some space on this phone, then import the sound again.',
  },
  unreadable: {
    title: 'That file couldn’t be opened',
    message: 'If it is in cloud storage, download it to this phone first and try again.',
  },
  deleteFailed: {
    title: 'That sound couldn’t be deleted',
    message: 'It is still in your list. Please try again.',
  },
};

export function ProblemSheet({ problem, onClose }: { problem: LibraryProblem; onClose(): void }) {
  const { title, message } = PROBLEM_TEXTS[problem];
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="OK" onPress={onClose} />}>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.xs } });
