import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countAttemptsLeft } from '../../services/assessments/assessmentStatus';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ScoreRing from './ScoreRing';

/** `assessment` is undefined until it has loaded. */
export default function ScoreCard({ score, maxScore, assessment }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const details = [
    t('assessments.result.points', { count: maxScore }),
    assessment?.availability === 'open' &&
      t('assessments.result.attemptsLeft', { count: countAttemptsLeft(assessment) }),
  ];

  return (
    <Card accessible style={styles.card}>
      <ScoreRing fraction={score / maxScore} />
      <View style={styles.texts}>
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
  card: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.lg },
  texts: { flex: 1 },
}));
