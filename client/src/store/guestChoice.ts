import type { StoredPerson } from './people';
import { createScreenRequestStore } from './screenRequest';

export interface GuestChoiceRequest {
  guests: StoredPerson[];
  initialIds: ReadonlySet<string>;
  /** Guests who hold a link, and so cannot be left out. */
  lockedIds: ReadonlySet<string>;
}

export const guestChoiceStore = createScreenRequestStore<GuestChoiceRequest, ReadonlySet<string> | null>();

/** Asks which guests to keep within the free limit. Resolves to their IDs, or to null when the host cancels. */
export function requestGuestChoice(request: GuestChoiceRequest): Promise<ReadonlySet<string> | null> {
  // KeepGuestsSheet opens whenever a request is pending.
  return guestChoiceStore.openRequest(request, () => undefined);
}
