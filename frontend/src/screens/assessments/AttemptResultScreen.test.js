import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, server } from '../../../testing';
import {
  ASSESSMENT_ROUTE,
  ATTEMPT_ROUTE,
  buildAssessment,
  buildAttempt,
  buildResult,
} from '../../../testing/assessments';
import { openScreen } from '../../../testing/attemptDriver';
import { buildCourse } from '../../../testing/progress';

beforeEach(() => {
  server.stub(ATTEMPT_ROUTE, buildResult());
  server.stub(ASSESSMENT_ROUTE, buildAssessment({ attempts: [buildResult()] }));
});

describe('AttemptResultScreen', () => {
  it('shows the score, the percentage and the attempts left', async () => {
    await openScreen('AttemptResult');

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    expect(screen.getByText('33%')).toBeOnTheScreen();
    expect(screen.getByText('points · 1 attempt left')).toBeOnTheScreen();
  });

  it('shows each answer with the correct answer and the explanation', async () => {
    await openScreen('AttemptResult');

    const lines = screen.getAllByText(/^(Your answer|Correct|Not answered|Explanation)/);

    expect(lines.map((line) => line.props.children)).toEqual([
      'Your answer is correct: Carotid',
      'Explanation 1',
      'Your answer: Radial',
      'Correct: Carotid',
      'Explanation 2',
      'Not answered',
      'Correct: Carotid',
      'Explanation 3',
    ]);
  });

  it.each([
    ['Incorrect · 2', ['Stem 2', 'Stem 3']],
    ['Flagged · 1', ['Stem 2']],
  ])('filters to %s', async (filterName, expectedStems) => {
    await openScreen('AttemptResult');

    await pressControl('radio', filterName);

    expect(screen.getAllByText(/^Stem/).map((stem) => stem.props.children)).toEqual(expectedStems);
  });

  it('opens the chat with the question as context', async () => {
    server.stub('GET /courses', [buildCourse()]);
    await openScreen('AttemptResult');
    await pressControl('radio', 'Flagged · 1');

    await pressButton('Ask the tutor why');

    expect(screen.getByRole('button', { name: /Question 2/ })).toBeOnTheScreen();
  });

  it('says why the correct answers are hidden during a retake', async () => {
    server.stub(ATTEMPT_ROUTE, buildResult({ questions: buildAttempt().questions }));

    await openScreen('AttemptResult');

    expect(screen.getByText('Answers are hidden for now')).toBeOnTheScreen();
  });
});
