import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import { getErrorMessage, OfflineError } from '@/api/errors';
import type { Guest, GuestStatus } from '@/api/types';
import { useGuests } from '@/hooks/guests/useGuests';
import { useReplies } from '@/hooks/replies/useReplies';
import type { Schedule } from '@/lib/dates/schedule';
import type { EventListing } from '@/lib/events/eventListing';
import { getReuseAudiences, type ReuseAudience } from '@/lib/events/reuseGuests';
import { useNetworkStore } from '@/store/network';
import { reuseEvent } from '@/sync/reuse';

export type ReuseSchedule = Pick<Schedule, 'startAt' | 'endAt'>;

export interface Reuse {
  guests: Guest[];
  guestLoadState: ReturnType<typeof useGuests>['loadState'];
  statusById: Map<string, GuestStatus>;
  guestsByAudience: Record<ReuseAudience, Guest[]>;
  audience: ReuseAudience;
  selectAudience: (audience: ReuseAudience) => void;
  chooseGuests: (guestIds: ReadonlySet<string>) => void;
  schedule: ReuseSchedule | null;
  setSchedule: (schedule: ReuseSchedule | null) => void;
  createDraft: () => void;
  isCreating: boolean;
  /** Set once the draft exists. */
  createdDraftId: string | null;
  errorMessage: string | null;
}

const OFFLINE_MESSAGE = 'You’re offline. Making a copy needs a connection.';

export function useReuse(event: EventListing, onCreated: () => void): Reuse {
  const { guests, loadState } = useGuests(event.id);
  const replies = useReplies(event.id).data;
  const isOffline = useNetworkStore((state) => state.isOffline);
  const [draftId] = useState(randomUUID);
  const [audience, selectAudience] = useState<ReuseAudience>('everyone');
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  const [schedule, setSchedule] = useState<ReuseSchedule | null>(null);

  const statusById = useMemo(() => new Map(replies?.guests.map(({ id, status }) => [id, status])), [replies]);
  const guestsByAudience = useMemo(
    () => ({ ...getReuseAudiences(guests, statusById), chosen: guests.filter(({ id }) => chosenIds.has(id)) }),
    [guests, statusById, chosenIds],
  );

  const mutation = useMutation({
    mutationFn: () =>
      reuseEvent(event.id, { id: draftId, guestIds: guestsByAudience[audience].map(({ id }) => id), ...schedule }),
    onSuccess: onCreated,
  });
  const hasServerError = mutation.error !== null && !(mutation.error instanceof OfflineError);
  const offlineMessage = isOffline ? OFFLINE_MESSAGE : null;

  return {
    guests,
    guestLoadState: loadState,
    statusById,
    guestsByAudience,
    audience,
    selectAudience,
    chooseGuests: (guestIds) => {
      setChosenIds(guestIds);
      selectAudience('chosen');
    },
    schedule,
    setSchedule,
    createDraft: () => mutation.mutate(),
    isCreating: mutation.isPending,
    createdDraftId: mutation.isSuccess ? draftId : null,
    errorMessage: hasServerError ? getErrorMessage(mutation.error) : offlineMessage,
  };
}
