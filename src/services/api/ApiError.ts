import type { Schemas } from './types';

/** `NO_ANSWER` covers a timeout, a lost connection and a reply that is not the API's own. */
type ErrorCode = Schemas['ErrorResponse']['code'] | 'NO_ANSWER';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {}
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server refused the request. After any other error it may have been carried out. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.code !== 'NO_ANSWER' && error.code !== 'INTERNAL_ERROR';
}
