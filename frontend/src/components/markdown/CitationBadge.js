import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { createThemedStyles, useAppTheme } from '../../styles';
import AppText from '../ui/AppText';

const BADGE_SIZE = 18;

/** `followsBadge` keeps the touch area from covering the badge on the left. */
export default function CitationBadge({ citationIndex, followsBadge, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const slop = (useAppTheme().minTouchSize - BADGE_SIZE) / 2;
  const number = citationIndex + 1;

  return (
    <Pressable
      role="link"
      aria-label={t('speech.openSource', { number })}
      disabled={!onPress}
      hitSlop={{ top: slop, right: slop, bottom: slop, left: followsBadge ? 0 : slop }}
      onPress={() => onPress(citationIndex)}
      style={({ pressed }) => [styles.badge, pressed && styles.pressed]}
    >
      <AppText variant="caption" weight="bold" color="source" style={styles.number}>
        {number}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.sourceTint,
  },
  number: { fontSize: 11 },
  pressed: { opacity: theme.disabledOpacity },
}));
