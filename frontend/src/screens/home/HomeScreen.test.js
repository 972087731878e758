import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  flushUpdates,
  getJanuaryTime,
  pressButton,
  pullToRefresh,
  server,
  setAppState,
  setOnline,
} from '../../../testing';
import { buildLab, stubLabs } from '../../../testing/labs';
import { buildCourse, buildWeek } from '../../../testing/progress';
import { renderApp } from '../../../testing/renderApp';

const LAB = buildLab({ briefingItemCount: 0 });
const DUE_LAB = { ...LAB, type: 'lab' };
const UNFINISHED_LESSON = {
  id: 'lesson-1',
  title: 'Vital signs',
  slideIndex: 2,
  slideCount: 8,
  imageKey: '3.png',
};

function buildDeadline(dayOfMonth) {
  return { ...DUE_LAB, dueAt: getJanuaryTime(dayOfMonth, 18) };
}

function stubWeek(overrides) {
  server.stub('GET /home/week', buildWeek(overrides));
}

async function openHome(weekOverrides, renderOptions) {
  stubWeek(weekOverrides);
  const view = await renderApp(renderOptions);
  await flushUpdates();
  return view;
}

beforeEach(() => {
  server.stub('GET /courses', [buildCourse()]);
  stubLabs([LAB]);
});

describe('cards', () => {
  it.each([
    ['Labs due: 2', { labsDue: [DUE_LAB, DUE_LAB] }],
    ['Item completed: 1', { completedItems: [DUE_LAB] }],
    ['Next deadline: Today, Manual blood pressure', { nextDeadline: buildDeadline(13) }],
    ['Next deadline: Tomorrow, Manual blood pressure', { nextDeadline: buildDeadline(14) }],
    ['Next deadline: Fri 15 Jan, Manual blood pressure', { nextDeadline: buildDeadline(15) }],
    ['Day streak: 2', { streakDayCount: 2 }],
    ['No labs due: 0', {}],
    ['None completed yet: 0', {}],
    ['Next deadline: None, Nothing is coming up', {}],
    ['Start a streak today: 0', {}],
  ])('show "%s"', async (label, week) => {
    await openHome(week);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('open the labs due', async () => {
    await openHome({ labsDue: [DUE_LAB] });

    await pressButton('Lab due: 1');

    expect(screen.getByText('Tomorrow, 10:00')).toBeOnTheScreen();
  });

  it('open the completed items', async () => {
    await openHome({ completedItems: [{ ...DUE_LAB, completedAt: getJanuaryTime(12, 21) }] });

    await pressButton('Item completed: 1');

    expect(screen.getByText('Yesterday, 21:00')).toBeOnTheScreen();
  });

  it('lead from an empty list of labs due to the Labs tab', async () => {
    await openHome();

    await pressButton('No labs due: 0');
    await pressButton('See all labs');

    expect(screen.getByRole('heading', { name: 'Labs' })).toBeOnTheScreen();
  });

  it('open the lab of the next deadline', async () => {
    await openHome({ nextDeadline: DUE_LAB });

    await pressButton(/^Next deadline/);

    expect(screen.getByRole('heading', { name: LAB.title })).toBeOnTheScreen();
  });

  it('open the assessment of the next deadline', async () => {
    await openHome({ nextDeadline: { ...DUE_LAB, type: 'assessment', id: 'assessment-1' } });

    await pressButton(/^Next deadline/);

    expect(server.getRequests('GET /assessments/assessment-1')).not.toHaveLength(0);
  });

  it('open a calendar of the activity days', async () => {
    await openHome({ streakDayCount: 1, activityDates: ['2026-12-14', '2027-01-13'] });

    await pressButton('Day streak: 1');

    const labels = screen.getAllByLabelText(/you studied/).map((day) => day.props['aria-label']);
    expect(labels).toEqual(['Monday 14 December: you studied', 'Today: you studied']);
  });

  it('ask for activity today when the streak ended yesterday', async () => {
    await openHome({ streakDayCount: 1, activityDates: ['2027-01-12'] });

    await pressButton('Day streak: 1');

    expect(screen.getByText('Study today to keep it going.')).toBeOnTheScreen();
  });
});

it('continues the unfinished lesson', async () => {
  await openHome({ unfinishedLesson: UNFINISHED_LESSON });

  await pressButton('Continue: Vital signs, Slide 3 of 8');

  expect(server.getRequests('GET /lessons/lesson-1')).not.toHaveLength(0);
});

it('tells a student without courses to contact the institution', async () => {
  server.stub('GET /courses', []);

  await openHome();

  expect(screen.getByText('No courses yet – contact your institution')).toBeOnTheScreen();
});

it('recovers from a failed load on Retry', async () => {
  server.stubError('GET /home/week', 503);
  await renderApp();
  await advanceTime(1000);
  stubWeek({ streakDayCount: 2 });

  await pressButton('Retry');

  expect(screen.getByLabelText('Day streak: 2')).toBeOnTheScreen();
});

describe('refetching', () => {
  it('requests the week once at launch', async () => {
    await openHome();

    expect(server.getRequests('GET /home/week')).toHaveLength(1);
  });

  it.each([
    ['a pull', pullToRefresh],
    ['midnight', () => jest.setSystemTime(new Date(getJanuaryTime(14, 0)))],
    [
      'a return to the tab',
      async () => {
        fireEvent.press(screen.getByLabelText('Labs'));
        await flushUpdates();
        fireEvent.press(screen.getByLabelText('Home'));
      },
    ],
    [
      'a return to the foreground',
      async () => {
        await setAppState('background');
        await advanceTime(60_000);
        await setAppState('active');
      },
    ],
  ])('follows %s', async (_, triggerRefetch) => {
    await openHome();
    stubWeek({ streakDayCount: 3 });

    await triggerRefetch();
    await advanceTime(60_000);

    expect(await screen.findByLabelText('Day streak: 3')).toBeOnTheScreen();
  });

  it('replaces a deadline that has passed', async () => {
    await openHome({ nextDeadline: { ...DUE_LAB, dueAt: getJanuaryTime(13, 9, 42) } });
    stubWeek();

    await advanceTime(120_000);

    expect(await screen.findByText('Nothing is coming up')).toBeOnTheScreen();
  });
});

describe('a warm start', () => {
  async function cacheHome() {
    const { services, unmount } = await openHome({ streakDayCount: 2 });
    unmount();
    return services;
  }

  it('shows Home before any response', async () => {
    const services = await cacheHome();
    new Set(server.getRequests().map(({ route }) => route)).forEach(server.stubPending);

    await renderApp({ services });

    expect(screen.getByLabelText('Day streak: 2')).toBeOnTheScreen();
    expect(screen.getByText('Fundamentals of Nursing')).toBeOnTheScreen();
  });

  it('dates the figures of an earlier day while offline', async () => {
    const services = await cacheHome();
    jest.setSystemTime(new Date(getJanuaryTime(19)));
    await setOnline(false);

    await renderApp({ services });

    expect(await screen.findByText('Last updated Wed 13 Jan')).toBeOnTheScreen();
  });
});
