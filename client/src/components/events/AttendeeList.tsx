import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { sizes, spacing } from '@/constants/spacing';
import { openReplies } from '@/hooks/navigation';
import { useReplies } from '@/hooks/replies/useReplies';
import type { EventListing } from '@/lib/events/eventListing';
import { formatCount, joinWords } from '@/lib/text';

const MAX_ROW_COUNT = 8;

/** The first guests who said yes to a past event; the Replies tab has the rest. */
export function AttendeeList({ event }: { event: EventListing }): ReactElement {
  const { data: replies, error, isLoading, refetch } = useReplies(event.id);
  const attendees = replies?.guests.filter(({ status }) => status === 'yes').slice(0, MAX_ROW_COUNT) ?? [];

  return (
    <View style={styles.section}>
      <SectionLabel label="Who came" detail={formatCount(event.headcount, 'person', 'people')} isOnWash />
      {!replies && error && (
        <Notice message={getErrorMessage(error)} action={{ label: 'Retry', onPress: () => void refetch() }} />
      )}
      <Card hasRows>
        {isLoading && <SkeletonRows label="Loading who came" count={Math.min(event.yesCount, MAX_ROW_COUNT)} />}
        {attendees.map(({ id, name, partySize, companionNames }) => (
          <Row
            key={id}
            title={name}
            subtitle={companionNames.length > 0 ? `With ${joinWords(companionNames)}` : undefined}
            value={partySize > 1 ? `+${partySize - 1}` : undefined}
            leading={<Avatar name={name} size={sizes.avatarMedium} />}
          />
        ))}
        <Row
          title={event.yesCount === 0 ? 'Nobody said yes' : 'See all replies'}
          value={formatCount(event.guestCount, 'guest')}
          hasChevron
          onPress={() => openReplies(event.id)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
