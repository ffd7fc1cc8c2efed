import createClient from 'openapi-fetch';

import { waitSeconds } from '../lib/timers';
import { ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 300_000;
const MAX_AUTOMATIC_WAIT_SECONDS = 10;
const MAX_RATE_LIMIT_RETRY_COUNT = 3;
const SESSION_END_CODES = ['unauthenticated', 'account_suspended'];
// Codes for responses without a JSON body, from a proxy or the body size limit.
const ERROR_CODES_BY_STATUS = { 413: 'file_too_large', 429: 'rate_limited' };

function createResponseError({ status, headers, body }) {
  return new ApiError(status, {
    code: ERROR_CODES_BY_STATUS[status] ?? 'internal_error',
    ...(body?.code && body),
    retryAfterSeconds: Number(headers.get('Retry-After')) || undefined,
  });
}

function throwNetworkError(error) {
  // The original message is dropped because it can contain the URL.
  throw new ApiError(0, { code: 'network_error', message: `request failed: ${error.name}` });
}

export async function sendWithTimeout(sendRequest, timeoutMs, signal) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    return await sendRequest(controller.signal);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Each method resolves to the response body or rejects with an `ApiError`. */
export function createApiClient({ apiUrl, token, files, onSessionEnd, onNetworkError }) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl: apiUrl, headers });

  async function executeRequest(sendRequest, timeoutMs, signal, retryCount = 0) {
    const response = await sendWithTimeout(sendRequest, timeoutMs, signal).catch((error) => {
      if (!signal?.aborted) onNetworkError();
      throwNetworkError(error);
    });
    if (response.status < 300) return response.body ?? null;

    const error = createResponseError(response);
    const { retryAfterSeconds } = error.body;
    if (
      error.status === 429 &&
      retryAfterSeconds <= MAX_AUTOMATIC_WAIT_SECONDS &&
      retryCount < MAX_RATE_LIMIT_RETRY_COUNT
    ) {
      await waitSeconds(retryAfterSeconds);
      if (!signal?.aborted) return executeRequest(sendRequest, timeoutMs, signal, retryCount + 1);
    }
    // The proxy answers with this status while the server is down.
    if (error.status === 502) onNetworkError();
    if (SESSION_END_CODES.includes(error.code)) onSessionEnd(error.code);
    throw error;
  }

  function createMethod(method) {
    /** @param {keyof import('./schema').paths} path */
    return (path, { pathParams, query, body, signal } = {}) => {
      async function sendJson(requestSignal) {
        const { data, error, response } = await client.request(method, path, {
          params: { path: pathParams, query },
          body,
          signal: requestSignal,
        });
        return { status: response.status, headers: response.headers, body: data ?? error };
      }
      return executeRequest(sendJson, REQUEST_TIMEOUT_MS, signal);
    };
  }

  function uploadFile(path, file, { onProgress = () => {}, signal } = {}) {
    async function sendFile(requestSignal) {
      const url = apiUrl + path;
      const result = await files.uploadFile({
        url,
        file,
        headers,
        onProgress,
        signal: requestSignal,
      });
      const responseHeaders = new Headers(result.headers);
      const isJson = responseHeaders.get('Content-Type')?.includes('json');
      return {
        status: result.status,
        headers: responseHeaders,
        body: isJson ? JSON.parse(result.body) : null,
      };
    }
    return executeRequest(sendFile, UPLOAD_TIMEOUT_MS, signal);
  }

  /** Downloads a file and opens the system's share sheet. */
  function shareFile(path, fileName) {
    return files.shareDownload({ url: apiUrl + path, headers, fileName }).catch(throwNetworkError);
  }

  return {
    shareFile,
    apiUrl,
    headers,
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
    uploadFile,
  };
}
