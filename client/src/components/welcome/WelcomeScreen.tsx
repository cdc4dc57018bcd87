import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FittedCardFan } from '@/components/invitation/FittedCardFan';
import { OccasionWash } from '@/components/invitation/OccasionWash';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { requestSignIn } from '@/hooks/account/requestSignIn';
import { useLayoutMode } from '@/hooks/ui/useLayoutMode';
import { useBottomMargin } from '@/hooks/ui/useTabBarInset';
import { getOccasion } from '@/lib/catalog';

const MIN_FAN_HEIGHT = 120;

async function signInAndOpenEvents(): Promise<void> {
  if (await requestSignIn()) router.replace('/events');
}

/** Events goes under the picker, so that leaving a new draft leads to it and not back to Welcome. */
function browseDesigns(): void {
  router.replace('/events');
  router.push('/occasions');
}

export function WelcomeScreen(): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const { mode, width, height } = useLayoutMode();
  const isSideBySide = mode === 'book' || (mode === 'tablet' && width > height);
  const isSplit = isSideBySide || mode === 'tabletop' || mode === 'stacked';

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.content, isSideBySide && styles.sideBySide]}
    >
      <View style={[styles.artwork, isSplit && styles.half, { paddingTop: top + spacing.sm }]}>
        <OccasionWash occasion={getOccasion('diwali')} />
        <View style={styles.brand}>
          <Logo />
          <Text variant="title">Festoon</Text>
        </View>
        <FittedCardFan centerDesignId="diwali-lamps" minHeight={MIN_FAN_HEIGHT} />
      </View>
      <View style={[styles.panel, isSplit ? styles.half : styles.overlappingPanel, { paddingBottom: bottomMargin }]}>
        <FadeIn index={2} style={styles.actions}>
          <Text role="heading" variant="display" align="center" style={styles.headline}>
            Send an invitation that comes to life.
          </Text>
          <Button label="Browse designs" onPress={browseDesigns} />
          <Button label="Sign in" variant="outline" onPress={signInAndOpenEvents} />
        </FadeIn>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  artwork: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.sm, paddingBottom: radii.sheet + spacing.xxl },
  brand: { alignItems: 'center' },
  panel: {
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xxl,
    backgroundColor: colors.canvas,
  },
  overlappingPanel: { marginTop: -radii.sheet, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  actions: { alignSelf: 'center', width: '100%', maxWidth: sizes.panelMaxWidth, gap: spacing.md },
  headline: { alignSelf: 'center', maxWidth: sizes.textMaxWidth, marginBottom: spacing.md },
});
