import createClient from 'openapi-fetch';
import type { components, paths } from '../../client/src/api/schema';
import { getDataAttribute } from './dom';

export type Schemas = components['schemas'];
type ErrorBody = Schemas['ErrorBody'];

const REQUEST_TIMEOUT_MS = 15_000;

export const api = createClient<paths>({
  fetch: (request) => fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }),
});

/** The path parameters of every call: the token in this page's address. */
export function getTokenParams(): { path: { token: string } } {
  return { path: { token: getDataAttribute(document.body, 'token') } };
}

export class ApiError extends Error {
  constructor(
    readonly status: number,
    /** Absent when the response is not the API's JSON, as with a proxy's error page. */
    readonly body: ErrorBody | undefined,
  ) {
    super(`Request failed with status=${status} code=${body?.code}`);
  }
}

export async function getResponseData<T>(
  request: Promise<{ data?: T; error?: ErrorBody | string; response: Response }>,
): Promise<T> {
  const { data, error, response } = await request;
  if (!response.ok) throw new ApiError(response.status, typeof error === 'object' ? error : undefined);
  return data as T;
}
