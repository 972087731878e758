const COURSE_APPEARANCES = [
  { icon: 'pulse', tone: 'primary' },
  { icon: 'medical', tone: 'source' },
  { icon: 'body', tone: 'warning' },
  { icon: 'heart', tone: 'error' },
  { icon: 'medkit', tone: 'success' },
  { icon: 'bandage', tone: 'source' },
  { icon: 'fitness', tone: 'primary' },
];
const ALL_COURSES_APPEARANCE = { icon: 'library', tone: 'neutral' };

/** Returns the `icon` and `tone` of a course's tile. A null `courseId` means all courses. */
export function getCourseAppearance(courseId) {
  if (!courseId) return ALL_COURSES_APPEARANCE;
  const checksum = [...courseId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return COURSE_APPEARANCES[checksum % COURSE_APPEARANCES.length];
}
