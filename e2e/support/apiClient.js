import { request } from '@playwright/test';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/**
 * Returns a client whose methods take a path and Playwright's request options (`data`, `params`,
 * `multipart`). They resolve to the JSON body, and throw on an error status.
 */
export async function createApiClient({ apiUrl, bearerToken }) {
  const context = await request.newContext({
    baseURL: apiUrl,
    failOnStatusCode: true,
    extraHTTPHeaders: {
      Authorization: `Bearer ${bearerToken}`,
      'X-Time-Zone': process.env.TZ,
      // The API closes idle connections, which would race with a reused one.
      Connection: 'close',
    },
  });

  function createMethod(method) {
    return async (path, options) => {
      const response = await context[method](path, options);
      return response.status() === 204 ? null : response.json();
    };
  }

  return {
    ...Object.fromEntries(METHODS.map((method) => [method, createMethod(method)])),
    dispose: () => context.dispose(),
  };
}
