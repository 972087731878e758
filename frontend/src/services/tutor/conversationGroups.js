import { compareDesc } from 'date-fns/compareDesc';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';

const GROUP_KEYS = ['today', 'yesterday', 'thisWeek', 'lastWeek', 'older'];

function getGroupKey(updatedAt, now) {
  const ageInDays = differenceInCalendarDays(now, updatedAt);
  const ageInWeeks = differenceInCalendarISOWeeks(now, updatedAt);
  if (ageInDays <= 0) return 'today';
  if (ageInDays === 1) return 'yesterday';
  if (ageInWeeks === 0) return 'thisWeek';
  return ageInWeeks === 1 ? 'lastWeek' : 'older';
}

/** Returns `[{key, data}]`, the most recent group first. A group may be empty. */
export function groupConversations(conversations, now) {
  const groupsByKey = new Map(GROUP_KEYS.map((key) => [key, { key, data: [] }]));
  for (const conversation of conversations) {
    groupsByKey.get(getGroupKey(conversation.updatedAt, now)).data.push(conversation);
  }
  return [...groupsByKey.values()];
}

/**
 * Adds the conversations of `outboxQuestions`, which the server may not list yet, and gives each
 * an `outboxStatus` of 'sending' or 'failed'. The result is sorted latest first.
 */
export function mergeOutboxConversations(conversations, outboxQuestions) {
  const conversationsById = new Map(conversations.map((entry) => [entry.id, entry]));
  for (const { conversation, createdAt, failure } of outboxQuestions) {
    const listed = conversationsById.get(conversation.id);
    const [updatedAt] = [createdAt, listed?.updatedAt ?? createdAt].sort(compareDesc);
    const outboxStatus = failure ? 'failed' : 'sending';
    conversationsById.set(conversation.id, { ...conversation, ...listed, updatedAt, outboxStatus });
  }
  return [...conversationsById.values()].sort((a, b) => compareDesc(a.updatedAt, b.updatedAt));
}
