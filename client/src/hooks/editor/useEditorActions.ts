import { router } from 'expo-router';
import { useState } from 'react';

import { getErrorMessage, OfflineError } from '@/api/errors';
import { getDeviceServices } from '@/device/services';
import { getDraftError, getIssuedEventError } from '@/lib/editor/eventErrors';
import { describeLogisticsChange } from '@/lib/editor/guestUpdate';
import { confirm } from '@/store/confirm';
import { discardHeldEdits, eventStore, getEventFields, keepDraft, saveHeldEdits } from '@/store/events';
import { guestUpdateStore } from '@/store/guestUpdates';
import { showToast } from '@/store/toast';
import { syncEventFields } from '@/sync/syncRun';

import { offerGuestUpdate } from './offerGuestUpdate';

export interface EditorActions {
  /** True when the event's links are issued and it has edits that guests do not see yet. */
  hasHeldEdits: boolean;
  isSaving: boolean;
  continueToGuests: () => void;
  saveChanges: () => Promise<void>;
  discardChanges: () => Promise<void>;
}

function showError(message: string): void {
  getDeviceServices().haptics.playFeedback('error');
  showToast(message, { tone: 'error' });
}

export function useEditorActions(eventId: string): EditorActions {
  const hasHeldEdits = eventStore.useRecords((records) => Boolean(records[eventId]?.heldEdits));
  const [isSaving, setIsSaving] = useState(false);

  function continueToGuests(): void {
    const fields = getEventFields(eventId);
    const error = fields && getDraftError(fields);
    if (error) return showError(error);
    keepDraft(eventId);
    router.navigate(`/event/${eventId}/guests`);
  }

  async function saveChanges(): Promise<void> {
    const document = eventStore.getRecord(eventId);
    if (!document?.heldEdits) return;
    const validationError = getIssuedEventError(document.heldEdits);
    if (validationError) return showError(validationError);

    const hasInvitedGuests = document.base.metadata?.status !== 'draft';
    const changeDescription = hasInvitedGuests && describeLogisticsChange(document.base.content, document.heldEdits);
    saveHeldEdits(eventId);
    setIsSaving(true);
    try {
      await syncEventFields(eventId);
    } catch (error) {
      if (changeDescription) guestUpdateStore.setRecord(eventId, changeDescription);
      if (error instanceof OfflineError) showToast('Guests will see your changes once you’re back online.');
      else showError(getErrorMessage(error));
      return;
    } finally {
      setIsSaving(false);
    }

    // The upload found the event deleted on another device, and a sync notice reports that.
    if (!getEventFields(eventId)) return;
    getDeviceServices().haptics.playFeedback('success');
    if (changeDescription) await offerGuestUpdate(eventId, changeDescription);
    else showToast('Guests now see your changes', { tone: 'success' });
  }

  async function discardChanges(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: 'The invitation goes back to what your guests see now.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) discardHeldEdits(eventId);
  }

  return { hasHeldEdits, isSaving, continueToGuests, saveChanges, discardChanges };
}
