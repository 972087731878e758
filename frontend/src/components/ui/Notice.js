import { View } from 'react-native';

import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { createThemedStyles, useAppTheme } from '../../styles';
import AppText from './AppText';
import Icon from './Icon';

const DEFAULT_ICONS = {
  primary: 'information-circle-outline',
  source: 'document-text-outline',
  warning: 'alert-circle-outline',
  error: 'alert-circle-outline',
  success: 'checkmark-circle',
  neutral: 'information-circle-outline',
};

/** A tinted banner whose `children` are text. Screen readers announce it when `role` is "alert". */
export default function Notice({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  role,
  style,
  children,
  ...accessibilityProps
}) {
  const { color, tint } = useAppTheme().tones[tone];
  const styles = useStyles();
  const isAlert = role === 'alert';
  useVoiceOverAnnouncement(isAlert && typeof children === 'string' ? children : null);

  return (
    <View
      accessible
      role={role}
      aria-live={isAlert ? 'polite' : 'off'}
      {...accessibilityProps}
      style={[styles.notice, { backgroundColor: tint }, style]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="secondary" weight="medium" style={[styles.text, { color }]}>
        {children}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: 10,
    borderRadius: theme.radius.tile,
  },
  text: { flex: 1 },
}));
