import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isIncorrect, isUnanswered } from '../../services/assessments/questionList';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import Notice from '../ui/Notice';
import StatusBadge from '../ui/StatusBadge';

function ChosenAnswer({ question }) {
  const { t } = useTranslation();
  const option = question.options[question.chosenIndex];

  if (isUnanswered(question)) {
    return (
      <Notice tone="neutral" icon="remove-circle">
        {t('assessments.result.notAnswered')}
      </Notice>
    );
  }
  if (isIncorrect(question)) {
    return (
      <Notice tone="error" icon="close-circle">
        {t('assessments.result.yourAnswer', { option })}
      </Notice>
    );
  }
  return <Notice tone="success">{t('assessments.result.yourCorrectAnswer', { option })}</Notice>;
}

export default function QuestionResult({ question, onAskPress, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { number, stem, options, points, flagged, answerKey } = question;

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <AppText variant="caption" color="muted">
          {t('assessments.questionNumber', { number })}
          {points > 1 && ` · ${t('assessments.pointCount', { count: points })}`}
        </AppText>
        {flagged && <StatusBadge tone="warning" icon="flag" label={t('assessments.flagged')} />}
      </View>
      <AppText role="heading" weight="semibold">
        {stem}
      </AppText>
      <ChosenAnswer question={question} />
      {isIncorrect(question) && (
        <Notice tone="success">
          {t('assessments.result.correctAnswer', { option: options[answerKey.correctIndex] })}
        </Notice>
      )}
      {answerKey.explanation ? (
        <AppText variant="secondary">{answerKey.explanation}</AppText>
      ) : null}
      <Chip
        variant="tonal"
        icon="sparkles-outline"
        label={t('assessments.result.askTutor')}
        onPress={onAskPress}
        style={styles.askButton}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { gap: theme.spacing.sm, paddingBottom: theme.spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  askButton: { alignSelf: 'flex-start', marginTop: -theme.spacing.xs },
}));
