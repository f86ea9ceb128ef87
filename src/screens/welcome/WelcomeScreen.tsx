import Info from 'lucide-react-native/icons/info';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { StyleSheet, View } from 'react-native';

import { TRIAL_DAY_COUNT } from '../../features/entitlement/trial';
import { startTrial } from '../../features/entitlement/trialCommands';
import { useAppDispatch } from '../../features/hooks';
import { Button } from '../../ui/Button';
import { HeroIllustration } from '../../ui/HeroIllustration';
import { Icon, type IconComponent } from '../../ui/Icon';
import { layoutStyles, useContentWidth } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

/** The height of the text and the footer. */
const CONTENT_HEIGHT = 410;
/** The width of the longer title line in the `welcome` text variant. */
const TITLE_WIDTH = 330;

function Statement({ icon, lead, text }: { icon: IconComponent; lead: string; text: string }) {
  return (
    <View accessible style={styles.statement}>
      <Icon icon={icon} color="accent" />
      <Text color="textSecondary" style={layoutStyles.fill}>
        <Text variant="label">{lead}</Text> {text}
      </Text>
    </View>
  );
}

export function WelcomeScreen() {
  const dispatch = useAppDispatch();
  const titleVariant = useContentWidth() < TITLE_WIDTH ? 'banner' : 'welcome';

  return (
    <Screen
      hero={<HeroIllustration name="welcome" reservedHeight={CONTENT_HEIGHT} />}
      contentStyle={styles.content}
      footer={
        <>
          <Button label="Get Started" onPress={() => dispatch(startTrial())} />
          <Text variant="caption" color="textMuted" isCentered maxScale={1.3}>
            {TRIAL_DAY_COUNT} days free. No payment details.
          </Text>
        </>
      }
    >
      <View style={styles.introduction}>
        <Text role="heading" variant={titleVariant}>
          {'Close by,\nwherever you stay.'}
        </Text>
        <Text variant="lead" color="textSecondary">
          Baby Monitor needs only two phones.
        </Text>
      </View>
      <Statement
        icon={LockKeyhole}
        lead="Private."
        text="No account, no cloud. Video is encrypted and never reaches the internet."
      />
      <Statement
        icon={Info}
        lead="Stay near."
        text="Not a security camera or a medical device. Not for overnight or unattended use."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.sm },
  introduction: { gap: spacing.xs, marginBottom: spacing.xs },
  statement: { flexDirection: 'row', gap: 14 },
});
