import { useTranslation } from 'react-i18next';

import { useRefresh } from '../../hooks/useRefresh';
import PlaceholderView from './PlaceholderView';

/** Shown to a student with no enrolments. `refetch` is the courses query's refetch function. */
export default function NoCoursesView({ refetch }) {
  const { t } = useTranslation();
  const { isRefreshing, startRefresh } = useRefresh(refetch);

  return (
    <PlaceholderView
      icon="school-outline"
      title={t('common.noCoursesTitle')}
      message={t('common.noCoursesMessage')}
      actionLabel={t('common.checkAgain')}
      isActionLoading={isRefreshing}
      onAction={startRefresh}
    />
  );
}
