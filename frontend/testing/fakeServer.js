import { act } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { isDeviceOnline } from './fakeDevice';
import FakeWebSocket from './FakeWebSocket';
import { buildWeek } from './progress';
import { buildProfile, buildTokenResponse } from './students';

const handlersByRoute = new Map();
let requests = [];

/** An error response, for a route handler to throw. */
export function createHttpError(status, body = {}) {
  return new AxiosError(`Status ${status}`, undefined, undefined, undefined, {
    status,
    data: body,
  });
}

/** A request without a response, for a route handler to throw. */
export function createNetworkError(code = AxiosError.ERR_NETWORK) {
  return new AxiosError('No response', code);
}

/** The backend's side of a test. A route is a method and an exact path: 'GET /labs/lab-1'. */
export const server = {
  /** `response` is a body, or a function, async or not, of `{body, params, headers}`. */
  stub(route, response) {
    handlersByRoute.set(route, typeof response === 'function' ? response : () => response);
  },

  stubError(route, status, body) {
    server.stub(route, () => Promise.reject(createHttpError(status, body)));
  },

  stubNetworkError(route) {
    server.stub(route, () => Promise.reject(createNetworkError()));
  },

  /** Holds the route's responses until the returned async function is called with their body. */
  stubPending(route) {
    let resolveResponse;
    const pendingResponse = new Promise((resolve) => {
      resolveResponse = resolve;
    });
    server.stub(route, () => pendingResponse);
    return (body) => act(async () => resolveResponse(body));
  },

  /** Returns the `{route, body, params, headers}` that arrived at `route`, or at any route. */
  getRequests(route) {
    return requests.filter((request) => route === undefined || request.route === route);
  },

  /** Sends `event` over `/ws`. */
  async emitEvent(event) {
    await act(async () => FakeWebSocket.instances.at(-1).emitMessage(event));
  },

  /** Resolves to the stubbed body. A route without a stub responds with 404. */
  async handleRequest(request) {
    if (!isDeviceOnline()) {
      throw createNetworkError();
    }
    requests.push(request);
    if (!handlersByRoute.has(request.route)) {
      throw createHttpError(404, { code: 'not_found', message: `No stub for ${request.route}` });
    }
    return handlersByRoute.get(request.route)(request);
  },

  async handleAxiosRequest({ method, url, data, params, headers, timeout }) {
    const route = `${method.toUpperCase()} ${url}`;
    const body = headers.getContentType() === 'application/json' ? JSON.parse(data) : data;
    const request = { route, body, params, headers: headers.toJSON(), timeout };
    return { status: 200, headers: {}, data: JSON.stringify(await server.handleRequest(request)) };
  },

  /** Forgets every request and stub, then stubs the routes that any signed-in screen may call. */
  reset() {
    requests = [];
    FakeWebSocket.instances = [];
    handlersByRoute.clear();

    const profile = buildProfile();
    server.stub('GET /me', profile);
    server.stub('PATCH /me', ({ body }) => Object.assign(profile, body));
    server.stub('GET /courses', []);
    server.stub('GET /home/week', buildWeek());
    server.stub('GET /labs', []);
    server.stub('GET /health/live', {});
    server.stub('POST /auth/token', () => buildTokenResponse());
    server.stub('POST /auth/refresh', () => buildTokenResponse());
    server.stub('POST /auth/sign-out', null);
  },
};
