import type {
  BalanceMessage,
  BalanceResponse,
  CancelResponse,
  CreditsResponse,
  DescribeRequest,
  EditRequest,
  ImagesResponse,
  LayoutRequest,
  RedeemRequest,
  ReportRequest,
} from '@scribloop/api';
import axios, { type AxiosRequestConfig } from 'axios';

import type { ServerConnection, UploadPart } from '@/shared/services';

import { convertToApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 20_000;
const AI_TIMEOUT_MS = 90_000;

/** A request body without the `installId`, which the client adds. */
type Input<Body> = Omit<Body, 'installId'>;

type EditInput = Omit<Input<EditRequest>, 'image' | 'mask'> & { image: UploadPart; mask: UploadPart };

export type ApiClient = {
  getInstallId(): Promise<string>;
  fetchCredits(): Promise<CreditsResponse>;
  /** Opens the live balance socket and returns the function that closes it. */
  watchBalance(installId: string, listeners: { onBalance(balance: number): void; onClose(): void }): () => void;
  redeemPurchase(input: Input<RedeemRequest>): Promise<BalanceResponse>;
  transferCredits(sourceInstallId: string): Promise<BalanceResponse>;
  editRegion(input: EditInput, signal?: AbortSignal): Promise<ImagesResponse>;
  describePicture(input: Input<DescribeRequest>, signal?: AbortSignal): Promise<ImagesResponse>;
  layoutPicture(input: Input<LayoutRequest>, signal?: AbortSignal): Promise<ImagesResponse>;
  cancelRequest(requestId: string): Promise<CancelResponse>;
  reportResult(input: Input<ReportRequest>): Promise<void>;
};

function createEditForm(installId: string, { image, mask, ...fields }: EditInput): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries({ installId, ...fields })) {
    if (value !== undefined && value !== null) {
      form.append(name, String(value));
    }
  }
  // The DOM typings lack React Native's file descriptor, which its FormData takes in place of a Blob.
  form.append('image', image as Blob);
  form.append('mask', mask as Blob);
  return form;
}

/** Every request rejects with an `ApiError`. None is retried here, because a repeated AI request is charged again. */
export function createApiClient(server: ServerConnection, getInstallId: () => Promise<string>): ApiClient {
  const http = axios.create({
    baseURL: server.baseUrl,
    adapter: server.httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  http.interceptors.response.use(undefined, (error: Error) => Promise.reject(convertToApiError(error)));

  async function postJson<Reply>(path: string, input: object, config?: AxiosRequestConfig): Promise<Reply> {
    const response = await http.post<Reply>(path, { installId: await getInstallId(), ...input }, config);
    return response.data;
  }

  return {
    getInstallId,
    async fetchCredits() {
      const response = await http.get<CreditsResponse>('/credits', { params: { installId: await getInstallId() } });
      return response.data;
    },
    watchBalance(installId, { onBalance, onClose }) {
      const url = http.getUri({ url: '/credits/live', params: { installId } }).replace(/^http/, 'ws');
      return server.openSocket(url, {
        onMessage: data => onBalance((JSON.parse(data) as BalanceMessage).balance),
        onClose,
      });
    },
    redeemPurchase: input => postJson('/credits/redeem', input),
    transferCredits: sourceInstallId => postJson('/credits/transfer', { sourceInstallId }),
    async editRegion(input, signal) {
      const response = await http.post<ImagesResponse>('/ai/edit', createEditForm(await getInstallId(), input), {
        // Without this header axios labels the body as URL-encoded, which Android's networking layer rejects.
        headers: { 'Content-Type': 'multipart/form-data' },
        signal,
        timeout: AI_TIMEOUT_MS,
      });
      return response.data;
    },
    describePicture: (input, signal) => postJson('/ai/describe', input, { signal, timeout: AI_TIMEOUT_MS }),
    layoutPicture: (input, signal) => postJson('/ai/layout', input, { signal, timeout: AI_TIMEOUT_MS }),
    cancelRequest: requestId => postJson('/ai/cancel', { requestId }),
    reportResult: input => postJson('/ai/report', input),
  };
}
