import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles';
import Notice from '../ui/Notice';
import ScoreCard from './ScoreCard';

export default function ResultSummary({ attempt, assessment, lateAnswerCount, style }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.summary, style]}>
      <ScoreCard score={attempt.score} maxScore={attempt.maxScore} assessment={assessment} />
      {attempt.state === 'auto_submitted' && (
        <Notice icon="time-outline">{t('assessments.result.autoSubmitted')}</Notice>
      )}
      {lateAnswerCount > 0 && (
        <Notice tone="warning" role="alert">
          {t('assessments.result.lateAnswers', { count: lateAnswerCount })}
        </Notice>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  summary: { gap: theme.spacing.md },
}));
