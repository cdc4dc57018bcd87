import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { OccasionScreen } from '@/components/invitation/OccasionScreen';
import { SessionExpiredNotice } from '@/components/sync/SessionExpiredNotice';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ErrorView } from '@/components/ui/ErrorView';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { sizes, spacing } from '@/constants/spacing';
import { useEventSheets } from '@/hooks/events/useEventSheets';
import { useEventsTab, type EventGroup } from '@/hooks/events/useEventsTab';
import { openEvent, openOccasionPicker } from '@/hooks/navigation';
import { usePullToRefresh } from '@/hooks/sync/usePullToRefresh';
import { getDesign, getOccasion } from '@/lib/catalog';
import { refreshAll } from '@/sync/syncLoop';

import { EventGrid } from './EventGrid';
import { EMPTY_FAN_DESIGN_ID, EmptyGroupView, EventsSkeleton, NoEventsView } from './EventsEmptyViews';
import { EventSheets } from './EventSheets';

const GROUP_LABELS: [EventGroup, string][] = [
  ['upcoming', 'Upcoming'],
  ['drafts', 'Drafts'],
  ['past', 'Past'],
];

export function EventsScreen(): ReactElement {
  const { status, matches, group, selectGroup, query, setQuery } = useEventsTab();
  const sheets = useEventSheets();
  const retry = usePullToRefresh(refreshAll);

  if (status !== 'ready') {
    const fanOccasion = getOccasion(getDesign(EMPTY_FAN_DESIGN_ID).occasionId);
    return (
      <OccasionScreen
        hasTabBar
        maxWidth={sizes.gridMaxWidth}
        occasion={status === 'empty' ? fanOccasion : undefined}
        header={<Header title="Events" titleVariant="large" />}
      >
        {status === 'loading' && <EventsSkeleton />}
        {status === 'empty' && <NoEventsView />}
        {status === 'failed' && (
          <>
            <ErrorView
              title="Your events didn’t load"
              message="Festoon can’t be reached right now. You can still start a new invitation."
              onRetry={retry.onRefresh}
              isRetrying={retry.refreshing}
            />
            <Button label="Create an event" icon={Plus} onPress={openOccasionPicker} />
          </>
        )}
      </OccasionScreen>
    );
  }

  const isSearching = query !== null;
  const headerActions = (
    <>
      <IconButton
        icon={isSearching ? X : Search}
        label={isSearching ? 'Close search' : 'Search events'}
        onPress={() => setQuery(isSearching ? null : '')}
      />
      <Button label="New event" icon={Plus} size="small" onPress={openOccasionPicker} />
    </>
  );
  return (
    <Screen
      isScrollable={false}
      maxWidth={sizes.gridMaxWidth}
      header={<Header title="Events" titleVariant="large" trailing={headerActions} />}
    >
      <View style={styles.controls}>
        <SessionExpiredNotice message="Sign in again to sync and send. Your changes are safe on this phone." />
        {isSearching && (
          <SearchField label="Search by title, occasion or place" value={query} onChangeText={setQuery} autoFocus />
        )}
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Show"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.groups}
        contentContainerStyle={styles.groupChips}
      >
        {GROUP_LABELS.map(([id, label]) => (
          <Chip
            key={id}
            label={label}
            count={matches[id].length}
            isSelected={id === group}
            onPress={() => selectGroup(id)}
          />
        ))}
      </ScrollView>
      <EventGrid
        key={group}
        events={matches[group]}
        emptyView={<EmptyGroupView group={group} query={query} />}
        onOpen={openEvent}
        onOpenMenu={(event) => sheets.openSheet('menu', event)}
        onReuse={(event) => sheets.openSheet('reuse', event)}
      />
      <EventSheets sheets={sheets} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  groups: { flexGrow: 0, flexShrink: 0 },
  groupChips: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
