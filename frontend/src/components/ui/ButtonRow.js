import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../styles';

const MIN_BUTTON_WIDTH = 112;

/** Gives each child the same width, and stacks them when large text leaves too little room. */
export default function ButtonRow({ style, children }) {
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();

  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
}));
