import type { ReactElement } from 'react';

import { useEventSelector } from '@/hooks/events/useEvent';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { getDesign } from '@/lib/catalog';
import { getEventTitle } from '@/lib/events/eventText';

import { InvitationCard, type InvitationCardProps } from './InvitationCard';

interface LiveCardProps extends Omit<InvitationCardProps, 'design' | 'title' | 'line'> {
  eventId: string;
}

/** An event's card, which follows the host's edits as they are typed. */
export function LiveCard({ eventId, ...cardProps }: LiveCardProps): ReactElement | null {
  const { formatCardLine } = useDateFormat();
  const event = useEventSelector(eventId, ({ designId, occasionId, title, startAt, timezone }) => ({
    designId,
    occasionId,
    title,
    startAt,
    timezone,
  }));
  if (!event) return null;

  return (
    <InvitationCard
      design={getDesign(event.designId, event.occasionId)}
      title={getEventTitle(event)}
      line={event.startAt === null ? '' : formatCardLine(event.startAt, event.timezone)}
      {...cardProps}
    />
  );
}
