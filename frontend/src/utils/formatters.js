import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { el } from 'date-fns/locale/el';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';

import i18n from '../config/i18n';

const DATE_LOCALES = { el, en: enUS };
const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };
const DAYS_PER_WEEK = 7;
// The no-break space keeps the day on the same line as its month.
const DAY_MONTH_PATTERN = 'd\u00A0MMM';

// Unlike `new Date`, parseISO reads a date-only string as local midnight.
function parseDate(value) {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** Formats a duration as "0:48", "12:41" or, from one hour, "1:05:00". */
export function formatDuration(totalSeconds) {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

/** Returns the formatters of `language`. Dates are Date objects, timestamps or ISO 8601 strings. */
export function createFormatters(language) {
  const t = i18n.getFixedT(language);

  function formatPattern(date, pattern) {
    return format(parseDate(date), pattern, { locale: DATE_LOCALES[language] });
  }

  /** "09:38" */
  function formatTime(date) {
    return formatPattern(date, 'HH:mm');
  }

  /** "14 Jan", with the year when it differs from that of `now`. */
  function formatDayMonth(date, now = new Date()) {
    const yearPattern = isSameYear(parseDate(date), now) ? '' : '\u00A0yyyy';
    return formatPattern(date, DAY_MONTH_PATTERN + yearPattern);
  }

  /** "Thu 14 Jan" */
  function formatShortDate(date, now = new Date()) {
    return `${formatPattern(date, 'EEE')} ${formatDayMonth(date, now)}`;
  }

  /** "Sun 17 Jan, 23:59" */
  function formatDateTime(date, now = new Date()) {
    return `${formatShortDate(date, now)}, ${formatTime(date)}`;
  }

  /** "Tomorrow, 10:00", "Friday, 12:00" within the next six days, or "Thu 28 Jan, 10:00". */
  function formatDueDate(date, now = new Date()) {
    const dayOffset = differenceInCalendarDays(parseDate(date), now);
    if (dayOffset in RELATIVE_DAY_KEYS) {
      return `${t(RELATIVE_DAY_KEYS[dayOffset])}, ${formatTime(date)}`;
    }
    if (dayOffset > 0 && dayOffset < DAYS_PER_WEEK) {
      return `${formatPattern(date, 'EEEE')}, ${formatTime(date)}`;
    }
    return formatDateTime(date, now);
  }

  /** formatDueDate for the middle of a sentence: "tomorrow, 10:00", but "Friday, 12:00". */
  function formatInlineDueDate(date, now = new Date()) {
    const isRelativeDay = differenceInCalendarDays(parseDate(date), now) in RELATIVE_DAY_KEYS;
    const dueDate = formatDueDate(date, now);
    return isRelativeDay ? dueDate.toLowerCase() : dueDate;
  }

  /** "09:38" today and yesterday, "Tue" within the last six days, or "4 Jan". */
  function formatListTime(date, now = new Date()) {
    const ageInDays = differenceInCalendarDays(now, parseDate(date));
    if (ageInDays <= 1) return formatTime(date);
    if (ageInDays < DAYS_PER_WEEK) return formatPattern(date, 'EEE');
    return formatDayMonth(date, now);
  }

  /** "11–17 January", or "28 Dec – 3 Jan" across two months. */
  function formatWeekRange(startDate, endDate) {
    if (isSameMonth(parseDate(startDate), parseDate(endDate))) {
      return `${formatPattern(startDate, 'd')}–${formatPattern(endDate, 'd\u00A0MMMM')}`;
    }
    return [startDate, endDate].map((date) => formatPattern(date, DAY_MONTH_PATTERN)).join(' – ');
  }

  /** "1.25" in English, "1,25" in Greek. */
  function formatNumber(number) {
    return number.toLocaleString(language);
  }

  /** "58%" for the fraction 0.58. */
  function formatPercent(fraction) {
    return `${Math.round(fraction * 100)}%`;
  }

  /** "1.25×" */
  function formatSpeed(rate) {
    return `${formatNumber(rate)}×`;
  }

  /** "2, 5 and 9" */
  function formatList(items) {
    if (items.length < 2) return items.join('');
    return t('common.list', { head: items.slice(0, -1).join(', '), last: items.at(-1) });
  }

  return {
    formatPattern,
    formatTime,
    formatDayMonth,
    formatShortDate,
    formatDateTime,
    formatDueDate,
    formatInlineDueDate,
    formatListTime,
    formatWeekRange,
    formatNumber,
    formatPercent,
    formatSpeed,
    formatList,
  };
}
