import { View } from 'react-native';

import { createThemedStyles } from '../../styles';
import Touchable from './Touchable';

/** With `onPress`, the whole card is one button. */
export default function Card({ padded = true, onPress, style, ...viewProps }) {
  const styles = useStyles();
  const cardStyle = [styles.card, padded && styles.padded, style];

  if (onPress) return <Touchable {...viewProps} onPress={onPress} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    overflow: 'hidden',
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.card,
  },
  padded: { padding: theme.spacing.lg },
}));
