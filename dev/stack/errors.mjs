/** An expected failure. Its message is one line that names the fix, so it has no stack trace. */
export class CommandError extends Error {
  constructor(message) {
    super(message);
    this.stack = message;
  }
}

/** Runs the `main` function of an npm script, and reports a CommandError as a single line. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
