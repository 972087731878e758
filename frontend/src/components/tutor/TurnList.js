import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { loadNextPage } from '../../services/tutor/pages';
import { createThemedStyles } from '../../styles';
import IconButton from '../ui/IconButton';
import Notice from '../ui/Notice';
import NextPageStatus from './NextPageStatus';
import TurnView from './TurnView';

const MAX_FOLLOWING_OFFSET = 24;
const MIN_JUMP_BUTTON_OFFSET = 160;
// The list is inverted, so each turn is anchored by its bottom edge. Anchoring the newest turn
// follows its text as it grows. Anchoring an older one keeps the visible text still.
const FOLLOWING_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: MAX_FOLLOWING_OFFSET };
const SCROLLED_ANCHOR = { minIndexForVisible: 1 };

const getTurnKey = ({ question }) => question.id;

/**
 * The thread. `turns` are newest first, and `pagedQuery` loads older ones. `turnHandlers` go to
 * every TurnView and must be stable, or typing would re-render each answer.
 */
export default function TurnList({ turns, pendingQuestionId, pagedQuery, ...turnHandlers }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const { handleScroll: trackOffset, scrollIntoView } = useScrollIntoView(listRef, {
    isInverted: true,
  });
  const [isFollowing, setIsFollowing] = useState(true);
  const [hasJumpButton, setHasJumpButton] = useState(false);

  const scrollToLatest = useCallback(
    () => listRef.current.scrollToOffset({ offset: 0, animated: !isMotionReduced }),
    [isMotionReduced],
  );

  const newTurn = turns.find(({ status, isStored }) => status === 'sending' && !isStored);
  const hasNewTurn = newTurn !== undefined;
  useEffect(() => {
    if (hasNewTurn) scrollToLatest();
  }, [hasNewTurn, scrollToLatest]);

  function handleScroll(event) {
    const offset = event.nativeEvent.contentOffset.y;
    trackOffset(event);
    setIsFollowing(offset <= MAX_FOLLOWING_OFFSET);
    setHasJumpButton(offset >= MIN_JUMP_BUTTON_OFFSET);
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="turn-list"
        inverted
        data={turns}
        keyExtractor={getTurnKey}
        renderItem={({ item }) => (
          <TurnView
            {...item}
            {...turnHandlers}
            canRetry={item.status === 'failed' && !pendingQuestionId}
            onHighlight={scrollIntoView}
          />
        )}
        initialNumToRender={5}
        windowSize={11}
        // Android's default detaches the off-screen turn that SCROLLED_ANCHOR depends on.
        removeClippedSubviews={false}
        maintainVisibleContentPosition={isFollowing ? FOLLOWING_ANCHOR : SCROLLED_ANCHOR}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => loadNextPage(pagedQuery)}
        ListEmptyComponent={
          <Notice tone="neutral" icon="eye-off-outline" style={styles.emptyNotice}>
            {t('tutor.emptyThread')}
          </Notice>
        }
        ListFooterComponent={<NextPageStatus query={pagedQuery} />}
        ListFooterComponentStyle={styles.footer}
        style={styles.list}
      />
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={Keyboard.dismiss}
        style={styles.filler}
      />
      {hasJumpButton && (
        <IconButton
          variant="surface"
          icon="arrow-down"
          iconSize={20}
          label={t('tutor.jumpToLatest')}
          onPress={scrollToLatest}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { flex: 1 },
  // Only as tall as its content, so that a short thread starts at the top.
  list: { flexGrow: 0 },
  emptyNotice: { marginHorizontal: theme.spacing.lg },
  footer: { minHeight: theme.spacing.md },
  filler: { flex: 1 },
  jumpButton: {
    position: 'absolute',
    bottom: theme.spacing.md,
    // Between an answer's two groups of buttons.
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.raisedSurface,
  },
}));
