import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LiveCard } from '@/components/invitation/LiveCard';
import { OccasionWash } from '@/components/invitation/OccasionWash';
import { Screen } from '@/components/ui/Screen';
import { useEventSelector } from '@/hooks/events/useEvent';
import { useFoldInset } from '@/hooks/ui/useFoldInset';
import { getOccasion } from '@/lib/catalog';
import type { PeopleTarget } from '@/store/people';

/** The invitation's share of the pane beyond a fold. */
const CARD_WIDTH_RATIO = 0.75;

interface TargetScreenProps extends Omit<ComponentProps<typeof Screen>, 'background'> {
  target: PeopleTarget;
}

/** A screen in the occasion's colours when its target is an event, and plain when it is a list. */
export function TargetScreen({ target, ...screenProps }: TargetScreenProps): ReactElement {
  const occasion = useEventSelector(target.id, ({ occasionId }) => getOccasion(occasionId));
  const foldInset = useFoldInset();
  return (
    <Screen
      background={occasion && <OccasionWash occasion={occasion} variant="header" />}
      aside={occasion && <LiveCard eventId={target.id} width={foldInset * CARD_WIDTH_RATIO} style={styles.card} />}
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center' },
});
