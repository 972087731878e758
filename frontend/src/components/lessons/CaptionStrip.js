import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { getCaptionOffset } from '../../services/lessons/getCaptionOffset';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';

/** Captions that overflow follow `progress`, from 0 to 1, until the student scrolls them. */
export default function CaptionStrip({ captions, progress, style }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const isNarrow = useIsNarrowLayout();
  const scrollRef = useRef(null);
  const [frameHeight, setFrameHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isFollowing, setIsFollowing] = useState(true);
  const offset = getCaptionOffset({ progress, contentHeight, frameHeight });

  useEffect(() => {
    if (isFollowing) scrollRef.current.scrollTo({ y: offset, animated: !isMotionReduced });
  }, [offset, isFollowing, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      persistentScrollbar
      alwaysBounceVertical={false}
      indicatorStyle="white"
      onLayout={(event) => setFrameHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(width, height) => setContentHeight(height)}
      onScrollBeginDrag={() => setIsFollowing(false)}
      style={[styles.strip, style]}
      contentContainerStyle={styles.content}
    >
      <AppText variant={isNarrow ? 'secondary' : 'body'} align="center">
        {captions}
      </AppText>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  strip: { borderRadius: theme.radius.card, backgroundColor: theme.colors.surface },
  content: { flexGrow: 1, justifyContent: 'center', padding: theme.spacing.md },
}));
