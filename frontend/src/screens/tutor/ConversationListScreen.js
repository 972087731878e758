import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import GroupedList from '../../components/lists/GroupedList';
import ConversationRow from '../../components/tutor/ConversationRow';
import NextPageStatus from '../../components/tutor/NextPageStatus';
import FloatingButton, { FLOATING_BUTTON_INSET } from '../../components/ui/FloatingButton';
import NoCoursesView from '../../components/ui/NoCoursesView';
import PlaceholderView from '../../components/ui/PlaceholderView';
import QueryView from '../../components/ui/QueryView';
import TabScreen from '../../components/ui/TabScreen';
import { useConversations } from '../../hooks/conversations';
import { useCourses } from '../../hooks/courses';
import { useOutboxQuestions } from '../../hooks/questionOutbox';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRefreshControl } from '../../hooks/useRefresh';
import {
  groupConversations,
  mergeOutboxConversations,
} from '../../services/tutor/conversationGroups';
import { loadNextPage } from '../../services/tutor/pages';
import DeleteConversationDialog from './DeleteConversationDialog';

export default function ConversationListScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const coursesQuery = useCourses();
  const listQuery = useConversations();
  const outboxQuestions = useOutboxQuestions();
  const refreshControl = useRefreshControl(listQuery.refetch);
  // `conversation` outlives `visible`, so the dialog keeps its text while it fades out.
  const [deletion, setDeletion] = useState({ visible: false, conversation: null });

  const conversations = useMemo(
    () => mergeOutboxConversations(listQuery.data ?? [], outboxQuestions),
    [listQuery.data, outboxQuestions],
  );
  const sections = useMemo(
    () =>
      groupConversations(conversations, now).map((group) => ({
        ...group,
        title: t(`tutor.groups.${group.key}`),
      })),
    [conversations, now, t],
  );

  const handleOpen = useCallback(
    ({ id }) => navigation.navigate('Chat', { conversationId: id }),
    [navigation],
  );
  const handleDelete = useCallback(
    (conversation) => setDeletion({ visible: true, conversation }),
    [],
  );
  const handleCloseDialog = () => setDeletion({ ...deletion, visible: false });

  if (conversations.length === 0 && coursesQuery.data?.length === 0) {
    return (
      <TabScreen title={t('common.tabs.tutor')}>
        <NoCoursesView refetch={coursesQuery.refetch} />
      </TabScreen>
    );
  }

  return (
    <TabScreen title={t('common.tabs.tutor')}>
      {conversations.length > 0 ? (
        <GroupedList
          testID="conversation-list"
          sections={sections}
          renderItem={({ item }) => (
            <ConversationRow
              conversation={item}
              now={now}
              onPress={handleOpen}
              onDelete={handleDelete}
            />
          )}
          refreshControl={refreshControl}
          onEndReached={() => loadNextPage(listQuery)}
          ListFooterComponent={<NextPageStatus query={listQuery} />}
          contentContainerStyle={styles.listContent}
        />
      ) : (
        <QueryView query={listQuery}>
          {() => (
            <PlaceholderView
              icon="chatbubbles-outline"
              title={t('tutor.emptyTitle')}
              message={t('tutor.emptyMessage')}
              refreshControl={refreshControl}
            />
          )}
        </QueryView>
      )}
      <FloatingButton
        icon="add"
        label={t('tutor.ask')}
        onPress={() => navigation.navigate('Chat')}
      />
      <DeleteConversationDialog
        {...deletion}
        onDeleted={handleCloseDialog}
        onDismiss={handleCloseDialog}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingBottom: FLOATING_BUTTON_INSET },
});
