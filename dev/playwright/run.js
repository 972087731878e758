import { randomBytes } from 'node:crypto';

import { resolveProjectPath } from '../stack/paths.mjs';

// Playwright's workers inherit the variable, so every process of a run has the same id.
process.env.CHIRON_RUN_ID ??= randomBytes(4).toString('hex');

export const RUN_ID = process.env.CHIRON_RUN_ID;
/** Holds the run's web export, media, server log and failure screenshots. */
export const RUN_DIRECTORY = resolveProjectPath('var/runs', RUN_ID);
