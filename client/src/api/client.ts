import createClient, { type Client } from 'openapi-fetch';

import { getDeviceServices } from '@/device/services';
import { setOffline } from '@/store/network';
import { expireSession, useSessionStore } from '@/store/session';

import { ApiError, OfflineError } from './errors';
import type { paths } from './schema';

const DEFAULT_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

const activeRequests = new Set<AbortController>();

/** Runs one typed request with the session token. Resolves to its body; rejects with ApiError or OfflineError. */
export async function callApi<Data>(
  sendRequest: (client: Client<paths>) => Promise<ApiResult<Data>>,
  { timeoutMs = DEFAULT_TIMEOUT_MS }: { timeoutMs?: number } = {},
): Promise<Data> {
  const { token } = useSessionStore.getState();
  const { data, error, response } = await sendWithTimeout(sendRequest, token, timeoutMs);
  setOffline(GATEWAY_STATUSES.includes(response.status));
  if (response.ok) return data as Data;

  const apiError = new ApiError(response.status, error);
  // The token may have been replaced while the request was under way.
  if (apiError.code === 'unauthorized' && token === useSessionStore.getState().token) await expireSession();
  throw apiError;
}

/** Keeps answers that were meant for one account from arriving after another has signed in. */
export function abortActiveRequests(): void {
  activeRequests.forEach((controller) => controller.abort());
  activeRequests.clear();
}

async function sendWithTimeout<Data>(
  sendRequest: (client: Client<paths>) => Promise<ApiResult<Data>>,
  token: string | null,
  timeoutMs: number,
): Promise<ApiResult<Data>> {
  const { network } = getDeviceServices();
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  activeRequests.add(controller);
  try {
    return await sendRequest(
      createClient<paths>({
        baseUrl: network.apiUrl,
        fetch: (request) => network.fetch(request),
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: controller.signal,
      }),
    );
  } catch (cause) {
    // A request that abortActiveRequests removed says nothing about the network.
    if (activeRequests.has(controller)) setOffline(true);
    throw new OfflineError(cause);
  } finally {
    clearTimeout(timer);
    activeRequests.delete(controller);
  }
}
