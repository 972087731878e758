import { fireEvent, screen } from '@testing-library/react-native';

import { server, setOnline } from '../../../testing';
import {
  ASK_ROUTE,
  buildMessages,
  renderChat,
  sendQuestion,
  stubConversation,
  typeQuestion,
  waitForRequestBodies,
} from '../../../testing/tutor';
import MarkdownText from '../../components/markdown/MarkdownText';

// Every answer renders one MarkdownText, so the spy counts the answers that render.
jest.mock('../../components/markdown/MarkdownText', () =>
  jest.fn(jest.requireActual('../../components/markdown/MarkdownText').default),
);

async function renderPendingAnswer({ earlierTurnCount = 0 } = {}) {
  const earlierTurns = Array.from({ length: earlierTurnCount }, (_, index) =>
    buildMessages({ id: `question-${index}` }),
  );
  stubConversation(earlierTurns.flat());
  const respond = server.stubPending(ASK_ROUTE);
  await renderChat();
  sendQuestion('Which cuff?');
  const [{ id: questionId }] = await waitForRequestBodies(ASK_ROUTE);
  MarkdownText.mockClear();
  return { questionId, respond };
}

function emitProgress(questionId, text) {
  return server.emitEvent({ type: 'answer.progress', questionId, text });
}

describe('a pending answer', () => {
  it('shows the text of the latest event', async () => {
    const { questionId } = await renderPendingAnswer();

    await emitProgress(questionId, 'A small');
    await emitProgress(questionId, 'A small bladder');

    expect(screen.getByTestId('pending-answer')).toHaveTextContent(/^A small bladder/);
  });

  it('ignores the events of another question', async () => {
    await renderPendingAnswer();

    await emitProgress('another-question', 'A small bladder');

    expect(screen.queryByText(/A small bladder/)).not.toBeOnTheScreen();
  });
});

describe('a thread of 200 messages', () => {
  it('re-renders only the streaming message for an event', async () => {
    const { questionId } = await renderPendingAnswer({ earlierTurnCount: 100 });

    await emitProgress(questionId, 'A small bladder');

    expect(MarkdownText.mock.calls.map(([{ markdown }]) => markdown)).toEqual(['A small bladder']);
  });

  it('re-renders no message for a keystroke', async () => {
    await renderPendingAnswer({ earlierTurnCount: 100 });

    typeQuestion('And');

    expect(MarkdownText).not.toHaveBeenCalled();
  });
});

describe('Stop', () => {
  it('keeps the text that was written, with a note', async () => {
    const { questionId, respond } = await renderPendingAnswer();
    const stopRoute = `POST /messages/${questionId}/stop`;
    const messages = buildMessages(
      { id: questionId },
      { text: 'A small', finishReason: 'stopped' },
    );
    server.stub(stopRoute, null);
    stubConversation(messages);

    fireEvent.press(screen.getByLabelText('Stop the answer'));
    await waitForRequestBodies(stopRoute);
    await respond(messages[0]);

    expect(await screen.findByTestId('answer')).toHaveTextContent(/A small.*You stopped/);
  });

  it('is repeated when it reaches the server before the question', async () => {
    const { questionId } = await renderPendingAnswer();
    const stopRoute = `POST /messages/${questionId}/stop`;
    server.stubError(stopRoute, 404, { code: 'not_found' });

    fireEvent.press(screen.getByLabelText('Stop the answer'));
    await waitForRequestBodies(stopRoute);
    server.stub(stopRoute, null);

    expect(await waitForRequestBodies(stopRoute, 2)).toHaveLength(2);
  });

  it('ends the wait while offline, and offers Retry', async () => {
    await renderPendingAnswer();
    await setOnline(false);

    fireEvent.press(screen.getByLabelText('Stop the answer'));

    expect(await screen.findByText('Stopped')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});
