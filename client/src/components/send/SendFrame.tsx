import type { ComponentProps, ReactElement } from 'react';

import { EventFlowHeader } from '@/components/invitation/EventFlowHeader';
import { OccasionWash } from '@/components/invitation/OccasionWash';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useEventSelector } from '@/hooks/events/useEvent';
import { getOccasion } from '@/lib/catalog';
import type { QueueKey } from '@/store/sendQueues';

import { TEXT_BY_KIND } from './sendText';

interface SendFrameProps extends Omit<ComponentProps<typeof Screen>, 'header' | 'background'> {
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

  return (
    <Screen
      header={header}
      background={occasion && <OccasionWash occasion={occasion} variant="header" />}
      {...screenProps}
    />
  );
}
