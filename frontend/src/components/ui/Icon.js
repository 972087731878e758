import Ionicons from '@expo/vector-icons/Ionicons';

import { useAppTheme } from '../../styles';

/** A decorative Ionicon. `color` is a key of `theme.colors` or a colour value from the theme. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useAppTheme();

  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
