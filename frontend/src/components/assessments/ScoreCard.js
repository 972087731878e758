import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { countAttemptsLeft } from '../../services/assessments/assessmentStatus';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ScoreRing from './ScoreRing';

// Above this font scale the text goes under the ring, because a Greek word needs the width.
const MAX_ROW_FONT_SCALE = 1.3;

/** `assessment` is undefined until it has loaded. */
export default function ScoreCard({ score, maxScore, assessment }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRow = useWindowDimensions().fontScale <= MAX_ROW_FONT_SCALE;
  const details = [
    t('assessments.result.points', { count: maxScore }),
    assessment?.availability === 'open' &&
      t('assessments.result.attemptsLeft', { count: countAttemptsLeft(assessment) }),
  ];

  return (
    <Card accessible style={[styles.card, isRow && styles.row]}>
      <ScoreRing fraction={score / maxScore} />
      <View style={isRow && styles.texts}>
        <AppText variant="title">
          {t('assessments.fraction', { value: score, total: maxScore })}
        </AppText>
        <AppText variant="secondary" color="muted">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { gap: theme.spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
}));
