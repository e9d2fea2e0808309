import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Upload } from '@/engine/region';
import { refreshCredits, setBalance } from '@/entities/credits';
import { type ApiClient, ApiError } from '@/shared/api';
import { createId } from '@/shared/lib';
import type { FileStore } from '@/shared/services';

import { type PreparedRequest, prepareNewPicture, prepareRegionEdit } from '../api/postRequest';
import { deleteRequestFiles, readRequests, writeRequest, writeResults } from '../api/requestFiles';
import type { FailureCode } from '../config/messages';
import {
  type AiRequest,
  isNewPictureRequest,
  isRequestClosed,
  isRequestRunning,
  type NewPictureInput,
  type RegionEditInput,
  type RequestLifecycle,
} from './aiRequest';
import { RetryQueue } from './RetryQueue';

/** The server's replies that prove that it holds no credit for the request. Any other failure needs a cancel call. */
const SETTLED_FAILURE_CODES: ReadonlySet<FailureCode> = new Set([
  'insufficient_credits',
  'invalid_request',
  'model_failed',
  'model_refused',
  'model_timeout',
  'payload_too_large',
  'rate_limited',
]);

type Dependencies = {
  api: ApiClient;
  fileStore: FileStore;
  hasDrawing(drawingId: string): boolean;
  /** Called when the server keeps the charge for a result that never arrived. */
  onRefundDenied(): void;
};

function createLifecycle(): RequestLifecycle {
  return {
    id: createId(),
    status: 'draft',
    maskPath: null,
    resultPaths: [],
    error: null,
    isRefundPending: false,
    createdAt: new Date().toISOString(),
  };
}

function markFailed(request: AiRequest, error: FailureCode): AiRequest {
  const isRefundPending = request.status === 'sending' && !SETTLED_FAILURE_CODES.has(error);
  return { ...request, status: 'failed', error, isRefundPending };
}

/**
 * Sends AI requests so that the user ends up with either the picture or the credit. A request is on disk before it is
 * sent, its results are on disk before they are shown, and one that ends without a result is cancelled on the server
 * until the server acknowledges it, across restarts.
 */
export class AiRequestManager {
  /** The requests that are open or await a refund, oldest first. */
  readonly store: StoreApi<{ requests: AiRequest[] }>;
  /** Resume it while the device is online. */
  readonly refundQueue = new RetryQueue(requestId => this.claimRefund(requestId));

