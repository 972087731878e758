import { createFormatters, formatDuration } from './formatters';

// Wednesday. Dates without an offset are local, so the results hold in any time zone.
const NOW = new Date('2027-01-13T09:41');

function formatInBothLanguages(formatterName, ...args) {
  return ['en', 'el'].map((language) =>
    createFormatters(language)
      [formatterName](...args)
      .replaceAll('\u00A0', ' '),
  );
}

describe('createFormatters', () => {
  it.each([
    ['2027-01-08T10:00', 'Fri 8 Jan, 10:00', 'Παρ 8 Ιαν, 10:00'],
    ['2027-01-12T23:59', 'Yesterday, 23:59', 'Χθες, 23:59'],
    ['2027-01-13T23:59', 'Today, 23:59', 'Σήμερα, 23:59'],
    ['2027-01-14T00:00', 'Tomorrow, 00:00', 'Αύριο, 00:00'],
    ['2027-01-19T12:00', 'Tuesday, 12:00', 'Τρίτη, 12:00'],
    ['2027-01-20T08:00', 'Wed 20 Jan, 08:00', 'Τετ 20 Ιαν, 08:00'],
    ['2028-01-20T08:00', 'Thu 20 Jan 2028, 08:00', 'Πέμ 20 Ιαν 2028, 08:00'],
  ])('formats the due date %s as "%s"', (date, ...expected) => {
    expect(formatInBothLanguages('formatDueDate', date, NOW)).toEqual(expected);
  });

  it.each([
    ['2027-01-14T10:00', 'tomorrow, 10:00', 'αύριο, 10:00'],
    ['2027-01-15T12:00', 'Friday, 12:00', 'Παρασκευή, 12:00'],
  ])('formats the due date %s inside a sentence as "%s"', (date, ...expected) => {
    expect(formatInBothLanguages('formatInlineDueDate', date, NOW)).toEqual(expected);
  });

  it.each([
    ['2027-01-13T09:38', '09:38', '09:38'],
    ['2027-01-12T23:59', '23:59', '23:59'],
    ['2027-01-11T23:59', 'Mon', 'Δευ'],
    ['2027-01-06T12:00', '6 Jan', '6 Ιαν'],
    ['2026-12-20T12:00', '20 Dec 2026', '20 Δεκ 2026'],
  ])('formats the list time %s as "%s"', (date, ...expected) => {
    expect(formatInBothLanguages('formatListTime', date, NOW)).toEqual(expected);
  });

  it.each([
    ['2027-01-11', '2027-01-17', '11–17 January', '11–17 Ιανουαρίου'],
    ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan', '28 Δεκ – 3 Ιαν'],
  ])('formats the week from %s to %s as "%s"', (startDate, endDate, ...expected) => {
    expect(formatInBothLanguages('formatWeekRange', startDate, endDate)).toEqual(expected);
  });

  it.each([
    [1, '1×', '1×'],
    [1.25, '1.25×', '1,25×'],
  ])('formats the speed %d as "%s"', (rate, ...expected) => {
    expect(formatInBothLanguages('formatSpeed', rate)).toEqual(expected);
  });

  it.each([
    [[], '', ''],
    [[5], '5', '5'],
    [[5, 9], '5 and 9', '5 και 9'],
    [[2, 5, 9], '2, 5 and 9', '2, 5 και 9'],
  ])('joins %j as "%s"', (items, ...expected) => {
    expect(formatInBothLanguages('formatList', items)).toEqual(expected);
  });

  it('joins a day to its month with a no-break space', () => {
    expect(createFormatters('en').formatDayMonth('2027-01-14', NOW)).toBe('14\u00A0Jan');
  });
});

describe('formatDuration', () => {
  it.each([
    [-3, '0:00'],
    [59.9, '0:59'],
    [761, '12:41'],
    [3900, '1:05:00'],
  ])('formats %d seconds as %s', (totalSeconds, expected) => {
    expect(formatDuration(totalSeconds)).toBe(expected);
  });
});
