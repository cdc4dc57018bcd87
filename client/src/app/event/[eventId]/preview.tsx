import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FullScreenPreview } from '@/components/preview/FullScreenPreview';

export default function PreviewRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <FullScreenPreview key={eventId} eventId={eventId} />;
}
