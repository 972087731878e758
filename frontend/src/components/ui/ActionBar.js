import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useAppTheme } from '../../styles';

/** A bar at the bottom of a screen that clears the home indicator. */
export default function ActionBar({ style, children }) {
  const { spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
}));
