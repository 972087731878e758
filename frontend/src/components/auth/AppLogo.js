import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../styles';
import Icon from '../ui/Icon';

const COMPACT_WINDOW_HEIGHT = 700;

export default function AppLogo() {
  const styles = useStyles();
  const size = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? 64 : 96;

  return (
    <View style={[styles.logo, { width: size, height: size, borderRadius: size * 0.27 }]}>
      <Icon name="pulse" size={size * 0.6} color="onLogo" />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  logo: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.logo,
    boxShadow: theme.shadows.floating,
  },
}));
