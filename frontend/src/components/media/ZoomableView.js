import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IDENTITY_TRANSFORM, moveTransform, scaleTransform } from '../../utils/zoom';

const DOUBLE_TAP_SCALE = 2.5;
const ZOOM_TIMING = { duration: 200 };

/**
 * Zooms `children` with a pinch or a double tap, and pans them while zoomed. `style` must give it a
 * size. `contentAspectRatio` is that of content which is centred in the frame without filling it.
 * `onZoomChange(isZoomed)` follows each zoom gesture. A new `key` resets the zoom.
 */
export default function ZoomableView({ contentAspectRatio, onZoomChange, style, children }) {
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const layout = { ...frameSize, aspectRatio: contentAspectRatio };

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    setFrameSize({ width, height });
  }

  function handleZoomEnd(scale) {
    setIsZoomed(scale > 1);
    onZoomChange?.(scale > 1);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoom = { factor: scaleChange, focalPoint: { x: focalX, y: focalY } };
      transform.set(scaleTransform(transform.get(), zoom, layout));
    })
    .onEnd(() => scheduleOnRN(handleZoomEnd, transform.get().scale));

  // Disabled at normal size, so that a drag reaches the swipe or scroll view around this one.
  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(moveTransform(transform.get(), { x: changeX, y: changeY }, layout));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const zoom = { factor: DOUBLE_TAP_SCALE, focalPoint: { x, y } };
      const target = isZoomed
        ? IDENTITY_TRANSFORM
        : scaleTransform(IDENTITY_TRANSFORM, zoom, layout);
      transform.set(withTiming(target, ZOOM_TIMING));
      scheduleOnRN(handleZoomEnd, target.scale);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} onLayout={handleLayout} style={[styles.frame, style]}>
        <Animated.View testID="zoom-content" style={[styles.content, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  content: { flex: 1 },
});
