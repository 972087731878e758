import { fireEvent, screen } from '@testing-library/react-native';

import { createNetworkError, server, setAppState, setOnline } from '../../../testing';
import { renderApp } from '../../../testing/renderApp';
import {
  ANSWER_TEXT,
  ASK_ROUTE,
  buildMessages,
  CONVERSATION_ID,
  MESSAGES_ROUTE,
  renderChat,
  sendQuestion,
  stubConversation,
  typeQuestion,
  waitForRequestBodies,
} from '../../../testing/tutor';

const QUESTION_TEXT = 'Which cuff?';
const EARLIER_MESSAGES = buildMessages({ id: 'question-1' }, { text: 'An earlier answer.' });

/** Sends a question that gets no response, and returns its request body. */
async function sendUnansweredQuestion() {
  server.stubPending(ASK_ROUTE);
  sendQuestion(QUESTION_TEXT);
  const [body] = await waitForRequestBodies(ASK_ROUTE);
  return body;
}

beforeEach(() => stubConversation(EARLIER_MESSAGES));

describe('the composer', () => {
  it('sends the trimmed text in the selected style', async () => {
    await renderChat();

    fireEvent.press(screen.getByText('Step-by-step'));
    sendQuestion(` ${QUESTION_TEXT}\n`);
    await screen.findByText(ANSWER_TEXT);

    expect(await waitForRequestBodies(ASK_ROUTE)).toEqual([
      { id: expect.any(String), text: QUESTION_TEXT, style: 'steps' },
    ]);
  });

  it('is cleared after sending', async () => {
    await renderChat();

    await sendUnansweredQuestion();

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });

  it('saves the selected style as the default', async () => {
    await renderChat();

    fireEvent.press(screen.getByText('Detailed with example'));

    expect(await waitForRequestBodies('PATCH /me')).toEqual([{ explainStyle: 'detailed' }]);
  });

  it('restores the draft after a restart', async () => {
    const { services, unmount } = await renderChat();
    typeQuestion(QUESTION_TEXT);
    unmount();

    await renderChat({ services });

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION_TEXT);
  });

  it('cannot send while offline', async () => {
    await renderChat();
    typeQuestion(QUESTION_TEXT);

    await setOnline(false);

    expect(screen.getByLabelText('Send')).toBeDisabled();
  });
});

describe('an interrupted question', () => {
  it('is resent under the same id when the app returns to the foreground', async () => {
    await renderChat();
    const body = await sendUnansweredQuestion();
    await setAppState('background');
    stubConversation(EARLIER_MESSAGES);

    await setAppState('active');

    expect(await screen.findByText(ANSWER_TEXT)).toBeOnTheScreen();
    expect(await waitForRequestBodies(ASK_ROUTE, 2)).toEqual([body, body]);
  });

  it('is resent under the same id after a restart', async () => {
    const { services, unmount } = await renderChat();
    const body = await sendUnansweredQuestion();
    unmount();
    stubConversation(EARLIER_MESSAGES);

    await renderChat({ services });

    expect(await screen.findByText(ANSWER_TEXT)).toBeOnTheScreen();
    expect(await waitForRequestBodies(ASK_ROUTE, 2)).toEqual([body, body]);
  });

  it('is answered once the connection returns', async () => {
    await renderChat();
    const respond = server.stubPending(ASK_ROUTE);
    sendQuestion(QUESTION_TEXT);
    await waitForRequestBodies(ASK_ROUTE);
    await setOnline(false);
    await respond(Promise.reject(createNetworkError()));
    stubConversation(EARLIER_MESSAGES);

    await setOnline(true);

    expect(await screen.findByText(ANSWER_TEXT)).toBeVisible();
  });
});

describe('a failed question', () => {
  it('is retried under the same id', async () => {
    await renderChat();
    server.stubError(ASK_ROUTE, 503, { code: 'model_unavailable' });
    sendQuestion(QUESTION_TEXT);
    await screen.findByText('The tutor couldn’t answer');
    stubConversation(EARLIER_MESSAGES);

    fireEvent.press(screen.getByText('Retry'));
    await screen.findByText(ANSWER_TEXT);

    const [firstBody, secondBody] = await waitForRequestBodies(ASK_ROUTE, 2);
    expect(secondBody).toEqual(firstBody);
  });

  it('can be retried when only the server has it', async () => {
    stubConversation(buildMessages({ id: 'question-1' }, { status: 'failed', text: '' }));
    server.stubPending(ASK_ROUTE);
    await renderChat();

    fireEvent.press(screen.getByText('Retry'));

    expect(await waitForRequestBodies(ASK_ROUTE)).toMatchObject([{ id: 'question-1' }]);
  });

  it('returns to the composer for editing, before the current draft', async () => {
    await renderChat();
    server.stubError(ASK_ROUTE, 422, { code: 'invalid_request' });
    sendQuestion(QUESTION_TEXT);
    typeQuestion('A draft');

    fireEvent.press(await screen.findByLabelText('Edit the question'));

    expect(screen.getByLabelText('Your question')).toHaveProp('value', `${QUESTION_TEXT}\nA draft`);
    expect(screen.queryByText('Not sent')).not.toBeOnTheScreen();
  });

  it('is edited in the same conversation when the earlier messages have not loaded', async () => {
    server.stubPending(MESSAGES_ROUTE);
    await renderApp({ route: 'Chat', params: { conversationId: CONVERSATION_ID } });
    await screen.findByText('Blood pressure');
    server.stubError(ASK_ROUTE, 422, { code: 'invalid_request' });
    sendQuestion(QUESTION_TEXT);

    fireEvent.press(await screen.findByLabelText('Edit the question'));

    expect(screen.queryByText('New conversation')).not.toBeOnTheScreen();
  });

  it.each([
    [409, { code: 'attempt_in_progress' }, /paused while you take an assessment/],
    [429, { code: 'rate_limited', retryAfterMin: 12 }, /Try again in 12 minutes$/],
  ])('explains the refusal %i %j', async (status, error, expectedMessage) => {
    await renderChat();
    server.stubError(ASK_ROUTE, status, error);

    sendQuestion(QUESTION_TEXT);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });
});
