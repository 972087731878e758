import { Children } from 'react';
import { View } from 'react-native';

import GroupedCell from './GroupedCell';

/** A card with a divider between its children, for a fixed set of rows. */
export default function RowGroup({ style, children }) {
  const rows = Children.toArray(children);

  return (
    <View style={style}>
      {rows.map((row, index) => (
        <GroupedCell key={row.key} index={index} count={rows.length}>
          {row}
        </GroupedCell>
      ))}
    </View>
  );
}
