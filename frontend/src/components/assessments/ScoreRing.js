import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useFormatters } from '../../hooks/useFormatters';
import { useAppTheme } from '../../styles';
import AppText from '../ui/AppText';

const SIZE = 90;
const STROKE_WIDTH = 9;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };
const MAX_FONT_SCALE = 1.15;

export default function ScoreRing({ fraction }) {
  const { colors } = useAppTheme();
  const { formatPercent } = useFormatters();

  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...CIRCLE_PROPS} stroke={colors.neutralTint} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors.success}
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
        />
      </Svg>
      <AppText variant="heading" weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatPercent(fraction)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
  // A circle's stroke starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
