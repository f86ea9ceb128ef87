import { StyleSheet, View } from 'react-native';

import { selectBannerMoment } from '../../features/alerts/alertsSlice';
import { selectFaults } from '../../features/alerts/faults';
import { useAppSelector } from '../../features/hooks';
import { selectIsVideoFresh } from '../../features/session/selectors';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { StatusLabel } from './StatusPill';

/** The status over the picture while Android shows the whole app in a small window. */
export function PictureInPictureBadge() {
  const isVideoFresh = useAppSelector(selectIsVideoFresh);
  const alertTitle = useAppSelector(
    (state) => selectFaults(state)[0]?.title ?? selectBannerMoment(state)?.text,
  );
  // The cover already states why there is no picture.
  if (!isVideoFresh) return null;

  return (
    <View style={[styles.badge, alertTitle !== undefined && styles.alertBadge]}>
      {alertTitle === undefined ? (
        <StatusLabel maxScale={1} />
      ) : (
        <Text variant="pill" color="onFault" maxScale={1}>
          {alertTitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 6,
    left: 6,
    maxWidth: '92%',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile / 2,
    backgroundColor: colors.scrim,
  },
  alertBadge: { backgroundColor: colors.statusFault },
});
