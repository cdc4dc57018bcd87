import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyView } from '@/components/ui/EmptyView';

export function NoMatches(): ReactElement {
  return <EmptyView icon={SearchX} title="No one found" message="Try part of a name, a number or an email." />;
}
