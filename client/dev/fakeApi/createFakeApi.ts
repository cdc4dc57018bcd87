import { createAccountRoutes } from './accountRoutes';
import { eventRoutes } from './eventRoutes';
import { listRoutes } from './listRoutes';
import type { FakeRequest, FakeRoutes } from './routeTypes';
import { sendingRoutes } from './sendingRoutes';
import { FakeError, type FakeAccount, type Schemas } from './state';

export interface FakeApi {
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  createWebSocket(): WebSocket;
  accounts: FakeAccount[];
  /** A test may replace or add a handler, for example to throw a FakeError. */
  routes: FakeRoutes;
  /** `PUT /events/{eventId}` and the like, in order. */
  requestLog: string[];
  /** Sends a live notice to every open socket. Writes do not send one by themselves. */
  notifyChange(subject: Schemas['ChangeSubject'], id: string): void;
}

type UntypedRoutes = Record<string, Record<string, (request: Partial<FakeRequest<unknown>>) => unknown>>;

const PUBLIC_PATHS = ['/auth/signup', '/auth/login', '/auth/magic', '/auth/magic/verify'];

/** An in-memory API for screen tests. It does not validate input; e2e/tests/api-contract.spec.ts holds it to the server. */
export function createFakeApi(): FakeApi {
  const accounts: FakeAccount[] = [];
  const sockets = new Set<WebSocket>();
  const requestLog: string[] = [];
  const allRoutes = { ...createAccountRoutes(accounts), ...eventRoutes, ...sendingRoutes, ...listRoutes };
  const routes = Object.fromEntries(Object.entries(allRoutes).map(([path, handlers]) => [path, { ...handlers }]));

  async function handleRequest(request: Request): Promise<unknown> {
    const url = new URL(request.url);
    for (const [template, handlers] of Object.entries(routes as UntypedRoutes)) {
      const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url.pathname);
      const handler = handlers[request.method.toLowerCase()];
      if (!match || !handler) continue;

      requestLog.push(`${request.method} ${template}`);
      const account = accounts.find(({ token }) => request.headers.get('Authorization') === `Bearer ${token}`);
      if (!account && !PUBLIC_PATHS.includes(template)) {
        throw new FakeError(401, { code: 'unauthorized', message: 'Please sign in again.' });
      }
      const params = { ...match.groups, ...Object.fromEntries(url.searchParams) } as FakeRequest['params'];
      const isJson = request.headers.get('Content-Type') === 'application/json';
      return handler({ account, params, body: isJson ? await request.json() : undefined });
    }
    throw new FakeError(501, {
      code: 'not_implemented',
      message: `No fake route for ${request.method} ${url.pathname}`,
    });
  }

  function sendMessage(socket: WebSocket, message: Schemas['LiveMessage']): void {
    socket.onmessage?.({ data: JSON.stringify(message) } as MessageEvent);
  }

  return {
    apiUrl: 'https://api.example.com',
    accounts,
    routes,
    requestLog,
    async fetch(request) {
      try {
        const body = await handleRequest(request);
        return body === undefined ? new Response(null, { status: 204 }) : new Response(JSON.stringify(body));
      } catch (error) {
        if (error instanceof FakeError) return new Response(JSON.stringify(error.body), { status: error.status });
        throw error;
      }
    },
    createWebSocket() {
      const socket = {
        send: () => sendMessage(socket, { type: 'ready' }),
        close: () => sockets.delete(socket) && socket.onclose?.({} as CloseEvent),
      } as unknown as WebSocket;
      sockets.add(socket);
      void Promise.resolve().then(() => socket.onopen?.({} as Event));
      return socket;
    },
    notifyChange(subject, id) {
      sockets.forEach((socket) => sendMessage(socket, { type: 'changed', subject, id, revision: null }));
    },
  };
}
