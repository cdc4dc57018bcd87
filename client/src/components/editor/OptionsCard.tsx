import Bell from 'lucide-react-native/icons/bell';
import Link from 'lucide-react-native/icons/link';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';

import { EventToggle } from './EventToggle';

export function OptionsCard({ eventId }: { eventId: string }): ReactElement {
  return (
    <Card hasRows>
      <EventToggle
        eventId={eventId}
        name="showAttendees"
        icon={Users}
        title="Show who’s coming"
        subtitle="Guests see who said yes"
      />
      <EventToggle
        eventId={eventId}
        name="groupLinkEnabled"
        icon={Link}
        title="Group link"
        subtitle="One link for a whole chat"
      />
      <EventToggle
        eventId={eventId}
        name="emailRemindersEnabled"
        icon={Bell}
        title="Email reminders"
        subtitle="Once, two days before, to guests who haven’t replied"
      />
    </Card>
  );
}
