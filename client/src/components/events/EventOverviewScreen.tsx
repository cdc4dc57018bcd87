import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import MailOpen from 'lucide-react-native/icons/mail-open';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Repeat from 'lucide-react-native/icons/repeat';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GuestUpdateNotice } from '@/components/editor/GuestUpdateNotice';
import { EventScreen } from '@/components/invitation/EventScreen';
import { Button } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/spacing';
import { useEventListing } from '@/hooks/events/useEventListings';
import { useEventSheets } from '@/hooks/events/useEventSheets';
import { goBack, openEventScreen, openReplies } from '@/hooks/navigation';
import { useAsideWidth } from '@/hooks/ui/useAsideWidth';
import { getOccasion } from '@/lib/catalog';
import type { EventListing } from '@/lib/events/eventListing';
import { formatCount } from '@/lib/text';

import { AttendeeList } from './AttendeeList';
import { EventProgress } from './EventProgress';
import { EventSheets } from './EventSheets';
import { EventSummary } from './EventSummary';
import { MissingEventScreen } from './MissingEventScreen';

const CARD_WIDTH_RATIO = 0.4;
const SHORTCUTS = [
  { label: 'Edit', icon: PencilLine, screenName: 'edit' },
  { label: 'Guests', icon: Users, screenName: 'guests' },
  { label: 'Send', icon: Send, screenName: 'send' },
] as const;

export function EventOverviewScreen({ eventId }: { eventId: string }): ReactElement {
  const event = useEventListing(eventId);
  const sheets = useEventSheets();
  const { width } = useWindowDimensions();
  const hasAside = useAsideWidth() > 0;
  if (!event) return <MissingEventScreen />;

  const occasion = getOccasion(event.occasionId);
  const isPast = event.status === 'past';
  const cardWidth = Math.min(width, sizes.formMaxWidth) * CARD_WIDTH_RATIO;
  const menuButton = (
    <IconButton icon={Ellipsis} label="More" variant="wash" onPress={() => sheets.openSheet('menu', event)} />
  );

  return (
    <EventScreen
      eventId={eventId}
      header={<Header title={occasion.name} buttonVariant="wash" trailing={menuButton} />}
      footer={
        isPast ? (
          <PastActions event={event} onReuse={() => sheets.openSheet('reuse', event)} />
        ) : (
          <NextStepButton event={event} />
        )
      }
    >
      <EventSummary event={event} cardWidth={hasAside ? undefined : cardWidth} />
      <GuestUpdateNotice eventId={eventId} />
      {event.hasHeldEdits && (
        <Notice
          tone="maybe"
          message="You have changes that guests can’t see yet."
          action={{ label: 'Review', onPress: () => openEventScreen(eventId, 'edit') }}
        />
      )}
      {isPast ? (
        <AttendeeList event={event} />
      ) : (
        <>
          <View style={styles.actions}>
            {SHORTCUTS.map(({ screenName, ...button }) => (
              <Button
                key={screenName}
                {...button}
                variant="wash"
                size="small"
                onPress={() => openEventScreen(eventId, screenName)}
                style={styles.shortcut}
              />
            ))}
          </View>
          <EventProgress event={event} />
        </>
      )}
      {event.message.trim() !== '' && (
        <Card style={styles.message}>
          <SectionLabel label="Message" />
          <Text variant="invitationBody">{event.message.trim()}</Text>
        </Card>
      )}
      <EventSheets sheets={sheets} onDeleted={goBack} />
    </EventScreen>
  );
}

function NextStepButton({ event }: { event: EventListing }): ReactElement {
  const unsentCount = event.guestCount - event.sentCount;
  const replies = { icon: MailOpen, onPress: () => openReplies(event.id) };
  if (unsentCount <= 0) return <Button label="See replies" {...replies} />;
  const send = {
    label: `Send to ${formatCount(unsentCount, 'guest')}`,
    onPress: () => openEventScreen(event.id, 'send'),
  };
  return <ButtonPair secondary={{ label: 'Replies', ...replies }} primary={send} />;
}

function PastActions({ event, onReuse }: { event: EventListing; onReuse: () => void }): ReactElement {
  const thank = { label: 'Say thanks', icon: Heart, onPress: () => openEventScreen(event.id, 'thank-you') };
  return <ButtonPair secondary={thank} primary={{ label: 'Reuse', icon: Repeat, onPress: onReuse }} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  shortcut: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  message: { gap: spacing.sm },
});
