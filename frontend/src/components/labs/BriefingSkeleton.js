import { View } from 'react-native';

import { createThemedStyles } from '../../styles';
import Card from '../ui/Card';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';
import { IMAGE_ASPECT_RATIO } from './BriefingImage';

export default function BriefingSkeleton() {
  const styles = useStyles();

  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={8} />
      <Card padded={false} style={styles.card}>
        <Skeleton height="auto" radius={0} style={styles.image} />
        <View style={styles.text}>
          <Skeleton width="55%" height={20} />
          <Skeleton />
          <Skeleton />
          <Skeleton width="70%" />
        </View>
      </Card>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((theme) => ({
  group: { flex: 1, gap: 18, padding: theme.spacing.lg, paddingTop: 18 },
  card: { flex: 1 },
  image: { aspectRatio: IMAGE_ASPECT_RATIO },
  text: { gap: theme.spacing.md, padding: 20 },
}));
