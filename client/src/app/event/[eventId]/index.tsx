import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EventOverviewScreen } from '@/components/events/EventOverviewScreen';

export default function EventOverviewRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EventOverviewScreen eventId={eventId} />;
}
