import { useWindowDimensions, View } from 'react-native';

import { BULLET } from '../../services/markdown/parseMarkdown';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';

const MARKER_WIDTH = 26;
// Deeper items are not indented further, so that their text keeps a readable width.
const MAX_INDENT_DEPTH = 3;

function getSpacingStyle(block, previousBlock, styles) {
  if (!previousBlock) return undefined;
  if (block.isQuoted && previousBlock.isQuoted) return styles.insideQuote;
  if (block.type === 'heading') return styles.beforeHeading;
  const isInsideList = block.listDepth > 0 && previousBlock.listDepth > 0;
  return isInsideList || previousBlock.type === 'heading' ? styles.compact : styles.regular;
}

/** Positions a block: its spacing, quote bar, list indentation and list marker. */
export default function BlockLayout({ block, previousBlock, children }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { listDepth, listMarker, isQuoted } = block;
  const indentDepth = Math.min(listMarker ? listDepth - 1 : listDepth, MAX_INDENT_DEPTH);

  return (
    <View style={[getSpacingStyle(block, previousBlock, styles), isQuoted && styles.quote]}>
      <View style={[styles.row, { paddingLeft: indentDepth * MARKER_WIDTH }]}>
        {listMarker && (
          <AppText
            aria-hidden={listMarker === BULLET}
            weight="semibold"
            color="primary"
            style={[
              styles.marker,
              listMarker === BULLET && styles.bullet,
              { minWidth: MARKER_WIDTH * fontScale },
            ]}
          >
            {listMarker}
          </AppText>
        )}
        <View style={styles.content}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  regular: { marginTop: theme.spacing.md },
  compact: { marginTop: theme.spacing.sm },
  beforeHeading: { marginTop: theme.spacing.lg },
  insideQuote: { paddingTop: theme.spacing.sm },
  quote: {
    paddingLeft: theme.spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: theme.colors.primary,
  },
  row: { flexDirection: 'row' },
  marker: { paddingRight: theme.spacing.xs },
  bullet: { paddingLeft: theme.spacing.xs },
  content: { flex: 1 },
}));
