/** `npm run generate:api`: writes the OpenAPI file and its types. `--check` only compares them. */
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { CommandError, runScript } from '../errors.mjs';
import { resolveProjectPath } from '../paths.mjs';
import { runPythonModule } from '../python.mjs';

await runScript(async () => {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  const openApiJson = await runPythonModule(['chiron.cli', 'export-openapi']);
  const types = astToString(await generateTypes(JSON.parse(openApiJson)));
  const contentByPath = {
    'backend/openapi.json': openApiJson,
    'frontend/src/api/schema.d.ts': COMMENT_HEADER + types,
  };

  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const filePath = resolveProjectPath(relativePath);
    if (existsSync(filePath) && readFileSync(filePath, 'utf8') === content) continue;
    if (options.check) {
      throw new CommandError(`${relativePath} is out of date. Run "npm run generate:api".`);
    }
    writeFileSync(filePath, content);
  }
});
