import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import ListRow from './ListRow';

/** A ListRow that is one switch: the whole row is the touch target and the accessible control. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      hasChevron={false}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
