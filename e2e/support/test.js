import { randomUUID } from 'node:crypto';

import { baseTest } from '../../dev/playwright/baseTest.js';
import { createApiClient } from './apiClient.js';
import { fetchAccessToken } from './signIn.js';
import { enrolStudent, inviteStudent } from './students.js';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  apiUrl: process.env.E2E_API_URL,

  /** The demo institution's admin API. */
  adminApi: async ({ apiUrl }, provide) => {
    const client = await createApiClient({ apiUrl, bearerToken: process.env.E2E_API_KEY });
    await provide(client);
    await client.dispose();
  },

  /** A new student with no history, enrolled in the demo courses. */
  student: async ({ adminApi }, provide) => {
    await provide(await inviteStudent(adminApi));
  },

  /** The API as `student` calls it. */
  studentApi: async ({ apiUrl, student }, provide) => {
    const bearerToken = await fetchAccessToken({ apiUrl, email: student.email });
    const client = await createApiClient({ apiUrl, bearerToken });
    await provide(client);
    await client.dispose();
  },

  /** An empty course of `student` alone. Tests share the demo courses, so they change only this. */
  course: async ({ adminApi, student }, provide) => {
    const course = await adminApi.put(`/admin/courses/${randomUUID()}`, {
      data: { title: 'Emergency Care', term: 'Winter 2027', publishedAt: new Date() },
    });
    await enrolStudent(adminApi, student, course.id);
    await provide(course);
  },
});
