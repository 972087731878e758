import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../styles';
import ProgressChart, { CHART_HEIGHT } from '../charts/ProgressChart';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import SegmentedControl from '../ui/SegmentedControl';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';
import SectionQueryView from './SectionQueryView';

const PERIODS = ['weeks', 'months'];
const DESCRIPTION_PATTERNS = { weeks: 'd MMMM', months: 'LLLL' };
const SKELETON_BAR_HEIGHTS = [16, 30, 44, 58, 72, 86];
// With less room than this, the period control wraps under the summary.
const MIN_SUMMARY_WIDTH = 104;
// The hint must fit above the empty bars.
const MAX_HINT_FONT_SCALE = 1.2;

/** A week's label names its month only when that differs from the previous week's. */
function getLabelPattern(period, bucket, previousBucket) {
  if (period === 'months') return 'MMM';
  const isMonthRepeated =
    previousBucket && isSameMonth(parseISO(bucket.startDate), parseISO(previousBucket.startDate));
  return isMonthRepeated ? 'd' : 'd MMM';
}

export default function ProgressCard({ course, progressQuery, onRetry }) {
  const { t } = useTranslation();
  const { formatPattern, formatPercent } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const [period, setPeriod] = useState('weeks');
  const counts = { count: course.completedItemCount, total: course.totalItemCount };

  function renderChart(progress) {
    const buckets = progress[period].map((bucket, index, allBuckets) => {
      const fraction = bucket.completedItemCount / progress.totalItemCount;
      const labelPattern = getLabelPattern(period, bucket, allBuckets[index - 1]);
      return {
        fraction,
        label: formatPattern(bucket.startDate, labelPattern),
        description: t(`courses.chart.${period}.bucket`, {
          date: formatPattern(bucket.startDate, DESCRIPTION_PATTERNS[period]),
          percent: formatPercent(fraction),
        }),
      };
    });
    const sentences = [
      t(`courses.chart.${period}.title`),
      ...buckets.map((bucket) => bucket.description),
    ];
    return (
      <View>
        <ProgressChart buckets={buckets} description={sentences.join(' ')} />
        {counts.count === 0 && (
          <AppText
            variant="secondary"
            color="muted"
            align="center"
            maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
            style={styles.emptyHint}
          >
            {t('courses.chart.emptyHint')}
          </AppText>
        )}
      </View>
    );
  }

  const chartSkeleton = (
    <SkeletonGroup style={styles.chartSkeleton}>
      {SKELETON_BAR_HEIGHTS.map((height) => (
        <Skeleton key={height} width={28} height={height} />
      ))}
    </SkeletonGroup>
  );

  return (
    <Card padded={false}>
      <View style={styles.header}>
        <View accessible style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
          <AppText variant="title">{formatPercent(counts.count / counts.total)}</AppText>
          <AppText variant="secondary" color="muted">
            {t('courses.completedCount', counts)}
          </AppText>
        </View>
        <SegmentedControl
          label={t('courses.chart.periodLabel')}
          options={PERIODS.map((value) => ({ value, label: t(`courses.chart.${value}.label`) }))}
          value={period}
          onChange={setPeriod}
          style={styles.periodControl}
        />
      </View>
      <SectionQueryView
        query={progressQuery}
        skeleton={chartSkeleton}
        placeholderStyle={styles.placeholder}
        onRetry={onRetry}
      >
        {renderChart}
      </SectionQueryView>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  summary: { flexGrow: 1 },
  periodControl: { minWidth: 132 },
  emptyHint: {
    position: 'absolute',
    top: theme.spacing.md,
    left: theme.spacing.xl,
    right: theme.spacing.xl,
  },
  chartSkeleton: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
    height: CHART_HEIGHT,
    paddingBottom: theme.spacing.xl,
  },
  placeholder: { boxShadow: [] },
}));
