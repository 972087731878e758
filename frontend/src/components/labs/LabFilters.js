import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_FILTERS } from '../../services/labs/labGroups';
import { createThemedStyles } from '../../styles';
import CourseSheet from '../courses/CourseSheet';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';

/** `filter` is `{status, courseId}`. `onChange` receives the field that changed. */
export default function LabFilters({ filter, courses, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedCourse = courses.find((course) => course.id === filter.courseId);

  return (
    <>
      <ChipRow
        label={t('labs.filters.label')}
        options={STATUS_FILTERS.map((value) => ({ value, label: t(`labs.filters.${value}`) }))}
        value={filter.status}
        onChange={(status) => onChange({ status })}
        style={styles.row}
      >
        <Chip
          label={selectedCourse?.title ?? t('labs.filters.course')}
          aria-label={selectedCourse && t('labs.filters.selectedCourse', selectedCourse)}
          variant={selectedCourse ? 'tonal' : 'outlined'}
          trailingIcon="chevron-down"
          numberOfLines={1}
          onPress={() => setIsSheetVisible(true)}
          style={selectedCourse && styles.selectedCourseChip}
        />
      </ChipRow>
      <CourseSheet
        visible={isSheetVisible}
        title={t('labs.filters.courseSheetTitle')}
        courses={courses}
        value={filter.courseId}
        onSelect={(courseId) => onChange({ courseId })}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { marginTop: theme.spacing.xs },
  selectedCourseChip: { maxWidth: 140 },
}));
