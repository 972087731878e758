import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../utils/errorMessages';
import SectionPlaceholder from './SectionPlaceholder';

/** QueryView for one section of a screen, whose other sections stay usable when it fails. */
export default function SectionQueryView({ query, skeleton, placeholderStyle, children }) {
  const { t } = useTranslation();

  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <SectionPlaceholder
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.notCachedTitle')}
        message={t('common.notCachedMessage')}
        style={placeholderStyle}
      />
    );
  }
  if (query.isError) {
    return (
      <SectionPlaceholder
        icon="alert-circle-outline"
        tone="error"
        title={t('common.loadFailedTitle')}
        message={getErrorMessage(query.error)}
        onRetry={() => query.refetch()}
        style={placeholderStyle}
      />
    );
  }
  return skeleton;
}
