import { requestSignIn } from '@/hooks/account/requestSignIn';
import { useSheetValue, type SheetValue } from '@/hooks/ui/useSheetValue';
import type { EventListing } from '@/lib/events/eventListing';

export type EventSheetName = 'menu' | 'reuse' | 'delete';

export interface EventSheetsState extends Record<EventSheetName, SheetValue<EventListing>> {
  openSheet: (name: EventSheetName, event: EventListing) => void;
}

export function useEventSheets(): EventSheetsState {
  const sheets = {
    menu: useSheetValue<EventListing>(),
    reuse: useSheetValue<EventListing>(),
    delete: useSheetValue<EventListing>(),
  };

  async function openSheet(name: EventSheetName, event: EventListing): Promise<void> {
    // The server makes the copy.
    if (name === 'reuse' && !(await requestSignIn('sync'))) return;
    sheets[name].open(event);
  }

  return { ...sheets, openSheet: (name, event) => void openSheet(name, event) };
}
