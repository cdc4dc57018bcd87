import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import { EmptyView } from '@/components/ui/EmptyView';
import { Screen } from '@/components/ui/Screen';

export function MissingEventScreen(): ReactElement {
  return (
    <Screen>
      <EmptyView
        icon={CalendarX}
        title="This event is gone"
        message="It was deleted, here or on another device."
        action={{ label: 'Back to Events', onPress: () => router.dismissTo('/events') }}
      />
    </Screen>
  );
}
