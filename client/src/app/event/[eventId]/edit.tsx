import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditorScreen } from '@/components/editor/EditorScreen';

export default function EditorRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EditorScreen key={eventId} eventId={eventId} />;
}
