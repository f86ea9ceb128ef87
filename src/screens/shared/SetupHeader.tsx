import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../features/hooks';
import { closeSession } from '../../features/session/commands';
import { Header } from '../../ui/Header';
import { useIsNarrowScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/typography';

const STEP_TITLES = ['Camera', 'Scan', 'Ready'] as const;

/** The header of the three setup screens. Back cancels the pairing. */
export function SetupHeader({ title }: { title: (typeof STEP_TITLES)[number] }) {
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const hasStepText = !useIsNarrowScreen() && !isLargeText;
  const stepIndex = STEP_TITLES.indexOf(title);
  const stepText = `Step ${stepIndex + 1} of ${STEP_TITLES.length}`;

  return (
    <Header
      title={title}
      onBack={() => dispatch(closeSession())}
      trailing={
        <View accessible role="img" aria-label={stepText} style={styles.steps}>
          {hasStepText && (
            <Text variant="label" color="textSecondary" style={styles.stepText}>
              {stepText}
            </Text>
          )}
          {STEP_TITLES.map((stepTitle, index) => (
            <View
              key={stepTitle}
              style={[
                styles.step,
                index <= stepIndex && styles.reached,
                index === stepIndex && styles.current,
              ]}
            />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  stepText: { marginRight: spacing.xs },
  step: { width: 12, height: 6, borderRadius: radii.round, backgroundColor: colors.surfaceSelected },
  reached: { backgroundColor: colors.accent },
  current: { width: 28 },
});
