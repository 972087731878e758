import { useNavigation } from '@react-navigation/native';

import AssessmentRow from '../../components/assessments/AssessmentRow';
import LabRow from '../../components/labs/LabRow';
import LessonRow from '../../components/lessons/LessonRow';
import { useCourseAssessments } from '../../hooks/assessments';
import { useLabs } from '../../hooks/labs';
import { useCourseLessons } from '../../hooks/lessons';
import { useCurrentTime } from '../../hooks/useCurrentTime';

/** Returns `{query, emptyIcon, renderRow}` for each tab of the course, by name and in tab order. */
export function useCourseTabs(courseId) {
  const { navigate } = useNavigation();
  const now = useCurrentTime();
  const lessonsQuery = useCourseLessons(courseId);
  const labsQuery = useLabs({ select: (labs) => labs.filter((lab) => lab.courseId === courseId) });
  const assessmentsQuery = useCourseAssessments(courseId);

  return {
    lessons: {
      query: lessonsQuery,
      emptyIcon: 'play-outline',
      renderRow: (lesson) => (
        <LessonRow
          lesson={lesson}
          onPress={() => navigate('LessonPlayer', { lessonId: lesson.id })}
        />
      ),
    },
    labs: {
      query: labsQuery,
      emptyIcon: 'flask-outline',
      renderRow: (lab) => (
        <LabRow
          lab={lab}
          now={now}
          hasCourseTitle={false}
          onPress={() => navigate('LabDetail', { labId: lab.id })}
        />
      ),
    },
    assessments: {
      query: assessmentsQuery,
      emptyIcon: 'clipboard-outline',
      renderRow: (assessment) => (
        <AssessmentRow
          assessment={assessment}
          onPress={() => navigate('AssessmentIntro', { assessmentId: assessment.id })}
        />
      ),
    },
  };
}
