import { Text } from 'react-native';

import { useAppTheme } from '../../styles';

// Large variants scale less than body text, so that a long word still fits on one line.
const MAX_FONT_SCALES = { title: 1.4, heading: 1.6 };

/**
 * `variant` is a key of `theme.typography`, `color` of `theme.colors`, and `weight` of
 * `theme.fontFamilies`.
 */
export default function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}) {
  const theme = useAppTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        theme.typography[variant],
        { color: theme.colors[color], textAlign: align },
        weight && { fontFamily: theme.fontFamilies[weight] },
        style,
      ]}
    />
  );
}
