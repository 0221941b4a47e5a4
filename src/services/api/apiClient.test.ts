import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { AxiosError, CanceledError } from 'axios';

import { FakeApi, FakeReply, replyWithError } from '../../../dev/fakes/api/fakeApi';
import { startTestSession } from '../../../dev/testing/testServices';

afterEach(() => jest.useRealTimers());

test('sends the bearer token and returns the response body', async () => {
  const { api, session } = await startTestSession();
  api.on('GET', '/echo', ({ token }) => ({ token }));

  expect(await session.client.get('/echo')).toEqual({ token: `token-${session.userId}` });
});

test('rejects with the code, message and field errors of a refusal', async () => {
  const { api, session } = await startTestSession();
  api.on('POST', '/trips', () =>
    replyWithError(409, 'capacity_exceeded', 'Too much.', { loadM3: 'Too much.' }),
  );

  await expect(session.client.post('/trips')).rejects.toMatchObject({
    status: 409,
    code: 'capacity_exceeded',
    message: 'Too much.',
    fieldErrors: { loadM3: 'Too much.' },
    isRetryable: false,
  });
});

test('does not show the error page of a proxy', async () => {
  const { api, session } = await startTestSession();
  api.on('GET', '/home', () => new FakeReply(502, '<html>Bad Gateway</html>'));

  await expect(session.client.get('/home')).rejects.toMatchObject({
    message: 'The server is unavailable. Try again in a moment.',
    isRetryable: true,
  });
});

test('one timeout does not make the app offline while the API is healthy', async () => {
  const { api, session } = await startTestSession();
  api.on('GET', '/reports', () => Promise.reject(new AxiosError('', AxiosError.ECONNABORTED)));

  await expect(session.client.get('/reports')).rejects.toMatchObject({ code: 'timeout' });

  await waitFor(() => expect(api.getRequests('GET', '/health')).toHaveLength(1));
  expect(onlineManager.isOnline()).toBe(true);
});

test('an unreachable API makes the app offline although the device has a network', async () => {
  const { api, session } = await startTestSession();
  api.isReachable = false;

  await expect(session.client.get('/home')).rejects.toMatchObject({ code: 'network_error' });

  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
});

test('corrects the clock by the offset of the server', async () => {
  const api = new FakeApi();
  api.clockOffsetMs = 3_600_000;

  const { services } = await startTestSession({ api });

  expect(services.clock.toServerTime(0).getTime() / 60_000).toBeCloseTo(60, 0);
});

test('never sends the token to the host of an absolute photo URL', async () => {
  const { session, dependencies } = await startTestSession();

  const { uri } = session.client.getRemotePhoto('https://other.test/photo.jpg');

  expect(uri.startsWith(dependencies.apiUrl)).toBe(true);
});

test('an upload times out only after 30 seconds without progress', async () => {
  jest.useFakeTimers();
  const api = new FakeApi();
  let reportProgress;
  const httpAdapter = (config) => {
    if (config.url !== '/photos') return api.httpAdapter(config);
    reportProgress = config.onUploadProgress;
    return new Promise((_resolve, reject) =>
      config.signal.addEventListener('abort', () => reject(new CanceledError())),
    );
  };
  const { session } = await startTestSession({ api, dependencies: { httpAdapter } });
  const onError = jest.fn();
  session.client.uploadPhoto('/photos', { photoUri: 'file:///photo.jpg' }).catch(onError);

  await jest.advanceTimersByTimeAsync(29_000);
  reportProgress({ progress: 0.5 });
  await jest.advanceTimersByTimeAsync(29_000);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1_000);
  expect(onError.mock.calls).toMatchObject([[{ code: 'timeout', isRetryable: true }]]);
});
