import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

/** A view that passes itself to `onHighlight` when `isHighlighted` becomes true. */
export default function HighlightTarget({ isHighlighted, onHighlight, ...viewProps }) {
  const viewRef = useRef(null);
  const reportHighlight = useEffectEvent(() => onHighlight?.(viewRef.current));

  useEffect(() => {
    if (isHighlighted) reportHighlight();
  }, [isHighlighted]);

  return (
    <View ref={viewRef} testID={isHighlighted ? 'highlighted-block' : undefined} {...viewProps} />
  );
}
