import { useState } from 'react';

import { requestSignIn } from '@/hooks/account/requestSignIn';
import type { EventListing } from '@/lib/events/eventListing';

export type EventSheetName = 'menu' | 'reuse' | 'delete';

export interface EventSheetsState {
  /** Stays set after the sheet closes, so that its content remains while it slides out. */
  event: EventListing | null;
  openSheetName: EventSheetName | null;
  /** Set only by the reuse sheet, which downloads the event's guests and replies. */
  reusedEvent: EventListing | null;
  /** The reuse sheet's key: each opening starts with a new draft ID and no choices. */
  reuseCount: number;
  openSheet: (name: EventSheetName, event: EventListing) => void;
  closeSheet: () => void;
}

export function useEventSheets(): EventSheetsState {
  const [state, setState] = useState<Omit<EventSheetsState, 'openSheet' | 'closeSheet'>>({
    event: null,
    openSheetName: null,
    reusedEvent: null,
    reuseCount: 0,
  });

  async function openSheet(name: EventSheetName, event: EventListing): Promise<void> {
    // The server makes the copy.
    if (name === 'reuse' && !(await requestSignIn('sync'))) return;
    setState((current) => ({
      ...current,
      event,
      openSheetName: name,
      ...(name === 'reuse' && { reusedEvent: event, reuseCount: current.reuseCount + 1 }),
    }));
  }

  return {
    ...state,
    openSheet: (name, event) => void openSheet(name, event),
    closeSheet: () => setState((current) => ({ ...current, openSheetName: null })),
  };
}
