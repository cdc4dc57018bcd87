import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { limits } from '@/constants/limits';
import { spacing } from '@/constants/spacing';
import { useAccount } from '@/hooks/account/useAccount';
import { useEventMetadata } from '@/hooks/events/useEvent';
import { requestUnlock } from '@/hooks/unlock/requestUnlock';
import { eventStore, isSentEvent } from '@/store/events';
import { useSessionStore } from '@/store/session';

/** States the free plan's limits on a draft, before the host has put work into it. */
export function PlanHint({ eventId }: { eventId: string }): ReactElement | null {
  const account = useAccount();
  const isAccountLoading = useSessionStore((state) => state.account !== null) && account === null;
  const isDraft = useEventMetadata(eventId, (metadata) => (metadata?.status ?? 'draft') === 'draft');
  const hasSentEvent = eventStore.useRecords((records) => Object.values(records).some(isSentEvent));
  if (isAccountLoading || account?.unlocked || !isDraft) return null;

  return (
    <View style={styles.hint}>
      <Text variant="caption" color="textOnWash" style={styles.message}>
        {hasSentEvent
          ? 'You’ve sent your free event. Sending this one needs Unlock All.'
          : `Free for one event with up to ${limits.freeGuestCount} guests`}
      </Text>
      <TextLink label="Unlock All" onPress={() => void requestUnlock({ kind: hasSentEvent ? 'events' : 'general' })} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginVertical: -spacing.sm },
  message: { flex: 1 },
});
