import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import AnswerCard from './AnswerCard';
import ContextCard from './ContextCard';
import PendingAnswer from './PendingAnswer';
import TurnFailure from './TurnFailure';

/** Tells a screen reader how a pending answer ended. */
function useOutcomeAnnouncement(status) {
  const { t } = useTranslation();
  const previousStatusRef = useRef(status);
  useEffect(() => {
    if (previousStatusRef.current === 'sending' && status !== 'sending') {
      AccessibilityInfo.announceForAccessibility(t(`tutor.announcements.${status}`));
    }
    previousStatusRef.current = status;
  }, [status, t]);
}

/** One question, followed by its answer, its pending answer or its failure. */
function TurnView({
  question,
  status,
  answer,
  failure,
  isStored,
  canRetry,
  onOpenContext,
  onOpenCitation,
  onFeedback,
  onHighlight,
  onRetry,
  onEdit,
}) {
  const styles = useStyles();
  useOutcomeAnnouncement(status);

  return (
    <View style={styles.turn}>
      {question.context && (
        <ContextCard context={question.context} onPress={() => onOpenContext(question.context)} />
      )}
      <View testID="question" style={styles.bubble}>
        <AppText selectable color="onPrimary">
          {question.text}
        </AppText>
      </View>
      {status === 'sending' && <PendingAnswer questionId={question.id} />}
      {status === 'done' && (
        <AnswerCard
          answer={answer}
          onOpenContext={onOpenContext}
          onOpenCitation={onOpenCitation}
          onFeedback={onFeedback}
          onHighlight={onHighlight}
        />
      )}
      {status === 'failed' && (
        <TurnFailure
          failure={failure}
          canRetry={canRetry}
          onRetry={() => onRetry(question)}
          onEdit={isStored ? undefined : () => onEdit(question)}
        />
      )}
    </View>
  );
}

export default memo(TurnView);

const useStyles = createThemedStyles((theme) => ({
  turn: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.md,
  },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    borderBottomRightRadius: theme.spacing.xs,
    backgroundColor: theme.colors.primary,
  },
}));
