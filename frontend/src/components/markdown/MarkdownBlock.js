import { View } from 'react-native';

import { createThemedStyles } from '../../styles';
import HighlightTarget from './HighlightTarget';
import InlineText from './InlineText';
import MarkdownTable from './MarkdownTable';

export default function MarkdownBlock({ block, ...props }) {
  const styles = useStyles();

  if (block.type === 'rule') return <View role="separator" style={styles.rule} />;
  if (block.type === 'table') return <MarkdownTable table={block} {...props} />;

  const { highlightedBlockIndex, hasStreamingDot, onHighlight, onCitationPress } = props;
  const isHighlighted = block.index === highlightedBlockIndex;
  const isHeading = block.type === 'heading';

  return (
    <HighlightTarget
      isHighlighted={isHighlighted}
      onHighlight={onHighlight}
      style={block.type === 'code' && styles.code}
    >
      <InlineText
        spans={block.spans}
        role={isHeading ? 'heading' : undefined}
        style={isHeading && styles.heading}
        isHighlighted={isHighlighted}
        hasStreamingDot={hasStreamingDot}
        onCitationPress={onCitationPress}
      />
    </HighlightTarget>
  );
}

const useStyles = createThemedStyles((theme) => ({
  heading: { fontFamily: theme.fontFamilies.bold, fontSize: 17, lineHeight: 24 },
  code: {
    padding: theme.spacing.md,
    borderRadius: theme.radius.tile,
    backgroundColor: theme.colors.neutralTint,
  },
  rule: { height: 1, backgroundColor: theme.colors.border },
}));
