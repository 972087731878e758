import httpClient from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

// Above the server's default MODEL_TIMEOUT_SECONDS of 90, so that its error arrives first.
const ANSWER_TIMEOUT_MS = 100_000;

/** @returns {Promise<Schemas['ConversationPage']>} */
export function fetchConversations({ cursor }) {
  return httpClient.get('/conversations', { params: { cursor } });
}

/** @returns {Promise<Schemas['ConversationResponse']>} */
export function fetchConversation(conversationId) {
  return httpClient.get(`/conversations/${conversationId}`);
}

/** @returns {Promise<Schemas['ConversationResponse']>} A repeated `id` returns the stored one. */
export function startConversation({ id, courseId }, { signal }) {
  return httpClient.post('/conversations', { id, courseId }, { signal });
}

/** Idempotent: also resolves when the conversation is already gone. */
export async function removeConversation(conversationId) {
  try {
    await httpClient.delete(`/conversations/${conversationId}`);
  } catch (error) {
    if (error.code !== 'not_found') throw error;
  }
}

/** @returns {Promise<Schemas['SuggestionResponse'][]>} */
export function fetchSuggestions(courseId) {
  return httpClient.get('/conversations/suggestions', { params: { courseId } });
}

/** @returns {Promise<Schemas['MessagePage']>} The newest message first. */
export function fetchMessages(conversationId, { cursor }) {
  return httpClient.get(`/conversations/${conversationId}/messages`, { params: { cursor } });
}

/**
 * Waits for the answer. A repeated `id` returns the stored answer, which has the status 'sending'
 * while it is pending, or generates a failed one again.
 * @returns {Promise<Schemas['MessageResponse']>}
 */
export function postQuestion(conversationId, { id, text, style, context }, { signal }) {
  const body = { id, text, style, ...(context && { [`${context.type}Id`]: context.id }) };
  return httpClient.post(`/conversations/${conversationId}/messages`, body, {
    timeout: ANSWER_TIMEOUT_MS,
    signal,
  });
}

export function stopAnswer(questionId) {
  return httpClient.post(`/messages/${questionId}/stop`);
}

/** A null `helpful` clears the feedback. */
export function postFeedback({ answerId, helpful }) {
  return httpClient.post(`/messages/${answerId}/feedback`, { helpful });
}
