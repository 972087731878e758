import {
  askTutor,
  CUFF_QUESTION,
  openConversation,
  openNewConversation,
  seedConversation,
  sendQuestion,
} from './support/chat.js';
import { signIn } from './support/signIn.js';
import { expect, test } from './support/test.js';

const CITED_PAGE_SELECTOR = '[data-testid=pdf-page-12][data-rendered]';

async function openCitedPage(page) {
  await page.getByRole('button', { name: 'Vital Signs, page 12' }).click();
  await expect(page.locator(CITED_PAGE_SELECTOR)).toBeInViewport();
}

/** Runs in the page, where no round trip to the test can outlast the answer. */
function pressStopOnceStreaming() {
  if (!document.querySelector('[data-testid=streaming-dot]')) return false;
  document.querySelector('[aria-label="Stop the answer"]').click();
  return true;
}

test('acceptance check 2: a source chip opens the document at the cited page', async ({
  page,
  student,
}) => {
  await signIn(page, student);
  await openNewConversation(page);
  await askTutor(page, CUFF_QUESTION);

  await openCitedPage(page);

  await expect(page.getByText('12 / 12')).toBeVisible();
});

test('acceptance check 3: an answer outside the course material has the label and no chip', async ({
  page,
  student,
}) => {
  await signIn(page, student);
  await openNewConversation(page);

  const answer = await askTutor(page, 'Who won the football World Cup in 1998?');

  await expect(answer).toContainText('No course sources used');
  await expect(answer.getByRole('button', { name: /^Source/ })).toHaveCount(0);
});

test('acceptance check 4: Step-by-step gives numbered steps and survives a restart', async ({
  page,
  student,
}) => {
  await signIn(page, student);
  await openNewConversation(page);
  await page.getByRole('radio', { name: 'Step-by-step' }).click();

  const answer = await askTutor(page, 'How do I take a manual blood pressure?');

  await expect(answer.getByText(/^[12]\.$/)).toHaveText(['1.', '2.']);
  await page.reload();
  await openNewConversation(page);
  await expect(page.getByRole('radio', { name: 'Step-by-step' })).toBeChecked();
});

test('acceptance check 6: thumbs up is stored and stays selected after a reload', async ({
  page,
  student,
  studentApi,
}) => {
  const messagesPath = await seedConversation(studentApi, [CUFF_QUESTION]);
  const thumbsUp = page.getByRole('button', { name: 'Helpful', exact: true });
  await signIn(page, student);
  await openConversation(page, CUFF_QUESTION);

  await thumbsUp.click();

  await expect.poll(async () => (await studentApi.get(messagesPath)).items[0].helpful).toBe(true);
  await page.reload();
  await openConversation(page, CUFF_QUESTION);
  await expect(thumbsUp).toHaveAttribute('aria-selected', 'true');
});

test('Stop ends a streaming answer and keeps its text', async ({ page, student, studentApi }) => {
  await studentApi.patch('/me', { data: { explainStyle: 'detailed' } });
  await signIn(page, student);
  await openNewConversation(page);

  await Promise.all([
    page.waitForFunction(pressStopOnceStreaming),
    sendQuestion(page, CUFF_QUESTION),
  ]);

  await expect(page.getByTestId('answer')).toContainText(/\w.*You stopped this answer/);
});

test.describe('a thread that is scrolled up when an answer arrives', () => {
  test.beforeEach(async ({ page, student, studentApi }) => {
    await studentApi.patch('/me', { data: { explainStyle: 'detailed' } });
    await seedConversation(studentApi, [
      CUFF_QUESTION,
      'What is warfarin for?',
      'What is a half-life?',
    ]);
    await signIn(page, student);
    await openConversation(page, CUFF_QUESTION);
    await expect(page.getByTestId('answer')).toHaveCount(3);
    const firstQuestion = page.getByTestId('question').last();
    await sendQuestion(page, 'How do I take a manual blood pressure?');
    await expect(page.getByTestId('question')).toHaveCount(4);

    await firstQuestion.evaluate((element) => element.scrollIntoView());
    await expect(page.getByTestId('answer')).toHaveCount(4);
  });

  test('stays where it is', async ({ page }) => {
    await expect(page.getByTestId('question').last()).toBeInViewport();
  });

  test('jumps to the answer on request', async ({ page }) => {
    await page.getByRole('button', { name: 'Jump to the latest message' }).click();

    await expect(page.getByRole('button', { name: 'Read aloud' }).first()).toBeInViewport();
  });
});

test('a restart in mid-answer leaves one question and its answer', async ({
  page,
  student,
  studentApi,
}) => {
  await signIn(page, student);
  await openNewConversation(page);
  await Promise.all([page.waitForRequest(/\/messages$/), sendQuestion(page, CUFF_QUESTION)]);

  await page.reload();
  await openConversation(page, CUFF_QUESTION);

  await expect(page.getByTestId('answer')).toHaveCount(1);
  const [conversation] = (await studentApi.get('/conversations')).items;
  const { items } = await studentApi.get(`/conversations/${conversation.id}/messages`);
  expect(items).toMatchObject([{ finishReason: 'complete' }, { text: CUFF_QUESTION }]);
});

test('an answer arrives without the event socket', async ({ page, student }) => {
  await page.routeWebSocket('**/ws', (socket) => socket.close());
  await signIn(page, student);
  await openNewConversation(page);

  const answer = await askTutor(page, CUFF_QUESTION);

  await expect(answer).toContainText('80%');
});

test('a viewed source opens after a restart offline', async ({ page, student, network }) => {
  await signIn(page, student);
  await openNewConversation(page);
  await askTutor(page, CUFF_QUESTION);
  await openCitedPage(page);

  await network.goOffline();
  await page.reload();
  await openConversation(page, CUFF_QUESTION);
  await openCitedPage(page);

  await expect(page.getByText('Cited on page 12')).toBeVisible();
});
