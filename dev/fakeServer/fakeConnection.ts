import { AxiosError, type AxiosResponse, CanceledError, type InternalAxiosRequestConfig } from 'axios';

import type { ServerConnection } from '@/shared/services';

import type { FakeRequest, FakeServer } from './fakeServer';
import { HttpError, STATUS_BY_ERROR_CODE } from './httpError';

function parseRequest({ url = '', params, data }: InternalAxiosRequestConfig): FakeRequest {
  const body: object = data instanceof FormData ? Object.fromEntries(data.entries()) : JSON.parse(data ?? '{}');
  return { path: url, fields: { ...params, ...body } };
}

async function sendRequest(server: FakeServer, config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (!server.isReachable) {
    throw networkError;
  }

  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  const disconnection = new Promise<never>((_resolve, reject) => {
    config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    timeoutTimer = setTimeout(() => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT, config)), config.timeout);
  });
  const request = parseRequest(config);
  const response = { status: 200, statusText: '', headers: {}, config };
  try {
    const data = await server.handleRequest(request, disconnection);
    if (server.droppedReplyPaths.has(request.path)) {
      throw networkError;
    }
    return { ...response, data };
  } catch (error) {
    if (error instanceof HttpError) {
      const { code, message } = error;
      const errorResponse = { ...response, status: STATUS_BY_ERROR_CODE[code], data: { code, message } };
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, errorResponse);
    }
    throw error;
  } finally {
    clearTimeout(timeoutTimer);
  }
}

/** Connects the app's real API client to `server` without a socket. */
export function createFakeConnection(server: FakeServer): ServerConnection {
  return {
    baseUrl: 'https://api.scribloop.test',
    httpAdapter: config => sendRequest(server, config),
    openSocket(url, { onMessage }) {
      const watchedInstallId = new URL(url).searchParams.get('installId') ?? '';
      function sendBalance(installId: string): void {
        if (server.isReachable && installId === watchedInstallId) {
          onMessage(JSON.stringify({ balance: server.ledger.getBalance(installId) }));
        }
      }
      sendBalance(watchedInstallId);
      server.balanceListeners.add(sendBalance);
      return () => server.balanceListeners.delete(sendBalance);
    },
  };
}
