import { AxiosError } from 'axios';
import { http, HttpResponse } from 'msw';

import { API_URL, apiServer, mockApi, mockApiProblem } from '@test/mockApi';

import { useSessionStore } from '../auth';
import { getNow, useClockStore } from '../clock';
import { getErrorMessage } from './apiError';
import { useConnectivityStore } from './connectivityStore';
import { getAccount, getStop } from './generated/endpoints';
import { configureApi } from './sendRequest';

const onTokenRejected = jest.fn();

beforeAll(() => apiServer.listen());
afterAll(() => apiServer.close());
afterEach(() => jest.restoreAllMocks());

beforeEach(() => {
  onTokenRejected.mockClear();
  configureApi({ apiUrl: API_URL, onTokenRejected });
  useSessionStore.setState({ token: 'token-1' });
  useConnectivityStore.setState({ isApiReachable: true });
  useClockStore.setState({ offsetMs: 0 });
});

it('sends the bearer token and encodes path parameters', async () => {
  const { requests } = mockApi('getStop', {});

  await getStop('sncf:Train TER/87#1');

  expect(requests).toMatchObject([
    { headers: { authorization: 'Bearer token-1' }, params: { id: 'sncf:Train TER/87#1' } },
  ]);
});

it('corrects the clock from the server time header', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2020-01-01T00:00:00Z'));
  const headers = { 'X-Server-Time': '2027-03-16T07:41:00.000Z' };
  apiServer.use(http.get(`${API_URL}/me`, () => HttpResponse.json({}, { headers })));

  await getAccount();

  expect(getNow().toISOString()).toBe('2027-03-16T07:41:00.000Z');
});

it('reports the 15 s timeout without marking the API unreachable', async () => {
  const adapter = jest.fn().mockRejectedValue(new AxiosError('timeout', AxiosError.ETIMEDOUT));

  await expect(getAccount({ adapter })).rejects.toMatchObject({ code: 'timeout' });

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
  expect(useConnectivityStore.getState().isApiReachable).toBe(true);
});

it("treats a proxy's 502 page as an unreachable API", async () => {
  apiServer.use(http.get(`${API_URL}/me`, () => HttpResponse.html('Bad Gateway', { status: 502 })));

  await expect(getAccount()).rejects.toMatchObject({ code: 'network_error' });

  expect(useConnectivityStore.getState().isApiReachable).toBe(false);
});

it('ignores a 401 for a token that was replaced during the request', async () => {
  mockApiProblem('getAccount', 401, 'unauthenticated');

  const request = getAccount();
  useSessionStore.setState({ token: 'token-2' });

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(onTokenRejected).not.toHaveBeenCalled();
});

it('has a general message for an unknown problem code', async () => {
  mockApiProblem('getAccount', 409, 'added_in_a_later_version');

  expect(await getAccount().catch(getErrorMessage)).toBe('Something went wrong. Please try again.');
});
