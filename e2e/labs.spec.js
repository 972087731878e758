import { randomUUID } from 'node:crypto';

import { signIn } from './support/signIn.js';
import { expect, test as baseTest } from './support/test.js';
import { dragFingers, swipeLeft } from './support/touch.js';

const DECK_LAB_TITLE = 'Manual blood pressure';
const OWN_LAB_TITLE = 'Basic life support';

const test = baseTest.extend({
  /** A lab that the provider offers for this test alone, included in `course`. */
  ownLab: async ({ adminApi, course, request }, provide) => {
    const id = randomUUID();

    async function findCatalogueLab() {
      return (await adminApi.get('/admin/lab-catalogue')).find((lab) => lab.externalId === id);
    }

    async function editAtProvider(briefingItems) {
      const data = { title: OWN_LAB_TITLE, briefingItems };
      await request.put(`${process.env.E2E_LAB_PROVIDER_URL}/labs/${id}`, { data });
      await adminApi.post('/admin/lab-sync');
      await expect.poll(findCatalogueLab).toHaveProperty('briefingItemCount', briefingItems.length);
    }

    async function setStatus(status) {
      const catalogueLabId = (await findCatalogueLab()).id;
      const data = { courseId: course.id, catalogueLabId, dueAt: new Date(), status };
      await adminApi.put(`/admin/labs/${id}`, { data });
    }

    await editAtProvider([]);
    await setStatus('published');
    await provide({ editAtProvider, setStatus });
  },
});

async function openLab(page, title) {
  await page.getByRole('tab', { name: 'Labs' }).click();
  await page.getByRole('button', { name: title }).click();
}

function getCounter(page) {
  return page.getByRole('slider', { name: 'Briefing cards' });
}

test('acceptance check 8: swiping a briefing of 4 items goes from 1/4 to 4/4', async ({
  page,
  student,
}) => {
  await signIn(page, student);
  await openLab(page, DECK_LAB_TITLE);
  await expect(getCounter(page)).toHaveText('1/4');

  for (const expectedText of ['2/4', '3/4', '4/4']) {
    await swipeLeft(page.getByTestId('briefing-deck'));
    await expect(getCounter(page)).toHaveText(expectedText);
  }
});

test('a slanted drag scrolls a long card without changing it', async ({
  page,
  student,
  ownLab,
}) => {
  await ownLab.editAtProvider([
    { heading: 'Compressions', body: 'Push hard and fast.\n\n'.repeat(60) },
    { heading: 'Breaths', body: 'Give two.' },
  ]);
  await signIn(page, student);
  await openLab(page, OWN_LAB_TITLE);
  const heading = page.getByRole('heading', { name: 'Compressions' });
  await expect(heading).toBeInViewport();

  await dragFingers(page.getByTestId('briefing-deck'), [{ from: [0.6, 0.9], to: [0.4, 0.2] }]);

  await expect(heading).not.toBeInViewport();
  await expect(getCounter(page)).toHaveText('1/2');
});

test('a tapped image opens full screen and grows with a pinch', async ({ page, student }) => {
  const image = page.getByTestId('zoom-content');
  await signIn(page, student);
  await openLab(page, DECK_LAB_TITLE);
  await page.getByRole('button', { name: 'View the image full screen' }).waitFor();
  await page.getByTestId('briefing-deck').tap({ position: { x: 195, y: 100 } });

  await dragFingers(image, [
    { from: [0.4, 0.5], to: [0.1, 0.5] },
    { from: [0.6, 0.5], to: [0.9, 0.5] },
  ]);

  const getWidth = async () => (await image.boundingBox()).width;
  await expect.poll(getWidth).toBeGreaterThan(page.viewportSize().width * 2);
});

test('an unopened briefing is read and completed offline after a cold start', async ({
  page,
  student,
  studentApi,
  network,
}) => {
  const fetchLab = async () =>
    (await studentApi.get('/labs')).find((lab) => lab.title === DECK_LAB_TITLE);
  const { items } = await studentApi.get(`/labs/${(await fetchLab()).id}/briefing`);
  await signIn(page, student);
  // The media cache stores a file's key once the whole file is saved.
  await page.waitForFunction(
    (imageKeys) => imageKeys.every((key) => Object.keys(localStorage).join().includes(key)),
    items.map((item) => item.imageKey),
  );
  await network.goOffline();
  await page.reload();

  await openLab(page, DECK_LAB_TITLE);
  for (const { heading } of items) {
    await expect(page.getByRole('img', { name: `Illustration: ${heading}` })).toBeVisible();
    await page.getByRole('button', { name: /^(Next|Mark as completed)$/ }).click();
  }
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  const reconnectionTime = Date.now();
  await network.goOnline();

  await expect.poll(fetchLab).toHaveProperty('completedAt', expect.any(String));
  expect(Date.parse((await fetchLab()).completedAt)).toBeLessThanOrEqual(reconnectionTime);
});

test('an offline completion of a since-hidden lab is reported', async ({
  page,
  student,
  ownLab,
  network,
}) => {
  await signIn(page, student);
  await openLab(page, OWN_LAB_TITLE);
  await network.goOffline();
  await page.getByRole('button', { name: 'Mark as completed' }).click();
  await ownLab.setStatus('hidden');

  await network.goOnline();

  await expect(page.getByText('That lab is no longer available')).toBeVisible();
});

test('a briefing published at the provider appears in the open lab', async ({
  page,
  student,
  ownLab,
}) => {
  await signIn(page, student);
  await openLab(page, OWN_LAB_TITLE);
  await expect(page.getByRole('heading', { name: 'Briefing not yet available' })).toBeVisible();

  await ownLab.editAtProvider([{ heading: 'Check for danger', body: 'Look around first.' }]);

  await expect(page.getByRole('heading', { name: 'Check for danger' })).toBeVisible();
});

test('a lab that the institution hides leaves the open list', async ({ page, student, ownLab }) => {
  const row = page.getByRole('button', { name: OWN_LAB_TITLE });
  await signIn(page, student);
  await page.getByRole('tab', { name: 'Labs' }).click();
  await expect(row).toBeVisible();

  await ownLab.setStatus('hidden');

  await expect(row).toBeHidden();
});

test('the tutor answers from the briefing of the open lab', async ({ page, student, ownLab }) => {
  await ownLab.editAtProvider([{ heading: 'Check for danger', body: 'Look around first.' }]);
  await signIn(page, student);
  await openLab(page, OWN_LAB_TITLE);

  await page.getByRole('button', { name: 'Ask about this lab' }).click();
  await page.getByRole('button', { name: `Prepare me for ${OWN_LAB_TITLE}` }).click();

  await expect(page.getByText('Based on this lab')).toBeVisible();
});
