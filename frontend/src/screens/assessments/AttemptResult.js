import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import QuestionResult from '../../components/assessments/QuestionResult';
import ResultSummary from '../../components/assessments/ResultSummary';
import ChipRow from '../../components/ui/ChipRow';
import PlaceholderView from '../../components/ui/PlaceholderView';
import { useAssessment } from '../../hooks/assessments';
import { useLateAnswerCount } from '../../hooks/attempts';
import { indexAnswers } from '../../services/assessments/draft';
import { buildQuestionList, isFlagged, isIncorrect } from '../../services/assessments/questionList';
import { createThemedStyles } from '../../styles';

const FILTERS = { all: () => true, incorrect: isIncorrect, flagged: isFlagged };
const EMPTY_APPEARANCES = {
  incorrect: { icon: 'ribbon-outline', tone: 'success' },
  flagged: { icon: 'flag-outline', tone: 'neutral' },
  withheld: { icon: 'eye-off-outline', tone: 'neutral' },
};

export default function AttemptResult({ attempt, refreshControl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { data: assessment } = useAssessment(attempt.assessmentId);
  const lateAnswerCount = useLateAnswerCount(attempt.id);
  const [filter, setFilter] = useState('all');
  // The server withholds the keys while any attempt of the assessment is in progress.
  const hasAnswerKeys = attempt.questions.every((question) => question.answerKey !== null);
  const questions = hasAnswerKeys
    ? buildQuestionList(attempt.questions, indexAnswers(attempt.answers))
    : [];
  const emptyReason = hasAnswerKeys ? filter : 'withheld';
  const filterOptions = Object.entries(FILTERS).map(([value, predicate]) => ({
    value,
    label: t(`assessments.result.filters.${value}`, { total: questions.filter(predicate).length }),
  }));

  function handleAskPress({ id, number }) {
    navigation.navigate('Chat', {
      courseId: attempt.courseId,
      context: {
        type: 'question',
        id,
        title: attempt.title,
        parentId: attempt.id,
        number,
        imageKey: null,
      },
    });
  }

  return (
    <FlatList
      data={questions.filter(FILTERS[filter])}
      renderItem={({ item }) => (
        <QuestionResult
          question={item}
          onAskPress={() => handleAskPress(item)}
          style={styles.item}
        />
      )}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <>
          {attempt.score !== null && (
            <ResultSummary
              attempt={attempt}
              assessment={assessment}
              lateAnswerCount={lateAnswerCount}
              style={styles.item}
            />
          )}
          {hasAnswerKeys && (
            <ChipRow
              label={t('assessments.result.filterLabel')}
              options={filterOptions}
              value={filter}
              onChange={setFilter}
              style={styles.filters}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <PlaceholderView
          {...EMPTY_APPEARANCES[emptyReason]}
          title={t(`assessments.result.empty.${emptyReason}.title`)}
          message={t(`assessments.result.empty.${emptyReason}.message`)}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: { paddingTop: theme.spacing.md },
  item: { marginHorizontal: theme.spacing.lg, marginBottom: theme.spacing.md },
  // A chip's touch target extends 5 points above and below it.
  filters: { marginTop: -5, marginBottom: theme.spacing.md - 5 },
}));
