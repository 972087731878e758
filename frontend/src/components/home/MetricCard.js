import { View } from 'react-native';

import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';

/** A large `value` above its `label`. With an `overline`, `value` is set as text, not as a number. */
export default function MetricCard({ icon, tone, overline, value, label, onPress, style }) {
  const styles = useStyles();

  return (
    <Card
      accessible
      aria-label={overline ? `${overline}: ${value}, ${label}` : `${label}: ${value}`}
      padded={false}
      onPress={onPress}
      style={[styles.card, style]}
    >
      <View style={styles.header}>
        <IconTile round icon={icon} tone={tone} />
        {overline ? (
          <View style={styles.textValue}>
            <AppText variant="caption" color="muted">
              {overline}
            </AppText>
            <AppText weight="semibold" style={styles.date}>
              {value}
            </AppText>
          </View>
        ) : (
          <AppText variant="title">{value}</AppText>
        )}
      </View>
      <AppText variant="secondary" color="muted" numberOfLines={2}>
        {label}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { gap: theme.spacing.sm, paddingVertical: 14, paddingHorizontal: theme.spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  // Extends into the card's padding, so that a Greek word fits at 320 points.
  textValue: { flex: 1, marginRight: -theme.spacing.sm },
  date: { lineHeight: 20 },
}));
