import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { server } from '../../../testing';
import { renderApp } from '../../../testing/renderApp';
import {
  ANSWER_TEXT,
  buildConversation,
  COURSE,
  sendQuestion,
  stubConversation,
  waitForRequestBodies,
} from '../../../testing/tutor';

const START_ROUTE = 'POST /conversations';
const SLIDE = { type: 'slide', id: 'slide-3', title: 'Vital signs', number: 3 };
const LESSON = { type: 'lesson', id: 'lesson-1', title: 'Vital signs' };
const LAB = { type: 'lab', id: 'lab-1', title: 'Wound dressing' };
const QUESTION = { type: 'question', id: 'question-2', title: 'Dose quiz', number: 2 };

async function renderNewConversation(params) {
  await renderApp({ route: 'Chat', params });
  await screen.findByRole('radio', { name: 'Concise', checked: true });
}

/** Waits for `count` answers, and returns the request bodies of their questions. */
async function waitForQuestionBodies(count = 1) {
  await waitFor(() => expect(screen.getAllByText(ANSWER_TEXT).length).toBe(count));
  const [{ id }] = await waitForRequestBodies(START_ROUTE);
  return waitForRequestBodies(`POST /conversations/${id}/messages`, count);
}

beforeEach(() => {
  server.stub('GET /courses', [COURSE]);
  server.stub('GET /conversations/suggestions', [
    { type: 'lab', context: LAB },
    { type: 'lesson', context: LESSON },
    { type: 'deadlines', context: null },
  ]);
  server.stub(START_ROUTE, ({ body }) => {
    stubConversation([], buildConversation(body));
    return buildConversation(body);
  });
});

describe('a new conversation', () => {
  it('starts in the selected course', async () => {
    await renderNewConversation();
    fireEvent.press(screen.getByLabelText('Course: All courses'));
    fireEvent.press(await screen.findByRole('radio', { name: COURSE.title }));
    await screen.findByLabelText(`Course: ${COURSE.title}`);

    sendQuestion('Which cuff?');
    await screen.findByText(ANSWER_TEXT);

    expect(await waitForRequestBodies(START_ROUTE)).toMatchObject([{ courseId: COURSE.id }]);
  });

  it.each([
    { text: 'Prepare me for Wound dressing', expectedIds: { labId: LAB.id } },
    { text: 'Explain the key points of Vital signs', expectedIds: { lessonId: LESSON.id } },
    { text: 'What is due this week?', expectedIds: {} },
    { context: SLIDE, text: 'Explain this', expectedIds: { slideId: SLIDE.id } },
    {
      context: QUESTION,
      text: 'Why is this the correct answer?',
      expectedIds: { questionId: QUESTION.id },
    },
  ])('sends the suggestion "$text" in one tap', async ({ context, text, expectedIds }) => {
    await renderNewConversation({ context });

    fireEvent.press(await screen.findByText(text));

    expect(await waitForQuestionBodies()).toEqual([
      { id: expect.any(String), text, style: 'concise', ...expectedIds },
    ]);
  });

  it('sends the context with the first question only', async () => {
    await renderNewConversation({ context: SLIDE });
    sendQuestion('Which cuff?');
    await waitForQuestionBodies();

    sendQuestion('And for a child?');

    const bodies = await waitForQuestionBodies(2);
    expect(bodies.map(({ slideId }) => slideId)).toEqual([SLIDE.id, undefined]);
  });

  it('returns with the text and context when its unsent question is edited', async () => {
    server.stubError(START_ROUTE, 503, { code: 'service_unavailable' });
    await renderNewConversation({ context: SLIDE });
    sendQuestion('Which cuff?');

    fireEvent.press(await screen.findByLabelText('Edit the question'));

    expect(await screen.findByText('Explain this')).toBeVisible();
    expect(screen.getByText('Slide 3')).toBeVisible();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Which cuff?');
  });
});
