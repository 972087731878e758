/** An entry of `GET /courses`. */
export function buildCourse(overrides) {
  return {
    id: 'course-1',
    title: 'Fundamentals of Nursing',
    term: 'Winter 2027',
    completedItemCount: 7,
    totalItemCount: 12,
    ...overrides,
  };
}

/** The body of `GET /home/week` on Wednesday 13 January 2027, for a student with no history. */
export function buildWeek(overrides) {
  return {
    today: '2027-01-13',
    startDate: '2027-01-11',
    endDate: '2027-01-17',
    labsDue: [],
    completedItems: [],
    nextDeadline: null,
    streakDayCount: 0,
    calendarStartDate: '2026-12-14',
    activityDates: [],
    unfinishedLesson: null,
    ...overrides,
  };
}
