import { Tabs } from 'expo-router/js-tabs';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { TabBar } from '@/components/ui/TabBar';

const TABS = [
  { name: 'events', title: 'Events', icon: CalendarHeart },
  { name: 'replies', title: 'Replies', icon: MailOpen },
  { name: 'settings', title: 'Settings', icon: Settings },
];

export default function TabsLayout(): ReactElement {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIcon: ({ color }) => <Icon icon={icon} color={String(color)} /> }}
        />
      ))}
    </Tabs>
  );
}
