import { View } from 'react-native';

import { createThemedStyles, useAppTheme } from '../../styles';
import Card from '../ui/Card';
import Skeleton from '../ui/Skeleton';

export default function CourseCardSkeleton() {
  const { radius } = useAppTheme();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Skeleton width={40} height={40} radius={radius.tile} />
        <View style={styles.lines}>
          <Skeleton width="75%" />
          <Skeleton width="35%" />
        </View>
      </View>
      <Skeleton height={8} style={styles.bar} />
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { gap: theme.spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  lines: { flex: 1, gap: theme.spacing.sm },
  bar: { marginVertical: 6 },
}));
