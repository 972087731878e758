import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReadAloudPlayer } from '../../hooks/readAloud';
import { useReadingSpeed } from '../../hooks/useReadingSpeed';
import { createThemedStyles } from '../../styles';
import AppText, { MAX_BAR_FONT_SCALE } from '../ui/AppText';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import ProgressBar from '../ui/ProgressBar';
import MissingVoiceNotice from './MissingVoiceNotice';
import SpeedButton from './SpeedButton';

/**
 * The player. Every screen with a SpeakerButton mounts one unconditionally: it renders nothing
 * while idle, and stops speech when the screen loses focus. It subscribes to the player itself,
 * so that a new sentence does not re-render the screen.
 */
export default function ReadAloudBar({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { speed, speeds, setSpeed } = useReadingSpeed();
  const { status, utteranceIndex, utteranceCount, missingLanguage, pause, resume, stop } =
    useReadAloudPlayer();

  if (status === 'idle') return null;
  if (status === 'voiceMissing') {
    return (
      <MissingVoiceNotice
        language={missingLanguage}
        onDismiss={stop}
        style={[styles.margins, style]}
      />
    );
  }

  const isPaused = status === 'paused';
  const position = utteranceIndex + 1;

  return (
    <Card padded={false} style={[styles.bar, styles.margins, style]}>
      <IconButton
        variant="filled"
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'speech.resume' : 'speech.pause')}
        onPress={isPaused ? resume : pause}
      />
      <View style={styles.progress}>
        <AppText variant="secondary" weight="semibold" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t(`speech.status.${status}`, { position, total: utteranceCount })}
        </AppText>
        <ProgressBar progress={position / utteranceCount} label={t('speech.progress')} />
      </View>
      <SpeedButton speed={speed} speeds={speeds} onChange={setSpeed} />
      <IconButton icon="close" label={t('speech.closePlayer')} color="muted" onPress={stop} />
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  margins: {
    marginHorizontal: theme.spacing.lg,
    marginTop: theme.spacing.sm,
    marginBottom: theme.spacing.md,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: theme.spacing.sm,
    paddingLeft: theme.spacing.md,
  },
  progress: { flex: 1, gap: theme.spacing.xs, marginHorizontal: theme.spacing.md },
}));
