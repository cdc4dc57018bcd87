import type { components } from '../../src/api/schema';

export type Schemas = components['schemas'];

export interface FakeAccount {
  user: Schemas['User'];
  password: string;
  token: string;
  events: Map<string, FakeEvent>;
  lists: Map<string, Schemas['GuestList']>;
  deletedIds: Set<string>;
}

export interface FakeEvent extends Pick<
  Schemas['EventSummary'],
  'id' | 'revision' | 'guestsRevision' | 'linksIssuedAt' | 'reusedFromId' | 'updatedAt'
> {
  fields: Schemas['EventFields'];
  isSent: boolean;
  guests: Schemas['Guest'][];
  /** What has happened to each guest since being added, by guest ID. */
  progress: Record<string, Partial<Schemas['GuestReply']>>;
  thankYou: Schemas['ThankYou'];
}

export class FakeError extends Error {
  constructor(
    readonly status: number,
    readonly body: Schemas['ErrorBody'] & { current?: unknown },
  ) {
    super(body.code);
  }
}

let idCount = 0;

export function createFakeId(): string {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}

export function createFakeEvent(id: string, fields: Schemas['EventFields']): FakeEvent {
  return {
    id,
    fields,
    revision: 1,
    guestsRevision: 0,
    linksIssuedAt: null,
    reusedFromId: null,
    updatedAt: new Date().toISOString(),
    isSent: false,
    guests: [],
    progress: {},
    thankYou: { message: '', photos: [], sentAt: null },
  };
}

export function assertNotDeleted(account: FakeAccount, id: string): void {
  if (account.deletedIds.has(id)) throw new FakeError(410, { code: 'gone', message: 'This was deleted.' });
}

export function getOwned<Value>(account: FakeAccount, values: Map<string, Value>, id: string): Value {
  assertNotDeleted(account, id);
  const value = values.get(id);
  if (!value) throw new FakeError(404, { code: 'not_found', message: 'This does not exist.' });
  return value;
}

export function assertRevision(baseRevision: number, current: { revision: number }): void {
  if (baseRevision === current.revision) return;
  throw new FakeError(409, { code: 'revision_conflict', message: 'This changed on another device.', current });
}
