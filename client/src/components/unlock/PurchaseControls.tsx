import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { limits } from '@/constants/limits';
import { spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';
import { describePurchaseProblem, usePurchase } from '@/hooks/unlock/usePurchase';
import { useStorePrice } from '@/hooks/unlock/useUnlockScreen';

export function PurchaseControls({ onChooseGuests }: { onChooseGuests?: () => void }): ReactElement {
  const { price, reloadPrice } = useStorePrice();
  const { activeAction, outcome, runAction } = usePurchase();
  const shownOutcome = outcome ?? (price === null ? ({ status: 'unavailable' } as const) : null);
  const problem = shownOutcome && describePurchaseProblem(shownOutcome);
  const isBusy = activeAction !== null;
  // A host who has paid must not be offered the purchase again.
  const isAwaitingVerification = outcome?.status === 'unverified';

  function renderPrimaryButton(): ReactElement {
    if (isAwaitingVerification || activeAction === 'restore') {
      return <Button label="Restore purchase" isLoading={isBusy} onPress={() => runAction('restore')} />;
    }
    if (price === null) return <Button label="Try again" onPress={reloadPrice} />;
    return (
      <Button
        label={price ? `Unlock All for ${price}` : 'Unlock All'}
        isLoading={isBusy || price === undefined}
        disabled={outcome?.status === 'pending'}
        onPress={() => runAction('purchase')}
      />
    );
  }

  return (
    <>
      {problem ? (
        <Notice {...problem} icon={problem.tone === 'waiting' ? Clock : undefined} />
      ) : (
        <Text variant="smallMedium" align="center" maxFontSizeMultiplier={fontScaleCaps.compact}>
          One purchase. No subscription.
        </Text>
      )}
      {renderPrimaryButton()}
      <View style={styles.links}>
        {onChooseGuests && (
          <TextLink
            label={`Choose ${limits.freeGuestCount} to keep`}
            isMuted
            disabled={isBusy}
            onPress={onChooseGuests}
          />
        )}
        {!isAwaitingVerification && (
          <TextLink label="Restore purchase" isMuted disabled={isBusy} onPress={() => runAction('restore')} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    marginVertical: -spacing.sm,
  },
});
