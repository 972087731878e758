import { Pressable, View } from 'react-native';

import { createThemedStyles, useAppTheme } from '../../styles';
import AppText from './AppText';
import Icon from './Icon';

function getChipColors({ colors, tones }, variant, tone) {
  const { color, tint } = tones[tone];
  return {
    outlined: { color: colors.muted, backgroundColor: colors.surface, borderColor: colors.border },
    tonal: { color, backgroundColor: tint, borderColor: tint },
    filled: { color: colors.onPrimary, backgroundColor: color, borderColor: color },
  }[variant];
}

/** A 34-point pill. With `onPress` it is a button, centred in a 44-point touch target. */
export default function Chip({
  label,
  variant = 'outlined',
  tone = 'primary',
  icon,
  trailingIcon,
  numberOfLines,
  disabled = false,
  onPress,
  style,
  ...accessibilityProps
}) {
  const { color, ...pillColors } = getChipColors(useAppTheme(), variant, tone);
  const styles = useStyles();

  const pill = (
    <View style={[styles.pill, pillColors]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant="secondary"
        weight="medium"
        numberOfLines={numberOfLines}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </View>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={[styles.container, style]}>
        {pill}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.container,
        styles.touchTarget,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      {pill}
    </Pressable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  touchTarget: { minHeight: theme.minTouchSize },
  pressed: { opacity: theme.pressedOpacity },
  disabled: { opacity: theme.disabledOpacity },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: theme.minTouchSize,
    minHeight: 34,
    paddingHorizontal: 11,
    paddingVertical: theme.spacing.xs,
    borderWidth: 1,
    borderRadius: theme.radius.chip,
  },
  label: { flexShrink: 1, letterSpacing: -0.15 },
}));
