import { View } from 'react-native';

import { createThemedStyles } from '../../styles';

/** Draws row `index` of `count` in a virtualised list, so that the rows together form one card. */
export default function GroupedCell({ index, count, children }) {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.cell,
        index === 0 ? styles.first : styles.divided,
        index === count - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  cell: {
    overflow: 'hidden',
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.card,
  },
  first: { borderTopLeftRadius: theme.radius.card, borderTopRightRadius: theme.radius.card },
  divided: { borderTopWidth: 1, borderTopColor: theme.colors.border },
  last: { borderBottomLeftRadius: theme.radius.card, borderBottomRightRadius: theme.radius.card },
}));
