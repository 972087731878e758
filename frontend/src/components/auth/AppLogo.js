import { View } from 'react-native';

import { createThemedStyles } from '../../styles';
import Icon from '../ui/Icon';

export default function AppLogo() {
  const styles = useStyles();

  return (
    <View style={styles.logo}>
      <Icon name="pulse" size={58} color="onPrimary" />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  logo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 96,
    height: 96,
    borderRadius: 26,
    backgroundColor: theme.colors.primary,
    boxShadow: theme.shadows.floating,
  },
}));
