import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyGroupView } from '@/components/events/EventsEmptyViews';
import { EventSheets } from '@/components/events/EventSheets';
import { DesignThumbnail } from '@/components/invitation/DesignThumbnail';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { sizes, spacing } from '@/constants/spacing';
import { useEventListings } from '@/hooks/events/useEventListings';
import { useEventSheets } from '@/hooks/events/useEventSheets';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { useBottomMargin } from '@/hooks/ui/useTabBarInset';
import { getDesign } from '@/lib/catalog';
import type { EventListing } from '@/lib/events/eventListing';
import { getEventTitle } from '@/lib/events/eventText';
import { formatCount } from '@/lib/text';

export function PastEventPickerScreen(): ReactElement {
  const { past } = useEventListings();
  const { formatShortDate } = useDateFormat();
  const sheets = useEventSheets();
  const bottomMargin = useBottomMargin();

  function renderEvent({ item: event }: { item: EventListing }): ReactElement {
    const date = event.startAt === null ? '' : `${formatShortDate(event.startAt, event.timezone)} · `;
    return (
      <Row
        title={getEventTitle(event)}
        subtitle={date + formatCount(event.guestCount, 'guest')}
        leading={<DesignThumbnail design={getDesign(event.designId, event.occasionId)} size={sizes.rowTwoLines} />}
        hasChevron
        onPress={() => sheets.openSheet('reuse', event)}
      />
    );
  }

  return (
    <Screen isScrollable={false} header={<Header title="Start from a past event" titleVariant="inline" />}>
      <FlashList
        data={past}
        renderItem={renderEvent}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={<EmptyGroupView group="past" query={null} />}
        contentContainerStyle={[styles.list, { paddingBottom: bottomMargin }]}
      />
      <EventSheets sheets={sheets} />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.screen } });
