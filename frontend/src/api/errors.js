const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/**
 * A failed request. `code` is the server's error code, or one of the client's own: `network`,
 * `timeout`, `cancelled`, `session_ended`, or `unknown` for a response without a code. `status` is
 * null when no response arrived. The response's other fields, such as `retryAfterMin`, are copied.
 */
export class ApiError extends Error {
  constructor({ code = 'unknown', status = null, message, ...fields }) {
    super(message ?? `Request failed with code ${code} and status ${status}`);
    Object.assign(this, fields, { name: 'ApiError', code, status });
  }
}

/** Whether the server refused the request in a way that repeating it cannot change. */
export function isPermanentError({ status, code }) {
  // Some reverse proxies answer 404, without a code, while the backend is down.
  if (status === 404 && code === 'unknown') return false;
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}
