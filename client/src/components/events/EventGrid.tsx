import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EdgeFade } from '@/components/ui/EdgeFade';
import { RefreshControl } from '@/components/ui/RefreshControl';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { sizes, spacing } from '@/constants/spacing';
import { usePullToRefresh } from '@/hooks/sync/usePullToRefresh';
import { useLayoutMode } from '@/hooks/ui/useLayoutMode';
import { useNow } from '@/hooks/ui/useNow';
import { useTabBarInset } from '@/hooks/ui/useTabBarInset';
import type { EventListing } from '@/lib/events/eventListing';
import { createEventRows, type EventRow } from '@/lib/events/eventRows';
import { getGridLayout } from '@/lib/layout';
import { refreshAll } from '@/sync/syncLoop';

import { DraftCard } from './DraftCard';
import type { EventCardProps } from './eventCard';
import { EventPoster } from './EventPoster';
import { PastEventCard } from './PastEventCard';

interface EventGridProps extends Pick<EventCardProps, 'onOpen' | 'onOpenMenu' | 'onReuse'> {
  events: readonly EventListing[];
  emptyView: ReactElement;
}

const CARD_BY_STATUS = { sent: EventPoster, draft: DraftCard, past: PastEventCard } as const;
const MIN_CARD_WIDTH = 330;

export function EventGrid({ events, emptyView, ...handlers }: EventGridProps): ReactElement {
  const { mode, fold, width } = useLayoutMode();
  const insets = useSafeAreaInsets();
  const bottomInset = useTabBarInset();
  const refreshProps = usePullToRefresh(refreshAll);
  const now = useNow();

  const gridWidth = Math.min(width - insets.left - insets.right, sizes.gridMaxWidth) - 2 * spacing.screen;
  // On a book-shaped foldable the gutter between two columns lies on the fold.
  const gap = mode === 'book' ? 2 * spacing.screen + (fold?.bounds.width ?? 0) : spacing.lg;
  const minCardWidth = mode === 'book' ? gridWidth : MIN_CARD_WIDTH;
  const { columnCount, itemWidth } =
    mode === 'phone' ? { columnCount: 1, itemWidth: gridWidth } : getGridLayout(gridWidth, minCardWidth, gap);
  const rows = useMemo(() => createEventRows(events, columnCount), [events, columnCount]);

  function renderRow({ item: row }: { item: EventRow }): ReactElement {
    if (row.kind === 'year') return <SectionLabel label={row.year} style={styles.year} />;
    return (
      <View style={[styles.row, { gap }]}>
        {row.events.map((event, index) => {
          const EventCard = CARD_BY_STATUS[event.status];
          return <EventCard key={index} event={event} width={itemWidth} now={now} {...handlers} />;
        })}
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        ListEmptyComponent={emptyView}
        refreshControl={<RefreshControl {...refreshProps} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: spacing.screen,
          paddingTop: spacing.md,
          paddingBottom: bottomInset,
        }}
      />
      <EdgeFade edge="top" />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  year: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { flexDirection: 'row', paddingBottom: spacing.lg },
});
