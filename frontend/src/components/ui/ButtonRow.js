import { Children } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles';

/** Puts two buttons side by side, and stacks them when their labels need more room. */
export default function ButtonRow({ style, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.md,
    rowGap: theme.spacing.sm,
  },
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
