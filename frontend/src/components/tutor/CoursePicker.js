import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CourseSheet from '../courses/CourseSheet';
import Chip from '../ui/Chip';

/** A null `courseId` is "All courses". */
export default function CoursePicker({ courses, courseId, onChange }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const courseTitle = courses.find(({ id }) => id === courseId)?.title ?? t('common.loading');
  const label = courseId === null ? t('common.allCourses') : courseTitle;

  return (
    <>
      <Chip
        icon="book-outline"
        trailingIcon="chevron-down"
        label={label}
        aria-label={t('tutor.selectedCourse', { title: label })}
        onPress={() => setIsSheetVisible(true)}
      />
      <CourseSheet
        visible={isSheetVisible}
        title={t('tutor.chooseCourse')}
        courses={courses}
        value={courseId}
        onSelect={onChange}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
