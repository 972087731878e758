import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { getSwipeTargetIndex, resistOverscroll } from '../../services/labs/deckGeometry';
import BriefingPage from './BriefingPage';
import DeckCard from './DeckCard';
import DeckProgress from './DeckProgress';

// The first axis on which the finger travels this far decides between a swipe and a scroll.
// It is under the 10 points at which an iOS scroll view claims the touch.
const ACTIVATION_RANGE = [-8, 8];
const SETTLE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

export default function BriefingDeck({ items, index, onIndexChange, onImagePress }) {
  const { width } = useSafeAreaFrame();
  const position = useSharedValue(index);
  const startPosition = useSharedValue(index);
  const cardCount = items.length;

  useEffect(() => {
    position.set(withTiming(index, SETTLE_TIMING));
  }, [position, index]);

  const swipe = Gesture.Pan()
    .withTestId('deck-swipe')
    .activeOffsetX(ACTIVATION_RANGE)
    .failOffsetY(ACTIVATION_RANGE)
    .onStart(() => startPosition.set(position.get()))
    .onUpdate(({ translationX }) => {
      position.set(resistOverscroll(startPosition.get() - translationX / width, cardCount));
    })
    .onEnd((event, isReleased) => {
      const deck = { index, cardCount, width };
      const targetIndex = isReleased ? getSwipeTargetIndex(event, deck) : index;
      position.set(withTiming(targetIndex, SETTLE_TIMING));
      scheduleOnRN(onIndexChange, targetIndex);
    });

  function renderCard(item, cardIndex) {
    // A swipe can reveal only the previous card, the next one and the edge of the one under that.
    if (cardIndex < index - 1 || cardIndex > index + 2) return null;
    return (
      <DeckCard
        key={cardIndex}
        cardIndex={cardIndex}
        cardCount={cardCount}
        deckPosition={position}
        deckWidth={width}
        isCurrent={cardIndex === index}
      >
        <BriefingPage item={item} isCurrent={cardIndex === index} onImagePress={onImagePress} />
      </DeckCard>
    );
  }

  return (
    <>
      <DeckProgress items={items} index={index} onIndexChange={onIndexChange} />
      <GestureDetector gesture={swipe}>
        <View testID="briefing-deck" collapsable={false} style={styles.deck}>
          {items.map(renderCard)}
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  deck: { flex: 1, overflow: 'hidden' },
});
