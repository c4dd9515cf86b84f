import {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
  create as createAxiosInstance,
  isAxiosError,
} from 'axios';

import { ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

export interface ApiClientOptions {
  baseUrl: string;
  /** Sent as the bearer token. The dashboard omits it, because the browser sends its cookie. */
  token?: string;
  /** Replaces the platform's HTTP transport. */
  adapter?: AxiosAdapter;
  /** Called when the server answers 401. */
  onUnauthorized?(): void;
}

export interface WriteOptions {
  /** Repeating a write with the same key and body returns the first response. */
  idempotencyKey?: string;
}

export function getWriteHeaders({ idempotencyKey }: WriteOptions = {}): Record<string, string> {
  return idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {};
}

function hasContentType(response: AxiosResponse, contentType: string): boolean {
  return String(response.headers['content-type']).toLowerCase().startsWith(contentType);
}

/** No API route answers HTML, so an HTML response comes from a captive portal or a proxy. */
function isHtmlResponse(response: AxiosResponse): boolean {
  return hasContentType(response, 'text/html');
}

function createResponseError(response: AxiosResponse): ApiError {
  const { config, status } = response;
  const summary = `${config.method?.toUpperCase()} ${config.url} answered ${status}`;
  if (isHtmlResponse(response)) {
    return new ApiError(`${summary} with content type text/html`, null);
  }
  const isProblem = hasContentType(response, 'application/problem+json');
  return new ApiError(summary, status, isProblem ? response.data : null);
}

function convertError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  return error.response ? createResponseError(error.response) : new ApiError(error.message, null);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = createAxiosInstance({
    baseURL: options.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: options.adapter,
    // React Native defaults to true, and would keep the session cookie outside the keychain, also
    // after sign-out. A browser still sends its same-origin cookies.
    withCredentials: false,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
  });

  client.interceptors.response.use(
    (response) => {
      if (isHtmlResponse(response)) {
        throw createResponseError(response);
      }
      return response;
    },
    (cause: unknown) => {
      const error = convertError(cause);
      if (error instanceof ApiError && error.status === 401) {
        options.onUnauthorized?.();
      }
      throw error;
    },
  );
  return client;
}
