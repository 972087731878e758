import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing';
import { buildAssessment, buildAttempt, buildResult } from '../../../testing/assessments';
import AssessmentRow from './AssessmentRow';

describe('AssessmentRow', () => {
  it.each([
    ['Not started', {}],
    [/^Opens /, { availability: 'not_open', opensAt: '2027-03-01T09:00:00Z' }],
    [/^Closes /, { closesAt: '2027-03-01T09:00:00Z' }],
    ['Closed', { availability: 'closed' }],
    ['In progress', { availability: 'closed', attempts: [buildAttempt()] }],
    ['Best score 67%', { attempts: [buildResult({ score: 1 }), buildResult({ score: 2 })] }],
  ])('shows the badge %s', async (expectedText, overrides) => {
    await renderWithProviders(<AssessmentRow assessment={buildAssessment(overrides)} />);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
