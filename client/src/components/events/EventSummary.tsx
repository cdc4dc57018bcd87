import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { InvitationCard } from '@/components/invitation/InvitationCard';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors, shadows } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { openEventScreen } from '@/hooks/navigation';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { useNow } from '@/hooks/ui/useNow';
import { getDesign } from '@/lib/catalog';
import { formatRelativeDay } from '@/lib/dates/dateFormat';
import type { EventListing } from '@/lib/events/eventListing';
import { getEventTitle } from '@/lib/events/eventText';

interface EventSummaryProps {
  event: EventListing;
  /** Without it the card is left out and the title is larger. */
  cardWidth?: number;
}

const DETAILS_MIN_WIDTH = 140;

/** The card, playing, beside the details that guests see. */
export function EventSummary({ event, cardWidth }: EventSummaryProps): ReactElement {
  const { formatCardLine, formatShortDate, formatTimeRange } = useDateFormat();
  const { fontScale } = useWindowDimensions();
  const now = useNow();
  const { startAt, endAt, timezone } = event;
  const title = getEventTitle(event);

  return (
    <View style={styles.summary}>
      {cardWidth !== undefined && (
        <Pressable label="Preview the invitation" onPress={() => openEventScreen(event.id, 'preview')}>
          <InvitationCard
            design={getDesign(event.designId, event.occasionId)}
            width={cardWidth}
            title={title}
            line={startAt === null ? '' : formatCardLine(startAt, timezone)}
            isPlaying
            style={styles.card}
          />
        </Pressable>
      )}
      <View style={[styles.details, { flexBasis: DETAILS_MIN_WIDTH * fontScale }]}>
        {startAt !== null && (
          <Badge tone="light" label={formatRelativeDay(startAt, timezone, now)} style={styles.badge} />
        )}
        <Text role="heading" variant={cardWidth === undefined ? 'invitationDisplay' : 'title'} numberOfLines={4}>
          {title}
        </Text>
        {startAt !== null && <DetailLine icon={CalendarDays} text={formatShortDate(startAt, timezone)} />}
        {startAt !== null && <DetailLine icon={Clock} text={formatTimeRange(startAt, endAt, timezone)} />}
        {event.place.trim() !== '' && <DetailLine icon={MapPin} text={event.place.trim()} />}
      </View>
    </View>
  );
}

function DetailLine({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.lineIcon}>
        <Icon icon={icon} size={sizes.iconSmall} color={colors.textOnWash} />
      </View>
      <Text variant="small" numberOfLines={3} style={styles.lineText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg, paddingBottom: spacing.xs },
  card: { boxShadow: shadows.high },
  details: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  badge: { alignSelf: 'flex-start' },
  line: { flexDirection: 'row', gap: spacing.sm },
  lineIcon: { paddingTop: spacing.xxs },
  lineText: { flex: 1 },
});
