import type { ErrorCode, ImagesResponse, Pack } from '@scribloop/api';

import { createEditedImages, createNewImages } from './fakeImages';
import { FakeLedger } from './fakeLedger';
import { HttpError } from './httpError';

export type FakeModelOutcome = 'succeed' | 'fail' | 'timeOut' | 'refuse' | 'dropImage';

/** `fields` holds the query parameters, JSON properties or multipart parts. */
export type FakeRequest = { path: string; fields: Record<string, unknown> };

const PACKS: Pack[] = [
  { id: 'credits_10', credits: 10, price: 1.99, currency: 'USD' },
  { id: 'credits_50', credits: 50, price: 7.99, currency: 'USD' },
  { id: 'credits_150', credits: 150, price: 19.99, currency: 'USD' },
];

const ERROR_CODE_BY_OUTCOME: Partial<Record<FakeModelOutcome, ErrorCode>> = {
  fail: 'model_failed',
  refuse: 'model_refused',
  timeOut: 'model_timeout',
};

/** The HTTP API in memory, for screen tests. `e2e/contract.spec.ts` verifies that it matches the real server. */
export class FakeServer {
  modelOutcome: FakeModelOutcome = 'succeed';
  modelProviderName = 'Example AI';
  /** While false, requests fail as network errors without arriving. */
  isReachable = true;
  /** Requests to these paths are processed, and then fail as network errors. */
  readonly droppedReplyPaths = new Set<string>();
  /** Requests to these paths are refused with the given code. */
  readonly forcedErrors = new Map<string, ErrorCode>();
  readonly requests: FakeRequest[] = [];
  readonly balanceListeners = new Set<(installId: string) => void>();
  readonly ledger = new FakeLedger(installId => this.balanceListeners.forEach(listener => listener(installId)));
  private modelRelease: Promise<void> = Promise.resolve();

  setBalance(installId: string, balance: number): void {
    const delta = balance - this.ledger.getBalance(installId);
    if (delta !== 0) {
      this.ledger.addEntry(installId, { delta, reason: delta > 0 ? 'purchase' : 'charge', ref: crypto.randomUUID() });
    }
  }

  /** Makes AI requests wait, with their credits reserved, until the returned function is called. */
  pauseModel(): () => void {
    let resumeModel: () => void;
    this.modelRelease = new Promise(resolve => {
      resumeModel = resolve;
    });
    return () => resumeModel();
  }

  /** Returns the response body or throws an `HttpError`. `disconnection` rejects when the client disconnects. */
  async handleRequest(request: FakeRequest, disconnection: Promise<never>): Promise<unknown> {
    this.requests.push(request);
    const { path, fields } = request;
    const forcedErrorCode = this.forcedErrors.get(path);
    if (forcedErrorCode !== undefined) {
      throw new HttpError(forcedErrorCode);
    }

    const installId = String(fields.installId);
    switch (path) {
      case '/credits':
        return {
          balance: this.ledger.getBalance(installId),
          packs: PACKS,
          history: this.ledger.getHistory(installId),
          modelProviderName: this.modelProviderName,
        };
      case '/credits/redeem': {
        const pack = PACKS.find(({ id }) => id === fields.packId);
        if (pack === undefined) {
          throw new HttpError('invalid_request');
        }
        this.ledger.redeemOrder(installId, String(fields.orderId), pack.credits);
        return { balance: this.ledger.getBalance(installId) };
      }
      case '/credits/transfer':
        this.ledger.transferCredits(installId, String(fields.sourceInstallId));
        return { balance: this.ledger.getBalance(installId) };
      case '/ai/edit':
      case '/ai/describe':
      case '/ai/layout':
        return this.generateImages(installId, fields, disconnection);
      case '/ai/cancel': {
        const charged = this.ledger.cancelRequest(installId, String(fields.requestId));
        return { balance: this.ledger.getBalance(installId), charged };
      }
      case '/ai/report':
        return '';
      default:
        throw new Error(`the fake server has no route ${path}`);
    }
  }

  private async generateImages(
    installId: string,
    fields: FakeRequest['fields'],
    disconnection: Promise<never>,
  ): Promise<ImagesResponse> {
    const requestId = String(fields.requestId ?? crypto.randomUUID());
    const versionCount = Number(fields.versions);
    this.ledger.reserveCredits(installId, requestId, versionCount);
    try {
      const images = await Promise.race([this.callModel(fields, versionCount), disconnection]);
      if (images.length < versionCount) {
        throw new HttpError('model_failed');
      }
      this.ledger.commitReservation(requestId);
      return { images, balance: this.ledger.getBalance(installId) };
    } catch (error) {
      this.ledger.cancelRequest(installId, requestId);
      throw error;
    }
  }

  private async callModel(fields: FakeRequest['fields'], versionCount: number): Promise<string[]> {
    await this.modelRelease;
    const errorCode = ERROR_CODE_BY_OUTCOME[this.modelOutcome];
    if (errorCode !== undefined) {
      throw new HttpError(errorCode);
    }
    const imageCount = this.modelOutcome === 'dropImage' ? versionCount - 1 : versionCount;
    const { image, mask, width = 1152, height = 1536 } = fields;
    return image instanceof Blob && mask instanceof Blob
      ? createEditedImages(image, mask, imageCount)
      : createNewImages(Number(width), Number(height), imageCount);
  }
}
