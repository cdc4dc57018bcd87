import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RepliesScreen } from '@/components/replies/RepliesScreen';

export default function RepliesRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  return <RepliesScreen eventId={eventId} />;
}
