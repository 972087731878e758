import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const MIN_OPACITY = 0.6;
const FADE_DURATION_MS = 900;

export default function SkeletonGroup({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // Reanimated skips the animation when the system's Reduce Motion setting is on.
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: FADE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}
