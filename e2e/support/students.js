import { randomUUID } from 'node:crypto';

import { courseIds } from '../../dev/seed/demo.mjs';

export async function enrolStudent(adminApi, { email, name }, courseId) {
  const buffer = Buffer.from(`email,name\n${email},${name}\n`);
  await adminApi.post(`/admin/courses/${courseId}/roster`, {
    multipart: { file: { name: 'roster.csv', mimeType: 'text/csv', buffer } },
  });
}

/** Invites a new student to the three demo courses, and returns `{email, name}`. */
export async function inviteStudent(adminApi) {
  const student = { email: `student-${randomUUID().slice(0, 8)}@example.edu`, name: 'Sam Taylor' };
  for (const courseId of Object.values(courseIds)) {
    await enrolStudent(adminApi, student, courseId);
  }
  return student;
}
