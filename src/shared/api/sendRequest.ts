import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { useSessionStore } from '../auth';
import { recordServerTime } from '../clock';
import { getLanguage } from '../i18n';
import { ApiError, createApiError, hasErrorCode } from './apiError';
import { useConnectivityStore } from './connectivityStore';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // Fastify parses repeated keys as an array, and does not parse bracket suffixes.
  paramsSerializer: { indexes: null },
});

interface SessionHandlers {
  onTokenRejected: () => void;
  /** Opens sign-in, and resolves with true when the same account has signed in again. */
  renewSession: () => Promise<boolean>;
}

interface RequestOptions extends AxiosRequestConfig {
  /**
   * Whether a 401 opens sign-in. Defaults to true, except for a GET. Background writes must
   * pass false, or sign-in could cover a ticket under inspection.
   */
  opensSignIn?: boolean;
}

let sessionHandlers: SessionHandlers | undefined;

export function configureApi({ apiUrl, ...handlers }: SessionHandlers & { apiUrl: string }): void {
  httpClient.defaults.baseURL = apiUrl;
  sessionHandlers = handlers;
}

function measureServerTime(response: AxiosResponse | undefined, sentAtMs: number): void {
  const serverTimeMs = Date.parse(String(response?.headers['x-server-time']));
  if (Number.isNaN(serverTimeMs)) return;
  recordServerTime({ serverTimeMs, sentAtMs, receivedAtMs: Date.now() });
}

/**
 * Only a request that was sent in the opposite state changes it. Otherwise one failing route among
 * working ones would toggle the state, and each toggle would refetch them all.
 */
function recordReachability(isApiReachable: boolean, wasApiReachable: boolean): void {
  if (isApiReachable !== wasApiReachable) useConnectivityStore.setState({ isApiReachable });
}

async function ensureSession(expectedAccountId: string | null): Promise<void> {
  const { accountId, token } = useSessionStore.getState();
  if (accountId === expectedAccountId && (token || (await sessionHandlers?.renewSession()))) return;
  throw new ApiError(useSessionStore.getState().token ? 'account_changed' : 'unauthenticated', 401);
}

async function sendAttempt<Data>(
  config: AxiosRequestConfig,
  options: AxiosRequestConfig,
): Promise<Data> {
  const { token } = useSessionStore.getState();
  const headers = {
    'Accept-Language': getLanguage(),
    ...(token ? { Authorization: `Bearer ${token}` } : {}),
    ...config.headers,
    ...options.headers,
  };
  const sentAtMs = Date.now();
  const wasApiReachable = useConnectivityStore.getState().isApiReachable;
  try {
    const response = await httpClient.request<Data>({ ...config, ...options, headers });
    measureServerTime(response, sentAtMs);
    recordReachability(true, wasApiReachable);
    return response.data;
  } catch (error) {
    if (!isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
    const apiError = createApiError(error);
    measureServerTime(error.response, sentAtMs);
    if (apiError.code !== 'timeout') {
      recordReachability(apiError.code !== 'network_error', wasApiReachable);
    }
    // A late 401 for a previous token must not expire the session that replaced it.
    const isCurrentToken = token !== null && token === useSessionStore.getState().token;
    if (apiError.status === 401 && isCurrentToken) sessionHandlers?.onTokenRejected();
    throw apiError;
  }
}

/**
 * The orval mutator: every generated function sends its request through it. The server does not
 * process a request that it answers with 401, so the request is repeated once after sign-in.
 */
export async function sendRequest<Data>(
  config: AxiosRequestConfig,
  { opensSignIn = config.method !== 'GET', ...options }: RequestOptions = {},
): Promise<Data> {
  const { accountId } = useSessionStore.getState();
  try {
    return await sendAttempt<Data>(config, options);
  } catch (error) {
    if (!opensSignIn || !hasErrorCode(error, 'unauthenticated')) throw error;
    await ensureSession(accountId);
    return sendAttempt<Data>(config, options);
  }
}

/** Read by orval as the error type of the generated hooks. */
export type ErrorType<_Body> = ApiError;
