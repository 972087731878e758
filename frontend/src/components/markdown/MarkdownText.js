import { useMemo } from 'react';
import { View } from 'react-native';

import { completePartialMarkdown } from '../../services/markdown/completePartialMarkdown';
import { parseMarkdown } from '../../services/markdown/parseMarkdown';
import BlockLayout from './BlockLayout';
import InlineText from './InlineText';
import MarkdownBlock from './MarkdownBlock';

/**
 * Renders an answer or a briefing as text. It loads no image, HTML or link.
 *
 * @param {object} props
 * @param {string} props.markdown
 * @param {number} [props.citationCount] Markers "[1]" to "[citationCount]" become badges.
 * @param {(citationIndex: number) => void} [props.onCitationPress] "[1]" has index 0.
 * @param {boolean} [props.isStreaming] Hides incomplete markup and markers, and adds a dot.
 * @param {number | null} [props.highlightedBlockIndex] From useSpokenBlockIndex.
 * @param {(view: View) => void} [props.onHighlight] Receives each newly highlighted block's view.
 */
export default function MarkdownText({
  markdown,
  citationCount = 0,
  onCitationPress,
  isStreaming = false,
  highlightedBlockIndex = null,
  onHighlight,
  style,
}) {
  const blocks = useMemo(
    () => parseMarkdown(isStreaming ? completePartialMarkdown(markdown) : markdown, citationCount),
    [markdown, citationCount, isStreaming],
  );

  return (
    <View style={style}>
      {blocks.map((block, index) => (
        <BlockLayout key={block.index} block={block} previousBlock={blocks[index - 1]}>
          <MarkdownBlock
            block={block}
            highlightedBlockIndex={highlightedBlockIndex}
            hasStreamingDot={isStreaming && index === blocks.length - 1}
            onHighlight={onHighlight}
            onCitationPress={onCitationPress}
          />
        </BlockLayout>
      ))}
      {isStreaming && blocks.length === 0 && <InlineText spans={[]} hasStreamingDot />}
    </View>
  );
}
