import { View } from 'react-native';

import { createThemedStyles, useAppTheme } from '../../styles';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';
import { DEFAULT_SLIDE_ASPECT_RATIO } from './SlideView';

const BUTTON_SIZES = [36, 36, 64, 36, 36];

export default function PlayerSkeleton() {
  const { radius } = useAppTheme();
  const styles = useStyles();

  return (
    <SkeletonGroup style={styles.screen}>
      <View style={styles.slideFrame}>
        <Skeleton height="auto" radius={0} style={styles.slide} />
      </View>
      <View style={styles.controls}>
        <Skeleton height={92} radius={radius.card} />
        <Skeleton height={8} />
        <View style={styles.buttons}>
          {BUTTON_SIZES.map((size, index) => (
            <Skeleton key={index} width={size} height={size} radius={radius.full} />
          ))}
        </View>
        <Skeleton height={50} radius={radius.card} />
      </View>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1 },
  slideFrame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  slide: { aspectRatio: DEFAULT_SLIDE_ASPECT_RATIO },
  controls: {
    gap: theme.spacing.lg,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
