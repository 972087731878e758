import { signIn } from './support/signIn.js';
import { expect, test } from './support/test.js';

/** Sends the write that the app queues for a briefing that was read `ageInDays` days ago. */
async function sendBriefingView(studentApi, ageInDays) {
  const lab = (await studentApi.get('/labs')).find(({ briefingItemCount }) => briefingItemCount);
  const viewedAt = new Date();
  viewedAt.setDate(viewedAt.getDate() - ageInDays);
  await studentApi.put(`/labs/${lab.id}/briefing-view`, { data: { viewedAt } });
}

async function openLabThroughCourse(page) {
  await page.getByRole('button', { name: /^Clinical Pharmacology/ }).click();
  await page.getByRole('radio', { name: 'Labs' }).click();
  await page.getByRole('button', { name: 'Dose calculation' }).click();
}

function pressBack(page) {
  return page.getByRole('button', { name: 'Back', exact: true }).click();
}

test('acceptance check 1: Home shows the enrolled courses and no sign-up', async ({
  page,
  student,
}) => {
  await signIn(page, student);

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /0\sof\s\d+ completed$/ })).toContainText([
    'Clinical Pharmacology',
    'Fundamentals of Nursing',
    'Ανατομία και Φυσιολογία',
  ]);
  await expect(page.getByText(/sign up|register/i)).toHaveCount(0);
});

test('acceptance check 10: activity yesterday and today is a streak of 2', async ({
  page,
  student,
  studentApi,
}) => {
  await sendBriefingView(studentApi, 3);
  await sendBriefingView(studentApi, 1);
  await signIn(page, student);
  await expect(page.getByRole('button', { name: 'Day streak: 1' })).toBeVisible();

  await openLabThroughCourse(page);
  await expect(page.getByRole('button', { name: 'Mark as completed' })).toBeVisible();
  await pressBack(page);
  await pressBack(page);

  await expect(page.getByRole('button', { name: 'Day streak: 2' })).toBeVisible();
});

test.describe('a completed lab', () => {
  test.beforeEach(async ({ page, student }) => {
    await signIn(page, student);
    await openLabThroughCourse(page);
    await page.getByRole('button', { name: 'Mark as completed' }).click();
    await pressBack(page);
  });

  test("raises only this week's bar in the course chart", async ({ page }) => {
    await expect(page.getByRole('img', { name: /: 0%\. [^.]+: [1-9]\d*%\.$/ })).toBeVisible();
  });

  test("is among the week's completed items", async ({ page }) => {
    await pressBack(page);

    await page.getByRole('button', { name: 'Item completed: 1' }).click();

    await expect(page.getByRole('button', { name: /^Dose calculation.*Today/ })).toBeVisible();
  });
});

test('a student without courses is told to contact the institution', async ({ page }) => {
  await signIn(page, { email: 'nocourses@example.edu' });

  await expect(
    page.getByRole('heading', { name: 'No courses yet – contact your institution' }),
  ).toBeVisible();
});

test('a viewed course opens from Home after a cold start offline', async ({
  page,
  student,
  network,
}) => {
  const courseCard = page.getByRole('button', { name: /^Fundamentals of Nursing/ });
  const lessonRow = page.getByRole('button', { name: /^Vital signs, / });
  await signIn(page, student);
  await courseCard.click();
  await expect(lessonRow).toBeVisible();

  await network.goOffline();
  await page.reload();
  await courseCard.click();

  await expect(lessonRow).toBeVisible();
});
