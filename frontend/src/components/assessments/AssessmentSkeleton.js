import { createThemedStyles } from '../../styles';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';

const CENTERED = { alignSelf: 'center' };
const BLOCKS_BY_LAYOUT = {
  intro: [
    { width: 88, height: 88, radius: 44, style: [CENTERED, { marginTop: 20 }] },
    { width: '55%', height: 20, style: CENTERED },
    { width: '45%', height: 14, style: [CENTERED, { marginBottom: 12 }] },
    { height: 192 },
    { height: 60 },
  ],
  question: [
    { height: 8, style: { marginBottom: 44 } },
    { height: 20 },
    { width: '70%', height: 20, style: { marginBottom: 12 } },
    ...Array(4).fill({ height: 56 }),
  ],
  result: [{ height: 122 }, { width: '70%', height: 34, radius: 17 }, { height: 260 }],
};

/** @param {{layout: 'intro' | 'question' | 'result'}} props */
export default function AssessmentSkeleton({ layout }) {
  const styles = useStyles();

  return (
    <SkeletonGroup style={styles.group}>
      {BLOCKS_BY_LAYOUT[layout].map((block, index) => (
        <Skeleton key={index} radius={12} {...block} />
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((theme) => ({
  group: { gap: theme.spacing.md, padding: theme.spacing.lg },
}));
