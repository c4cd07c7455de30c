import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** A failed request. `code` is the server's error code, or "unreachable" when there was no response. */
class RequestError extends Error {
  constructor({ message, response }) {
    const serverError = response?.data?.error;
    super(serverError?.message ?? message);
    this.name = 'RequestError';
    this.status = response?.status;
    this.code = response ? (serverError?.code ?? 'unknown') : 'unreachable';
    this.fields = serverError?.fields;
    this.details = serverError?.details;
    this.retryAfterSeconds = Number(response?.headers['retry-after'] ?? 0);
  }
}

/** Returns an axios instance whose methods resolve with the response body, or reject with a RequestError. */
export function createHttpClient({ apiUrl, getToken, onUnauthorized }) {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
  });

  client.interceptors.request.use((config) => {
    if (getToken()) {
      config.headers.Authorization ??= `Bearer ${getToken()}`;
    }
    return config;
  });

  client.interceptors.response.use(
    (response) => response.data,
    (error) => {
      // A late 401 for an earlier session's token must not end the current session.
      const hasCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
      if (error.response?.status === 401 && hasCurrentToken) {
        onUnauthorized();
      }
      throw new RequestError(error);
    },
  );

  return client;
}
