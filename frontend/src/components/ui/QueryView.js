import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../utils/errorMessages';
import ListSkeleton from '../lists/ListSkeleton';
import PlaceholderView from './PlaceholderView';

/**
 * Renders `children(query.data)` whenever the react-query result has data, so cached content
 * outlives a failed refetch. The exception is `not_found`: the student has lost access to the record.
 * `Placeholder` draws the error and offline states, and `placeholderProps` override its props.
 */
export default function QueryView({
  query,
  skeleton = <ListSkeleton />,
  Placeholder = PlaceholderView,
  placeholderProps,
  children,
}) {
  const { t } = useTranslation();
  const retryProps = { actionLabel: t('common.retry'), onAction: query.refetch };

  if (query.error?.code === 'not_found') {
    return (
      <Placeholder
        icon="eye-off-outline"
        tone="neutral"
        title={t('common.notFoundTitle')}
        message={getErrorMessage(query.error)}
        {...retryProps}
        {...placeholderProps}
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <Placeholder
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.notCachedTitle')}
        message={t('common.notCachedMessage')}
        {...placeholderProps}
      />
    );
  }
  if (query.isError) {
    return (
      <Placeholder
        icon="alert-circle-outline"
        tone="error"
        title={t('common.loadFailedTitle')}
        message={getErrorMessage(query.error)}
        {...retryProps}
        {...placeholderProps}
      />
    );
  }
  return skeleton;
}
