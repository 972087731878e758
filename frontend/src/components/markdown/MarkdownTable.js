import { useWindowDimensions, View } from 'react-native';
// This ScrollView takes part in gesture arbitration, so it scrolls inside a swipeable card.
import { ScrollView } from 'react-native-gesture-handler';

import { bindNumbersToUnits, joinSpans } from '../../services/markdown/spans';
import { createThemedStyles } from '../../styles';
import HighlightTarget from './HighlightTarget';
import InlineText from './InlineText';

const CELL_PADDING = 10;
// Sized for semibold Greek, the widest text that a cell holds.
const CHARACTER_WIDTH = 9;
const MIN_COLUMN_LENGTH = 5;
const WRAP_LENGTH = 15;

/** Rows lay out independently, so columns align only with explicit widths, estimated from text. */
function estimateColumnWidth(cells, fontScale) {
  const lengths = cells.flatMap((spans) => {
    const text = joinSpans(bindNumbersToUnits(spans));
    const wordLengths = text.split(/[ \n]/).map((word) => word.length + 1);
    return [Math.min(text.length, WRAP_LENGTH), ...wordLengths];
  });
  return Math.max(MIN_COLUMN_LENGTH, ...lengths) * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING;
}

export default function MarkdownTable({
  table,
  highlightedBlockIndex,
  hasStreamingDot,
  onHighlight,
  onCitationPress,
}) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const headerRow = { index: table.index, cells: table.header };
  const rows = [headerRow, ...table.rows];
  const columnWidths = table.header.map((heading, columnIndex) =>
    estimateColumnWidth(
      rows.map((row) => row.cells[columnIndex]),
      fontScale,
    ),
  );
  const lastWrittenCell = rows.at(-1).cells.findLast((spans) => spans.length > 0);

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      <View role="table" style={styles.content}>
        {rows.map((row) => (
          <HighlightTarget
            key={row.index}
            role="row"
            isHighlighted={row.index === highlightedBlockIndex}
            onHighlight={onHighlight}
            style={[
              styles.row,
              row === headerRow ? styles.headerRow : styles.bodyRow,
              row.index === highlightedBlockIndex && styles.highlighted,
            ]}
          >
            {row.cells.map((spans, columnIndex) => (
              <View
                key={columnIndex}
                role={row === headerRow ? 'columnheader' : 'cell'}
                style={[styles.cell, { width: columnWidths[columnIndex] }]}
              >
                <InlineText
                  spans={spans}
                  variant="secondary"
                  weight={row === headerRow ? 'semibold' : undefined}
                  hasStreamingDot={hasStreamingDot && spans === lastWrittenCell}
                  onCitationPress={onCitationPress}
                />
              </View>
            ))}
          </HighlightTarget>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.tile,
  },
  content: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: theme.colors.background },
  bodyRow: { borderTopWidth: 1, borderTopColor: theme.colors.border },
  highlighted: { backgroundColor: theme.colors.primaryTint },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingVertical: theme.spacing.sm },
}));
