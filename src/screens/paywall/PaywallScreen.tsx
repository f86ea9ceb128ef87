import Check from 'lucide-react-native/icons/check';
import FileMusic from 'lucide-react-native/icons/file-music';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { selectIsUnlocked } from '../../features/entitlement/entitlementSlice';
import { useAppSelector } from '../../features/hooks';
import { BUNDLED_TRACKS } from '../../features/sounds/catalog';
import { MAX_IMPORT_COUNT } from '../../features/sounds/importedLibrary';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Icon } from '../../ui/Icon';
import { useContentWidth } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAppNavigation } from '../navigation';
import { EntitlementBadge } from './EntitlementBadge';
import { PaywallArtwork } from './PaywallArtwork';
import { PurchaseActions } from './PurchaseActions';
import { StoreNotice } from './StoreNotice';
import { useStoreOutcome } from './useStoreOutcome';

/** The height of the text and of the footer with a notice. */
const CONTENT_HEIGHT = 530;
/** The width of the longer title line in the `title` text variant. */
const TITLE_WIDTH = 330;

const LOCKED_TRACK_COUNT = BUNDLED_TRACKS.filter(({ free }) => !free).length;
const BENEFITS = [
  { icon: Video, title: 'Monitoring, for good', subtitle: 'Live video, talk and alerts' },
  {
    icon: MoonStar,
    title: `All ${BUNDLED_TRACKS.length} sleep sounds`,
    subtitle: `${LOCKED_TRACK_COUNT} more than in the trial`,
  },
  {
    icon: FileMusic,
    title: 'Your own sounds',
    subtitle: `Import up to ${MAX_IMPORT_COUNT}. Not in the trial.`,
  },
];

export function PaywallScreen() {
  const navigation = useAppNavigation();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const outcome = useStoreOutcome();
  const titleVariant = useContentWidth() < TITLE_WIDTH ? 'heading' : 'title';

  return (
    <Screen
      header={
        <Header backLabel="Close" backIcon={X} trailing={<EntitlementBadge />} onBack={navigation.goBack} />
      }
      hero={<PaywallArtwork reservedHeight={CONTENT_HEIGHT} />}
      contentStyle={styles.content}
      footer={
        isUnlocked ? (
          <>
            <StoreNotice outcome={outcome === 'restored' ? 'restored' : 'purchased'} />
            <Button label="Continue" onPress={navigation.goBack} />
          </>
        ) : (
          <PurchaseActions outcome={outcome} />
        )
      }
    >
      <Text role="heading" variant={titleVariant}>
        {isUnlocked ? 'Thank you.\nYours for every trip.' : 'Buy once.\nKeep it for every trip.'}
      </Text>
      <View>
        {BENEFITS.map(({ subtitle, ...benefit }) => (
          <ListRow
            key={benefit.title}
            {...benefit}
            subtitle={isUnlocked ? undefined : subtitle}
            iconColor="accent"
            trailing={isUnlocked && <Icon icon={Check} color="accent" />}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingTop: spacing.xxs } });
