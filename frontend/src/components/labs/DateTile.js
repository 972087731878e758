import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, useAppTheme } from '../../styles';
import AppText from '../ui/AppText';

export const DATE_TILE_SIZE = 46;
// The tile shares its row with the title, which needs the width at large text sizes.
const MAX_FONT_SCALE = 1.3;

export default function DateTile({ date, tone }) {
  const { formatPattern } = useFormatters();
  const { color, tint } = useAppTheme().tones[tone];
  const styles = useStyles();

  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <AppText
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ color }}
      >
        {formatPattern(date, 'MMM')}
      </AppText>
      <AppText
        weight="semibold"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.day, { color }]}
      >
        {formatPattern(date, 'd')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: DATE_TILE_SIZE,
    minHeight: DATE_TILE_SIZE,
    padding: theme.spacing.xs,
    borderRadius: theme.radius.tile,
  },
  day: { fontSize: 18, lineHeight: 22 },
}));
