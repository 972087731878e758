import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../styles';
import AppText, { MAX_BAR_FONT_SCALE } from '../ui/AppText';
import Icon from '../ui/Icon';

const APPEARANCES = {
  saved: { icon: 'cloud-done-outline', color: 'muted' },
  saving: { icon: 'cloud-upload-outline', color: 'muted' },
  local: { icon: 'phone-portrait-outline', color: 'warning' },
};
// Fits the longest Greek word at the default text size.
const MIN_WIDTH = 124;

export default function SaveStatus({ isSaved, isConnected }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const minWidth = MIN_WIDTH * Math.min(fontScale, MAX_BAR_FONT_SCALE);
  const unsavedStatus = isConnected ? 'saving' : 'local';
  const status = isSaved ? 'saved' : unsavedStatus;
  const { icon, color } = APPEARANCES[status];

  return (
    <View style={[styles.status, { minWidth }]}>
      <Icon name={icon} size={18} color={color} />
      <AppText
        variant="secondary"
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {t(`assessments.saveStatus.${status}`)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
}));
