import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReadAloud, useSpokenBlockIndex } from '../../hooks/readAloud';
import { useAnswerNotes } from '../../hooks/useAnswerNotes';
import { convertToPlainText } from '../../services/markdown/convertToPlainText';
import { createThemedStyles } from '../../styles';
import MarkdownText from '../markdown/MarkdownText';
import SpeakerButton from '../speech/SpeakerButton';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import AnswerSources from './AnswerSources';
import CopyButton from './CopyButton';
import DoseCheckNote from './DoseCheckNote';
import FeedbackButtons from './FeedbackButtons';

const ACTION_ICON_SIZE = 22;

export default function AnswerCard({
  answer,
  onOpenContext,
  onOpenCitation,
  onFeedback,
  onHighlight,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, conversationId, text: markdown, citations, context, helpful } = answer;
  const citationCount = citations.length;
  const { finishNote, doseNote, sourceNote, unverifiedValueList, notes } = useAnswerNotes(answer);
  const { isReading, toggleReading } = useReadAloud({ id, markdown, citationCount, notes });
  const spokenBlockIndex = useSpokenBlockIndex(id);

  function handleCitationPress(citationIndex) {
    onOpenCitation(citations, citationIndex);
  }

  function buildCopyText() {
    const sourceLines = citations.map((citation) => t('tutor.sourceLabel', citation));
    return [convertToPlainText(markdown, citationCount), ...notes, sourceLines.join('\n')]
      .filter(Boolean)
      .join('\n\n');
  }

  return (
    <Card testID="answer" style={styles.card}>
      <MarkdownText
        markdown={markdown}
        citationCount={citationCount}
        onCitationPress={handleCitationPress}
        highlightedBlockIndex={spokenBlockIndex}
        onHighlight={onHighlight}
      />
      {finishNote && <Notice tone="neutral">{finishNote}</Notice>}
      {doseNote && <DoseCheckNote note={doseNote} valueList={unverifiedValueList} />}
      <AnswerSources
        citations={citations}
        context={context}
        note={sourceNote}
        onCitationPress={handleCitationPress}
        onContextPress={() => onOpenContext(context)}
      />
      <View style={styles.footer}>
        <View style={styles.actions}>
          <SpeakerButton
            iconSize={ACTION_ICON_SIZE}
            isReading={isReading}
            onPress={toggleReading}
          />
          <CopyButton iconSize={ACTION_ICON_SIZE} getText={buildCopyText} style={styles.copy} />
          <FeedbackButtons
            iconSize={ACTION_ICON_SIZE}
            helpful={helpful}
            onChange={(value) => onFeedback({ conversationId, answerId: id, helpful: value })}
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { gap: theme.spacing.md, paddingBottom: 2 },
  footer: { borderTopWidth: 1, borderTopColor: theme.colors.border },
  // The icons, not their touch targets, align with the text.
  actions: { flexDirection: 'row', marginHorizontal: -11, marginTop: 2 },
  copy: { marginRight: 'auto' },
}));
