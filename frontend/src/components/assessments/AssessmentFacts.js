import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { countAttemptsLeft } from '../../services/assessments/assessmentStatus';
import { createThemedStyles } from '../../styles';
import RowGroup from '../lists/RowGroup';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

function FactRow({ icon, label, value }) {
  const styles = useStyles();

  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={22} color="muted" />
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        <AppText weight="semibold">{value}</AppText>
      </View>
    </View>
  );
}

export default function AssessmentFacts({ assessment }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { questionCount, timeLimitMin, maxAttempts, opensAt, closesAt, availability } = assessment;
  const isClosed = availability === 'closed';

  return (
    <RowGroup>
      <FactRow
        icon="help-circle-outline"
        label={t('assessments.intro.questions')}
        value={questionCount}
      />
      <FactRow
        icon="time-outline"
        label={t('assessments.intro.timeLimit')}
        value={
          timeLimitMin
            ? t('assessments.minuteCount', { count: timeLimitMin })
            : t('assessments.untimed')
        }
      />
      {!isClosed && (
        <FactRow
          icon="repeat-outline"
          label={t('assessments.intro.attemptsLeft')}
          value={t('assessments.intro.attemptsLeftValue', {
            count: countAttemptsLeft(assessment),
            total: maxAttempts,
          })}
        />
      )}
      {availability === 'not_open' && (
        <FactRow
          icon="lock-open-outline"
          label={t('assessments.intro.opens')}
          value={formatDateTime(opensAt)}
        />
      )}
      {closesAt && (
        <FactRow
          icon="calendar-outline"
          label={t(isClosed ? 'assessments.intro.closed' : 'assessments.intro.closes')}
          value={formatDateTime(closesAt)}
        />
      )}
    </RowGroup>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.spacing.sm,
  },
}));
