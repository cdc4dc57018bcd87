import type { ComponentProps, ReactElement } from 'react';

import { OccasionWash } from '@/components/invitation/OccasionWash';
import { Screen } from '@/components/ui/Screen';
import { useEventSelector } from '@/hooks/useEvent';
import { getOccasion } from '@/lib/catalog';
import type { PeopleTarget } from '@/store/people';

interface TargetScreenProps extends Omit<ComponentProps<typeof Screen>, 'background'> {
  target: PeopleTarget;
}

/** A screen in the occasion's colours when its target is an event, and plain when it is a list. */
export function TargetScreen({ target, ...screenProps }: TargetScreenProps): ReactElement {
  const occasion = useEventSelector(target.id, ({ occasionId }) => getOccasion(occasionId));
  return <Screen background={occasion && <OccasionWash occasion={occasion} variant="header" />} {...screenProps} />;
}
