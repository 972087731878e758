import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { server, setOnline } from '../../../testing';
import {
  ANSWER_TEXT,
  buildCitation,
  buildMessages,
  MESSAGES_ROUTE,
  renderChat,
  stubConversation,
  waitForRequestBodies,
} from '../../../testing/tutor';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const FEEDBACK_ROUTE = 'POST /messages/answer-to-question-1/feedback';
const NO_SOURCES_LABEL = 'No course sources used';

function renderAnswer(answer) {
  stubConversation(buildMessages({ id: 'question-1' }, answer));
  return renderChat();
}

function scrollThread(offset) {
  fireEvent.scroll(screen.getByTestId('turn-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 600 },
    },
  });
}

describe('an answer', () => {
  it('shows a chip for each citation instead of the no-sources label', async () => {
    await renderAnswer({ citations: [buildCitation({ page: 11 }), buildCitation()] });

    expect(screen.getByLabelText('Source 1: Vital Signs, page 11')).toBeVisible();
    expect(screen.getByLabelText('Source 2: Vital Signs, page 12')).toBeVisible();
    expect(screen.queryByText(NO_SOURCES_LABEL)).not.toBeOnTheScreen();
  });

  it('shows the slide that it is based on instead of the no-sources label', async () => {
    await renderAnswer({ context: { type: 'slide', id: 'slide-3' } });

    expect(screen.getByRole('button', { name: 'Based on this slide' })).toBeVisible();
    expect(screen.queryByText(NO_SOURCES_LABEL)).not.toBeOnTheScreen();
  });

  it.each([
    [{ citations: [] }, NO_SOURCES_LABEL],
    [{ finishReason: 'truncated' }, /cut off at the length limit/],
    [{ unverifiedValues: ['5 mg'] }, /^5 mg is not in the cited material/],
    [{ unverifiedValues: ['20 kg', '300 mg'] }, /^20 kg and 300 mg are not in the cited material/],
  ])('with %j shows the note %s', async (answer, expectedNote) => {
    await renderAnswer(answer);

    expect(screen.getByText(expectedNote)).toBeVisible();
  });

  it.each([
    [{ citations: [] }, 'No course sources used.'],
    [{ unverifiedValues: ['5 mg'] }, '5 milligrams is not in the cited material.'],
    [{ finishReason: 'stopped' }, 'You stopped this answer, so it is incomplete.'],
  ])('with %j speaks "%s" after its text', async (answer, expectedText) => {
    const { speak } = (await renderAnswer(answer)).services.speechEngine;

    fireEvent.press(screen.getByLabelText('Read aloud'));
    await waitFor(() => expect(speak).toHaveBeenCalled());
    await act(async () => speak.mock.lastCall[1].onDone());

    expect(speak.mock.calls.map(([text]) => text)).toEqual([ANSWER_TEXT, expectedText]);
  });

  it('is copied as plain text with its sources', async () => {
    await renderAnswer({ text: 'Cover **80%** of the arm. [1]', citations: [buildCitation()] });

    fireEvent.press(screen.getByLabelText('Copy the answer'));

    expect(await screen.findByLabelText('Copied')).toBeVisible();
    expect(setStringAsync).toHaveBeenCalledWith(
      'Cover 80% of the arm.\n\nVital Signs · p.\u00A012',
    );
  });
});

describe('feedback', () => {
  it.each([
    { helpful: null, label: 'Helpful', expectedValue: true },
    { helpful: true, label: 'Not helpful', expectedValue: false },
    { helpful: true, label: 'Helpful', expectedValue: null },
  ])('changes from $helpful to $expectedValue', async ({ helpful, label, expectedValue }) => {
    server.stubPending(FEEDBACK_ROUTE);
    await renderAnswer({ helpful });

    fireEvent.press(screen.getByLabelText(label));

    expect(await waitForRequestBodies(FEEDBACK_ROUTE)).toEqual([{ helpful: expectedValue }]);
  });

  it('shows at once while offline', async () => {
    await renderAnswer();
    await setOnline(false);

    fireEvent.press(screen.getByLabelText('Helpful'));

    await waitFor(() => expect(screen.getByLabelText('Helpful')).toBeSelected());
  });
});

describe('the thread', () => {
  it('loads older messages at its end', async () => {
    stubConversation();
    server.stub(MESSAGES_ROUTE, ({ params }) =>
      params.cursor === 'page-2'
        ? { items: buildMessages({ id: 'older', text: 'Older question' }), nextCursor: null }
        : { items: buildMessages({ id: 'newer' }), nextCursor: 'page-2' },
    );
    await renderChat();

    fireEvent(screen.getByTestId('turn-list'), 'endReached');

    expect(await screen.findByText('Older question')).toBeVisible();
  });

  it.each([
    [0, 0],
    [400, 1],
  ])('at offset %i anchors turn %i', async (offset, expectedIndex) => {
    await renderAnswer();

    scrollThread(offset);

    const { maintainVisibleContentPosition } = screen.getByTestId('turn-list').props;
    expect(maintainVisibleContentPosition.minIndexForVisible).toBe(expectedIndex);
  });

  it.each([
    [0, 0],
    [400, 1],
  ])('at offset %i has %i jump buttons', async (offset, expectedCount) => {
    await renderAnswer();

    scrollThread(offset);

    expect(screen.queryAllByLabelText('Jump to the latest message').length).toBe(expectedCount);
  });

  it('explains why it can be empty', async () => {
    stubConversation([]);

    await renderChat();

    expect(screen.getByText(/hidden while you retake it/)).toBeVisible();
  });

  it('is readable after a restart offline', async () => {
    const { services, unmount } = await renderAnswer();
    unmount();
    await setOnline(false);

    await renderChat({ services });

    expect(screen.getByText(ANSWER_TEXT)).toBeVisible();
  });
});
