import { FlatList } from 'react-native';

import { useRefreshControl } from '../../hooks/useRefresh';
import { createThemedStyles } from '../../styles';
import NoCoursesView from '../ui/NoCoursesView';
import CourseCard from './CourseCard';

/** `header` scrolls with the list, and is omitted when there are no courses. */
export default function CourseList({ courses, header, refetch, onCoursePress }) {
  const refreshControl = useRefreshControl(refetch);
  const styles = useStyles();

  if (courses.length === 0) return <NoCoursesView refetch={refetch} />;
  return (
    <FlatList
      data={courses}
      renderItem={({ item }) => (
        <CourseCard course={item} onPress={() => onCoursePress(item)} style={styles.card} />
      )}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
  card: { marginBottom: theme.spacing.md },
}));
