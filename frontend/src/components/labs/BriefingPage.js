import { memo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useSpokenBlockIndex } from '../../hooks/readAloud';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { createThemedStyles } from '../../styles';
import MarkdownText from '../markdown/MarkdownText';
import AppText from '../ui/AppText';
import BriefingImage from './BriefingImage';

/** The scrolling content of one briefing item. `onImagePress` receives `item`. */
function BriefingPage({ item, onImagePress }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const { handleScroll, scrollIntoView } = useScrollIntoView(scrollRef);
  const spokenBlockIndex = useSpokenBlockIndex(item.id);

  return (
    // As a native gesture, the scroll and the deck's swipe cancel each other once one is active.
    <GestureDetector gesture={Gesture.Native()} touchAction="pan-y">
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        persistentScrollbar
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {item.imageKey && <BriefingImage item={item} onPress={() => onImagePress(item)} />}
        <View style={styles.text}>
          <AppText role="heading" variant="heading" weight="bold">
            {item.heading}
          </AppText>
          <MarkdownText
            markdown={item.body}
            highlightedBlockIndex={spokenBlockIndex}
            onHighlight={scrollIntoView}
          />
        </View>
      </ScrollView>
    </GestureDetector>
  );
}

export default memo(BriefingPage);

const useStyles = createThemedStyles((theme) => ({
  text: { gap: theme.spacing.sm, padding: 20 },
}));
