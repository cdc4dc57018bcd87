import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OccasionPickerScreen } from '@/components/occasions/OccasionPickerScreen';

export default function OccasionPickerRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  return <OccasionPickerScreen eventId={eventId} />;
}
