import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isUnanswered } from '../../services/assessments/questionList';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Touchable from '../ui/Touchable';

const MAX_NUMBER_FONT_SCALE = 1.4;

function GridCell({ question, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAnswered = !isUnanswered(question);
  const labelParts = [
    t('assessments.questionNumber', { number: question.number }),
    t(isAnswered ? 'assessments.review.cellAnswered' : 'assessments.review.cellUnanswered'),
    question.flagged && t('assessments.review.cellFlagged'),
  ];

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={[styles.tile, isAnswered ? styles.answered : styles.unanswered]}
      >
        <AppText
          weight="semibold"
          color={isAnswered ? 'primary' : 'muted'}
          maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
        >
          {question.number}
        </AppText>
      </Touchable>
      {question.flagged && (
        <IconTile round icon="flag" tone="warning" size={24} style={styles.flag} />
      )}
    </View>
  );
}

/** `onQuestionPress` receives the question's index. */
export default function QuestionGrid({ questions, onQuestionPress }) {
  const styles = useStyles();

  return (
    <Card padded={false} style={styles.grid}>
      {questions.map((question, index) => (
        <GridCell key={question.id} question={question} onPress={() => onQuestionPress(index)} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 10 },
  cell: { width: '20%', padding: 6 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: theme.minTouchSize,
    height: 54,
    borderRadius: theme.radius.tile,
  },
  answered: { backgroundColor: theme.colors.primaryTint },
  unanswered: { borderWidth: 1, borderStyle: 'dashed', borderColor: theme.colors.muted },
  flag: { position: 'absolute', top: -2, right: -2, pointerEvents: 'none' },
}));
