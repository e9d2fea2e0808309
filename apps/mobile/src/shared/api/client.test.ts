import { createTestDevice } from '@test/createTestDevice';
import { AxiosError } from 'axios';

import { createApiClient } from './client';

const DESCRIPTION = { prompt: 'a cat', style: 'simple', versions: 1 };

jest.useFakeTimers();

it('times out an AI request after 90 s', async () => {
  const { api, server } = createTestDevice();
  server.pauseModel();
  const onError = jest.fn();
  api.describePicture(DESCRIPTION).catch(onError);

  await jest.advanceTimersByTimeAsync(89_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

it('reports an aborted request', async () => {
  const { api } = createTestDevice();
  const controller = new AbortController();

  controller.abort();

  await expect(api.describePicture(DESCRIPTION, controller.signal)).rejects.toMatchObject({ code: 'aborted' });
});

it("reports a proxy's error page as a network failure", async () => {
  const response = { status: 502, data: '<html>Bad Gateway</html>' };
  const httpAdapter = config =>
    Promise.reject(new AxiosError('502', AxiosError.ERR_BAD_RESPONSE, config, null, response));
  const api = createApiClient({ baseUrl: 'https://api.scribloop.test', httpAdapter }, async () => 'install-id');

  await expect(api.fetchCredits()).rejects.toMatchObject({ code: 'network' });
});
