import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  flushUpdates,
  getJanuaryTime,
  pressButton,
  pressControl,
  pullToRefresh,
  server,
} from '../../../testing';
import { buildLab, stubLabs } from '../../../testing/labs';
import { renderApp } from '../../../testing/renderApp';

const COURSES = [
  { id: 'course-1', title: 'Nursing' },
  { id: 'course-2', title: 'Pharmacology' },
];

function buildSampleLabs() {
  return [
    buildLab({ id: 'a', title: 'Lab A', completedAt: getJanuaryTime(4) }),
    buildLab({ id: 'b', title: 'Lab B', dueAt: getJanuaryTime(8) }),
    buildLab({ id: 'c', title: 'Lab C', courseId: 'course-2' }),
  ];
}

async function openList(labs = buildSampleLabs(), params = undefined) {
  stubLabs(labs);
  server.stub('GET /courses', COURSES);
  await renderApp({ route: 'Labs', params });
  await flushUpdates();
}

function listTitles() {
  return screen.queryAllByText(/^Lab \w+$/).map((text) => text.props.children);
}

it('lists each lab under the heading of its group', async () => {
  await openList();

  const texts = screen.getAllByText(/^(Lab \w|Overdue|This week)$/);

  const expectedTexts = ['Overdue', 'Lab B', 'This week', 'Lab C', 'Lab A'];
  expect(texts.map((text) => text.props.children)).toEqual(expectedTexts);
});

it('moves a lab to Overdue when its time passes', async () => {
  await openList([buildLab({ dueAt: getJanuaryTime(13, 9, 42) })]);

  await advanceTime(2 * 60_000);

  expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
});

it('filters by status', async () => {
  await openList();

  await pressControl('radio', 'To do');

  expect(listTitles()).toEqual(['Lab B', 'Lab C']);
});

it('filters by course', async () => {
  await openList();

  await pressButton('Course');
  await pressControl('radio', 'Pharmacology');

  expect(listTitles()).toEqual(['Lab C']);
});

it('opens with the filter of its route', async () => {
  await openList(buildSampleLabs(), { status: 'completed' });

  expect(listTitles()).toEqual(['Lab A']);
});

it('offers to clear filters that match nothing', async () => {
  await openList(buildSampleLabs(), { status: 'completed', courseId: 'course-2' });

  await pressButton('Clear filters');

  expect(listTitles()).toHaveLength(3);
});

it('says when there are no labs at all', async () => {
  await openList([]);

  expect(screen.getByText('No labs in your courses yet')).toBeOnTheScreen();
});

it('shows a skeleton while the list loads', async () => {
  server.stubPending('GET /labs');

  await renderApp({ route: 'Labs' });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  server.stubError('GET /labs', 503);
  await renderApp({ route: 'Labs' });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  stubLabs(buildSampleLabs());

  fireEvent.press(retryButton);

  expect(await screen.findByText('Lab B')).toBeOnTheScreen();
});

it('shows a new lab after a pull to refresh', async () => {
  await openList();
  stubLabs([buildLab({ title: 'Lab D' })]);

  await pullToRefresh();

  expect(await screen.findByText('Lab D')).toBeOnTheScreen();
});

it('renders only the first rows of 500 labs', async () => {
  await openList(Array.from({ length: 500 }, (_, id) => buildLab({ id, title: `Lab ${id}` })));

  expect(listTitles()).toContain('Lab 0');
  expect(listTitles()).not.toContain('Lab 30');
});

it('opens the pressed lab', async () => {
  await openList();

  await pressButton(/Lab C/);

  expect(await screen.findByRole('heading', { name: 'Lab C' })).toBeOnTheScreen();
});
