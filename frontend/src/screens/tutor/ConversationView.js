import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ReadAloudBar from '../../components/speech/ReadAloudBar';
import RefusalNotice from '../../components/tutor/RefusalNotice';
import ThreadSkeleton from '../../components/tutor/ThreadSkeleton';
import TurnList from '../../components/tutor/TurnList';
import QueryView from '../../components/ui/QueryView';
import StackScreen from '../../components/ui/StackScreen';
import { useAskQuestion, useStopAnswer, useThread } from '../../hooks/chat';
import { useSaveFeedback } from '../../hooks/conversations';
import { getNewDraftKey, useDraft, useDraftStore } from '../../hooks/drafts';
import { useQuestionOutbox } from '../../hooks/questionOutbox';
import { openContext } from '../../services/tutor/contexts';
import ChatComposer from './ChatComposer';
import ConversationMenu from './ConversationMenu';

export default function ConversationView({ conversationId, onDeleted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useQuestionOutbox();
  const drafts = useDraftStore();
  const askQuestion = useAskQuestion();
  const saveFeedback = useSaveFeedback();
  const { mutate: stopAnswer } = useStopAnswer();
  const { conversation, isLocal, isNotFound, messagesQuery, turns, pendingTurn } =
    useThread(conversationId);
  const [draft, setDraft] = useDraft(conversationId);
  const hasSingleLocalTurn = isLocal && turns.length === 1;

  const handleOpenContext = useCallback(
    (context) => openContext(navigation, context),
    [navigation],
  );

  const handleOpenCitation = useCallback(
    (citations, citationIndex) =>
      navigation.navigate('DocumentViewer', { citations, citationIndex }),
    [navigation],
  );

  const handleRetry = useCallback(
    ({ id, text, style, context }) =>
      outbox.sendQuestion({ id, text, style, context, conversation, startsConversation: isLocal }),
    [outbox, conversation, isLocal],
  );

  const handleEdit = useCallback(
    ({ id, text, failure, context: attachedContext }) => {
      const context = failure.code === 'not_found' ? null : attachedContext;
      const editedDraft = drafts.prependToDraft(conversationId, text);
      if (hasSingleLocalTurn) {
        // Without its only question the conversation is new again, and so is its draft.
        drafts.prependToDraft(getNewDraftKey(context), editedDraft);
        navigation.replaceParams({ courseId: conversation.courseId, context });
      }
      setDraft(hasSingleLocalTurn ? '' : editedDraft);
      outbox.removeQuestions((question) => question.id === id);
    },
    [outbox, drafts, setDraft, navigation, conversation, conversationId, hasSingleLocalTurn],
  );

  return (
    <StackScreen
      title={conversation?.title}
      subtitle={conversation && (conversation.courseTitle ?? t('common.allCourses'))}
      titleLineCount={1}
      rightAction={
        conversation && <ConversationMenu conversation={conversation} onDeleted={onDeleted} />
      }
      hasBottomInset={isNotFound}
    >
      <View style={styles.thread}>
        <QueryView
          query={turns.length > 0 ? { data: turns, error: messagesQuery.error } : messagesQuery}
          skeleton={<ThreadSkeleton />}
        >
          {() => (
            <TurnList
              turns={turns}
              pendingQuestionId={pendingTurn?.question.id}
              pagedQuery={messagesQuery}
              onOpenContext={handleOpenContext}
              onOpenCitation={handleOpenCitation}
              onFeedback={saveFeedback}
              onRetry={handleRetry}
              onEdit={handleEdit}
            />
          )}
        </QueryView>
      </View>
      <RefusalNotice turns={turns} />
      <ReadAloudBar />
      {!isNotFound && (
        <ChatComposer
          draft={draft}
          onChangeDraft={setDraft}
          canSend={conversation !== undefined}
          onSend={(text) => askQuestion({ text, conversation, startsConversation: isLocal })}
          onStop={pendingTurn && (() => stopAnswer(pendingTurn.question.id))}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
});
