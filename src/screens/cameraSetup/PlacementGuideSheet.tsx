import BellOff from 'lucide-react-native/icons/bell-off';
import Lamp from 'lucide-react-native/icons/lamp';
import Plug from 'lucide-react-native/icons/plug';
import Ruler from 'lucide-react-native/icons/ruler';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { Illustration } from '../../ui/Illustration';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';

const TIPS = [
  { icon: Ruler, title: 'At least 1 m (3 ft) away', subtitle: 'Phone and cable. Never in or on the cot.' },
  { icon: Plug, title: 'Plug it in', subtitle: 'Video uses a lot of battery.' },
  { icon: Lamp, title: 'Leave a dim light on', subtitle: 'Phones can’t see in the dark.' },
  { icon: BellOff, title: 'Turn on Do Not Disturb', subtitle: 'A call can wake your baby.' },
];

export function PlacementGuideSheet({ onClose }: { onClose(): void }) {
  return (
    <Sheet
      title="Where the Camera goes"
      onClose={onClose}
      footer={<Button label="Got it" onPress={onClose} />}
    >
      <View style={styles.figure}>
        <Illustration name="placement-guide" style={styles.artwork} />
        <Text aria-hidden variant="pill" color="accent" isCentered maxScale={1} style={styles.distance}>
          1 m / 3 ft
        </Text>
      </View>
      {TIPS.map((tip) => (
        <ListRow key={tip.title} iconColor="accent" {...tip} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figure: { marginTop: spacing.xs, marginBottom: spacing.sm },
  artwork: { aspectRatio: 350 / 200, borderRadius: radii.notice },
  distance: { position: 'absolute', left: '6%', right: 0, bottom: '6%' },
});
