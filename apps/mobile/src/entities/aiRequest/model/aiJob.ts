import { FAILURE_MESSAGES } from '../config/messages';
import { type AiRequest, isRequestRunning } from './aiRequest';

/** One paid picture. */
export type AiResult<Request extends AiRequest = AiRequest> = { request: Request; path: string };

/** The open requests of one drawing: the first request and each Try again, until Keep or Discard. */
export type AiJob<Request extends AiRequest = AiRequest> = {
  /** `failed` means that no request is running and none has a result. */
  phase: 'running' | 'comparing' | 'failed';
  latestRequest: Request;
  /** Oldest first. */
  results: AiResult<Request>[];
  /** Why `latestRequest` failed; null when it did not, or when the user cancelled it. */
  errorMessage: string | null;
};

/** `requests` are the open requests of one drawing, oldest first. Returns null when there are none. */
export function createJob<Request extends AiRequest>(requests: Request[]): AiJob<Request> | null {
  const latestRequest = requests.at(-1);
  if (latestRequest === undefined) return null;
  const results = requests.flatMap(request => request.resultPaths.map(path => ({ request, path })));
  const idlePhase = results.length > 0 ? 'comparing' : 'failed';
  const { error } = latestRequest;
  return {
    phase: isRequestRunning(latestRequest) ? 'running' : idlePhase,
    latestRequest,
    results,
    errorMessage: error === null || error === 'aborted' ? null : FAILURE_MESSAGES[error],
  };
}
