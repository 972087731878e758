import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../styles';
import AppText, { MAX_BAR_FONT_SCALE } from '../ui/AppText';
import Touchable from '../ui/Touchable';

/** Each press selects the next of `speeds`, and the first after the last. */
export default function SpeedButton({ speed, speeds, labelKey = 'speech.changeSpeed', onChange }) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const styles = useStyles();

  function handlePress() {
    onChange(speeds[(speeds.indexOf(speed) + 1) % speeds.length]);
  }

  return (
    <Touchable
      aria-label={t(labelKey, { speed: formatSpeed(speed) })}
      onPress={handlePress}
      style={styles.button}
    >
      <View style={styles.pill}>
        <AppText
          variant="secondary"
          weight="medium"
          color="muted"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {formatSpeed(speed)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    minHeight: theme.minTouchSize,
    justifyContent: 'center',
    borderRadius: theme.radius.full,
  },
  pill: {
    minWidth: theme.minTouchSize,
    alignItems: 'center',
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.full,
  },
}));
