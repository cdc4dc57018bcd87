import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Avatar } from '@/components/ui/Avatar';
import { getDeviceServices } from '@/device/services';
import type { SendActions } from '@/hooks/send/useSendActions';
import { formatContact } from '@/lib/guests/format';
import { getAttemptGuestIds, type SendKind, type SendQueue } from '@/lib/send/queue';
import { getComposerChannels, type Recipient } from '@/lib/send/recipients';
import { formatCount } from '@/lib/text';

import { CHANNEL_ICONS } from './channelIcons';
import { formatSendLabel } from './sendText';

interface RecipientSheetProps {
  isOpen: boolean;
  kind: SendKind;
  queue: SendQueue;
  recipient: Recipient;
  actions: SendActions;
  onClose: () => void;
}

function createStatusAction({ kind, queue, recipient, actions }: RecipientSheetProps): SheetAction {
  const outcome = queue.outcomes[recipient.id];
  if (outcome?.status !== 'sent') {
    const description = 'If you reached them another way';
    return { label: 'Mark as sent', description, icon: Check, onPress: () => actions.markSent(recipient) };
  }
  const undoAction = { label: 'Mark as not sent', icon: Undo2, onPress: () => actions.markUnsent(recipient) };
  if (kind === 'invitation') {
    return recipient.hasOpened ? { ...undoAction, description: 'They have opened it', disabled: true } : undoAction;
  }
  const guestCount = outcome.attemptId === null ? 1 : getAttemptGuestIds(queue, outcome.attemptId).length;
  if (guestCount === 1) return undoAction;
  return { ...undoAction, description: `For all ${formatCount(guestCount, 'guest')} in that group text` };
}

export function RecipientSheet(props: RecipientSheetProps): ReactElement {
  const { isOpen, recipient, actions, onClose } = props;
  const subject = recipient.url === null ? 'the message' : 'their link';

  const composerActions = getComposerChannels(recipient, actions.availability).map((channel): SheetAction => ({
    label: formatSendLabel(recipient, channel),
    description: formatContact(
      channel === 'email' ? { ...recipient, phone: null } : recipient,
      getDeviceServices().locale.region,
    ),
    icon: CHANNEL_ICONS[channel],
    onPress: () => void actions.sendTo(recipient, channel),
  }));

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={recipient.name}
      leading={<Avatar name={recipient.name} />}
      actions={[
        ...composerActions,
        { label: `Share ${subject}`, icon: CHANNEL_ICONS.link, onPress: () => void actions.sendTo(recipient, 'link') },
        { label: `Copy ${subject}`, icon: Copy, onPress: () => void actions.copyLink(recipient) },
        createStatusAction(props),
      ]}
    />
  );
}
