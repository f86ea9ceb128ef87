import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { VideoSize } from '../../services/views';
import { layoutStyles } from '../../ui/layout';
import { clampOffset, clampScale, getFillScale, getFittedSize } from './zoomGeometry';

interface ZoomableViewProps {
  /** Width divided by height of the picture, which `children` fit inside the viewport. */
  aspectRatio: number;
  onTap(): void;
  children: ReactNode;
}

/** Pinch zooms, dragging pans, and a double tap switches between the whole picture and a filled view. */
export function ZoomableView({ aspectRatio, onTap, children }: ZoomableViewProps) {
  const [viewport, setViewport] = useState<VideoSize>({ width: 1, height: 1 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const { width, height } = viewport;
  const picture = getFittedSize(viewport, aspectRatio);
  const fillScale = getFillScale(viewport, picture);

  // A rotation or a camera flip restores the whole picture. A banner that changes the height does not.
  useEffect(() => {
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }, [width, aspectRatio, scale, offsetX, offsetY]);

  function setOffset(x: number, y: number) {
    'worklet';
    offsetX.set(clampOffset(x, picture.width * scale.get(), width));
    offsetY.set(clampOffset(y, picture.height * scale.get(), height));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clampScale(scale.get() * scaleChange, fillScale);
    const ratio = nextScale / scale.get();
    scale.set(nextScale);
    // The point between the fingers stays under them.
    setOffset(
      offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio),
      offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => setOffset(offsetX.get() + changeX, offsetY.get() + changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(250)
    .onStart(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : fillScale));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });
  const tap = Gesture.Tap()
    .withTestId('video-tap')
    .runOnJS(true)
    .onStart(() => onTap());

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), picture.width * scale.get(), width) },
      { translateY: clampOffset(offsetY.get(), picture.height * scale.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap))}
    >
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[layoutStyles.fill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
