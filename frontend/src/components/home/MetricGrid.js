import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../styles';
import MetricCard from './MetricCard';

const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

export default function MetricGrid({ week, onListPress, onItemPress, onStreakPress }) {
  const { t } = useTranslation();
  const { formatNumber, formatShortDate } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const cellStyle = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? styles.fullCell : styles.halfCell;
  const { nextDeadline } = week;

  function getCountProps(metricName, count, tone) {
    return {
      tone: count > 0 ? tone : 'neutral',
      value: formatNumber(count),
      label: t(`home.${metricName}.label`, { count }),
    };
  }

  function getDeadlineProps() {
    if (!nextDeadline) {
      return { tone: 'neutral', value: t('home.deadline.none'), label: t('home.deadline.empty') };
    }
    return {
      tone: 'error',
      value: formatShortDate(nextDeadline.dueAt),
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
