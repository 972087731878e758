/**
 * Stand-in for the backend: fixtures with no business rules. A switch changes how one route, or
 * every route (`'*'`), answers:
 *
 * - `delayMs`: waits before answering. `isPending`: never answers.
 * - `isUnreachable`: drops the connection.
 * - `isEmpty`: answers with the fixture's `emptyResponse`.
 * - `status`: answers with that status, and for an error with its usual body.
 * - `response`: replaces the body.
 */
import { setTimeout as sleep } from 'node:timers/promises';

import express from 'express';

import { resolveProjectPath } from '../../stack/paths.mjs';
import { startHttpServer } from '../httpServer.js';
import { buildResponseBody, fixturesByRoute } from './fixtures.js';
import { MEDIA_KEY_SEPARATOR } from './values.js';

const ASSETS_DIRECTORY = resolveProjectPath('dev/seed/assets');
const ALL_ROUTES = '*';
const AUTHORIZE_ROUTE = 'GET /auth/authorize';
const MEDIA_ROUTE = 'GET /media/{key}';
const SWITCHABLE_ROUTES = [
  ALL_ROUTES,
  AUTHORIZE_ROUTE,
  MEDIA_ROUTE,
  ...Object.keys(fixturesByRoute),
];

const ERROR_RESPONSES = {
  401: { code: 'unauthorized', message: 'The access token is invalid or expired.' },
  403: { code: 'institution_unknown', message: 'The institution is deactivated.' },
  404: { code: 'not_found', message: 'The record was not found.' },
  409: { code: 'conflict', message: 'The request conflicts with the state of the record.' },
  429: { code: 'rate_limited', message: 'The hourly limit is reached.', retryAfterMin: 12 },
  500: { code: 'internal_error', message: 'The server failed.' },
  503: { code: 'service_unavailable', message: 'The server is unavailable.' },
};

function allowAnyOrigin(request, response, next) {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': '*',
    'Access-Control-Allow-Headers': '*, Authorization',
  });
  return request.method === 'OPTIONS' ? response.sendStatus(204) : next();
}

function sendJson(request, response, body) {
  response.json(body);
}

/** Skips the hosted login: `body` becomes the query of the app's redirect URI. */
function sendRedirect({ query }, response, body) {
  response.redirect(
    `${query.redirect_uri}?${new URLSearchParams({ ...body, state: query.state })}`,
  );
}

function sendAsset({ params }, response) {
  response.sendFile(params.key.replaceAll(MEDIA_KEY_SEPARATOR, '/'), { root: ASSETS_DIRECTORY });
}

function applySwitch(fixture, { status = fixture.status ?? 200, isEmpty, response }) {
  const successResponse = isEmpty ? (fixture.emptyResponse ?? []) : fixture.response;
  return { status, response: response ?? ERROR_RESPONSES[status] ?? successResponse };
}

export async function startFixtureServer({ port } = {}) {
  const app = express().use(allowAnyOrigin, express.json());
  const switchesByRoute = new Map();
  const state = {};

  function setSwitch(route, routeSwitch) {
    if (!SWITCHABLE_ROUTES.includes(route)) throw new Error(`No fixture has the route "${route}".`);
    switchesByRoute.set(route, routeSwitch);
  }

  function addRoute(route, fixture, sendBody) {
    const [method, pathTemplate] = route.split(' ');
    const expressPath = pathTemplate.replaceAll(/{(\w+)}/g, ':$1');
    app[method.toLowerCase()](expressPath, async (request, response) => {
      const routeSwitch = switchesByRoute.get(route) ?? switchesByRoute.get(ALL_ROUTES) ?? {};
      if (routeSwitch.isPending) return;
      await sleep(routeSwitch.delayMs ?? 0);
      if (routeSwitch.isUnreachable) {
        request.socket.destroy();
        return;
      }
      const { params, query, body } = request;
      const language = request.acceptsLanguages('en', 'el') || 'en';
      const result = applySwitch(fixture, routeSwitch);
      const fixtureRequest = { language, params, query, body, state };
      const responseBody = buildResponseBody(result.response, fixtureRequest);
      const sendResult = result.status < 400 ? sendBody : sendJson;
      sendResult(request, response.status(result.status), responseBody);
    });
  }

  addRoute(AUTHORIZE_ROUTE, { response: { code: 'fixture-code' } }, sendRedirect);
  addRoute(MEDIA_ROUTE, {}, sendAsset);
  Object.entries(fixturesByRoute).forEach(([route, fixture]) => addRoute(route, fixture, sendJson));

  app.put('/switches', ({ body: { route, ...routeSwitch } }, response) => {
    setSwitch(route, routeSwitch);
    response.sendStatus(204);
  });
  app.use((request, response) => response.status(404).json(ERROR_RESPONSES[404]));

  return { ...(await startHttpServer(app, { port })), setSwitch };
}
