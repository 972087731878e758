import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import CourseList from '../../components/courses/CourseList';
import ContinueCard from '../../components/home/ContinueCard';
import HomeSkeleton from '../../components/home/HomeSkeleton';
import MetricGrid from '../../components/home/MetricGrid';
import TutorButton from '../../components/home/TutorButton';
import SectionHeading from '../../components/lists/SectionHeading';
import Notice from '../../components/ui/Notice';
import QueryView from '../../components/ui/QueryView';
import TabScreen from '../../components/ui/TabScreen';
import { useLatestAttemptId } from '../../hooks/attempts';
import { useCourses } from '../../hooks/courses';
import { useWeek, useWeekRefetch } from '../../hooks/progress';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../styles';
import AttemptCard from './AttemptCard';
import { openItem } from './openItem';

// Reserves the overline's height, so that the title does not move when the week arrives.
const BLANK_OVERLINE = '\u00A0';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatShortDate, formatWeekRange } = useFormatters();
  const styles = useStyles();
  const now = useCurrentTime();
  const coursesQuery = useCourses();
  const weekQuery = useWeek();
  const attemptId = useLatestAttemptId();
  const { data: week, isFetching, isError } = weekQuery;
  useWeekRefetch(week, now);

  function renderOverview() {
    // `isError` keeps the notice steady while a failed query polls.
    const isOutdated = (isError || !isFetching) && !isSameDay(parseISO(week.today), now);
    const lesson = week.unfinishedLesson;

    return (
      <>
        {isOutdated && (
          <Notice tone="warning" icon="time-outline" style={styles.notice}>
            {t('home.lastUpdated', { date: formatShortDate(week.today) })}
          </Notice>
        )}
        {attemptId && (
          <AttemptCard
            attemptId={attemptId}
            onPress={() => navigation.navigate('Attempt', { attemptId })}
          />
        )}
        <MetricGrid
          week={week}
          now={now}
          onListPress={(listName) => navigation.navigate('WeekItems', { listName })}
          onItemPress={(item) => openItem(navigation, item)}
          onStreakPress={() => navigation.navigate('Activity')}
        />
        <TutorButton onPress={() => navigation.navigate('Chat')} style={styles.tutorButton} />
        {lesson && (
          <>
            <SectionHeading title={t('home.continue')} />
            <ContinueCard
              lesson={lesson}
              onPress={() => navigation.navigate('LessonPlayer', { lessonId: lesson.id })}
            />
          </>
        )}
        <SectionHeading title={t('home.yourCourses')} />
      </>
    );
  }

  function renderCourses(courses) {
    return (
      <CourseList
        courses={courses}
        header={renderOverview()}
        refetch={() => Promise.all([weekQuery.refetch(), coursesQuery.refetch()])}
        onCoursePress={(course) => navigation.navigate('CourseDetail', { courseId: course.id })}
      />
    );
  }

  return (
    <TabScreen
      title={t('home.title')}
      overline={week ? formatWeekRange(week.startDate, week.endDate) : BLANK_OVERLINE}
    >
      {/* The content needs both queries, so the state shown is that of the first without data. */}
      <QueryView query={week ? coursesQuery : weekQuery} skeleton={<HomeSkeleton />}>
        {renderCourses}
      </QueryView>
    </TabScreen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  notice: { marginBottom: theme.spacing.md },
  tutorButton: { marginTop: theme.spacing.md },
}));
