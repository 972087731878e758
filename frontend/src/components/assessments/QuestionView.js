import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import ProgressBar from '../ui/ProgressBar';
import AnswerOption from './AnswerOption';
import SaveStatus from './SaveStatus';

/** `onChange` receives `{chosenIndex}` or `{flagged}`. */
export default function QuestionView({ question, questionCount, isSaved, isConnected, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { number, stem, options, points, chosenIndex, flagged } = question;
  const letters = t('assessments.question.optionLetters');

  return (
    <>
      <View style={styles.header}>
        <ProgressBar progress={number / questionCount} label={t('assessments.question.progress')} />
        <View style={styles.statusRow}>
          <SaveStatus isSaved={isSaved} isConnected={isConnected} />
          <Chip
            role="checkbox"
            aria-checked={flagged}
            aria-label={t('assessments.question.flagLabel')}
            variant={flagged ? 'tonal' : 'outlined'}
            tone="warning"
            icon={flagged ? 'flag' : 'flag-outline'}
            label={t(flagged ? 'assessments.flagged' : 'assessments.question.flag')}
            onPress={() => onChange({ flagged: !flagged })}
          />
        </View>
      </View>
      <ScrollView key={question.id} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading" weight="bold">
          {stem}
        </AppText>
        {points > 1 && (
          <AppText variant="secondary" color="muted">
            {t('assessments.pointCount', { count: points })}
          </AppText>
        )}
        <View role="radiogroup" style={styles.options}>
          {options.map((option, index) => (
            <AnswerOption
              key={index}
              letter={letters[index]}
              text={option}
              isChosen={index === chosenIndex}
              onPress={() => onChange({ chosenIndex: index })}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.md,
  },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.spacing.sm,
  },
  content: { gap: theme.spacing.xs, padding: theme.spacing.lg, paddingTop: 6 },
  options: { gap: theme.spacing.md, marginTop: theme.spacing.lg },
}));
