import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

const APPEARANCES = {
  saved: { icon: 'cloud-done-outline', color: 'muted' },
  saving: { icon: 'cloud-upload-outline', color: 'muted' },
  local: { icon: 'phone-portrait-outline', color: 'warning' },
};

export default function SaveStatus({ isSaved, isConnected }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unsavedStatus = isConnected ? 'saving' : 'local';
  const status = isSaved ? 'saved' : unsavedStatus;
  const { icon, color } = APPEARANCES[status];

  return (
    <View style={styles.status}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="secondary" color={color} style={styles.label}>
        {t(`assessments.saveStatus.${status}`)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
}));
