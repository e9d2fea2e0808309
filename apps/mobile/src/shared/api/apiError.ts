import type { ErrorResponse, ErrorCode } from '@scribloop/api';
import { AxiosError, isAxiosError, isCancel } from 'axios';

/** A code from the server, or the reason why no reply of the server arrived. */
export type ApiErrorCode = ErrorCode | 'aborted' | 'network' | 'timeout';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function convertToApiError(error: Error): ApiError {
  const { message } = error;
  const body = isAxiosError<Partial<ErrorResponse> | null>(error) ? error.response?.data : undefined;
  if (body?.code !== undefined) {
    return new ApiError(body.code, body.message ?? message);
  }
  if (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) {
    return new ApiError('timeout', message);
  }
  // A proxy's error page counts as `network`: it does not say what the server did with the request.
  return new ApiError(isCancel(error) ? 'aborted' : 'network', message);
}