  private readonly dependencies: Dependencies;
  private readonly abortControllers = new Map<string, AbortController>();

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    const requests = readRequests(dependencies.fileStore);
    this.store = createStore(() => ({ requests }));
    requests.forEach(request => this.recoverRequest(request));
  }

  /** Resolves when the request has ended. It never rejects: the outcome is in the store. */
  sendRegionEdit(input: RegionEditInput, createUpload: () => Promise<Upload>): Promise<void> {
    const { api, fileStore } = this.dependencies;
    const request = { ...input, ...createLifecycle() };
    return this.sendRequest(request, async signal => {
      const upload = await createUpload();
      return signal.aborted ? null : prepareRegionEdit(api, fileStore, request, upload);
    });
  }

  /** Resolves when the request has ended. It never rejects: the outcome is in the store. */
  sendNewPicture(input: NewPictureInput): Promise<void> {
    const request = { ...input, ...createLifecycle() };
    return this.sendRequest(request, async () => prepareNewPicture(this.dependencies.api, request));
  }

  /** Stops a running request. Results of earlier requests for the same drawing stay. */
  cancelRequest(requestId: string): void {
    this.abortControllers.get(requestId)?.abort();
    this.failRequest(requestId, 'aborted');
  }

  /** Ends every request of a drawing and deletes its results. */
  closeRequests(drawingId: string, keptRequestId?: string): void {
    for (const { id } of this.listOpenRequests(drawingId)) {
      this.cancelRequest(id);
    }
    for (const request of this.listOpenRequests(drawingId)) {
      this.updateEndedRequest({ ...request, status: request.id === keptRequestId ? 'kept' : 'discarded' });
    }
  }

  /** Closes the requests of a drawing if all of them failed. */
  dismissFailure(drawingId: string): void {
    if (this.listOpenRequests(drawingId).every(({ status }) => status === 'failed')) this.closeRequests(drawingId);
  }

  /** Finishes what the previous launch left incomplete. */
  private recoverRequest(storedRequest: AiRequest): void {
    const request = isRequestRunning(storedRequest) ? markFailed(storedRequest, 'interrupted') : storedRequest;
    const hasDrawing = this.dependencies.hasDrawing(request.drawingId);
    if (isNewPictureRequest(request) && hasDrawing) {
      this.updateEndedRequest({ ...request, status: 'kept' });
    } else if (!isNewPictureRequest(request) && !hasDrawing) {
      this.updateEndedRequest({ ...request, status: 'discarded' });
    } else if (request.status !== 'done') {
      this.updateEndedRequest(request);
    }
  }

  private async sendRequest(
    draft: AiRequest,
    prepareRequest: (signal: AbortSignal) => Promise<PreparedRequest | null>,
  ): Promise<void> {
    // A double tap must not charge twice.
    if (this.listOpenRequests(draft.drawingId).some(isRequestRunning)) return;

    const abortController = new AbortController();
    const { signal } = abortController;
    this.abortControllers.set(draft.id, abortController);
    this.store.setState(({ requests }) => ({ requests: [...requests, draft] }));
    try {
      this.commitRequest(draft);
      const preparedRequest = await prepareRequest(signal);
      if (preparedRequest === null || signal.aborted) return;

      const request: AiRequest = { ...draft, status: 'sending', maskPath: preparedRequest.maskPath };
      this.commitRequest(request);
      const { images, balance } = await preparedRequest.post(signal);
      if (signal.aborted) return;

      if (images.length === request.versions) {
        const resultPaths = writeResults(this.dependencies.fileStore, request.id, images);
        this.commitRequest({ ...request, status: 'done', resultPaths });
        setBalance(balance);
      } else {
        this.failRequest(request.id, 'partial_result');
      }
    } catch (error) {
      this.failRequest(draft.id, error instanceof ApiError ? error.code : 'device_failed');
    } finally {
      this.abortControllers.delete(draft.id);
    }
  }

  private failRequest(requestId: string, error: FailureCode): void {
    const request = this.findRequest(requestId);
    if (request === undefined || !isRequestRunning(request)) return;
    const failedRequest = markFailed(request, error);
    this.updateEndedRequest(failedRequest);
    if (!failedRequest.isRefundPending) this.refreshBalance();
  }

  private async claimRefund(requestId: string): Promise<void> {
    const { balance, charged } = await this.dependencies.api.cancelRequest(requestId);
    const request = this.findRequest(requestId);
    if (request === undefined || !request.isRefundPending) return;
    setBalance(balance);
    this.updateEndedRequest({
      ...request,
      isRefundPending: false,
      error: charged ? 'charged_without_result' : request.error,
    });
    if (charged) this.dependencies.onRefundDenied();
    this.refreshBalance();
  }

  private refreshBalance(): void {
    // The cached balance stays on screen when the server is unreachable.
    refreshCredits(this.dependencies.api).catch(() => undefined);
  }

  /** Throws, and changes nothing in the store, when `request` cannot be written. */
  private commitRequest(request: AiRequest): void {
    writeRequest(this.dependencies.fileStore, request);
    this.replaceRequest(request.id, [request]);
  }

  private updateEndedRequest(request: AiRequest): void {
    const { fileStore } = this.dependencies;
    const isObsolete = isRequestClosed(request) && !request.isRefundPending;
    try {
      if (isObsolete) deleteRequestFiles(fileStore, request.id);
      else writeRequest(fileStore, request);
    } catch {
      // The previous state stays on disk. The next launch repeats the cancel call, which is idempotent.
    }
    this.replaceRequest(request.id, isObsolete ? [] : [request]);
    if (request.isRefundPending) this.refundQueue.add(request.id);
  }

  private replaceRequest(requestId: string, replacement: AiRequest[]): void {
    this.store.setState(({ requests }) => ({
      requests: requests.flatMap(request => (request.id === requestId ? replacement : request)),
    }));
  }

  private findRequest(requestId: string): AiRequest | undefined {
    return this.store.getState().requests.find(({ id }) => id === requestId);
  }

  private listOpenRequests(drawingId: string): AiRequest[] {
    return this.store
      .getState()
      .requests.filter(request => request.drawingId === drawingId && !isRequestClosed(request));
  }
}
