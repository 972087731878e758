import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Turns an element for a phone held in landscape, since the app itself is locked to portrait. */
export const ROTATED_STYLE = { transform: [{ rotate: '90deg' }] };

/** With `isRotated`, lays `children` out with the width and height from `style` swapped. */
export default function RotatedView({ isRotated, style, children }) {
  const [swappedSize, setSwappedSize] = useState({ width: 0, height: 0 });

  function handleLayout({ nativeEvent: { layout } }) {
    setSwappedSize({ width: layout.height, height: layout.width });
  }

  return (
    <View onLayout={handleLayout} style={[styles.frame, style]}>
      <View
        style={isRotated ? [styles.content, swappedSize, ROTATED_STYLE] : StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  content: { position: 'absolute' },
});
