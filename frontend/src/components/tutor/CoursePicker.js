import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCourseAppearance } from '../../styles';
import Chip from '../ui/Chip';
import OptionSheet from '../ui/OptionSheet';

/** A null `courseId` is "All courses". */
export default function CoursePicker({ courses, courseId, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = [{ id: null, title: t('common.allCourses') }, ...courses].map(
    ({ id, title }) => ({ value: id, label: title, ...getCourseAppearance(id) }),
  );
  const label = options.find(({ value }) => value === courseId)?.label ?? t('common.loading');

  return (
    <>
      <Chip
        icon="book-outline"
        trailingIcon="chevron-down"
        label={label}
        aria-label={t('tutor.selectedCourse', { title: label })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('tutor.chooseCourse')}
        options={options}
        value={courseId}
        onSelect={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
