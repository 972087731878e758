/**
 * Each file of dev/mocks/fixtures exports an object that maps a route, such as
 * `'GET /labs/{id}'`, to its fixture:
 *
 * - `response`: the JSON body, or a function of `{language, params, query, body, state}` that
 *   returns it. `state` is an object that lives as long as the server.
 * - `status`: 200 by default.
 * - `emptyResponse`: the body under the `isEmpty` switch; `[]` by default.
 * - `sampleRequests`: the arguments with which the schema test calls a `response` function.
 *
 * Anywhere in a body, `{en, el}` stands for the value in the request's language.
 */
import { readdirSync } from 'node:fs';

const FIXTURES_URL = new URL('../fixtures/', import.meta.url);

const fixtureModules = await Promise.all(
  readdirSync(FIXTURES_URL)
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => import(new URL(fileName, FIXTURES_URL).href)),
);

export const fixturesByRoute = Object.assign({}, ...fixtureModules.map((module) => module.default));

function localizeValue(value, language) {
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map((item) => localizeValue(item, language));
  if ('en' in value && 'el' in value) return localizeValue(value[language], language);
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, localizeValue(item, language)]),
  );
}

/** Returns the body that a fixture's `response` gives for `request`. */
export function buildResponseBody(response, request) {
  const body = typeof response === 'function' ? response(request) : response;
  return localizeValue(body, request.language);
}
