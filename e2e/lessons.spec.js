import { courseIds } from '../dev/seed/demo.mjs';
import { signIn } from './support/signIn.js';
import { expect, test } from './support/test.js';
import { dragFingers, swipeLeft } from './support/touch.js';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const getSlide = (page, number) => page.getByLabel(`Picture of slide ${number}`);

async function openVitalSigns(page) {
  await page.getByRole('tab', { name: 'Courses' }).click();
  await pressButton(page, /^Fundamentals of Nursing/);
  await pressButton(page, /^Vital signs,/);
}

async function skipToSlide(page, number) {
  for (let nextNumber = 2; nextNumber <= number; nextNumber += 1) {
    await pressButton(page, 'Next slide');
    await expect(getSlide(page, nextNumber)).toBeVisible();
  }
}

async function fetchVitalSigns(studentApi) {
  const lessons = await studentApi.get(`/courses/${courseIds.nursing}/lessons`);
  return lessons.find((lesson) => lesson.title === 'Vital signs');
}

/** Runs in the page. A slide also advances on a timer, so only this shows that audio played. */
function countEndedNarrations() {
  const { play } = HTMLAudioElement.prototype;
  window.endedNarrationCount = 0;
  HTMLAudioElement.prototype.play = function playAndCount() {
    this.addEventListener('timeupdate', () => {
      if (this.ended) window.endedNarrationCount += 1;
    });
    return play.call(this);
  };
}

async function playSlideToEnd(page) {
  await page.evaluate(countEndedNarrations);
  await pressButton(page, 'Play');
  await expect.poll(() => page.evaluate(() => window.endedNarrationCount)).toBeGreaterThan(0);
}

test.beforeEach(async ({ page, student }) => {
  await signIn(page, student);
  await openVitalSigns(page);
});

test('acceptance check 7: the tutor answers about slide 3, and Back returns to it', async ({
  page,
}) => {
  await skipToSlide(page, 3);

  await pressButton(page, 'Ask about this slide');
  await expect(page.getByRole('button', { name: /Slide 3.*Vital signs/ })).toBeVisible();
  await pressButton(page, 'Explain this');

  await expect(page.getByTestId('answer')).toContainText(/cuff/);
  await pressButton(page, 'Back');
  await expect(getSlide(page, 3)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
});

test('the end of the narration moves to the next slide', async ({ page }) => {
  await playSlideToEnd(page);

  await expect(getSlide(page, 2)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('a lesson resumes at its saved slide after a restart', async ({ page, studentApi }) => {
  await skipToSlide(page, 3);
  await expect.poll(() => fetchVitalSigns(studentApi)).toMatchObject({ lastSlideIndex: 2 });

  await page.reload();
  await openVitalSigns(page);

  await expect(getSlide(page, 3)).toBeVisible();
});

test('a viewed lesson plays offline after a cold start', async ({ page, network }) => {
  await skipToSlide(page, 8);
  await pressButton(page, 'Finish the lesson');
  await network.goOffline();
  await page.reload();
  await openVitalSigns(page);

  await playSlideToEnd(page);

  await expect(getSlide(page, 2)).toBeVisible();
});

test('a lesson finished offline is completed on reconnecting', async ({
  page,
  network,
  studentApi,
}) => {
  await skipToSlide(page, 8);
  await network.goOffline();
  await pressButton(page, 'Finish the lesson');
  await pressButton(page, 'Back to the course');
  await expect(page.getByRole('button', { name: 'Vital signs, Completed' })).toBeVisible();

  await network.goOnline();

  await expect
    .poll(() => fetchVitalSigns(studentApi))
    .toMatchObject({ completedAt: expect.any(String) });
});

test('a swipe changes the slide', async ({ page }) => {
  await swipeLeft(getSlide(page, 1));

  await expect(getSlide(page, 2)).toBeVisible();
});

test('a pinch zooms the slide', async ({ page }) => {
  const slide = getSlide(page, 1);
  const { width } = await slide.boundingBox();

  await dragFingers(slide, [
    { from: [0.4, 0.5], to: [0.1, 0.5] },
    { from: [0.6, 0.5], to: [0.9, 0.5] },
  ]);

  await expect.poll(async () => (await slide.boundingBox()).width).toBeGreaterThan(width * 1.5);
});

test('a tap on the time bar seeks', async ({ page }) => {
  await expect(getSlide(page, 1)).toBeVisible();
  const seekBar = page.getByRole('slider');

  await seekBar.tap();

  await expect(seekBar).toHaveAttribute('aria-valuenow', /^[56]$/);
});
