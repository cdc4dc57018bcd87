import { useEffect, useMemo } from 'react';

import type { Guest } from '@/api/types';
import { useEventMetadata } from '@/hooks/events/useEvent';
import { carriedNoteStore } from '@/store/carriedNotes';
import { editGuests } from '@/store/guests';
import { showToast } from '@/store/toast';

export interface CarriedNotes {
  /** The guests whose note is still the one written for the earlier event. */
  guests: Guest[];
  keepAll: () => void;
  clearAll: () => void;
}

function getNotesById(guests: Guest[]): Record<string, string> {
  return Object.fromEntries(guests.filter(({ note }) => note !== '').map(({ id, note }) => [id, note]));
}

export function useCarriedNotes(eventId: string, guests: Guest[]): CarriedNotes {
  const isReusedDraft = useEventMetadata(eventId, (metadata) => !!metadata?.reusedFromId && !metadata.linksIssuedAt);
  const notesById = carriedNoteStore.useRecords((records) => records[eventId]);

  useEffect(() => {
    if (isReusedDraft && !notesById && guests.length > 0) carriedNoteStore.setRecord(eventId, getNotesById(guests));
  }, [eventId, guests, isReusedDraft, notesById]);

  const carriedGuests = useMemo(
    () => (isReusedDraft ? guests.filter(({ id, note }) => notesById?.[id] === note) : []),
    [guests, isReusedDraft, notesById],
  );

  function clearAll(): void {
    const clearedNotes = getNotesById(carriedGuests);
    const restoreNotes = (): void =>
      editGuests(eventId, (all) =>
        all.map((guest) => ({ ...guest, note: guest.note || (clearedNotes[guest.id] ?? '') })),
      );
    editGuests(eventId, (all) => all.map((guest) => (guest.id in clearedNotes ? { ...guest, note: '' } : guest)));
    showToast('Notes cleared', { action: { label: 'Undo', onPress: restoreNotes } });
  }

  return { guests: carriedGuests, keepAll: () => carriedNoteStore.setRecord(eventId, {}), clearAll };
}
