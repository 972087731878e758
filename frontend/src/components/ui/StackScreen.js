import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles';
import ActionBar from './ActionBar';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';

/**
 * The layout of a pushed screen. `actions` go in a bar at the bottom. A screen that renders its own
 * bottom bar passes `hasBottomInset={false}`. The remaining props go to ScreenHeader.
 */
export default function StackScreen({
  actions,
  hasBottomInset = !actions,
  children,
  ...headerProps
}) {
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View style={[styles.screen, hasBottomInset && { paddingBottom: insets.bottom }]}>
      <ScreenHeader {...headerProps} />
      <OfflineBanner />
      <View style={styles.body}>{children}</View>
      {actions && <ActionBar>{actions}</ActionBar>}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  body: { flex: 1 },
}));
