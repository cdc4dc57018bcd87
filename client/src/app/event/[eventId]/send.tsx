import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SendScreen } from '@/components/send/SendScreen';
import { SEND_KINDS } from '@/lib/send/queue';

export default function SendRoute(): ReactElement {
  const params = useLocalSearchParams<{ eventId: string; kind?: string }>();
  const kind = SEND_KINDS.find((sendKind) => sendKind === params.kind) ?? 'invitation';
  return <SendScreen key={`${params.eventId}:${kind}`} eventId={params.eventId} kind={kind} />;
}
