import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  advanceTime,
  getJanuaryTime,
  pressButton,
  pressControl,
  server,
  setOnline,
} from '../../../testing';
import { buildLab, stubLabs } from '../../../testing/labs';
import { buildCourse } from '../../../testing/progress';
import { renderApp } from '../../../testing/renderApp';

const PROGRESS_ROUTE = 'GET /courses/course-1/progress';
const DOCUMENTS_ROUTE = 'GET /courses/course-1/documents';
const PROGRESS = buildCourse({
  weeks: [
    { startDate: '2027-01-04', completedItemCount: 3 },
    { startDate: '2027-01-11', completedItemCount: 7 },
  ],
  months: [
    { startDate: '2026-12-01', completedItemCount: 0 },
    { startDate: '2027-01-01', completedItemCount: 7 },
  ],
});
const LESSON = {
  id: 'lesson-1',
  title: 'Vital signs',
  slideCount: 8,
  durationSec: 300,
  lastSlideIndex: null,
};
const ASSESSMENT = {
  id: 'assessment-1',
  title: 'Dose quiz',
  questionCount: 3,
  availability: 'open',
  attempts: [],
};
const DOCUMENT = { id: 'document-1', title: 'Handbook', pageCount: 24 };

function openCourse() {
  return renderApp({ route: 'CourseDetail', params: { courseId: 'course-1' } });
}

beforeEach(() => {
  server.stub('GET /courses', [buildCourse()]);
  server.stub(PROGRESS_ROUTE, PROGRESS);
  server.stub('GET /courses/course-1/lessons', [LESSON]);
  server.stub('GET /courses/course-1/assessments', [ASSESSMENT]);
  server.stub(DOCUMENTS_ROUTE, [DOCUMENT]);
  stubLabs([
    buildLab({ title: 'Own lab', briefingItemCount: 0 }),
    buildLab({ id: 'lab-2', courseId: 'course-2', title: 'Other lab', briefingItemCount: 0 }),
  ]);
});

it('opens from a card that shows the term and the progress', async () => {
  await renderApp({ route: 'Courses' });

  await pressButton('Fundamentals of Nursing, Winter 2027, 7 of 12 completed');

  expect(await screen.findByText('58%')).toBeOnTheScreen();
});

it('opens a course that the cached list lacks', async () => {
  server.stub('GET /courses', []);

  await openCourse();

  expect(await screen.findByRole('heading', { name: 'Fundamentals of Nursing' })).toBeOnTheScreen();
});

it.each([
  ['Week', /Week of 4 January: 25%\. Week of 11 January: 58%\.$/],
  ['Month', /December: 0%\. January: 58%\.$/],
])('describes the %s chart in text', async (period, expectedLabel) => {
  await openCourse();
  const layoutEvent = { nativeEvent: { layout: { width: 358 } } };
  fireEvent(await screen.findByTestId('progress-chart'), 'layout', layoutEvent);

  await pressControl('radio', period);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  ['Lessons', 'Vital signs'],
  ['Labs', 'Own lab'],
  ['Assessments', 'Dose quiz'],
])("lists only the course's %s on their tab", async (tabName, expectedTitle) => {
  await openCourse();

  await pressControl('radio', tabName);

  expect(await screen.findByText(/Vital signs|(Own|Other) lab|Dose quiz/)).toHaveTextContent(
    expectedTitle,
  );
});

it('says so when a tab is empty', async () => {
  server.stub('GET /courses/course-1/lessons', []);

  await openCourse();

  expect(await screen.findByText('No lessons in this course yet')).toBeOnTheScreen();
});

describe('a course without items', () => {
  beforeEach(() => {
    const course = buildCourse({ completedItemCount: 0, totalItemCount: 0 });
    server.stub(PROGRESS_ROUTE, { ...course, weeks: [], months: [] });
    server.stub('GET /courses/course-1/lessons', []);
  });

  it('shows an empty state instead of the chart and the tabs', async () => {
    await openCourse();

    expect(await screen.findByText('Nothing to complete yet')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('still lists its documents', async () => {
    await openCourse();

    expect(await screen.findByText('24 pages')).toBeOnTheScreen();
  });
});

it('opens a document', async () => {
  await openCourse();

  await pressButton(/Handbook/);

  await waitFor(() => expect(server.getRequests('GET /documents/document-1')).toHaveLength(1));
});

it('reloads a failed section on Retry', async () => {
  server.stubError(DOCUMENTS_ROUTE, 503);
  await openCourse();
  await screen.findByRole('button', { name: 'Retry' });
  server.stub(DOCUMENTS_ROUTE, [DOCUMENT]);

  await pressButton('Retry');

  expect(await screen.findByText('Handbook')).toBeOnTheScreen();
});

it('shows the cached labs of a course that is first opened offline', async () => {
  await renderApp({ route: 'Courses' });
  await screen.findByText('Fundamentals of Nursing');
  await setOnline(false);

  await pressButton(/^Fundamentals of Nursing/);
  await pressControl('radio', 'Labs');

  expect(await screen.findByText('Own lab')).toBeOnTheScreen();
});

it('reports a course that the student may no longer see', async () => {
  server.stubError(PROGRESS_ROUTE, 404, { code: 'not_found' });

  await openCourse();

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

it('marks a lab as overdue when its due time passes', async () => {
  stubLabs([buildLab({ dueAt: getJanuaryTime(13, 9, 42), briefingItemCount: 0 })]);
  await openCourse();
  await pressControl('radio', 'Labs');

  await advanceTime(120_000);

  expect(screen.getByText('Overdue since 09:42')).toBeOnTheScreen();
});
