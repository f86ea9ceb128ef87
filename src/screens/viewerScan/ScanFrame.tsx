import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, type ColorName } from '../../ui/tokens';

const CORNERS_PATH =
  'M2 24V16A14 14 0 0 1 16 2H24M76 2H84A14 14 0 0 1 98 16V24M98 76V84A14 14 0 0 1 84 98H76M24 98H16A14 14 0 0 1 2 84V76';

/** The four corners that show where to aim. They are the largest square that fits the parent. */
export function ScanFrame({ color }: { color: ColorName }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path d={CORNERS_PATH} fill="none" stroke={colors[color]} strokeWidth={1.8} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
