import { useState, type ReactElement } from 'react';

import { DesignThumbnail } from '@/components/invitation/DesignThumbnail';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { sizes } from '@/constants/spacing';
import { useReuse } from '@/hooks/events/useReuse';
import { openEventScreen } from '@/hooks/navigation';
import { getDesign } from '@/lib/catalog';
import type { EventListing } from '@/lib/events/eventListing';
import { describeCarriedOverDetails, getEventTitle } from '@/lib/events/eventText';

import { AudienceOptions } from './AudienceOptions';
import { GuestChoiceSheet } from './GuestChoiceSheet';
import { ReuseDates } from './ReuseDates';

interface ReuseSheetProps {
  event: EventListing;
  isOpen: boolean;
  onClose: () => void;
}

export function ReuseSheet({ event, isOpen, onClose }: ReuseSheetProps): ReactElement {
  const reuse = useReuse(event, onClose);
  const [isChoosing, setIsChoosing] = useState(false);
  const isPast = event.status === 'past';

  const footer = (
    <>
      {reuse.errorMessage !== null && <Notice tone="no" message={reuse.errorMessage} />}
      <Button
        label="Create draft"
        onPress={reuse.createDraft}
        isLoading={reuse.isCreating}
        disabled={reuse.guestLoadState !== 'ready'}
      />
    </>
  );
  return (
    <>
      <Sheet
        isOpen={isOpen && !isChoosing}
        onClose={onClose}
        onClosed={() => reuse.createdDraftId !== null && openEventScreen(reuse.createdDraftId, 'edit')}
        title={`${isPast ? 'Reuse' : 'Duplicate'} ${getEventTitle(event)}`}
        subtitle={describeCarriedOverDetails(event)}
        leading={<DesignThumbnail design={getDesign(event.designId, event.occasionId)} size={sizes.row} />}
        footer={footer}
      >
        <AudienceOptions reuse={reuse} isPast={isPast} onChoose={() => setIsChoosing(true)} />
        <ReuseDates original={event} schedule={reuse.schedule} onChange={reuse.setSchedule} />
      </Sheet>
      <GuestChoiceSheet reuse={reuse} isOpen={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}
