import type { Occasion } from '@festoon/scenes/catalog';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { getDeviceServices } from '@/device/services';
import { useEventFields } from '@/hooks/events/useEvent';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { getTimeZoneName } from '@/lib/dates/timeZones';
import { getEventTitle } from '@/lib/events/eventText';

interface InvitationDetailsProps {
  eventId: string;
  occasion: Occasion;
  /** Repeats the title, which is small on a small card. */
  showsTitle: boolean;
}

/** What a guest reads beside the card. */
export function InvitationDetails({ eventId, occasion, showsTitle }: InvitationDetailsProps): ReactElement | null {
  const { formatLongDate, formatTimeRange } = useDateFormat();
  const event = useEventFields(eventId);
  if (!event) return null;

  const { startAt, endAt, timezone } = event;
  const [hostName, place, message] = [event.hostName.trim(), event.place.trim(), event.message.trim()];
  const zoneName = getTimeZoneName(timezone);
  const zoneSuffix = zoneName === getTimeZoneName(getDeviceServices().locale.timeZone) ? '' : ` (${zoneName})`;
  const dateTime =
    startAt === null
      ? 'Date to come'
      : `${formatLongDate(startAt, timezone)}\n${formatTimeRange(startAt, endAt, timezone)}${zoneSuffix}`;
  const dishNames = event.potluck ? event.dishes.map(({ name }) => name).join(', ') : '';

  return (
    <View testID="invitation-details" style={styles.details}>
      {hostName !== '' && (
        <Text variant="label" style={{ color: occasion.accent }}>
          Hosted by {hostName}
        </Text>
      )}
      {showsTitle && <Text variant="invitationDisplay">{getEventTitle(event)}</Text>}
      <View style={styles.lines}>
        <DetailLine icon={Calendar} iconColor={occasion.accent} text={dateTime} />
        {place !== '' && <DetailLine icon={MapPin} iconColor={occasion.accent} text={place} />}
      </View>
      {message !== '' && <Text variant="invitationBody">{message}</Text>}
      {dishNames !== '' && <DetailLine icon={Utensils} iconColor={occasion.accent} text={`Potluck: ${dishNames}`} />}
    </View>
  );
}

function DetailLine({ icon, iconColor, text }: { icon: LucideIcon; iconColor: string; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={icon} color={iconColor} />
      </View>
      <Text style={styles.lineText}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  lines: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.md },
  icon: { paddingTop: spacing.xxs },
  lineText: { flex: 1 },
});
