import { existsSync, rmSync } from 'node:fs';

import { RUN_DIRECTORY } from './run.js';

/** Removes the run's directory, unless it holds the evidence of a failure. */
export default class RunDirectoryReporter {
  onEnd({ status }) {
    this.hasFailed = status === 'failed' || status === 'timedout';
  }

  onExit() {
    if (!this.hasFailed) {
      rmSync(RUN_DIRECTORY, { recursive: true, force: true });
    } else if (existsSync(RUN_DIRECTORY)) {
      console.log(`The logs and screenshots of this run are in ${RUN_DIRECTORY}`);
    }
  }
}
