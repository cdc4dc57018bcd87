import { useShallow } from 'zustand/react/shallow';

import type { EventFields, EventMetadata } from '@/api/types';
import { getContent } from '@/lib/sync/document';
import { eventStore } from '@/store/events';

/** Re-renders only when the selected value changes (shallow comparison). Undefined when the event does not exist. */
export function useEventSelector<Value>(eventId: string, select: (fields: EventFields) => Value): Value | undefined {
  return eventStore.useRecords(
    useShallow((records) => {
      const document = records[eventId];
      return document && !document.isDeleted ? select(getContent(document)) : undefined;
    }),
  );
}

/** Every editable field, held edits included. Re-renders on each edit. */
export function useEventFields(eventId: string): EventFields | undefined {
  return useEventSelector(eventId, (fields) => fields);
}

/** Selects from the server-owned values, which are null until the first upload. */
export function useEventMetadata<Value>(eventId: string, select: (metadata: EventMetadata | null) => Value): Value {
  return eventStore.useRecords(useShallow((records) => select(records[eventId]?.base.metadata ?? null)));
}
