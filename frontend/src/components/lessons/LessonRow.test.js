import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing';
import LessonRow from './LessonRow';

const LESSON = {
  title: 'Pulse',
  slideCount: 8,
  durationSec: 290,
  lastSlideIndex: null,
  completedAt: null,
};

it.each([
  [{}, 'Pulse, Not started, 8 slides · 5 min'],
  [{ slideCount: 1, durationSec: 10 }, 'Pulse, Not started, 1 slide · 1 min'],
  [{ lastSlideIndex: 0 }, 'Pulse, In progress, Slide 1 of 8'],
  [
    { lastSlideIndex: 2, completedAt: '2027-01-10T10:00:00Z' },
    'Pulse, Completed, 8 slides · 5 min',
  ],
])('describes %j as "%s"', async (fields, expectedName) => {
  await renderWithProviders(<LessonRow lesson={{ ...LESSON, ...fields }} onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});
