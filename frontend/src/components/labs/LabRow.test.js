import { screen } from '@testing-library/react-native';

import { getJanuaryTime, NOW, renderWithProviders } from '../../../testing';
import { buildLab } from '../../../testing/labs';
import LabRow from './LabRow';

it.each([
  ['5 days overdue', { dueAt: getJanuaryTime(8) }],
  ['1 day overdue', { dueAt: getJanuaryTime(12, 23, 59) }],
  ['Overdue since 09:00', { dueAt: getJanuaryTime(13, 9) }],
  ['Tomorrow, 10:00', { dueAt: getJanuaryTime(14) }],
  ['Friday, 12:00', { dueAt: getJanuaryTime(15, 12) }],
  ['Not started', { dueAt: null }],
  ['Briefing read', { briefingViewedAt: getJanuaryTime(12) }],
  ['Briefing not yet available', { briefingItemCount: 0 }],
  ['Completed 12 Jan', { completedAt: getJanuaryTime(12) }],
])('shows the badge "%s"', async (expectedLabel, fields) => {
  await renderWithProviders(<LabRow lab={buildLab(fields)} now={NOW} />);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('does not call a completed lab overdue', async () => {
  const lab = buildLab({ dueAt: getJanuaryTime(8), completedAt: getJanuaryTime(9) });

  await renderWithProviders(<LabRow lab={lab} now={NOW} />);

  expect(screen.queryByText(/overdue/)).not.toBeOnTheScreen();
});
