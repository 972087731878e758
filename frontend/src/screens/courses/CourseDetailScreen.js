import { useTranslation } from 'react-i18next';

import IconButton from '../../components/ui/IconButton';
import QueryView from '../../components/ui/QueryView';
import StackScreen from '../../components/ui/StackScreen';
import { useCourses } from '../../hooks/courses';
import { useCourseProgress } from '../../hooks/progress';
import CourseContent from './CourseContent';

export default function CourseDetailScreen({ navigation, route }) {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const { data: courses } = useCourses();
  const progressQuery = useCourseProgress(courseId);
  // The list's copy opens the screen at once, and offline.
  const course = progressQuery.data ?? courses?.find(({ id }) => id === courseId);
  const isAvailable = Boolean(course) && progressQuery.error?.code !== 'not_found';

  return (
    <StackScreen
      title={course?.title ?? t('courses.fallbackTitle')}
      subtitle={course?.term}
      rightAction={
        isAvailable && (
          <IconButton
            icon="sparkles-outline"
            color="primary"
            label={t('courses.askTutor')}
            onPress={() => navigation.navigate('Chat', { courseId })}
          />
        )
      }
    >
      <QueryView query={{ ...progressQuery, data: course }}>
        {() => <CourseContent course={course} progressQuery={progressQuery} />}
      </QueryView>
    </StackScreen>
  );
}
