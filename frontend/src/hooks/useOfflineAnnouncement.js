import { useTranslation } from 'react-i18next';

import { useIsOnline } from './useIsOnline';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

/** Tells VoiceOver that the phone is offline. OfflineBanner would do so once per mounted screen. */
export function useOfflineAnnouncement() {
  const { t } = useTranslation();
  useVoiceOverAnnouncement(useIsOnline() ? null : t('common.offline'));
}
