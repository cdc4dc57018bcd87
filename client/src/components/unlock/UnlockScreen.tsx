import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FittedCardFan } from '@/components/invitation/FittedCardFan';
import { OccasionScreen } from '@/components/invitation/OccasionScreen';
import { Button } from '@/components/ui/Button';
import { Confetti } from '@/components/ui/Confetti';
import { Header } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { useAccount } from '@/hooks/account/useAccount';
import { goBack } from '@/hooks/navigation';
import { useUnlockRequest } from '@/hooks/unlock/useUnlockScreen';
import { useAsideWidth } from '@/hooks/ui/useAsideWidth';
import { getOccasion } from '@/lib/catalog';
import { describeUnlockReason } from '@/lib/unlockMessages';

import { PurchaseControls } from './PurchaseControls';
import { UnlockBenefits } from './UnlockBenefits';

const TEXT_MAX_WIDTH = 340;

const MIN_FAN_HEIGHT = 120;
/** Below this height, in points of unscaled text, the benefits take the artwork's room. */
const SHORT_WINDOW_HEIGHT = 640;
const UNLOCKED_TEXT = {
  title: 'Everything’s unlocked',
  message: 'It’s yours for good, on every device where you sign in. Thank you!',
};

export function UnlockScreen(): ReactElement {
  const { reason, chooseGuests } = useUnlockRequest();
  const isUnlocked = useAccount()?.unlocked ?? false;
  const { title, message } = isUnlocked ? UNLOCKED_TEXT : describeUnlockReason(reason);
  const hasAside = useAsideWidth() > 0;
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = height / Math.max(1, fontScale) < SHORT_WINDOW_HEIGHT;
  const cardFan = <FittedCardFan centerDesignId="barbecue-dusk" minHeight={MIN_FAN_HEIGHT} />;
  const canChoose = reason.kind === 'guests' && reason.canChoose;

  return (
    <>
      <OccasionScreen
        occasion={getOccasion('barbecue')}
        header={<Header leading="close" buttonVariant="wash" />}
        footer={
          isUnlocked ? (
            <Button label="Continue" onPress={goBack} />
          ) : (
            <PurchaseControls onChooseGuests={canChoose ? chooseGuests : undefined} />
          )
        }
        aside={cardFan}
        contentStyle={styles.content}
      >
        {!hasAside && !isShortWindow && cardFan}
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant={isShortWindow ? 'title' : 'display'} align="center">
            {title}
          </Text>
          <Text variant={isShortWindow ? 'small' : 'body'} color="textOnWash" align="center">
            {message}
          </Text>
        </View>
        <UnlockBenefits isUnlocked={isUnlocked} />
      </OccasionScreen>
      {isUnlocked && <Confetti />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: 0, gap: spacing.screen },
  texts: { alignSelf: 'center', maxWidth: TEXT_MAX_WIDTH, gap: spacing.sm },
});
