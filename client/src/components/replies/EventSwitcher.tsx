import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DesignThumbnail } from '@/components/invitation/DesignThumbnail';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Row';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';
import { addEventToCalendar } from '@/hooks/replies/eventActions';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { useBottomMargin } from '@/hooks/ui/useTabBarInset';
import { getDesign } from '@/lib/catalog';
import type { EventListing } from '@/lib/events/eventListing';
import { getEventTitle } from '@/lib/events/eventText';

interface EventSwitcherProps {
  event: EventListing;
  events: EventListing[];
  onSelect: (eventId: string) => void;
}

/** More events than this get a full-height, virtualized list. */
const MAX_SHORT_LIST_LENGTH = 7;

/** The tab's header: the event that is shown, which opens the list of the others, and Add to calendar. */
export function EventSwitcher({ event, events, onSelect }: EventSwitcherProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { formatShortDate } = useDateFormat();
  const bottomMargin = useBottomMargin();
  const title = getEventTitle(event);
  const isLongList = events.length > MAX_SHORT_LIST_LENGTH;

  function renderEvent(option: EventListing): ReactElement {
    const date = option.startAt === null ? '' : `${formatShortDate(option.startAt, option.timezone)} · `;
    return (
      <Row
        key={option.id}
        role="radio"
        aria-checked={option.id === event.id}
        title={getEventTitle(option)}
        subtitle={`${date}${option.headcount} ${option.status === 'past' ? 'came' : 'coming'}`}
        leading={<DesignThumbnail design={getDesign(option.designId, option.occasionId)} size={sizes.field} />}
        trailing={<SelectionMark isSelected={option.id === event.id} />}
        onPress={() => {
          setIsOpen(false);
          onSelect(option.id);
        }}
      />
    );
  }

  return (
    <View style={styles.header}>
      <Pressable label={`${title}. Switch event`} onPress={() => setIsOpen(true)} style={styles.switcher}>
        <View style={styles.thumbnail}>
          <DesignThumbnail design={getDesign(event.designId, event.occasionId)} size={sizes.avatarSmall} />
        </View>
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={fontScaleCaps.heading} style={styles.title}>
          {title}
        </Text>
        <Icon icon={ChevronDown} size={sizes.iconSmall} />
      </Pressable>
      {event.status === 'sent' && (
        <IconButton
          icon={CalendarPlus}
          label="Add to calendar"
          variant="wash"
          onPress={() => void addEventToCalendar(event)}
        />
      )}
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Show replies for" isFullHeight={isLongList}>
        {isLongList ? (
          <BottomSheetFlatList
            data={events}
            keyExtractor={({ id }: EventListing) => id}
            renderItem={({ item }: { item: EventListing }) => renderEvent(item)}
            contentContainerStyle={{ paddingBottom: bottomMargin }}
          />
        ) : (
          <View>{events.map(renderEvent)}</View>
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: sizes.header,
    paddingHorizontal: spacing.screen,
  },
  switcher: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.washBorder,
    backgroundColor: colors.washFill,
  },
  thumbnail: { borderRadius: radii.round, overflow: 'hidden' },
  title: { flexShrink: 1 },
});
