import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import SectionHeading from '../../components/lists/SectionHeading';
import { useExportData } from '../../hooks/profile';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { useAppTheme } from '../../styles';

const EXPORT_TONES = { idle: 'primary', working: 'primary', failed: 'error', offline: 'neutral' };

function getExportState(dataExport, isOnline) {
  if (dataExport.isPending) return 'working';
  if (!isOnline) return 'offline';
  return dataExport.isError ? 'failed' : 'idle';
}

export default function PrivacySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const dataExport = useExportData();
  const exportState = getExportState(dataExport, useIsOnline());
  const canExport = exportState === 'idle' || exportState === 'failed';
  useVoiceOverAnnouncement(exportState === 'failed' ? t('profile.export.failed') : null);

  return (
    <>
      <SectionHeading title={t('profile.privacy')} />
      <RowGroup>
        <ListRow
          aria-live="polite"
          icon="download-outline"
          tone={EXPORT_TONES[exportState]}
          title={t('profile.export.title')}
          subtitle={exportState !== 'idle' && t(`profile.export.${exportState}`)}
          trailing={
            exportState === 'working' && <ActivityIndicator aria-hidden color={colors.primary} />
          }
          onPress={canExport ? () => dataExport.mutate() : undefined}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('profile.notices')}
          onPress={() => navigation.navigate('Notices')}
        />
      </RowGroup>
    </>
  );
}
