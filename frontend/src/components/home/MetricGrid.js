import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../styles';
import MetricCard from './MetricCard';

// At the default text size. Below it, a Greek word is wider than its card.
const MIN_TWO_COLUMN_WIDTH = 320;

export default function MetricGrid({ week, now, onListPress, onItemPress, onStreakPress }) {
  const { t } = useTranslation();
  const { formatNumber, formatPattern } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const styles = useStyles();
  const cellStyle = width / fontScale < MIN_TWO_COLUMN_WIDTH ? styles.fullCell : styles.halfCell;
  const { nextDeadline } = week;

  function getCountProps(metricName, count, tone) {
    return {
      tone: count > 0 ? tone : 'neutral',
      value: formatNumber(count),
      label: t(`home.${metricName}.label`, { count }),
    };
  }

  function formatDeadlineDay(dueAt) {
    const dayOffset = differenceInCalendarDays(dueAt, now);
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === 1) return t('common.tomorrow');
    return formatPattern(dueAt, isNarrow ? 'd MMM' : 'EEE d MMM');
  }

  function getDeadlineProps() {
    if (!nextDeadline) {
      return { tone: 'neutral', value: t('home.deadline.none'), label: t('home.deadline.empty') };
    }
    return {
      tone: 'error',
      value: formatDeadlineDay(nextDeadline.dueAt),
      label: nextDeadline.title,
      onPress: () => onItemPress(nextDeadline),
    };
  }

  return (
    <View style={styles.grid}>
      <MetricCard
        icon="flask"
        {...getCountProps('labsDue', week.labsDue.length, 'primary')}
        onPress={() => onListPress('labsDue')}
        style={cellStyle}
      />
      <MetricCard
        icon="checkmark-done"
        {...getCountProps('completedItems', week.completedItems.length, 'success')}
        onPress={() => onListPress('completedItems')}
        style={cellStyle}
      />
      <MetricCard
        icon="alarm"
        overline={t('home.deadline.label')}
        {...getDeadlineProps()}
        style={cellStyle}
      />
      <MetricCard
        icon="flame"
        {...getCountProps('streak', week.streakDayCount, 'warning')}
        onPress={onStreakPress}
        style={cellStyle}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.md },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  fullCell: { flexBasis: '100%' },
}));
