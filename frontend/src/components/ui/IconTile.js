import { View } from 'react-native';

import { createThemedStyles, useAppTheme } from '../../styles';
import Icon from './Icon';

export default function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  round = false,
  filled = false,
  style,
}) {
  const { color, tint } = useAppTheme().tones[tone];
  const styles = useStyles();

  return (
    <View
      style={[
        styles.tile,
        round && styles.round,
        { width: size, height: size, backgroundColor: filled ? color : tint },
        style,
      ]}
    >
      <Icon name={icon} size={size / 2} color={filled ? 'onPrimary' : color} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.tile },
  round: { borderRadius: theme.radius.full },
}));
