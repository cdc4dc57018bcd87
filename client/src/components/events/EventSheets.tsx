import Copy from 'lucide-react-native/icons/copy';
import Heart from 'lucide-react-native/icons/heart';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { DesignThumbnail } from '@/components/invitation/DesignThumbnail';
import { ReuseSheet } from '@/components/reuse/ReuseSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { sizes } from '@/constants/spacing';
import type { EventSheetsState } from '@/hooks/events/useEventSheets';
import { openEventScreen, openReplies, openSend } from '@/hooks/navigation';
import { getDesign, getOccasion } from '@/lib/catalog';
import type { EventListing } from '@/lib/events/eventListing';
import { getEventTitle } from '@/lib/events/eventText';
import { showToast } from '@/store/toast';
import { deleteEvent } from '@/sync/events';

interface EventSheetsProps {
  sheets: EventSheetsState;
  onDeleted?: () => void;
}

/** An event's menu, and the reuse and deletion sheets that it leads to. */
export function EventSheets({ sheets, onDeleted }: EventSheetsProps): ReactElement {
  const { menu, reuse, delete: deletion, openSheet } = sheets;
  return (
    <>
      {menu.value && (
        <ActionSheet
          isOpen={menu.isOpen}
          onClose={menu.close}
          title={getEventTitle(menu.value)}
          subtitle={getOccasion(menu.value.occasionId).name}
          leading={<DesignThumbnail design={getDesign(menu.value.designId, menu.value.occasionId)} size={sizes.row} />}
          actions={getMenuActions(menu.value, openSheet)}
        />
      )}
      {deletion.value && (
        <ActionSheet
          isOpen={deletion.isOpen}
          onClose={deletion.close}
          title={`Delete “${getEventTitle(deletion.value)}”?`}
          subtitle={
            deletion.value.hasLinks
              ? 'Its links will stop working, and its guests, replies and photos are deleted for good.'
              : 'The draft and its guests are deleted for good. Saved lists stay as they are.'
          }
          actions={getDeletionActions(deletion.value, onDeleted)}
        />
      )}
      {/* The key gives each opening a new draft ID and no choices. */}
      {reuse.value && <ReuseSheet key={reuse.key} event={reuse.value} isOpen={reuse.isOpen} onClose={reuse.close} />}
    </>
  );
}

function getMenuActions(event: EventListing, openSheet: EventSheetsState['openSheet']): SheetAction[] {
  const edit = { label: 'Edit', icon: PencilLine, onPress: () => openEventScreen(event.id, 'edit') };
  const preview = { label: 'Preview', icon: Play, onPress: () => openEventScreen(event.id, 'preview') };
  const replies = { label: 'Replies', icon: MailOpen, onPress: () => openReplies(event.id) };
  const thank = { label: 'Say thanks', icon: Heart, onPress: () => openEventScreen(event.id, 'thank-you') };
  const update = { label: 'Message your guests', icon: MessageCircle, onPress: () => openSend(event.id, 'update') };
  const duplicate = { label: 'Duplicate', icon: Copy, onPress: () => openSheet('reuse', event) };
  const reuse = { ...duplicate, label: 'Reuse', icon: Repeat };
  const remove = { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => openSheet('delete', event) };
  return {
    draft: [edit, preview, duplicate, remove],
    sent: [replies, edit, update, duplicate, remove],
    past: [reuse, thank, replies, remove],
  }[event.status];
}

function getDeletionActions(event: EventListing, onDeleted?: () => void): SheetAction[] {
  const tellGuests = {
    label: 'Tell your guests first',
    description: 'Let them know it’s off, then delete it',
    icon: MessageCircle,
    onPress: () => openSend(event.id, 'cancellation'),
  };
  const remove = {
    label: event.status === 'draft' ? 'Delete draft' : 'Delete event',
    icon: Trash,
    isDestructive: true,
    onPress: () => {
      onDeleted?.();
      deleteEvent(event.id);
      showToast(`Deleted “${getEventTitle(event)}”`);
    },
  };
  const keep = { label: 'Keep it', icon: Undo2, onPress: () => undefined };
  return event.status === 'sent' && event.guestCount > 0 ? [tellGuests, remove, keep] : [remove, keep];
}
