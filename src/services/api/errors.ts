import { AxiosError, isAxiosError } from 'axios';

import type { ApiError } from './generated';

const TIMEOUT_ERROR: ApiError = {
  code: 'timeout',
  message: 'This is taking longer than it should. Please try again.',
  details: {},
};
const OFFLINE_ERROR: ApiError = {
  code: 'offline',
  message: "We're offline right now. Please try again in a moment.",
  details: {},
};
const UNEXPECTED_ERROR: ApiError = {
  code: 'unexpected',
  message: 'Something went wrong. Please try again.',
  details: {},
};

/** The statuses with which a reverse proxy reports that the API behind it is down. */
const PROXY_FAILURE_STATUSES = [502, 503, 504];

/** Returns the server's refusal, or an error of the same shape with code `timeout`, `offline` or `unexpected`. */
export function getApiError(error: unknown): ApiError {
  if (!isAxiosError<ApiError | undefined>(error)) return UNEXPECTED_ERROR;
  if (error.response?.data?.code) return error.response.data;
  if (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT) return TIMEOUT_ERROR;
  if (error.code === AxiosError.ERR_CANCELED) return UNEXPECTED_ERROR;
  if (!error.response || PROXY_FAILURE_STATUSES.includes(error.response.status)) return OFFLINE_ERROR;
  return UNEXPECTED_ERROR;
}

/** Returns one message for a place that has no form fields to show field errors under. */
export function getErrorMessage(error: unknown): string {
  const { message, details } = getApiError(error);
  return Object.values(details.fields ?? {})[0] ?? message;
}

/** Tells whether the server refused the request. After any other failure its outcome is unknown. */
export function isRefusal(error: unknown): boolean {
  return isAxiosError(error) && error.response !== undefined && error.response.status < 500;
}
