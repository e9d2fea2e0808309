import type { ApiErrorCode } from '@/shared/api';

/** Why a request ended without a result. */
export type FailureCode = ApiErrorCode | 'charged_without_result' | 'device_failed' | 'interrupted' | 'partial_result';

export const OFFLINE_MESSAGE = "You're offline – AI needs a connection";
export const CANCELLED_MESSAGE = 'Cancelled, not charged';

const TIMEOUT_MESSAGE = 'Took too long, not charged';
const GENERAL_MESSAGE = 'Something went wrong, not charged';

export const FAILURE_MESSAGES: Record<FailureCode, string> = {
  aborted: CANCELLED_MESSAGE,
  charged_without_result: "Your picture was drawn but didn't arrive, and we couldn't return the credit",
  device_failed: 'This device is out of space or memory, not charged',
  duplicate_request: GENERAL_MESSAGE,
  insufficient_credits: 'Not enough credits, not charged',
  interrupted: 'The app closed before your picture arrived, not charged',
  invalid_receipt: GENERAL_MESSAGE,
  invalid_request: GENERAL_MESSAGE,
  model_failed: GENERAL_MESSAGE,
  model_refused: "This request couldn't be drawn, not charged",
  model_timeout: TIMEOUT_MESSAGE,
  network: 'The connection was lost, not charged',
  partial_result: GENERAL_MESSAGE,
  payload_too_large: 'This picture is too big to send, not charged',
  rate_limited: 'Too many tries for now, not charged',
  timeout: TIMEOUT_MESSAGE,
  unavailable: 'AI is busy right now, not charged',
};

export function createConsentNotice(providerName: string | null): string {
  const recipient = providerName ?? 'the company that runs the AI';
  return `Your words, and the whole drawing when you change a part, go through our server to ${recipient}. We keep none of it.`;
}
