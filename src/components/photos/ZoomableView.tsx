import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { layoutStyles } from '@/ui/layout';
import { durationsMs } from '@/ui/theme';

import { useMeasuredSize } from './useMeasuredSize';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const DOUBLE_TAP_TIMING = { duration: durationsMs.medium };

/** A type alias, because Reanimated animates only objects that have an index signature. */
type Zoom = { scale: number; x: number; y: number };

/** Fills its parent, and lets the user pinch, drag and double-tap its children. */
export function ZoomableView({ children }: { children: ReactNode }): ReactNode {
  const [{ width, height }, onLayout] = useMeasuredSize();
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });

  const clampToEdges = ({ scale, x, y }: Zoom): Zoom => {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  /** Keeps the content under (`focalX`, `focalY`) in position. */
  const scaleAround = (targetScale: number, focalX: number, focalY: number): Zoom => {
    'worklet';
    const current = zoom.get();
    const scale = clamp(targetScale, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    return clampToEdges({
      scale,
      x: current.x * ratio + (focalX - width / 2) * (1 - ratio),
      y: current.y * ratio + (focalY - height / 2) * (1 - ratio),
    });
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleAround(zoom.get().scale * scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampToEdges({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      const targetScale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(scaleAround(targetScale, x, y), DOUBLE_TAP_TIMING));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View onLayout={onLayout} style={styles.viewport}>
        <Animated.View style={[layoutStyles.fill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
