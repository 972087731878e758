import { AxiosError, create } from 'axios';
import { getCalendars } from 'expo-localization';

import i18n from '../config/i18n';
import { ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
const ERROR_CODES_BY_AXIOS_CODE = {
  [AxiosError.ECONNABORTED]: 'timeout',
  [AxiosError.ETIMEDOUT]: 'timeout',
  [AxiosError.ERR_CANCELED]: 'cancelled',
};

export const axiosInstance = create({ timeout: REQUEST_TIMEOUT_MS });

let activeTokenManager = null;

export function setApiUrl(apiUrl) {
  axiosInstance.defaults.baseURL = apiUrl;
}

/** Returns the absolute URL of `path`, for requests that axios does not send. */
export function buildApiUrl(path) {
  return axiosInstance.getUri({ url: path });
}

/** Sets whose tokens `httpClient` sends; null while nobody is signed in. */
export function setTokenManager(tokenManager) {
  activeTokenManager = tokenManager;
}

function convertAxiosError({ code, message, response }) {
  if (!response) {
    return new ApiError({ code: ERROR_CODES_BY_AXIOS_CODE[code] ?? 'network', message });
  }
  // A reverse proxy answers with HTML when the backend is down.
  const fields = typeof response.data === 'object' ? response.data : {};
  return new ApiError({ ...fields, status: response.status });
}

/** Sends an axios request without a token. Resolves to the response body or throws `ApiError`. */
export async function sendRequest(config) {
  const headers = {
    'Accept-Language': i18n.language,
    'X-Time-Zone': getCalendars()[0].timeZone,
    ...config.headers,
  };
  try {
    const response = await axiosInstance.request({ ...config, headers });
    return response.data;
  } catch (error) {
    throw convertAxiosError(error);
  }
}

async function sendAuthorizedRequest(config) {
  const tokenManager = activeTokenManager;
  if (!tokenManager) {
    throw new ApiError({ code: 'session_ended' });
  }
  const body = await tokenManager.authorizeRequest((authorizationHeaders) =>
    sendRequest({ ...config, headers: { ...config.headers, ...authorizationHeaders } }),
  );
  // A caller that continued from here would send its next request as the new student.
  if (activeTokenManager && activeTokenManager !== tokenManager) {
    throw new ApiError({ code: 'session_ended' });
  }
  return body;
}

/** Requests as the signed-in student. Takes axios's arguments; resolves to the response body. */
const httpClient = {
  get: (url, config) => sendAuthorizedRequest({ ...config, method: 'get', url }),
  post: (url, data, config) => sendAuthorizedRequest({ ...config, method: 'post', url, data }),
  put: (url, data, config) => sendAuthorizedRequest({ ...config, method: 'put', url, data }),
  patch: (url, data, config) => sendAuthorizedRequest({ ...config, method: 'patch', url, data }),
  delete: (url, config) => sendAuthorizedRequest({ ...config, method: 'delete', url }),
};

export default httpClient;
