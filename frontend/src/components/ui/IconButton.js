import { createThemedStyles } from '../../styles';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  surface: 'text',
  filled: 'onPrimary',
  tonal: 'primary',
  neutral: 'muted',
  outlined: 'text',
};

/** `label` is the accessible name. `size` is the button's width and height, at least 44. */
export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  size = 44,
  iconSize = 24,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      {...touchableProps}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.full },
  surface: { backgroundColor: theme.colors.surface, boxShadow: theme.shadows.card },
  filled: { backgroundColor: theme.colors.primary },
  tonal: { backgroundColor: theme.colors.primaryTint },
  neutral: { backgroundColor: theme.colors.neutralTint },
  outlined: { borderWidth: 1, borderColor: theme.colors.border, borderRadius: theme.radius.card },
  disabled: { opacity: theme.disabledOpacity },
}));
