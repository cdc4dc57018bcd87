import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { draftStepStore, type DraftStep } from '@/store/draftSteps';

const STEP_PATH = /^\/event\/([^/]+)\/(edit|guests|send)$/;

/** Records the step on screen, so that a draft's card can lead back to it. */
export function useDraftStepTracking(): void {
  const pathname = usePathname();
  useEffect(() => {
    const [, eventId, step] = STEP_PATH.exec(pathname) ?? [];
    if (!eventId || step === (draftStepStore.getRecord(eventId) ?? 'edit')) return;
    draftStepStore.setRecord(eventId, step as DraftStep);
  }, [pathname]);
}
