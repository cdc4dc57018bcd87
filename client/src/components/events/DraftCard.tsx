import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DesignThumbnail } from '@/components/invitation/DesignThumbnail';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { getDesign, getOccasion } from '@/lib/catalog';
import { describeMissingDetails, getEventTitle } from '@/lib/events/eventText';

import { useEventCardLabel, type EventCardProps } from './eventCard';

const THUMBNAIL_SIZE = 72;

export function DraftCard({ event, width, now, onOpen, onOpenMenu }: EventCardProps): ReactElement {
  const { formatShortDate } = useDateFormat();
  const label = useEventCardLabel(event);
  const title = getEventTitle(event);
  const missingDetails = describeMissingDetails(event, now);
  const progress = missingDetails ?? 'Ready to send';
  const date = event.startAt === null ? 'No date yet' : formatShortDate(event.startAt, event.timezone);

  return (
    <Card style={[styles.card, { width }]}>
      <Pressable
        label={`${label}. ${progress}`}
        onPress={() => onOpen(event)}
        onLongPress={() => onOpenMenu(event)}
        style={styles.body}
      >
        <DesignThumbnail design={getDesign(event.designId, event.occasionId)} size={THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {getOccasion(event.occasionId).name} · {date}
          </Text>
          <Text variant="smallMedium" color={missingDetails ? 'maybe' : 'yes'}>
            {progress}
          </Text>
        </View>
      </Pressable>
      <IconButton icon={Ellipsis} label={`More for ${title}`} variant="ghost" onPress={() => onOpenMenu(event)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md, paddingRight: spacing.xs },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
