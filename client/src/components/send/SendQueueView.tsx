import { type ReactElement, useState } from 'react';

import type { EventFields } from '@/api/types';
import { Confetti } from '@/components/ui/Confetti';
import { TextLink } from '@/components/ui/TextLink';
import { deleteCancelledEvent } from '@/hooks/send/deleteCancelledEvent';
import { useGroupLink } from '@/hooks/send/useGroupLink';
import { useSendActions } from '@/hooks/send/useSendActions';
import { useSendMessage } from '@/hooks/send/useSendMessage';
import { useSendProgress } from '@/hooks/send/useSendProgress';
import { getDesign, getOccasion } from '@/lib/catalog';
import { getPreferredChannel, type Recipient } from '@/lib/send/recipients';
import type { QueueKey } from '@/store/sendQueues';
import type { PreparedSend } from '@/sync/prepareSend';

import { GroupLinkCard } from './GroupLinkCard';
import { GroupTextSheet } from './GroupTextSheet';
import { MessageBubble } from './MessageBubble';
import { MessageSheet } from './MessageSheet';
import { RecipientRow } from './RecipientRow';
import { RecipientSheet } from './RecipientSheet';
import { SendEmptyView } from './SendEmptyView';
import { SendFooter } from './SendFooter';
import { SendHeading } from './SendHeading';
import { SendLayout } from './SendLayout';
import { SendNotices } from './SendNotices';

interface SendQueueViewProps {
  queueKey: QueueKey;
  event: EventFields;
  prepared: PreparedSend;
  canSendText: boolean;
}

/** As many rows as fit on a phone with the group link's card and the finished heading's second line. */
function getCollapsedRowCount(hasGroupLink: boolean, isFinished: boolean): number {
  if (!hasGroupLink) return 4;
  return isFinished ? 2 : 3;
}

export function SendQueueView({ queueKey, event, prepared, canSendText }: SendQueueViewProps): ReactElement {
  const { eventId, kind } = queueKey;
  const { groupTextUrl } = prepared;
  const progress = useSendProgress(queueKey, prepared.recipientsById);
  const message = useSendMessage(queueKey, event);
  const actions = useSendActions({
    queueKey,
    eventTitle: event.title,
    messageText: message.text,
    groupTextUrl,
    canSendText,
  });
  const groupLink = useGroupLink(
    eventId,
    kind === 'invitation' || kind === 'update' ? prepared.groupUrl : null,
    message.text,
  );
  const [openSheetName, setOpenSheetName] = useState<'message' | 'groupText' | 'recipient' | null>(null);
  const [selectedRecipient, setSelectedRecipient] = useState<Recipient | null>(null);

  const { queue, recipients, pendingRecipients, currentIndex } = progress;
  const isIdle = queue.step.type === 'idle';
  const isCancellation = kind === 'cancellation';
  const currentRecipient = recipients[currentIndex];
  const textableRecipients = pendingRecipients.filter(({ phone }) => phone !== null);
  // A thank-you card opens only from a guest's own link.
  const canGroupText = isIdle && kind !== 'thankYou' && actions.availability.sms && textableRecipients.length > 1;

  const closeSheet = (): void => setOpenSheetName(null);
  const openMessageSheet = (): void => setOpenSheetName('message');

  function openRecipientSheet(recipient: Recipient): void {
    setSelectedRecipient(recipient);
    setOpenSheetName('recipient');
  }

  if (recipients.length === 0 && !groupLink) return <SendEmptyView queueKey={queueKey} />;

  const summary = (
    <>
      <SendHeading
        kind={kind}
        progress={progress}
        onGroupText={canGroupText ? () => setOpenSheetName('groupText') : undefined}
      />
      <SendNotices
        eventId={eventId}
        isMessageOutdated={message.isOutdated}
        isTextingBlocked={!actions.availability.sms && textableRecipients.length > 0}
        onEditMessage={openMessageSheet}
      />
      <MessageBubble
        design={getDesign(event.designId, event.occasionId)}
        guestName={currentRecipient?.name ?? null}
        text={message.text}
        url={currentRecipient?.url ?? groupLink?.url ?? null}
        onEdit={openMessageSheet}
      />
    </>
  );

  const footer = (
    <>
      {isCancellation && !progress.isFinished && isIdle && (
        <TextLink label="Delete without telling the rest" isMuted onPress={() => void deleteCancelledEvent(eventId)} />
      )}
      <SendFooter queueKey={queueKey} progress={progress} actions={actions} groupLink={groupLink} />
    </>
  );

  return (
    <>
      <SendLayout
        queueKey={queueKey}
        summary={summary}
        groupLinkCard={groupLink && <GroupLinkCard groupLink={groupLink} />}
        footer={footer}
        recipients={recipients}
        currentIndex={currentIndex}
        collapsedRowCount={getCollapsedRowCount(groupLink !== null, progress.isFinished)}
        renderRecipient={({ item }) => (
          <RecipientRow
            recipient={item}
            state={progress.getRecipientState(item)}
            channel={getPreferredChannel(item, actions.availability)}
            // Another attempt would replace the one that awaits confirmation.
            onPress={isIdle ? () => openRecipientSheet(item) : undefined}
          />
        )}
      />
      {actions.hasCompletedQueue && !isCancellation && <Confetti palette={getOccasion(event.occasionId).palette} />}

      <MessageSheet
        isOpen={openSheetName === 'message'}
        message={message}
        hasLink={!isCancellation}
        onClose={closeSheet}
      />
      <GroupTextSheet
        isOpen={openSheetName === 'groupText'}
        candidates={textableRecipients}
        hasLink={!isCancellation}
        onClose={closeSheet}
        onSend={(group) => void actions.sendGroupText(group)}
      />
      {selectedRecipient && (
        <RecipientSheet
          isOpen={openSheetName === 'recipient'}
          kind={kind}
          queue={queue}
          recipient={selectedRecipient}
          actions={actions}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
