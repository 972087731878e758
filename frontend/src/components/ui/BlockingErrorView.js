import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles';
import Button from './Button';
import PlaceholderView from './PlaceholderView';

/** A full-screen error with one action, for a state that has no header or tab bar. */
export default function BlockingErrorView({ icon, title, message, actionLabel, onAction }) {
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <PlaceholderView icon={icon} tone="error" title={title} message={message} />
      <Button label={actionLabel} onPress={() => onAction()} style={styles.action} />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  action: { margin: theme.spacing.lg },
}));
