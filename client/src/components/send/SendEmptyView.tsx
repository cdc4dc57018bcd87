import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import type { ButtonProps } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { goBack, returnToStep } from '@/hooks/navigation';
import { deleteCancelledEvent } from '@/hooks/send/deleteCancelledEvent';
import type { QueueKey } from '@/store/sendQueues';

import { SendFrame } from './SendFrame';
import { TEXT_BY_KIND } from './sendText';

function getAction({ eventId, kind }: QueueKey): ButtonProps {
  if (kind === 'invitation') return { label: 'Add guests', onPress: () => returnToStep(eventId, 'guests') };
  if (kind === 'cancellation') {
    return { label: 'Delete event', variant: 'danger', onPress: () => void deleteCancelledEvent(eventId) };
  }
  return { label: 'Go back', variant: 'outline', onPress: goBack };
}

export function SendEmptyView({ queueKey }: { queueKey: QueueKey }): ReactElement {
  const { emptyTitle, emptyMessage } = TEXT_BY_KIND[queueKey.kind];
  return (
    <SendFrame queueKey={queueKey}>
      <EmptyView icon={Users} title={emptyTitle} message={emptyMessage} action={getAction(queueKey)} />
    </SendFrame>
  );
}
