import type { ErrorCode } from '@scribloop/api';

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_receipt: 400,
  insufficient_credits: 402,
  duplicate_request: 409,
  payload_too_large: 413,
  model_refused: 422,
  rate_limited: 429,
  model_failed: 502,
  unavailable: 503,
  model_timeout: 504,
};

export class HttpError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode) {
    super(`fake server error: ${code}`);
    this.code = code;
  }
}
