import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ThankYouScreen } from '@/components/thankYou/ThankYouScreen';

export default function ThankYouRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <ThankYouScreen key={eventId} eventId={eventId} />;
}
