import { screen, waitFor } from '@testing-library/react-native';

import { server } from './fakeServer';
import { renderApp } from './renderApp';

export const PROGRESS_ROUTE = 'POST /lessons/lesson-1/progress';

export function buildSlide(number, overrides) {
  return {
    id: `slide-${number}`,
    index: number - 1,
    imageKey: `slide-${number}.png`,
    narrationKey: `slide-${number}.m4a`,
    captions: `Captions ${number}`,
    durationSec: 40,
    ...overrides,
  };
}

export function buildLesson({
  slides = [buildSlide(1), buildSlide(2), buildSlide(3)],
  ...overrides
} = {}) {
  return {
    id: 'lesson-1',
    courseId: 'course-1',
    title: 'Vital signs',
    slideCount: slides.length,
    durationSec: 120,
    lastSlideIndex: null,
    completedAt: null,
    slides,
    ...overrides,
  };
}

/** Serves the lesson of `buildLesson(overrides)` with its media. */
export function stubLesson(overrides) {
  const lesson = buildLesson(overrides);
  server.stub('GET /lessons/lesson-1', lesson);
  server.stub('GET /courses/course-1/lessons', [lesson]);
  server.stub(PROGRESS_ROUTE, {});
  for (const { imageKey, narrationKey } of lesson.slides) {
    server.stub(`GET /media/${imageKey}`, {});
    server.stub(`GET /media/${narrationKey}`, {});
  }
}

/** Resolves once the slide shows. `getPlayer` returns the latest audio player. */
export async function renderLessonPlayer({ slideId, services } = {}) {
  const view = await renderApp({
    route: 'LessonPlayer',
    params: { lessonId: 'lesson-1', slideId },
    services,
  });
  await screen.findByRole('button', { name: 'Play' });
  await waitFor(() =>
    expect(screen.queryByRole('progressbar', { name: 'Loading' })).not.toBeOnTheScreen(),
  );
  const { audio } = view.services;
  return Object.assign(view, { audio, getPlayer: () => audio.players.at(-1) });
}
