import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import ContextCard from '../../components/tutor/ContextCard';
import ConversationIntro from '../../components/tutor/ConversationIntro';
import CoursePicker from '../../components/tutor/CoursePicker';
import SuggestionList from '../../components/tutor/SuggestionList';
import NoCoursesView from '../../components/ui/NoCoursesView';
import StackScreen from '../../components/ui/StackScreen';
import { useAskQuestion } from '../../hooks/chat';
import { useSuggestions } from '../../hooks/conversations';
import { useCourses } from '../../hooks/courses';
import { getNewDraftKey, useDraft } from '../../hooks/drafts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { openContext } from '../../services/tutor/contexts';
import { createThemedStyles } from '../../styles';
import ChatComposer from './ChatComposer';

/** A null `courseId` searches all courses. */
export default function NewConversationView({ courseId = null, context }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const askQuestion = useAskQuestion();
  const { data: courses, refetch: refetchCourses } = useCourses();
  const { data: courseSuggestions = [] } = useSuggestions(courseId, { enabled: !context });
  const [draft, setDraft] = useDraft(getNewDraftKey(context));
  const courseTitle = courses?.find(({ id }) => id === courseId)?.title ?? null;

  function handleAsk(question) {
    const conversation = { id: randomUUID(), courseId, courseTitle, title: question.text };
    askQuestion({ ...question, conversation, startsConversation: true });
    navigation.replaceParams({ conversationId: conversation.id });
  }

  if (courses?.length === 0 && !context) {
    return (
      <StackScreen title={t('tutor.newConversation')}>
        <NoCoursesView refetch={refetchCourses} />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('tutor.newConversation')}
      subtitle={context && courseTitle}
      titleLineCount={1}
      hasBottomInset={false}
    >
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {context ? (
          <>
            <ContextCard context={context} onPress={() => openContext(navigation, context)} />
            <ConversationIntro topic={context.type} />
          </>
        ) : (
          <ConversationIntro topic="course">
            <CoursePicker
              courses={courses ?? []}
              courseId={courseId}
              onChange={(value) => navigation.setParams({ courseId: value })}
            />
          </ConversationIntro>
        )}
        <SuggestionList
          suggestions={context ? [{ type: context.type, context }] : courseSuggestions}
          disabled={!isOnline}
          onSelect={handleAsk}
        />
      </ScrollView>
      <ChatComposer
        draft={draft}
        onChangeDraft={setDraft}
        onSend={(text) => handleAsk({ text, context })}
      />
    </StackScreen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: { flexGrow: 1, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
}));
