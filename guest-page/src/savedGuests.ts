import { cloneTemplate, getDataAttribute, getElement } from './dom';
import { readStoredValue, writeStoredValue } from './storage';

/** A guest who joined or was matched on this browser. */
export interface SavedGuest {
  name: string;
  token: string;
}

/** Keyed by the event, not by the shared link, which the host can replace. */
function getStorageKey(): string {
  return `festoon:guests:${getDataAttribute(document.body, 'eventId')}`;
}

function getSavedGuests(): SavedGuest[] {
  return readStoredValue<SavedGuest[]>(getStorageKey()) ?? [];
}

export function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').replaceAll('’', "'").toLowerCase();
}

export function findSavedGuest(name: string): SavedGuest | undefined {
  return getSavedGuests().find((guest) => normalizeName(guest.name) === normalizeName(name));
}

export function deleteSavedGuest(token: string): void {
  writeStoredValue(
    getStorageKey(),
    getSavedGuests().filter((guest) => guest.token !== token),
  );
}

export function saveGuest(guest: SavedGuest): void {
  deleteSavedGuest(guest.token);
  writeStoredValue(getStorageKey(), [...getSavedGuests(), guest]);
}

export function getGuestPath(token: string): string {
  return `/g/${token}#reply`;
}

export function showSavedGuests(container: HTMLElement): void {
  for (const { name, token } of getSavedGuests()) {
    const link = cloneTemplate<HTMLAnchorElement>('#saved-guest-template');
    link.href = getGuestPath(token);
    getElement('bdi', link).textContent = name;
    container.append(link);
  }
}
