import type { ReactElement } from 'react';

import type { Guest } from '@/api/types';
import { PeopleSelectList } from '@/components/guests/PeopleSelectList';
import { StatusBadge } from '@/components/replies/StatusBadge';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Reuse } from '@/hooks/events/useReuse';
import { formatCount } from '@/lib/text';

interface GuestChoiceSheetProps {
  reuse: Reuse;
  isOpen: boolean;
  onClose: () => void;
}

export function GuestChoiceSheet({ reuse, isOpen, onClose }: GuestChoiceSheetProps): ReactElement {
  const selectedIds = new Set(reuse.guestsByAudience[reuse.audience].map(({ id }) => id));

  function renderLastAnswer({ id }: Guest): ReactElement | null {
    const status = reuse.statusById.get(id);
    return status && status !== 'unsent' ? <StatusBadge status={status} /> : null;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Who to invite again"
      subtitle="With what each guest answered last time"
      isFullHeight
      footer={<Button label={`Invite ${formatCount(selectedIds.size, 'guest')}`} onPress={onClose} />}
    >
      <PeopleSelectList
        people={reuse.guests}
        selectedIds={selectedIds}
        onChange={reuse.chooseGuests}
        renderTrailing={renderLastAnswer}
      />
    </Sheet>
  );
}
