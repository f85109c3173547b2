import { type AxiosInstance, create as createAxiosInstance, isAxiosError } from 'axios';

import { convertToApiError } from '@/api/errors';
import type { components } from '@/api/schema.gen';

export type ApiSchemas = components['schemas'];

/** The first argument of every function in this directory. Its requests reject with `ApiError`. */
export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  baseUrl: string;
  /** Returns the bearer token, or `null` when nobody is signed in. */
  getToken: () => string | null;
  /** Called when the server refuses the token. */
  onUnauthorized?: () => void;
}

const DEFAULT_TIMEOUT_MS = 20_000;

export function buildAuthorizationHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

export function createApiClient({ baseUrl, getToken, onUnauthorized }: ApiClientOptions): ApiClient {
  const client = createAxiosInstance({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    responseType: 'json',
    // A captive portal answers 200 with HTML, which must fail instead of passing as a response body.
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });

  function wasSentWithCurrentToken(error: unknown): boolean {
    const { Authorization } = buildAuthorizationHeaders(getToken());
    return (
      Authorization !== undefined &&
      isAxiosError(error) &&
      error.config?.headers.Authorization === Authorization
    );
  }

  client.interceptors.request.use((config) => {
    config.headers.set(buildAuthorizationHeaders(getToken()));
    return config;
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    const apiError = convertToApiError(error);
    // A late answer to a request of an earlier sign-in says nothing about the current token.
    if (apiError.code === 'unauthorized' && wasSentWithCurrentToken(error)) {
      onUnauthorized?.();
    }
    throw apiError;
  });

  return client;
}
