import { create as createAxios } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** React Native on Android reports an expired timeout as a network error. */
function hasTimedOut({ code, config }) {
  return code === 'ETIMEDOUT' || Date.now() - config?.startedAt >= REQUEST_TIMEOUT_MS;
}

/** A failed request. `status` is undefined when no response arrived. */
class ApiError extends Error {
  constructor(axiosError) {
    super(axiosError.message, { cause: axiosError });
    const { response } = axiosError;
    const transportCode = hasTimedOut(axiosError) ? 'TIMEOUT' : 'NETWORK_ERROR';
    this.status = response?.status;
    // A proxy in front of the server answers without the API's error body.
    this.code = response ? (response.data?.code ?? 'INTERNAL_ERROR') : transportCode;
    this.fieldErrors = response?.data?.fieldErrors;
    this.retryAfterSec = response?.data?.retryAfterSec;
  }
}

/**
 * Returns an axios instance whose requests resolve with the response body and reject with an
 * ApiError. `onError` sees every such error first.
 */
export function createHttpClient({ apiUrl, token, onError }) {
  const http = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    transitional: { clarifyTimeoutError: true },
    // The server refuses reserved characters that axios would leave unescaped in a query.
    paramsSerializer: { encode: encodeURIComponent },
  });
  http.interceptors.request.use((config) => ({ ...config, startedAt: Date.now() }));
  http.interceptors.response.use(
    (response) => response.data,
    (axiosError) => {
      const error = new ApiError(axiosError);
      onError?.(error);
      throw error;
    },
  );
  return http;
}

/** True when the same request can succeed later without any change. */
export function isTransientError({ status }) {
  return status === undefined || status === 408 || status === 429 || status >= 500;
}
