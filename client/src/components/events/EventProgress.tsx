import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import type { EventListing } from '@/lib/events/eventListing';

const BAR_HEIGHT = 6;

export function EventProgress({ event }: { event: EventListing }): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Text variant="title">{event.headcount} coming</Text>
        <AvatarStack names={event.attendeeNames} totalCount={event.yesCount} />
      </View>
      <ProgressBar label="Sent" count={event.sentCount} total={event.guestCount} color={colors.waiting} />
      <ProgressBar label="Replied" count={event.repliedCount} total={event.guestCount} color={colors.yes} />
    </Card>
  );
}

interface ProgressBarProps {
  label: string;
  count: number;
  total: number;
  color: string;
}

function ProgressBar({ label, count, total, color }: ProgressBarProps): ReactElement {
  const countText = `${count} of ${total}`;
  return (
    <View role="progressbar" accessible aria-label={`${label}: ${countText}`} style={styles.progress}>
      <View style={styles.line}>
        <Text variant="smallMedium">{label}</Text>
        <Text variant="small" color="textSecondary">
          {countText}
        </Text>
      </View>
      <View style={styles.track}>
        <View
          style={[styles.fill, { width: `${(100 * count) / Math.max(total, count, 1)}%`, backgroundColor: color }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  progress: { gap: spacing.sm },
  track: { height: BAR_HEIGHT, borderRadius: radii.round, backgroundColor: colors.control },
  fill: { height: BAR_HEIGHT, borderRadius: radii.round },
});
