import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { EmptyView } from '@/components/ui/EmptyView';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen>
      <EmptyView
        icon={Compass}
        title="This link leads nowhere"
        message="It may be incomplete, or made for a newer version of Festoon."
        action={{ label: 'Go to my events', onPress: () => router.dismissTo('/events') }}
      />
    </Screen>
  );
}
