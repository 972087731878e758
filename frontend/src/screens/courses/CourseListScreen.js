import { useTranslation } from 'react-i18next';

import CourseCardSkeleton from '../../components/courses/CourseCardSkeleton';
import CourseList from '../../components/courses/CourseList';
import QueryView from '../../components/ui/QueryView';
import SkeletonGroup from '../../components/ui/SkeletonGroup';
import TabScreen from '../../components/ui/TabScreen';
import { useCourses } from '../../hooks/courses';
import { createThemedStyles } from '../../styles';

export default function CourseListScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const coursesQuery = useCourses();
  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      <CourseCardSkeleton />
      <CourseCardSkeleton />
      <CourseCardSkeleton />
    </SkeletonGroup>
  );

  return (
    <TabScreen title={t('common.tabs.courses')}>
      <QueryView query={coursesQuery} skeleton={skeleton}>
        {(courses) => (
          <CourseList
            courses={courses}
            refetch={coursesQuery.refetch}
            onCoursePress={(course) => navigation.navigate('CourseDetail', { courseId: course.id })}
          />
        )}
      </QueryView>
    </TabScreen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  skeleton: { gap: theme.spacing.md, padding: theme.spacing.lg, paddingTop: theme.spacing.sm },
}));
