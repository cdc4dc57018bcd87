import { FlashList } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Header } from '@/components/ui/Header';
import { RefreshControl } from '@/components/ui/RefreshControl';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/spacing';
import { requestSignIn } from '@/hooks/account/requestSignIn';
import { openList, saveNewList } from '@/hooks/guests/listActions';
import type { SavedList } from '@/hooks/guests/useLists';
import { usePullToRefresh } from '@/hooks/sync/usePullToRefresh';
import { useSheetValue } from '@/hooks/ui/useSheetValue';
import { useBottomMargin } from '@/hooks/ui/useTabBarInset';
import { useNetworkStore } from '@/store/network';
import { useIsSignedIn } from '@/store/session';
import { refreshAll } from '@/sync/syncLoop';

import { ListNameSheet } from './ListNameSheet';

interface ListsViewProps {
  lists: SavedList[];
  renderList: (list: SavedList) => ReactElement;
}

/** The header, title and cards that managing lists and picking from them share. Fills a non-scrolling `Screen`. */
export function ListsView({ lists, renderList }: ListsViewProps): ReactElement {
  const isSignedIn = useIsSignedIn();
  const isFirstSync = useNetworkStore(({ hasAttemptedSync }) => isSignedIn && !hasAttemptedSync);
  const bottomMargin = useBottomMargin();
  const nameSheet = useSheetValue<true>();
  const createdListId = useRef<string | null>(null);
  const refreshProps = usePullToRefresh(refreshAll);
  const newListButton = { label: 'New list', icon: Plus, onPress: () => nameSheet.open(true) };

  function createList(name: string): void {
    createdListId.current = saveNewList(name);
  }

  function openCreatedList(): void {
    if (createdListId.current) openList(createdListId.current);
    createdListId.current = null;
  }

  const heading = (
    <View style={styles.heading}>
      <Text role="heading" variant="display">
        Saved lists
      </Text>
      {isSignedIn && (
        <Text variant="small" color="textOnWash">
          On every device where you sign in
        </Text>
      )}
      {!isSignedIn && (
        <TextLink prefix="On this device only." label="Sign in to sync" onPress={() => void requestSignIn('sync')} />
      )}
    </View>
  );
  const emptyView = (
    <EmptyView
      icon={Bookmark}
      title="No saved lists yet"
      message="Keep the people you invite often in a list, and add them all to an event with one tap."
      action={{ ...newListButton, label: 'Create a list' }}
      style={styles.empty}
    />
  );

  return (
    <>
      <Header
        buttonVariant="wash"
        trailing={lists.length > 0 && <Button {...newListButton} variant="wash" size="small" />}
      />
      <FlashList
        data={lists}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderList(item)}
        ListHeaderComponent={heading}
        ListEmptyComponent={isFirstSync ? <SkeletonRows label="Loading lists" count={4} /> : emptyView}
        refreshControl={isSignedIn ? <RefreshControl {...refreshProps} /> : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom: bottomMargin }}
      />
      <ListNameSheet
        key={nameSheet.key}
        isOpen={nameSheet.isOpen}
        onClose={nameSheet.close}
        onClosed={openCreatedList}
        title="New list"
        submitLabel="Create list"
        onSubmit={createList}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.screen },
  empty: { paddingTop: spacing.xxxl * 2 },
});
