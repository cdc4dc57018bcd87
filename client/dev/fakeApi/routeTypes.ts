import type { paths } from '../../src/api/schema';
import type { FakeAccount } from './state';

type Method = 'get' | 'put' | 'post' | 'delete';
type JsonOf<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : void;

export interface FakeRequest<Body = never> {
  account: FakeAccount;
  body: Body;
  /** Path and query parameters. */
  params: Record<'eventId' | 'listId' | 'guestId' | 'baseRevision', string>;
}

type Handler<Operation> = Operation extends { requestBody?: infer Request; responses: infer Responses }
  ? (request: FakeRequest<JsonOf<Request>>) => Responses extends { 200: infer Success } ? JsonOf<Success> : void
  : never;

/** Handlers by path and method, with the request and response bodies of the generated schema. */
export type FakeRoutes = { [Path in keyof paths]?: { [Name in Method]?: Handler<paths[Path][Name]> } };
