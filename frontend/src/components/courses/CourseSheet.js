import { useTranslation } from 'react-i18next';

import { getCourseAppearance } from '../../styles';
import OptionSheet from '../ui/OptionSheet';

/** An OptionSheet whose value is the id of one of `courses`, or null for all of them. */
export default function CourseSheet({ courses, ...sheetProps }) {
  const { t } = useTranslation();
  const options = [{ id: null, title: t('common.allCourses') }, ...courses].map(
    ({ id, title }) => ({ value: id, label: title, ...getCourseAppearance(id) }),
  );

  return <OptionSheet {...sheetProps} options={options} />;
}
