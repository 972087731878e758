import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates, pressButton, server, setOnline } from '../../../testing';
import {
  buildLesson,
  buildSlide,
  PROGRESS_ROUTE,
  renderLessonPlayer,
  stubLesson,
} from '../../../testing/lessons';

const getProgressBodies = () => server.getRequests(PROGRESS_ROUTE).map(({ body }) => body);

beforeEach(() => stubLesson({ lastSlideIndex: 1 }));

it('resumes at the saved slide', async () => {
  await renderLessonPlayer();

  expect(screen.getByText('Captions 2')).toBeOnTheScreen();
});

it('opens at the slide of the route', async () => {
  await renderLessonPlayer({ slideId: 'slide-3' });

  expect(screen.getByText('Captions 3')).toBeOnTheScreen();
});

it('resumes at the saved slide when the slide of the route was removed', async () => {
  await renderLessonPlayer({ slideId: 'removed-slide' });

  expect(screen.getByText('Captions 2')).toBeOnTheScreen();
});

it.each([
  ['Play', { slideId: 'slide-2', isFinished: false }],
  ['Next slide', { slideId: 'slide-2', isFinished: true }],
  ['Previous slide', { slideId: 'slide-1', isFinished: false }],
])('saves progress on %s', async (label, expectedBody) => {
  await renderLessonPlayer();

  await pressButton(label);

  await waitFor(() => expect(getProgressBodies()).toMatchObject([expectedBody]));
});

it.each([
  [-100, 'Captions 3'],
  [100, 'Captions 1'],
  [-30, 'Captions 2'],
])('shows, after a swipe of %d points, %s', async (translationX, expectedCaptions) => {
  await renderLessonPlayer();

  await act(async () => fireGestureHandler(getByGestureTestId('slide-swipe'), [{ translationX }]));
  await flushUpdates();

  expect(screen.getByText(expectedCaptions)).toBeOnTheScreen();
});

it('resumes at progress made offline after a restart', async () => {
  const { services, unmount } = await renderLessonPlayer();
  await setOnline(false);
  await pressButton('Next slide');
  unmount();

  await renderLessonPlayer({ services });

  expect(screen.getByText('Captions 3')).toBeOnTheScreen();
});

it('stays on the same slide when the lesson is edited', async () => {
  await renderLessonPlayer();
  stubLesson({ slides: [buildSlide(2), buildSlide(3)] });

  await pressButton('Next slide');

  expect(await screen.findByText('Slide 2 of 2')).toBeOnTheScreen();
});

it('stops the narration when the lesson is withdrawn', async () => {
  const { getPlayer } = await renderLessonPlayer();
  server.stubError('GET /lessons/lesson-1', 404, { code: 'not_found' });

  await pressButton('Play');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(getPlayer().isReleased).toBe(true);
});

it('continues the narration in full screen', async () => {
  const { audio } = await renderLessonPlayer();
  await pressButton('Play');

  await pressButton('Full screen');

  expect(screen.getByRole('button', { name: 'Exit full screen' })).toBeOnTheScreen();
  expect(audio.players).toMatchObject([{ playing: true }]);
});

it('leaves only full screen on the back button', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderLessonPlayer();
  await pressButton('Full screen');

  await act(async () => addBackListener.mock.calls.some(([, listener]) => listener()));

  expect(screen.getByRole('button', { name: 'Full screen' })).toBeOnTheScreen();
});

describe('after the last slide', () => {
  async function finishLesson() {
    await renderLessonPlayer({ slideId: 'slide-3' });
    await pressButton('Finish the lesson');
  }

  it('shows that the lesson is completed', async () => {
    await finishLesson();

    expect(screen.getByRole('heading', { name: 'Lesson completed' })).toBeOnTheScreen();
  });

  it('replays from the first slide', async () => {
    await finishLesson();

    await pressButton('Watch again');

    expect(await screen.findByLabelText('Picture of slide 1')).toBeOnTheScreen();
  });

  it('opens the next lesson', async () => {
    const nextLesson = buildLesson({ id: 'lesson-2', title: 'Wound care' });
    server.stub('GET /courses/course-1/lessons', [buildLesson(), nextLesson]);
    server.stub('GET /lessons/lesson-2', nextLesson);
    await finishLesson();

    await pressButton(/Wound care/);

    expect(await screen.findByRole('heading', { name: 'Wound care' })).toBeOnTheScreen();
    expect(screen.getByText('Slide 1 of 3')).toBeOnTheScreen();
  });
});
