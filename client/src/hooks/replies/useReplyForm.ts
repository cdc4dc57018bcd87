import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import { callApi } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import { queryClient, queryKeys } from '@/api/queryClient';
import type { GuestReply, Schemas } from '@/api/types';
import { limits } from '@/constants/limits';
import { hasReplied } from '@/lib/replies/replyText';
import { getLengthError } from '@/lib/text';

export interface ReplyValues {
  status: Schemas['ReplyStatus'];
  partySize: number;
  /** May be longer than the party: lowering the size and raising it again keeps a typed name. */
  companionNames: string[];
  quantityByDishId: Record<string, number>;
}

interface ReplyForm {
  values: ReplyValues;
  changeValues: (changes: Partial<ReplyValues>) => void;
  isEdited: boolean;
  canSave: boolean;
  saveReply: () => void;
  isSaving: boolean;
  errorMessage: string | null;
}

/** A reply that the host records for a guest who answered in person. */
export function useReplyForm(eventId: string, guest: GuestReply, onSaved: () => void): ReplyForm {
  const [initialValues] = useState<ReplyValues>(() => ({
    status: hasReplied(guest) ? (guest.status as ReplyValues['status']) : 'yes',
    partySize: Math.max(1, guest.partySize),
    companionNames: guest.companionNames,
    quantityByDishId: Object.fromEntries(guest.claims.map(({ dishId, quantity }) => [dishId, quantity])),
  }));
  const [values, setValues] = useState(initialValues);
  const body = toRequest(values, guest.noteToHost);

  const mutation = useMutation({
    mutationFn: () =>
      callApi((api) =>
        api.PUT('/events/{eventId}/guests/{guestId}/reply', { params: { path: { eventId, guestId: guest.id } }, body }),
      ),
    onSuccess: (replies) => {
      queryClient.setQueryData(queryKeys.replies(eventId), replies);
      onSaved();
    },
  });

  return {
    values,
    changeValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    isEdited: !isEqual(values, initialValues),
    canSave: body.companionNames.every((name) => getLengthError(name, limits.nameLength) === undefined),
    saveReply: () => mutation.mutate(),
    isSaving: mutation.isPending,
    errorMessage: mutation.error && getErrorMessage(mutation.error),
  };
}

function toRequest(values: ReplyValues, noteToHost: string): Required<Schemas['RecordReplyRequest']> {
  const { status } = values;
  const partySize = status === 'no' ? 1 : values.partySize;
  const companionNames = values.companionNames
    .slice(0, partySize - 1)
    .map((name) => name.trim())
    .filter(Boolean);
  const claims = Object.entries(values.quantityByDishId)
    .map(([dishId, quantity]) => ({ dishId, quantity }))
    .filter(({ quantity }) => quantity > 0);
  return { status, partySize, companionNames, noteToHost, claims: status === 'yes' ? claims : null };
}
