import { View } from 'react-native';

import { createThemedStyles, useAppTheme } from '../../styles';
import CourseCardSkeleton from '../courses/CourseCardSkeleton';
import Card from '../ui/Card';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';

export default function HomeSkeleton() {
  const { radius } = useAppTheme();
  const styles = useStyles();
  const metricCard = (
    <Card style={styles.metricCard}>
      <Skeleton width={40} height={40} radius={radius.full} />
      <Skeleton width="70%" />
    </Card>
  );
  const metricRow = (
    <View style={styles.metricRow}>
      {metricCard}
      {metricCard}
    </View>
  );

  return (
    <SkeletonGroup style={styles.content}>
      {metricRow}
      {metricRow}
      <Skeleton height={55} radius={radius.card} />
      <Skeleton width={80} style={styles.heading} />
      <CourseCardSkeleton />
      <CourseCardSkeleton />
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: {
    flex: 1,
    overflow: 'hidden',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.sm,
  },
  metricRow: { flexDirection: 'row', gap: theme.spacing.md },
  metricCard: { flex: 1, gap: theme.spacing.md },
  heading: { marginTop: theme.spacing.sm },
}));
