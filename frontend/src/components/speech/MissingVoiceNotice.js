import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { createThemedStyles } from '../../styles';
import AppText, { MAX_BAR_FONT_SCALE } from '../ui/AppText';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';

/** Says how to install a voice for `language`. It stays until dismissed, unlike a snackbar. */
export default function MissingVoiceNotice({ language, onDismiss, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`speech.voiceMissing.title.${language}`);
  useVoiceOverAnnouncement(title);

  return (
    <View style={[styles.notice, style]}>
      <Icon name="volume-mute-outline" color="warning" />
      <View accessible role="alert" aria-live="polite" style={styles.text}>
        <AppText
          variant="secondary"
          weight="semibold"
          color="warning"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText variant="secondary" color="warning" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t(Platform.OS === 'ios' ? 'speech.voiceMissing.ios' : 'speech.voiceMissing.android')}
        </AppText>
      </View>
      <IconButton icon="close" label={t('common.dismiss')} color="warning" onPress={onDismiss} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: theme.spacing.md,
    paddingLeft: theme.spacing.md,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.warningTint,
  },
  text: { flex: 1, marginLeft: theme.spacing.md },
}));
