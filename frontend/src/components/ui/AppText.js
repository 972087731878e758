import { Text } from 'react-native';

import { useAppTheme } from '../../styles';

// iOS scales text to over 300%, at which the bars that do not scroll would fill the screen.
export const MAX_FONT_SCALE = 2;
// Headers and bars do not scroll, so their text must leave room for the content.
export const MAX_BAR_FONT_SCALE = 1.4;
// Large variants scale less than body text, so that a long word still fits on one line.
const MAX_FONT_SCALES_BY_VARIANT = { title: 1.4, heading: 1.6 };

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
  'aria-live': ariaLive,
  ...textProps
}) {
  const theme = useAppTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      // Unlike View, Text does not translate `aria-live`.
      accessibilityLiveRegion={ariaLive}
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
