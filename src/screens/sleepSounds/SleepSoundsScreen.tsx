import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { selectIsUnlocked } from '../../features/entitlement/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../features/hooks';
import type { ImportedTrack } from '../../features/sounds/catalog';
import { deleteImportedTrack, importSound } from '../../features/sounds/importCommands';
import { useServices } from '../../services/ServicesContext';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { Gradient } from '../../ui/Gradient';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { NightSkyHeader } from '../../ui/NightSkyHeader';
import { Screen } from '../../ui/Screen';
import { colors, radii, sizes, spacing } from '../../ui/tokens';
import { useAppNavigation } from '../navigation';
import { CollectionBar, type Collection } from './CollectionBar';
import { FullScreenSky } from './FullScreenSky';
import { ImportedSoundList } from './ImportedSoundList';
import { PlayerControls } from './PlayerControls';
import { ProblemSheet, type LibraryProblem } from './ProblemSheet';
import { RenameSheet } from './RenameSheet';
import { TrackGrid } from './TrackGrid';
import { useTrackSelection } from './useTrackSelection';

const TITLE = 'Sleep Sounds';
/** On a shorter screen the artwork and the player would leave no room for the tracks. */
const HERO_MIN_SCREEN_HEIGHT = 700;
const MAX_QUOTED_TITLE_LENGTH = 60;

type Overlay =
  | { kind: 'sky' }
  | { kind: 'problem'; problem: LibraryProblem }
  | { kind: 'rename' | 'delete'; track: ImportedTrack };

function quoteTitle(title: string): string {
  const codePoints = [...title];
  const ellipsis = codePoints.length > MAX_QUOTED_TITLE_LENGTH ? '…' : '';
  return `“${codePoints.slice(0, MAX_QUOTED_TITLE_LENGTH).join('')}${ellipsis}”`;
}

export function SleepSoundsScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { display } = useServices();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const hasHero = useSafeAreaFrame().height >= HERO_MIN_SCREEN_HEIGHT;
  const { selectedTrack } = useTrackSelection();
  const [collection, setCollection] = useState<Collection>(
    'relativePath' in selectedTrack ? 'imported' : 'bundled',
  );
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = () => setOverlay(null);

  // The iOS back swipe would leave the screen from under an open sheet, and discard a typed name.
  useEffect(() => navigation.setOptions({ gestureEnabled: overlay === null }), [navigation, overlay]);

  function showProblem(problem: LibraryProblem) {
    display.playHaptic('error');
    setOverlay({ kind: 'problem', problem });
  }

  async function importFromPicker() {
    const result = await dispatch(importSound());
    if (result === 'cancelled' || result === 'locked') return;
    if (result === 'imported' || result === 'limitReached') setCollection('imported');
    if (result === 'imported') display.playHaptic('success');
    else showProblem(result);
  }

  function deleteTrack(track: ImportedTrack) {
    if (dispatch(deleteImportedTrack(track))) closeOverlay();
    else showProblem('deleteFailed');
  }

  function renderOverlay(openOverlay: Overlay) {
    switch (openOverlay.kind) {
      case 'sky':
        return <FullScreenSky onClose={closeOverlay} />;
      case 'problem':
        return <ProblemSheet problem={openOverlay.problem} onClose={closeOverlay} />;
      case 'rename':
        return <RenameSheet track={openOverlay.track} onClose={closeOverlay} />;
      case 'delete':
        return (
          <ConfirmationSheet
            title="Delete this sound?"
            message={`${quoteTitle(openOverlay.track.title)} will be removed from this app. The original file is not affected.`}
            confirmLabel="Delete"
            cancelLabel="Keep it"
            onConfirm={() => deleteTrack(openOverlay.track)}
            onCancel={closeOverlay}
          />
        );
    }
  }

  return (
    <Screen
      header={<Header title={hasHero ? undefined : TITLE} onBack={() => navigation.goBack()} />}
      hero={hasHero && <NightSkyHeader title={TITLE} />}
      contentStyle={styles.content}
      overlay={overlay && renderOverlay(overlay)}
      bottomPanel={
        <View style={styles.playerPanel}>
          <Gradient name="sheet" />
          <PlayerControls
            accessory={
              <IconButton
                label="Open night sky"
                icon={Maximize2}
                onPress={() => setOverlay({ kind: 'sky' })}
              />
            }
          />
        </View>
      }
    >
      {isUnlocked && (
        <CollectionBar
          collection={collection}
          onCollectionChange={setCollection}
          onImport={() => void importFromPicker()}
        />
      )}
      {isUnlocked && collection === 'imported' ? (
        <ImportedSoundList
          onRename={(track) => setOverlay({ kind: 'rename', track })}
          onDelete={(track) => setOverlay({ kind: 'delete', track })}
        />
      ) : (
        <TrackGrid />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: radii.sheet + spacing.xs },
  playerPanel: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    // The list scrolls behind the rounded corners.
    marginTop: -radii.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
