import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { queryKeys } from '@/api/queryClient';
import type { GuestReply, Schemas } from '@/api/types';
import { limits } from '@/constants/limits';
import { requestSignIn } from '@/hooks/account/requestSignIn';
import { openSend } from '@/hooks/navigation';
import { getLengthError } from '@/lib/text';
import { getDefaultRecipients, getOrderedPhotoIds } from '@/lib/thankYou';
import { useIsSignedIn } from '@/store/session';
import { editThankYouDraft, useThankYouDraft } from '@/store/thankYouDrafts';
import { showToast } from '@/store/toast';
import { fetchThankYou, saveThankYou } from '@/sync/thankYou';

type ThankYou = Schemas['ThankYou'];

export function useThankYou(eventId: string): UseQueryResult<ThankYou> {
  return useQuery({
    queryKey: queryKeys.thankYou(eventId),
    queryFn: () => fetchThankYou(eventId),
    enabled: useIsSignedIn(),
  });
}

interface ThankYouComposer {
  message: string;
  messageError: string | undefined;
  setMessage: (message: string) => void;
  recipients: GuestReply[];
  setRecipientIds: (guestIds: ReadonlySet<string>) => void;
  hasUnsavedEdits: boolean;
  isSaving: boolean;
  saveChanges: () => void;
  saveAndSend: () => void;
}

export function useThankYouComposer(eventId: string, card: ThankYou, guests: GuestReply[]): ThankYouComposer {
  const draft = useThankYouDraft(eventId);
  const [selection, setSelection] = useState<{ guestIds: ReadonlySet<string>; thankedCount: number } | null>(null);
  const [isMessageMissing, setIsMessageMissing] = useState(false);
  const message = draft.message ?? card.message;
  const photoIds = getOrderedPhotoIds(card.photos, draft);
  const lengthError = getLengthError(message, limits.messageLength);

  // Sending ends a selection, so that the button does not offer the same guests again.
  const thankedCount = guests.filter(({ thankedAt }) => thankedAt !== null).length;
  const recipients =
    selection?.thankedCount === thankedCount
      ? guests.filter(({ id }) => selection.guestIds.has(id))
      : getDefaultRecipients(guests);

  const { mutate, isPending } = useMutation({
    mutationFn: async (onSaved: () => void) => {
      if (!(await requestSignIn())) return;
      await saveThankYou(eventId, { message, photoIds });
      onSaved();
    },
    onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
  });

  function saveCard(onSaved: () => void): void {
    const isEmpty = message.trim() === '' && photoIds.length === 0;
    setIsMessageMissing(isEmpty);
    if (!isEmpty && lengthError === undefined) mutate(onSaved);
  }

  return {
    message,
    messageError: isMessageMissing ? 'Write a few words first' : lengthError,
    setMessage: (text) => {
      setIsMessageMissing(false);
      editThankYouDraft(eventId, { message: text === card.message ? null : text });
    },
    recipients,
    setRecipientIds: (guestIds) => setSelection({ guestIds, thankedCount }),
    hasUnsavedEdits: draft.message !== null || draft.photoOrder !== null,
    isSaving: isPending,
    saveChanges: () => saveCard(() => showToast('Your guests now see the new card')),
    saveAndSend: () =>
      saveCard(() =>
        openSend(
          eventId,
          'thankYou',
          recipients.map(({ id }) => id),
        ),
      ),
  };
}
