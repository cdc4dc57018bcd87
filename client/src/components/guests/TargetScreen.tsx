import type { ComponentProps, ReactElement } from 'react';

import { EventScreen } from '@/components/invitation/EventScreen';
import { Screen } from '@/components/ui/Screen';
import type { PeopleTarget } from '@/store/people';

interface TargetScreenProps extends Omit<ComponentProps<typeof EventScreen>, 'eventId'> {
  target: PeopleTarget;
}

/** A screen in the occasion's colours when its target is an event, and plain when it is a list. */
export function TargetScreen({ target, ...screenProps }: TargetScreenProps): ReactElement {
  return target.kind === 'event' ? <EventScreen eventId={target.id} {...screenProps} /> : <Screen {...screenProps} />;
}
