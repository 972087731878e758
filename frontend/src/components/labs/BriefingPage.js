import { memo, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useSpokenBlockIndex } from '../../hooks/readAloud';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { createThemedStyles } from '../../styles';
import MarkdownText from '../markdown/MarkdownText';
import AppText from '../ui/AppText';
import BriefingImage from './BriefingImage';
import OpenImageButton from './OpenImageButton';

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

  function handleImagePress() {
    onImagePress(item);
  }

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      persistentScrollbar
      scrollEventThrottle={16}
      onScroll={handleScroll}
      style={styles.page}
    >
      {item.imageKey && <BriefingImage item={item} onPress={handleImagePress} />}
      <View style={styles.text}>
        <View style={styles.headingRow}>
          <AppText role="heading" variant="heading" weight="bold" style={styles.heading}>
            {item.heading}
          </AppText>
          {item.imageKey && (
            <OpenImageButton
              imageKey={item.imageKey}
              onPress={handleImagePress}
              style={styles.imageButton}
            />
          )}
        </View>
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
  headingRow: { flexDirection: 'row', alignItems: 'flex-start' },
  heading: { flex: 1 },
  // The touch target extends past the heading's line and into the padding.
  imageButton: { marginVertical: -9, marginRight: -theme.spacing.md },
}));
