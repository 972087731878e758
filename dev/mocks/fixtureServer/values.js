/** Values that the fixtures of several areas share. */
import { courseIds } from '../../seed/demo.mjs';

/** The fixtures' present: Wednesday 13 January 2027, 09:41 UTC. */
export const NOW = new Date('2027-01-13T09:41:00Z');
export const MEDIA_KEY_SEPARATOR = '--';

/** Returns the ISO timestamp of `time` (UTC), `dayOffset` days from NOW. */
export function getTimestamp(dayOffset, time = '09:41') {
  const [hours, minutes, seconds = 0] = time.split(':').map(Number);
  const date = new Date(NOW);
  date.setUTCDate(date.getUTCDate() + dayOffset);
  date.setUTCHours(hours, minutes, seconds);
  return date.toISOString();
}

/** Returns the media key under which `assetPath`, a file of dev/seed/assets, is served. */
export function getMediaKey(assetPath) {
  return assetPath.replaceAll('/', MEDIA_KEY_SEPARATOR);
}

/** Returns a UUID that ends in `number`. */
export function createId(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export const STUDENT_ID = createId(1);

const TERM = { en: 'Winter 2027', el: 'Χειμερινό εξάμηνο 2027' };

export const COURSES = {
  nursing: {
    id: courseIds.nursing,
    title: {
      en: 'Fundamentals of Nursing',
      el: 'Βασικές Αρχές Νοσηλευτικής και Κλινικές Δεξιότητες',
    },
    term: TERM,
  },
  pharmacology: {
    id: courseIds.pharmacology,
    title: {
      en: 'Clinical Pharmacology',
      el: 'Κλινική Φαρμακολογία και Ασφαλής Χορήγηση Φαρμάκων',
    },
    term: TERM,
  },
  anatomy: { id: courseIds.anatomy, title: 'Ανατομία και Φυσιολογία', term: TERM.el },
};
