import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  flushUpdates,
  getJanuaryTime,
  pressButton,
  server,
  setOnline,
} from '../../../testing';
import { buildLab, stubLabs } from '../../../testing/labs';
import { renderApp } from '../../../testing/renderApp';
import { DEBOUNCE_DELAY_MS } from './SearchScreen';

const ROUTE = 'GET /search';
const SEGMENTS = [
  { text: 'Νοσ', isMatch: true },
  { text: 'ηλευτική', isMatch: false },
];
const RESULT = {
  id: 'id-1',
  titleSegments: SEGMENTS,
  snippetSegments: [],
  courseTitle: null,
  updatedAt: getJanuaryTime(12),
};

function buildResults(overrides) {
  return { courses: [], labs: [], conversations: [], isTruncated: false, ...overrides };
}

function typeText(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

async function submitSearch(text) {
  typeText(text);
  await advanceTime(DEBOUNCE_DELAY_MS);
  await flushUpdates();
}

beforeEach(async () => {
  server.stub(ROUTE, buildResults({ courses: [RESULT] }));
  await renderApp({ route: 'Search' });
});

it.each(['ν', ' ν ', '🫀'])('sends no request for the single character in "%s"', async (text) => {
  await submitSearch(text);

  expect(server.getRequests(ROUTE)).toEqual([]);
});

it('sends one request once typing pauses', async () => {
  typeText('νο');
  await advanceTime(DEBOUNCE_DELAY_MS - 1);

  await submitSearch('νοσ');

  expect(server.getRequests(ROUTE).map(({ params }) => params)).toEqual([{ q: 'νοσ' }]);
});

it('has a heading for each group with results', async () => {
  server.stub(ROUTE, buildResults({ courses: [RESULT], conversations: [RESULT] }));

  await submitSearch('νοσ');

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Courses', 'Conversations']);
});

it.each([
  ['title', RESULT],
  ['message', { ...RESULT, titleSegments: [], snippetSegments: SEGMENTS }],
])('highlights the match in a %s', async (_, conversation) => {
  server.stub(ROUTE, buildResults({ conversations: [conversation] }));

  await submitSearch('ΝΟΣ');

  expect(screen.getByTestId('search-match')).toHaveTextContent('Νοσ');
});

it.each([
  ['courses', 'GET /courses/id-1/progress'],
  ['labs', 'PUT /labs/id-1/briefing-view'],
  ['conversations', 'GET /conversations/id-1/messages'],
])('opens a result among %s', async (group, expectedRoute) => {
  stubLabs([buildLab({ id: 'id-1' })]);
  server.stub(ROUTE, buildResults({ [group]: [RESULT] }));
  await submitSearch('νοσ');

  await pressButton(/Νοσηλευτική/);

  expect(server.getRequests(expectedRoute)).not.toHaveLength(0);
});

it('ignores a slow response to an earlier search', async () => {
  const respondToEarlierSearch = server.stubPending(ROUTE);
  await submitSearch('νο');
  server.stub(ROUTE, buildResults({ courses: [RESULT] }));
  await submitSearch('νοσ');

  await respondToEarlierSearch(buildResults());
  await flushUpdates();

  expect(screen.getByText('Νοσηλευτική')).toBeOnTheScreen();
});

it('keeps the results on screen while the next search loads', async () => {
  await submitSearch('νο');
  server.stubPending(ROUTE);

  await submitSearch('νοσ');

  expect(screen.getByText('Νοσηλευτική')).toBeOnTheScreen();
});

it('returns to the hint when the field is cleared', async () => {
  await submitSearch('νοσ');

  await pressButton('Clear the search');

  expect(screen.getByText('Find a course, lab or conversation')).toBeOnTheScreen();
});

it('says so when nothing matches', async () => {
  server.stub(ROUTE, buildResults());

  await submitSearch('xyz');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

it('repeats a failed search on Retry', async () => {
  server.stubError(ROUTE, 503);
  await submitSearch('νοσ');
  await screen.findByRole('button', { name: 'Retry' });
  server.stub(ROUTE, buildResults({ courses: [RESULT] }));

  await pressButton('Retry');

  expect(screen.getByText('Νοσηλευτική')).toBeOnTheScreen();
});

it('replaces the results of an earlier search with the offline state', async () => {
  await submitSearch('νοσ');
  await setOnline(false);

  await submitSearch('καρ');

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
});

it('completes an offline search on reconnect', async () => {
  await setOnline(false);
  await submitSearch('νοσ');

  await setOnline(true);

  expect(await screen.findByText('Νοσηλευτική')).toBeOnTheScreen();
});
