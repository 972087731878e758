import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { isFlagged, isUnanswered } from '../../services/assessments/questionList';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import CompletenessNotice from './CompletenessNotice';
import QuestionGrid from './QuestionGrid';

function Total({ count, label }) {
  const styles = useStyles();

  return (
    <View accessible aria-label={`${label}: ${count}`} style={styles.total}>
      <AppText variant="title">{count}</AppText>
      <AppText variant="secondary" color="muted">
        {label}
      </AppText>
    </View>
  );
}

export default function ReviewView({ questions, isSaved, isConnected, onQuestionPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unansweredCount = questions.filter(isUnanswered).length;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card style={styles.totals}>
        <Total
          count={questions.length - unansweredCount}
          label={t('assessments.review.answered')}
        />
        <Total count={unansweredCount} label={t('assessments.review.unanswered')} />
        <Total count={questions.filter(isFlagged).length} label={t('assessments.flagged')} />
      </Card>
      <QuestionGrid questions={questions} onQuestionPress={onQuestionPress} />
      <CompletenessNotice questions={questions} />
      {!isSaved && !isConnected && (
        <Notice tone="warning" icon="phone-portrait-outline">
          {t('assessments.review.unsaved')}
        </Notice>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: { gap: theme.spacing.md, padding: theme.spacing.lg, paddingTop: theme.spacing.md },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: 14,
  },
  total: { flexGrow: 1, minWidth: '28%', alignItems: 'center' },
}));
