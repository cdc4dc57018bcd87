import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { limits } from '@/constants/limits';
import { formatCount } from '@/lib/text';
import { guestChoiceStore, type GuestChoiceRequest } from '@/store/guestChoice';

import { PeopleSelectList } from './PeopleSelectList';

/** Answers `requestGuestChoice`. Mounted once, in the app shell. */
export function KeepGuestsSheet(): ReactElement | null {
  const request = guestChoiceStore.usePendingRequest((state) => state.request);
  return request && <GuestChoice {...request.input} />;
}

function GuestChoice({ guests, initialIds, lockedIds }: GuestChoiceRequest): ReactElement {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const [outcome, setOutcome] = useState<'pending' | 'confirmed' | 'cancelled'>('pending');

  return (
    <Sheet
      isOpen={outcome === 'pending'}
      onClose={() => setOutcome('cancelled')}
      onClosed={() => guestChoiceStore.settleRequest(outcome === 'confirmed' ? selectedIds : null)}
      title={`Choose ${limits.freeGuestCount} to keep`}
      subtitle={`${selectedIds.size} of ${limits.freeGuestCount} chosen. The others are left out of this event.`}
      isFullHeight
      footer={
        <Button
          label={selectedIds.size === 0 ? 'Choose your guests' : `Keep ${formatCount(selectedIds.size, 'guest')}`}
          disabled={selectedIds.size === 0}
          onPress={() => setOutcome('confirmed')}
        />
      }
    >
      <PeopleSelectList
        people={guests}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        maxCount={limits.freeGuestCount}
        getDisabledLabel={({ id }) => (lockedIds.has(id) ? 'Has a link' : undefined)}
      />
    </Sheet>
  );
}
