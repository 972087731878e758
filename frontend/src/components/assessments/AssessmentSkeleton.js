import { createThemedStyles } from '../../styles';
import Card from '../ui/Card';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';

const CENTERED = { alignSelf: 'center' };
// A block with `lineWidths` is a card of text lines. Any other holds the props of a Skeleton.
const BLOCKS_BY_LAYOUT = {
  intro: [
    { width: 88, height: 88, radius: 44, style: [CENTERED, { marginTop: 20 }] },
    { width: '55%', height: 20, style: CENTERED },
    { width: '45%', height: 14, style: [CENTERED, { marginBottom: 12 }] },
    { lineWidths: ['60%', '75%', '65%', '85%'] },
    { height: 60 },
  ],
  question: [
    { height: 8, style: { marginBottom: 44 } },
    { height: 20 },
    { width: '70%', height: 20, style: { marginBottom: 12 } },
    ...Array(4).fill({ lineWidths: ['65%'] }),
  ],
  result: [
    { lineWidths: ['40%', '65%'] },
    { width: '70%', height: 34, radius: 17 },
    { lineWidths: ['25%', '90%', '100%', '100%', '50%'] },
  ],
};

/** @param {{layout: 'intro' | 'question' | 'result'}} props */
export default function AssessmentSkeleton({ layout }) {
  const styles = useStyles();

  function renderBlock({ lineWidths, ...skeletonProps }, index) {
    if (!lineWidths) return <Skeleton key={index} radius={12} {...skeletonProps} />;
    return (
      <Card key={index} style={styles.card}>
        {lineWidths.map((width, lineIndex) => (
          <Skeleton key={lineIndex} width={width} height={14} />
        ))}
      </Card>
    );
  }

  return (
    <SkeletonGroup style={styles.group}>{BLOCKS_BY_LAYOUT[layout].map(renderBlock)}</SkeletonGroup>
  );
}

const useStyles = createThemedStyles((theme) => ({
  group: { gap: theme.spacing.md, padding: theme.spacing.lg },
  card: { gap: 32, paddingVertical: 21 },
}));
