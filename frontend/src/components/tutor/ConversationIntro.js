import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import IconTile from '../ui/IconTile';

// In a shorter window the icon would push the suggestions out of view.
const MIN_ICON_WINDOW_HEIGHT = 740;

/** `topic` is 'course', or the type of the attached context. */
export default function ConversationIntro({ topic, children }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const styles = useStyles();

  return (
    <View style={styles.intro}>
      {height >= MIN_ICON_WINDOW_HEIGHT && (
        <IconTile round icon="sparkles" size={88} style={styles.icon} />
      )}
      <AppText role="heading" variant="heading" weight="bold" align="center">
        {t(`tutor.intro.${topic}.title`)}
      </AppText>
      <AppText variant="secondary" color="muted" align="center" style={styles.message}>
        {t(`tutor.intro.${topic}.message`)}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  intro: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.md,
  },
  icon: { marginBottom: theme.spacing.xs },
  message: { maxWidth: 290 },
}));
