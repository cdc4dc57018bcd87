import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DesignPickerScreen } from '@/components/occasions/DesignPickerScreen';
import { findOccasion } from '@/lib/catalog';

// The deck takes horizontal swipes, which iOS 26 would otherwise also read as Back anywhere on the screen.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function DesignPickerRoute(): ReactElement {
  const { occasionId, eventId } = useLocalSearchParams<{ occasionId: string; eventId?: string }>();
  const occasion = findOccasion(occasionId);
  if (!occasion) return <Redirect href={{ pathname: '/occasions', params: eventId ? { eventId } : {} }} />;
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <DesignPickerScreen key={occasion.id} occasion={occasion} eventId={eventId} />
    </>
  );
}
