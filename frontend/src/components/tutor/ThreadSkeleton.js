import { Fragment } from 'react';

import { createThemedStyles } from '../../styles';
import Card from '../ui/Card';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';

const QUESTION_WIDTHS = ['68%', '52%'];

export default function ThreadSkeleton() {
  const styles = useStyles();

  return (
    <SkeletonGroup style={styles.thread}>
      {QUESTION_WIDTHS.map((width) => (
        <Fragment key={width}>
          <Skeleton width={width} height={43} radius={18} style={styles.question} />
          <Card style={styles.answer}>
            <Skeleton />
            <Skeleton width="92%" />
            <Skeleton width="60%" />
            <Skeleton width={160} height={30} radius={15} />
          </Card>
        </Fragment>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((theme) => ({
  thread: {
    flex: 1,
    gap: theme.spacing.md,
    overflow: 'hidden',
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.md,
  },
  question: { alignSelf: 'flex-end' },
  answer: { gap: theme.spacing.md },
}));
