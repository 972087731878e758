import { View } from 'react-native';

import { createThemedStyles, useAppTheme } from '../../styles';

/** `progress` is a fraction from 0 to 1; NaN (0 of 0 items) shows as 0. */
export default function ProgressBar({ progress, label, tone = 'primary', style }) {
  const { color } = useAppTheme().tones[tone];
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: { height: 8, borderRadius: theme.radius.full, backgroundColor: theme.colors.neutralTint },
  fill: { height: '100%', borderRadius: theme.radius.full },
}));
