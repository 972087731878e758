import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, getCourseAppearance } from '../../styles';
import ListRow from '../lists/ListRow';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ProgressBar from '../ui/ProgressBar';

export default function CourseCard({ course, onPress, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts = { count: course.completedItemCount, total: course.totalItemCount };
  const hasItems = counts.total > 0;
  const summary = hasItems ? t('courses.completedCount', counts) : t('courses.noItemsTitle');

  return (
    <Card
      aria-label={[course.title, course.term, summary].join(', ')}
      padded={false}
      onPress={onPress}
      style={style}
    >
      <ListRow
        {...getCourseAppearance(course.id)}
        hasChevron
        title={course.title}
        subtitle={course.term}
        style={styles.row}
      />
      <View aria-hidden style={styles.progress}>
        {hasItems && <ProgressBar progress={counts.count / counts.total} style={styles.bar} />}
        <AppText variant="secondary" color="muted" style={styles.count}>
          {hasItems ? t('courses.shortCount', counts) : summary}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { paddingTop: theme.spacing.lg },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.lg,
  },
  bar: { flex: 1 },
  count: { flexShrink: 1 },
}));
