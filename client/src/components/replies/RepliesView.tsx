import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import type { GuestReply, Replies } from '@/api/types';
import { EventSummary } from '@/components/events/EventSummary';
import { Card, Divider } from '@/components/ui/Card';
import { RefreshControl } from '@/components/ui/RefreshControl';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useReplyList } from '@/hooks/replies/useReplyList';
import { usePullToRefresh } from '@/hooks/sync/usePullToRefresh';
import { useLayoutMode } from '@/hooks/ui/useLayoutMode';
import { useSheetValue } from '@/hooks/ui/useSheetValue';
import { useTabBarInset } from '@/hooks/ui/useTabBarInset';
import type { EventListing } from '@/lib/events/eventListing';
import { formatCount } from '@/lib/text';

import { DishTable } from './DishTable';
import { GuestSheets } from './GuestSheets';
import { Headcount } from './Headcount';
import { ReplyActions } from './ReplyActions';
import { ReplyFilters } from './ReplyFilters';
import { ReplyRow } from './ReplyRow';

const SUMMARY_CARD_WIDTH = 128;

interface RepliesViewProps {
  event: EventListing;
  replies: Replies;
  onRefresh: () => Promise<unknown>;
  onScroll: ScrollViewProps['onScroll'];
}

/** One column on a phone. A wider window puts the totals and the guests side by side, split where a fold would be. */
export function RepliesView({ event, replies, onRefresh, onScroll }: RepliesViewProps): ReactElement {
  const { mode, fold } = useLayoutMode();
  const isCompact = mode === 'phone';
  const list = useReplyList(replies.guests, isCompact);
  const guestSheet = useSheetValue<GuestReply>();
  const refreshProps = usePullToRefresh(onRefresh);
  const contentStyle = { paddingHorizontal: spacing.screen, paddingBottom: useTabBarInset() };

  const headcount = <Headcount replies={replies} isPast={event.status === 'past'} />;
  const dishesAndActions = (
    <View style={styles.section}>
      {event.potluck && replies.dishes.length > 0 && <DishTable replies={replies} />}
      <ReplyActions event={event} replies={replies} />
    </View>
  );
  const collapseRow = list.canCollapse && (
    <>
      <Divider />
      <Row
        title={list.isCollapsed ? `See all ${formatCount(replies.guests.length, 'guest')}` : 'Show fewer'}
        hasChevron={list.isCollapsed}
        onPress={list.toggleCollapsed}
      />
    </>
  );

  return (
    <View style={[styles.panes, mode === 'book' && { gap: fold?.bounds.width }]}>
      {!isCompact && (
        <ScrollView
          onScroll={onScroll}
          scrollEventThrottle={16}
          style={styles.pane}
          contentContainerStyle={contentStyle}
        >
          {headcount}
          {dishesAndActions}
          {mode === 'tablet' && (
            <Card style={styles.eventCard}>
              <EventSummary event={event} cardWidth={SUMMARY_CARD_WIDTH} />
            </Card>
          )}
        </ScrollView>
      )}
      <View style={[styles.pane, !isCompact && styles.guestPane]}>
        <FlashList
          data={list.guests}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ReplyRow guest={item} dishes={replies.dishes} onPress={guestSheet.open} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <>
              {isCompact && headcount}
              <ReplyFilters counts={replies.counts} list={list} />
            </>
          }
          ListEmptyComponent={
            <Text color="textSecondary" align="center" style={styles.emptyText}>
              {replies.guests.length === 0 ? 'Guests appear here as they join.' : 'No guests match.'}
            </Text>
          }
          ListFooterComponent={
            isCompact ? (
              <>
                {collapseRow}
                {dishesAndActions}
              </>
            ) : null
          }
          refreshControl={<RefreshControl {...refreshProps} />}
          onScroll={isCompact ? onScroll : undefined}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={contentStyle}
        />
      </View>
      {guestSheet.value && (
        <GuestSheets
          key={guestSheet.key}
          event={event}
          replies={replies}
          guest={guestSheet.value}
          isOpen={guestSheet.isOpen}
          onClose={guestSheet.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  guestPane: {
    marginTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  section: { gap: spacing.md, paddingTop: spacing.lg },
  eventCard: { marginTop: spacing.lg },
  emptyText: { paddingVertical: spacing.xxl },
});
