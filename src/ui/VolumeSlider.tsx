import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from './Icon';
import { colors, radii, sizes, spacing } from './tokens';

const THUMB_SIZE = 24;
const DRAG_STEP_PERCENT = 2;
const ACCESSIBILITY_STEP_PERCENT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface VolumeSliderProps {
  /** The accessibility label. */
  label: string;
  /** 0 to 1. */
  value: number;
  onChange(value: number): void;
}

export function VolumeSlider({ label, value, onChange }: VolumeSliderProps) {
  const [width, setWidth] = useState(0);
  // The thumb follows the finger even when `value` arrives late from the other device.
  const [dragPercent, setDragPercent] = useState<number | null>(null);
  const percent = dragPercent ?? Math.round(value * 100);

  function changePercent(requestedPercent: number): number {
    const nextPercent = Math.min(100, Math.max(0, requestedPercent));
    if (nextPercent !== percent) onChange(nextPercent / 100);
    return nextPercent;
  }

  function moveThumb(x: number): number {
    const exactPercent = ((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * 100;
    return changePercent(Math.round(exactPercent / DRAG_STEP_PERCENT) * DRAG_STEP_PERCENT);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onUpdate(({ x }) => setDragPercent(moveThumb(x)))
    .onFinalize(() => setDragPercent(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => moveThumb(x));

  return (
    <View style={styles.row}>
      <Icon icon={Volume1} />
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
            changePercent(percent + direction * ACCESSIBILITY_STEP_PERCENT);
          }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          <View style={[styles.track, styles.filledTrack, { flexGrow: percent }]} />
          <View style={styles.thumb} />
          <View style={[styles.track, styles.emptyTrack, { flexGrow: 100 - percent }]} />
        </View>
      </GestureDetector>
      <Icon icon={Volume2} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: sizes.target, flexDirection: 'row', alignItems: 'center' },
  track: { height: 6, borderRadius: radii.round },
  filledTrack: { marginRight: -THUMB_SIZE / 2, backgroundColor: colors.accent },
  emptyTrack: { marginLeft: -THUMB_SIZE / 2, backgroundColor: colors.surfaceSelected },
  thumb: {
    zIndex: 1,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
