import { screen } from '@testing-library/react-native';

import { advanceTime, server } from '../../../testing';
import {
  ANSWER_TEXT,
  ASK_ROUTE,
  buildMessages,
  MESSAGES_ROUTE,
  renderChat,
  sendQuestion,
  stubConversation,
  waitForRequestBodies,
} from '../../../testing/tutor';
import { POLL_INTERVAL_MS } from '../../hooks/chat';

const PENDING_ANSWER = { status: 'sending', text: '' };

describe('polling', () => {
  it('completes a pending answer that the thread loaded', async () => {
    stubConversation(buildMessages({ id: 'question-1' }, PENDING_ANSWER));
    await renderChat();
    stubConversation(buildMessages({ id: 'question-1' }));

    await advanceTime(POLL_INTERVAL_MS);

    expect(await screen.findByText(ANSWER_TEXT)).toBeVisible();
  });

  it('completes a pending answer that a resent question returned', async () => {
    stubConversation();
    const respond = server.stubPending(ASK_ROUTE);
    await renderChat();
    sendQuestion('Which cuff?');
    const [question] = await waitForRequestBodies(ASK_ROUTE);
    const pendingMessages = buildMessages(question, PENDING_ANSWER);
    stubConversation(pendingMessages);
    await respond(pendingMessages[0]);
    stubConversation(buildMessages(question));

    await advanceTime(POLL_INTERVAL_MS);

    expect(await screen.findByText(ANSWER_TEXT)).toBeVisible();
  });

  it('is off when no answer is pending', async () => {
    stubConversation(buildMessages({ id: 'question-1' }));
    await renderChat();

    await advanceTime(POLL_INTERVAL_MS);

    expect(server.getRequests(MESSAGES_ROUTE)).toHaveLength(1);
  });
});
