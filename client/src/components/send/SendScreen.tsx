import type { ReactNode } from 'react';

import { useSendPreparation } from '@/hooks/send/useSendPreparation';
import { getSavedContent } from '@/lib/sync/document';
import { eventStore } from '@/store/events';
import type { QueueKey } from '@/store/sendQueues';

import { SendFrame } from './SendFrame';
import { SendObstacleView } from './SendObstacleView';
import { SendQueueView } from './SendQueueView';
import { SendSkeleton } from './SendSkeleton';

export function SendScreen(queueKey: QueueKey): ReactNode {
  const { preparation, retry } = useSendPreparation(queueKey);
  // Messages describe what guests will see, which excludes edits that wait for "Save changes".
  const event = eventStore.useRecords((records) => {
    const document = records[queueKey.eventId];
    return document && getSavedContent(document);
  });

  if (preparation.status !== 'ready') {
    return (
      <SendFrame queueKey={queueKey}>
        {preparation.status === 'preparing' ? (
          <SendSkeleton />
        ) : (
          <SendObstacleView eventId={queueKey.eventId} obstacle={preparation} onRetry={retry} />
        )}
      </SendFrame>
    );
  }
  return (
    event && (
      <SendQueueView
        queueKey={queueKey}
        event={event}
        prepared={preparation.prepared}
        canSendText={preparation.canSendText}
      />
    )
  );
}
