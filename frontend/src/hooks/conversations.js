import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  fetchConversation,
  fetchConversations,
  fetchMessages,
  fetchSuggestions,
  postFeedback,
} from '../api/conversations';
import { flattenPages, updatePages } from '../services/tutor/pages';
import { applyWrites } from '../services/writeDefinitions';
import { defineWrite, usePendingWrites, useQueuedWrite } from './writeQueue';

export const conversationKeys = {
  all: ['conversations'],
  list: ['conversations', 'list'],
  suggestions: (courseId) => ['conversations', 'suggestions', courseId],
  /** The prefix of one conversation's `summary` and `messages`. */
  detail: (conversationId) => ['conversations', 'detail', conversationId],
  summary: (conversationId) => [...conversationKeys.detail(conversationId), 'summary'],
  messages: (conversationId) => [...conversationKeys.detail(conversationId), 'messages'],
};

const feedbackWrite = defineWrite({
  type: 'answer.feedback',
  send: ({ payload }) => postFeedback(payload),
  getOptimisticUpdates: ({ payload: { conversationId, answerId, helpful } }) => [
    {
      queryKey: conversationKeys.messages(conversationId),
      update: (data) =>
        updatePages(data, (messages) =>
          messages.map((message) => (message.id === answerId ? { ...message, helpful } : message)),
        ),
    },
  ],
});

/** A cursor-paged query whose `data` is the flat list of items, with pending writes applied. */
function usePagedQuery({ queryKey, fetchPage, enabled }) {
  const writes = usePendingWrites();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
    enabled,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => flattenPages(applyWrites({ data, queryKey, writes })),
  });
}

export function useConversations() {
  return usePagedQuery({ queryKey: conversationKeys.list, fetchPage: fetchConversations });
}

export function useConversation(conversationId, { enabled }) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: conversationKeys.summary(conversationId),
    queryFn: () => fetchConversation(conversationId),
    enabled,
    placeholderData: () =>
      flattenPages(queryClient.getQueryData(conversationKeys.list)).find(
        ({ id }) => id === conversationId,
      ),
  });
}

export function useMessages(conversationId, { enabled }) {
  return usePagedQuery({
    queryKey: conversationKeys.messages(conversationId),
    fetchPage: (pageOptions) => fetchMessages(conversationId, pageOptions),
    enabled,
  });
}

export function useSuggestions(courseId, { enabled }) {
  return useQuery({
    queryKey: conversationKeys.suggestions(courseId),
    queryFn: () => fetchSuggestions(courseId),
    enabled,
    placeholderData: keepPreviousData,
  });
}

/** Returns a stable function that saves `{conversationId, answerId, helpful}`, offline too. */
export function useSaveFeedback() {
  return useQueuedWrite(feedbackWrite);
}
