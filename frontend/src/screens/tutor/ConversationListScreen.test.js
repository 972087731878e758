import { fireEvent, screen } from '@testing-library/react-native';

import { server, setOnline } from '../../../testing';
import { renderApp } from '../../../testing/renderApp';
import {
  ANSWER_TEXT,
  ASK_ROUTE,
  buildConversation,
  buildMessages,
  CONVERSATION_ID,
  COURSE,
  sendQuestion,
  stubConversation,
  waitForRequestBodies,
} from '../../../testing/tutor';

const LIST_ROUTE = 'GET /conversations';
const DELETE_ROUTE = `DELETE /conversations/${CONVERSATION_ID}`;
const EMPTY_PAGE = { items: [], nextCursor: null };
const { title: TITLE } = buildConversation();

async function openConversation() {
  fireEvent.press(await screen.findByText(TITLE));
  await screen.findByTestId('turn-list');
}

beforeEach(() => {
  server.stub('GET /courses', [COURSE]);
  server.stub(LIST_ROUTE, { items: [buildConversation()], nextCursor: null });
  stubConversation();
});

describe('ConversationListScreen', () => {
  it('lists a conversation under its day', async () => {
    await renderApp({ route: 'Tutor' });

    expect(await screen.findByText(TITLE)).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });

  it('loads the next page at the end of the list', async () => {
    server.stub(LIST_ROUTE, ({ params }) =>
      params.cursor === 'page-2'
        ? { items: [buildConversation({ id: 'older', title: 'Half-life' })], nextCursor: null }
        : { items: [buildConversation()], nextCursor: 'page-2' },
    );
    await renderApp({ route: 'Tutor' });

    fireEvent(await screen.findByTestId('conversation-list'), 'endReached');

    expect(await screen.findByText('Half-life')).toBeVisible();
  });

  it.each([
    { courses: [COURSE], expectedTitle: 'No conversations yet' },
    { courses: [], expectedTitle: 'No courses yet – contact your institution' },
  ])('shows "$expectedTitle" when empty', async ({ courses, expectedTitle }) => {
    server.stub('GET /courses', courses);
    server.stub(LIST_ROUTE, EMPTY_PAGE);

    await renderApp({ route: 'Tutor' });

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  it('recovers from an error with Retry', async () => {
    server.stubError(LIST_ROUTE, 503, { code: 'service_unavailable' });
    await renderApp({ route: 'Tutor' });
    const retryButton = await screen.findByLabelText('Retry');
    server.stub(LIST_ROUTE, EMPTY_PAGE);

    fireEvent.press(retryButton);

    expect(await screen.findByText('No conversations yet')).toBeVisible();
  });

  it('lists a conversation whose first question never reached the server', async () => {
    server.stubError('POST /conversations', 503, { code: 'service_unavailable' });
    await renderApp({ route: 'Tutor' });
    fireEvent.press(await screen.findByLabelText('Ask the tutor'));
    sendQuestion('Which cuff?');
    await screen.findByText('Not sent');

    fireEvent.press(screen.getByLabelText('Back'));

    const row = await screen.findByRole('button', { name: /Which cuff/ });
    expect(row).toHaveTextContent(/Unanswered question/);
  });

  it('keeps an answer that arrived after the student left the chat', async () => {
    const respond = server.stubPending(ASK_ROUTE);
    await renderApp({ route: 'Tutor' });
    await openConversation();
    sendQuestion('Which cuff?');
    const [question] = await waitForRequestBodies(ASK_ROUTE);
    fireEvent.press(screen.getByLabelText('Back'));
    await screen.findByText('Answering');
    const messages = buildMessages(question);
    stubConversation(messages);

    await respond(messages[0]);
    await setOnline(false);
    await openConversation();

    expect(screen.getByText(ANSWER_TEXT)).toBeOnTheScreen();
  });
});

describe('deleting a conversation', () => {
  it('works from a long press on its row', async () => {
    server.stubPending(DELETE_ROUTE);
    await renderApp({ route: 'Tutor' });

    fireEvent(await screen.findByText(TITLE), 'longPress');
    fireEvent.press(await screen.findByLabelText('Delete'));

    expect(await waitForRequestBodies(DELETE_ROUTE)).toHaveLength(1);
  });

  it('returns from the chat to a list without it, offline too', async () => {
    await renderApp({ route: 'Tutor' });
    await openConversation();
    await setOnline(false);

    fireEvent.press(screen.getByLabelText('Conversation options'));
    fireEvent.press(await screen.findByText('Delete conversation'));
    fireEvent.press(await screen.findByLabelText('Delete'));

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });
});
