import { FlashList } from '@shopify/flash-list';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GuestReply, Replies } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, tones } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { useLayoutMode } from '@/hooks/ui/useLayoutMode';
import { useNow } from '@/hooks/ui/useNow';
import { useTabBarInset } from '@/hooks/ui/useTabBarInset';
import { getFirstName } from '@/lib/guests/format';
import { sortByNewestReply } from '@/lib/replies/replyText';

const RECENT_REPLY_MS = 2 * 60_000;

export function ScoreboardAttendees({ replies: { guests, counts } }: { replies: Replies }): ReactElement {
  const { width } = useLayoutMode();
  const bottomInset = useTabBarInset();
  const now = useNow();
  const attendees = useMemo(() => sortByNewestReply(guests.filter(({ status }) => status === 'yes')), [guests]);

  function renderAttendee({ item: guest, index }: { item: GuestReply; index: number }): ReactElement {
    const isRecent = index === 0 && now.getTime() - Date.parse(guest.repliedAt ?? '') < RECENT_REPLY_MS;
    return (
      <FadeIn key={isRecent ? guest.id : undefined} style={styles.cell}>
        <Card
          accessible
          aria-label={`${guest.name}, party of ${guest.partySize}`}
          style={[styles.attendee, isRecent && styles.recent]}
        >
          <Avatar name={guest.name} />
          <Text variant="title" numberOfLines={1} style={styles.name}>
            {getFirstName(guest.name)}
          </Text>
          {isRecent && <Badge label="Just now" tone="yes" />}
          <View style={styles.partySize}>
            <Icon icon={guest.partySize > 1 ? Users : User} color={colors.textSecondary} />
            <Text variant="title">{guest.partySize}</Text>
          </View>
        </Card>
      </FadeIn>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="title">
          Who’s coming
        </Text>
        <Text color="textSecondary">
          {counts.waiting} waiting · {counts.unopened} unopened
        </Text>
      </View>
      <FlashList
        data={attendees}
        numColumns={width >= sizes.formMaxWidth ? 2 : 1}
        keyExtractor={({ id }) => id}
        renderItem={renderAttendee}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.emptyText}>
            Guests appear here the moment they say yes.
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.xl, paddingBottom: bottomInset }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl + spacing.xs,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  cell: { padding: spacing.xs },
  attendee: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
  recent: { borderColor: colors.yes, backgroundColor: tones.yes.background },
  name: { flexShrink: 1 },
  partySize: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
  emptyText: { paddingVertical: spacing.xxxl },
});
