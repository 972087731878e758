import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { clampPosition } from '../../services/labs/deckGeometry';
import { createThemedStyles } from '../../styles';
import Card from '../ui/Card';

// The next card lies under the current one, narrower, with this much of its bottom edge visible.
const UNDERLYING_CARD_OFFSET = 8;
const UNDERLYING_CARD_SCALE = 0.92;

/** Positions one card from the shared value `deckPosition`. Passed cards leave to the left. */
export default function DeckCard({
  cardIndex,
  cardCount,
  deckPosition,
  deckWidth,
  isCurrent,
  children,
}) {
  const styles = useStyles();

  const frameStyle = useAnimatedStyle(() => {
    const position = clampPosition(deckPosition.get(), cardCount);
    const overscroll = deckPosition.get() - position;
    const depth = cardIndex - position;
    return {
      opacity: interpolate(depth, [1, 2], [1, 0], 'clamp'),
      transform: [
        { translateX: (Math.min(depth, 0) - overscroll) * deckWidth },
        { translateY: interpolate(depth, [0, 1], [0, UNDERLYING_CARD_OFFSET], 'clamp') },
        { scale: interpolate(depth, [0, 1], [1, UNDERLYING_CARD_SCALE], 'clamp') },
      ],
    };
  });

  // Otherwise the next card's text would show on its visible edge.
  const contentStyle = useAnimatedStyle(() => {
    const depth = cardIndex - clampPosition(deckPosition.get(), cardCount);
    return { opacity: interpolate(depth, [0.4, 0.9], [1, 0], 'clamp') };
  });

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[
        styles.frame,
        { zIndex: cardCount - cardIndex, pointerEvents: isCurrent ? 'auto' : 'none' },
        frameStyle,
      ]}
    >
      <Card padded={false} style={styles.card}>
        <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
      </Card>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: {
    position: 'absolute',
    top: 1,
    right: theme.spacing.lg,
    bottom: UNDERLYING_CARD_OFFSET + theme.spacing.xs,
    left: theme.spacing.lg,
    transformOrigin: 'bottom',
  },
  card: { flex: 1, borderWidth: 1, borderColor: theme.colors.border },
  content: { flex: 1 },
}));
