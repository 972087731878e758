import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';

import { resolveProjectPath } from '../../stack/paths.mjs';
import { buildResponseBody, fixturesByRoute } from './fixtures.js';

const { paths, components } = JSON.parse(
  readFileSync(resolveProjectPath('backend/openapi.json'), 'utf8'),
);
// Strict mode rejects OpenAPI's own keywords, such as `components`.
const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));

function removeParameterNames(pathTemplate) {
  return pathTemplate.replaceAll(/{\w+}/g, '{}');
}

function findDocumentedResponse(route, status) {
  const [method, pathTemplate] = route.split(' ');
  const documentedPath = Object.keys(paths).find(
    (path) => removeParameterNames(path) === removeParameterNames(pathTemplate),
  );
  return paths[documentedPath]?.[method.toLowerCase()]?.responses[status];
}

function assertMatchesOpenApi({ route, status, body }) {
  const documentedResponse = findDocumentedResponse(route, status);
  assert.ok(documentedResponse, `openapi.json has no ${status} response for ${route}.`);
  const schema = documentedResponse.content?.['application/json'].schema;
  if (schema) {
    assert.ok(ajv.validate({ ...schema, components }, body), ajv.errorsText());
  } else {
    assert.equal(body, undefined);
  }
}

for (const [route, fixture] of Object.entries(fixturesByRoute)) {
  const { status = 200, response, emptyResponse, sampleRequests = [{}] } = fixture;
  const cases = [
    { name: 'English', language: 'en', response },
    { name: 'Greek', language: 'el', response },
    ...(emptyResponse ? [{ name: 'empty', language: 'en', response: emptyResponse }] : []),
  ];

  describe(route, () => {
    for (const [index, sampleRequest] of sampleRequests.entries()) {
      for (const { name, language, response: caseResponse } of cases) {
        it(`matches openapi.json in the ${name} response to sample ${index + 1}`, () => {
          const request = {
            language,
            params: {},
            query: {},
            body: {},
            state: {},
            ...sampleRequest,
          };

          assertMatchesOpenApi({ route, status, body: buildResponseBody(caseResponse, request) });
        });
      }
    }
  });
}
