import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Icon from '../ui/Icon';

const APPEARANCES = {
  none: { icon: 'volume-mute-outline', color: 'muted' },
  loading: { icon: 'cloud-download-outline', color: 'muted' },
  notDownloaded: { icon: 'volume-mute-outline', color: 'muted' },
  failed: { icon: 'alert-circle-outline', color: 'warning' },
};

/** Says why a slide is silent. `status` is that of useNarration. */
export default function NarrationNotice({ status, isPlaying, onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (status === 'ready' || (status === 'loading' && !isPlaying)) return null;
  const { icon, color } = APPEARANCES[status];
  return (
    <View style={styles.notice}>
      <View accessible aria-live="polite" style={styles.message}>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="secondary" color={color} maxFontSizeMultiplier={1.4} style={styles.text}>
          {t(`lessons.narration.${status}`)}
        </AppText>
      </View>
      {status === 'failed' && <Button variant="text" label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: theme.spacing.sm,
  },
  text: { flexShrink: 1 },
}));
