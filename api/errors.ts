import { isAxiosError } from 'axios';

import type { components } from '@/api/schema.gen';

type ErrorBody = components['schemas']['ApiError'];

/** `unreachable`: no response arrived, or it did not come from our server. */
type ApiErrorCode = ErrorBody['code'] | 'unreachable';

type ApiErrorDetails = Omit<ErrorBody, 'code' | 'message'>;

/** The only error that a request rejects with. It holds neither the token nor the request body. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly details: ApiErrorDetails;

  constructor(code: ApiErrorCode, details: ApiErrorDetails = {}) {
    super(`API request failed with code ${code}`);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
    return new ApiError('unreachable');
  }
  const body = error.response?.data;
  if (body?.code) {
    const { field, remainingAttempts, retryAfterSeconds } = body;
    return new ApiError(body.code, { field, remainingAttempts, retryAfterSeconds });
  }
  // A reverse proxy can enforce a smaller body limit than the server, and answers without our error body.
  if (error.response?.status === 413) {
    return new ApiError('payload_too_large');
  }
  return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
}
