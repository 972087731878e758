import { ActivityIndicator, StyleSheet } from 'react-native';

import { createThemedStyles, useAppTheme } from '../../styles';
import AppText, { MAX_BAR_FONT_SCALE } from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = {
  filled: 'onPrimary',
  tonal: 'primary',
  outlined: 'text',
  destructive: 'onError',
  text: 'primary',
};

/**
 * Replaces Paper's Button, which truncates its label to one line. The `loading` indicator replaces
 * the icon or, without one, covers the label, so the button keeps its width.
 */
export default function Button({
  label,
  variant = 'filled',
  icon,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      {...touchableProps}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      {loading && (
        <ActivityIndicator
          aria-hidden
          color={colors[labelColor]}
          style={!icon && StyleSheet.absoluteFill}
        />
      )}
      {!loading && icon && <Icon name={icon} color={labelColor} />}
      <AppText
        color={labelColor}
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.label, loading && !icon && styles.hidden]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    minHeight: 50,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.card,
  },
  filled: { backgroundColor: theme.colors.primary },
  tonal: { backgroundColor: theme.colors.primaryTint },
  outlined: {
    backgroundColor: theme.colors.surface,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
  destructive: { backgroundColor: theme.colors.error },
  text: { minHeight: theme.minTouchSize, paddingHorizontal: theme.spacing.md },
  disabled: { opacity: theme.disabledOpacity },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
}));
