import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { ToggleRow } from '@/components/ui/Toggle';
import { useEventSelector } from '@/hooks/events/useEvent';
import { editEvent } from '@/store/events';

interface EventToggleProps {
  eventId: string;
  name: 'potluck' | 'showAttendees' | 'groupLinkEnabled' | 'emailRemindersEnabled';
  title: string;
  subtitle: string;
  icon: LucideIcon;
}

export function EventToggle({ eventId, name, ...rowProps }: EventToggleProps): ReactElement {
  const value = useEventSelector(eventId, (fields) => fields[name]) ?? false;
  return <ToggleRow value={value} onValueChange={(isOn) => editEvent(eventId, { [name]: isOn })} {...rowProps} />;
}
