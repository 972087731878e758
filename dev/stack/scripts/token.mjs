/** `npm run dev:token -- EMAIL | --admin`: prints a credential for the dev database. */
import { createDevConfig } from '../config.mjs';
import { runScript } from '../errors.mjs';
import { runPythonModule } from '../python.mjs';

await runScript(async () => {
  const { environment } = createDevConfig();
  await runPythonModule(['dev.stack.datastores', 'check'], environment);
  const moduleArguments = ['dev.seed.print_token', ...process.argv.slice(2)];
  process.stdout.write(await runPythonModule(moduleArguments, environment));
});
