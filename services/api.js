import { create, isAxiosError, isCancel } from 'axios';

import { getAdapters } from '../adapters/registry';
import { useSessionStore } from '../stores/session.store';

const REQUEST_TIMEOUT_MS = 15_000;

// An error body arrives as bytes when the request asked for a file, so its code is unreadable.
const FALLBACK_CODES = { 401: 'unauthorized', 403: 'feature_off', 404: 'not_found' };

/** A failed request. Without a reply, `status` is null and `code` is 'network' or 'cancelled'. */
export class ApiError extends Error {
  constructor({ code, message, status = null, fieldErrors = {} }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
    /** True when the same request may succeed later. */
    this.isTransient = status === null || status === 408 || status === 429 || status >= 500;
  }
}

function convertToApiError(error) {
  if (isCancel(error)) return new ApiError({ code: 'cancelled', message: error.message });
  if (!isAxiosError(error)) return error;
  if (!error.response) return new ApiError({ code: 'network', message: error.message });

  const { status } = error.response;
  /** @type {import('./api-types').components['schemas']['ErrorBody']} */
  const body = error.response.data;
  return new ApiError({
    status,
    code: body?.code ?? FALLBACK_CODES[status] ?? 'unknown',
    message: body?.message ?? error.message,
    fieldErrors: body?.field_errors,
  });
}

function getAuthorization() {
  const { token } = useSessionStore.getState();
  return token && `Bearer ${token}`;
}

/** The one axios instance. It rejects with ApiError. */
export const api = create({
  timeout: REQUEST_TIMEOUT_MS,
  adapter: (config) => getAdapters().network.sendRequest(config),
});

let handleUnauthorized = null;

/** `onUnauthorized` is called when the server refuses the token of the current session. */
export function configureApi({ baseUrl, onUnauthorized }) {
  api.defaults.baseURL = baseUrl.replace(/\/$/, '');
  handleUnauthorized = onUnauthorized;
}

api.interceptors.request.use((config) => {
  config.headers['Time-Zone'] = getAdapters().clock.getTimeZone();
  config.headers.Authorization ??= getAuthorization();
  return config;
});

/** A proxy may answer 200 with a page of its own, which must not pass for the server's reply. */
function rejectTextBody(response) {
  const { config, data } = response;
  if (typeof data !== 'string' || data === '') return response;
  throw new ApiError({ code: 'network', message: `the reply from ${config.url} is not JSON` });
}

api.interceptors.response.use(rejectTextBody, (error) => {
  // A late 401 for an earlier session must not end the current one.
  const authorization = getAuthorization();
  const isCurrentSession = authorization && error.config?.headers.Authorization === authorization;
  if (error.response?.status === 401 && isCurrentSession) handleUnauthorized();
  throw convertToApiError(error);
});

/** Returns the body of GET `path`. */
export async function fetchJson(path, config) {
  return (await api.get(path, config)).data;
}
