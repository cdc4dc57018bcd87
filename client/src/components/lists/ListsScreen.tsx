import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { openList } from '@/hooks/guests/listActions';
import { useLists } from '@/hooks/guests/useLists';

import { ListCard } from './ListCard';
import { ListsView } from './ListsView';

export function ListsScreen(): ReactElement {
  return (
    <Screen isScrollable={false}>
      <ListsView lists={useLists()} renderList={(list) => <ListCard list={list} onPress={() => openList(list.id)} />} />
    </Screen>
  );
}
