import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { server } from './fakeServer';
import { buildCourse } from './progress';
import { renderApp } from './renderApp';

export const COURSE = buildCourse();
export const CONVERSATION_ID = 'conversation-1';
export const ASK_ROUTE = `POST /conversations/${CONVERSATION_ID}/messages`;
export const MESSAGES_ROUTE = `GET /conversations/${CONVERSATION_ID}/messages`;
export const ANSWER_TEXT = 'Use a wider cuff.';

export function buildConversation(overrides) {
  return {
    id: CONVERSATION_ID,
    courseId: COURSE.id,
    courseTitle: COURSE.title,
    title: 'Blood pressure',
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildCitation(overrides) {
  return {
    documentId: 'document-1',
    documentTitle: 'Vital Signs',
    page: 12,
    snippet: 'The bladder covers 80% of the arm.',
    ...overrides,
  };
}

/** Returns `[answer, question]`, in the server's order. */
export function buildMessages(question, answerOverrides) {
  const sharedFields = {
    conversationId: CONVERSATION_ID,
    status: 'done',
    style: 'concise',
    context: null,
    citations: [],
    unverifiedValues: [],
    helpful: null,
    createdAt: new Date().toISOString(),
  };
  const answer = {
    ...sharedFields,
    id: `answer-to-${question.id}`,
    role: 'assistant',
    replyToId: question.id,
    text: ANSWER_TEXT,
    finishReason: 'complete',
    ...answerOverrides,
  };
  return [answer, { ...sharedFields, role: 'user', replyToId: null, text: 'Why?', ...question }];
}

/** Stubs a conversation that stores each question and answers it with ANSWER_TEXT. */
export function stubConversation(initialMessages = [], conversation = buildConversation()) {
  const path = `/conversations/${conversation.id}`;
  const messages = [...initialMessages];
  server.stub(`GET ${path}`, conversation);
  server.stub(`GET ${path}/messages`, () => ({ items: messages, nextCursor: null }));
  server.stub(`POST ${path}/messages`, ({ body: { id, text } }) => {
    messages.unshift(...buildMessages({ id, text }, { conversationId: conversation.id }));
    return messages[0];
  });
}

/** Opens the chat of CONVERSATION_ID and waits for its title. `options` are renderApp's. */
export async function renderChat(options) {
  const params = { conversationId: CONVERSATION_ID };
  const view = await renderApp({ route: 'Chat', params, ...options });
  await screen.findByTestId('turn-list');
  await screen.findByText(buildConversation().title);
  return view;
}

export function typeQuestion(text) {
  fireEvent.changeText(screen.getByLabelText('Your question'), text);
}

export function sendQuestion(text) {
  typeQuestion(text);
  fireEvent.press(screen.getByLabelText('Send'));
}

/** Waits until `route` has received `count` requests, and returns their bodies. */
export async function waitForRequestBodies(route, count = 1) {
  await waitFor(() => expect(server.getRequests(route)).toHaveLength(count));
  return server.getRequests(route).map(({ body }) => body);
}
