import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { createThemedStyles } from '../../styles';
import AppText, { MAX_BAR_FONT_SCALE } from '../ui/AppText';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';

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
  const isHidden = status === 'ready' || (status === 'loading' && !isPlaying);
  const message = isHidden ? null : t(`lessons.narration.${status}`);
  useVoiceOverAnnouncement(message);

  if (isHidden) return null;
  const { icon, color } = APPEARANCES[status];
  return (
    <View style={styles.notice}>
      <View accessible aria-live="polite" style={styles.message}>
        <Icon name={icon} size={18} color={color} />
        <AppText
          variant="secondary"
          color={color}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.text}
        >
          {message}
        </AppText>
      </View>
      {status === 'failed' && (
        <IconButton
          icon="refresh"
          color="primary"
          iconSize={20}
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.lg,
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
