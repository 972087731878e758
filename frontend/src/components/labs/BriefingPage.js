import { memo, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useSpokenBlockIndex } from '../../hooks/readAloud';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { createThemedStyles } from '../../styles';
import MarkdownText from '../markdown/MarkdownText';
import AppText from '../ui/AppText';
import BriefingImage from './BriefingImage';

/** The scrolling content of one briefing item. `onImagePress` receives `item`. */
function BriefingPage({ item, isCurrent = true, onImagePress }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const { handleScroll, scrollIntoView } = useScrollIntoView(scrollRef);
  const spokenBlockIndex = useSpokenBlockIndex(item.id);

  // Text that is cut off between two lines would otherwise look complete.
  useEffect(() => {
    if (isCurrent) scrollRef.current.flashScrollIndicators();
  }, [isCurrent]);

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      persistentScrollbar
      scrollEventThrottle={16}
      onScroll={handleScroll}
      style={styles.page}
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
  );
}

export default memo(BriefingPage);

const useStyles = createThemedStyles((theme) => ({
  // Leaves horizontal drags to the deck.
  page: { touchAction: 'pan-y' },
  text: { gap: theme.spacing.sm, padding: 20 },
}));
