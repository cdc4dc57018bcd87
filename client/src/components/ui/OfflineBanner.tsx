import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, tones } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';

import { Icon } from './Icon';
import { Text } from './Text';

const BANNER_HEIGHT = 28;

/** Adds its height to the top safe-area inset of `children`, so that it covers no header. */
export function OfflineBanner({ isOffline, children }: { isOffline: boolean; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isOffline ? { ...insets, top: insets.top + BANNER_HEIGHT } : insets),
    [insets, isOffline],
  );

  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {isOffline && (
        <View
          role="status"
          aria-live="polite"
          accessible
          style={[styles.banner, { height: contentInsets.top, paddingTop: insets.top }]}
        >
          <Icon icon={WifiOff} size={sizes.iconSmall} color={colors.maybe} />
          <Text variant="captionStrong" color="maybe" maxFontSizeMultiplier={fontScaleCaps.compact}>
            You’re offline
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: tones.maybe.background,
    pointerEvents: 'none',
  },
});
