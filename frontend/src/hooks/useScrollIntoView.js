import { useCallback, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const VIEWPORT_MARGIN = 24;

function measureVerticalBounds(view) {
  return new Promise((resolve) => {
    view.measureInWindow((x, y, width, height) => resolve({ top: y, bottom: y + height }));
  });
}

/** Positive values scroll down. The top of a `target` that is taller than `viewport` wins. */
function getScrollDistance(target, viewport) {
  const distanceToTop = target.top - viewport.top - VIEWPORT_MARGIN;
  const distanceToBottom = target.bottom - viewport.bottom + VIEWPORT_MARGIN;
  return Math.min(distanceToTop, Math.max(distanceToBottom, 0));
}

/**
 * `scrollIntoView(view)` scrolls the ScrollView or FlatList in `scrollRef` by the least distance
 * that shows `view`. Pass `handleScroll` as its `onScroll`.
 */
export function useScrollIntoView(scrollRef, { isInverted = false } = {}) {
  const offsetRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  const handleScroll = useCallback((event) => {
    offsetRef.current = event.nativeEvent.contentOffset.y;
  }, []);

  const scrollIntoView = useCallback(
    async (view) => {
      const scrollView = scrollRef.current?.getNativeScrollRef();
      if (!scrollView) return;
      const [target, viewport] = await Promise.all([view, scrollView].map(measureVerticalBounds));
      const distance = getScrollDistance(target, viewport);
      if (distance === 0) return;
      const offset = offsetRef.current + (isInverted ? -distance : distance);
      scrollView.scrollTo({ y: Math.max(offset, 0), animated: !isMotionReduced });
    },
    [scrollRef, isInverted, isMotionReduced],
  );

  return { handleScroll, scrollIntoView };
}
