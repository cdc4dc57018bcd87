import Bell from 'lucide-react-native/icons/bell';
import Heart from 'lucide-react-native/icons/heart';
import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Replies } from '@/api/types';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { spacing } from '@/constants/spacing';
import { openEventScreen, openSend } from '@/hooks/navigation';
import { exportGuestList } from '@/hooks/replies/eventActions';
import type { EventListing } from '@/lib/events/eventListing';
import { formatCount } from '@/lib/text';

function listNextSteps(event: EventListing, { guests, counts }: Replies): ButtonProps[] {
  if (event.status === 'past') {
    return [{ label: 'Say thanks', icon: Heart, onPress: () => openEventScreen(event.id, 'thank-you') }];
  }
  const reminders = (['waiting', 'unopened'] as const)
    .filter((status) => counts[status] > 0)
    .map((status) => ({
      label: `Remind ${counts[status]} ${status}`,
      icon: Bell,
      onPress: () =>
        openSend(
          event.id,
          'reminder',
          guests.filter((guest) => guest.status === status).map(({ id }) => id),
        ),
    }));
  const send = {
    label: `Send to ${formatCount(counts.unsent, 'guest')}`,
    icon: Send,
    onPress: () => openSend(event.id, 'invitation'),
  };
  const share = { label: 'Share the group link', icon: Link, onPress: () => openSend(event.id, 'invitation') };
  return [...(counts.unsent > 0 ? [send] : []), ...reminders, ...(event.groupLinkEnabled ? [share] : [])];
}

export function ReplyActions({ event, replies }: { event: EventListing; replies: Replies }): ReactElement {
  return (
    <View style={styles.actions}>
      {listNextSteps(event, replies).map(({ icon, ...step }, index) => (
        <Button
          key={step.label}
          {...step}
          {...(index === 0 ? { icon } : { variant: 'outline' })}
          size="small"
          style={styles.action}
        />
      ))}
      {replies.guests.length > 0 && (
        <Button
          label="Export guest list"
          icon={Share}
          variant="ghost"
          size="small"
          onPress={() => void exportGuestList(event, replies)}
          style={styles.export}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  export: { width: '100%' },
});
