import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentType, ReactElement } from 'react';

import { EmptyView } from '@/components/ui/EmptyView';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useRouteTarget } from '@/hooks/guests/usePeople';
import type { PeopleTarget } from '@/store/people';

/** Renders `screen` for the event or list in the route's parameters, or says that it no longer exists. */
export function RouteTarget({ screen: TargetView }: { screen: ComponentType<{ target: PeopleTarget }> }): ReactElement {
  const target = useRouteTarget();
  const isList = useLocalSearchParams().listId !== undefined;
  if (target) return <TargetView target={target} />;

  return (
    <Screen header={<Header />}>
      <EmptyView
        icon={SearchX}
        title={`This ${isList ? 'list' : 'event'} no longer exists`}
        message="It may have been deleted on another device."
        action={{
          label: isList ? 'See your lists' : 'See your events',
          onPress: () => router.dismissTo(isList ? '/lists' : '/events'),
        }}
      />
    </Screen>
  );
}
