import type { ReactElement } from 'react';

import { EventFlowHeader } from '@/components/invitation/EventFlowHeader';
import { OccasionScreen, type OccasionScreenProps } from '@/components/invitation/OccasionScreen';
import { Header } from '@/components/ui/Header';
import { useEventSelector } from '@/hooks/events/useEvent';
import { getOccasion } from '@/lib/catalog';
import type { QueueKey } from '@/store/sendQueues';

import { TEXT_BY_KIND } from './sendText';

interface SendFrameProps extends Omit<OccasionScreenProps, 'header' | 'occasion'> {
  queueKey: QueueKey;
}

export function SendFrame({ queueKey: { eventId, kind }, ...screenProps }: SendFrameProps): ReactElement {
  const occasion = useEventSelector(eventId, ({ occasionId }) => getOccasion(occasionId));
  const header =
    occasion && kind === 'invitation' ? (
      <EventFlowHeader eventId={eventId} step="send" />
    ) : (
      <Header title={TEXT_BY_KIND[kind].screenTitle} buttonVariant="wash" />
    );

  return <OccasionScreen header={header} occasion={occasion} {...screenProps} />;
}
