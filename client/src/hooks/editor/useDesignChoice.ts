import type { Design, Occasion } from '@festoon/scenes/catalog';
import { router } from 'expo-router';
import { useRef } from 'react';

import { getDeviceServices } from '@/device/services';
import { useIsNewUser } from '@/hooks/account/useIsNewUser';
import { returnToStep } from '@/hooks/navigation';
import { getSuggestedTitle } from '@/lib/catalog';
import { getDesignChanges } from '@/lib/editor/designChange';
import { createDraft, editEvent, getEventFields } from '@/store/events';

/** Returns the handler of "Use this design": it restyles the event `eventId`, or starts a draft when there is none. */
export function useDesignChoice(occasion: Occasion, eventId: string | undefined): (design: Design) => void {
  const isNewUser = useIsNewUser();
  const hasChosen = useRef(false);

  function startDraft(design: Design): void {
    const draftId = createDraft({
      occasionId: occasion.id,
      designId: design.id,
      title: getSuggestedTitle(occasion),
      timezone: getDeviceServices().locale.timeZone,
    });
    // Back from the editor leads to Events, where the draft is listed, and not to a picker that would start another.
    const canDismiss = router.canDismiss();
    if (canDismiss) router.dismissAll();
    if (isNewUser || !canDismiss) router.replace('/events');
    router.push(`/event/${draftId}/edit`);
  }

  return (design) => {
    if (hasChosen.current) return;
    hasChosen.current = true;
    getDeviceServices().haptics.playFeedback('impact');

    const fields = eventId === undefined ? undefined : getEventFields(eventId);
    if (eventId === undefined || fields === undefined) return startDraft(design);
    if (design.id !== fields.designId) editEvent(eventId, getDesignChanges(fields, design));
    returnToStep(eventId, 'edit');
  };
}
