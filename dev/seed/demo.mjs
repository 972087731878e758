/** The demo institutions, course ids and test logins, which the Python seed reads too. */
import { readFileSync } from 'node:fs';

export const { institutions, courseIds, logins } = JSON.parse(
  readFileSync(new URL('demo.json', import.meta.url), 'utf8'),
);
