import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_400Regular_Italic } from '@expo-google-fonts/fraunces/400Regular_Italic';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Fraunces_600SemiBold_Italic } from '@expo-google-fonts/fraunces/600SemiBold_Italic';
import { HankenGrotesk_700Bold } from '@expo-google-fonts/hanken-grotesk/700Bold';
import { HankenGrotesk_800ExtraBold } from '@expo-google-fonts/hanken-grotesk/800ExtraBold';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { KeepGuestsSheet } from '@/components/guests/KeepGuestsSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PermissionSheet } from '@/components/ui/PermissionSheet';
import { Toast } from '@/components/ui/Toast';
import { colors } from '@/constants/colors';
import { useUnfinishedPurchase } from '@/hooks/unlock/useUnfinishedPurchase';
import { useNetworkStore } from '@/store/network';

import { BackgroundTasks } from './BackgroundTasks';

const FONT_SOURCES = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_700Bold,
  Fraunces_400Regular,
  Fraunces_400Regular_Italic,
  Fraunces_600SemiBold,
  Fraunces_600SemiBold_Italic,
  HankenGrotesk_700Bold,
  HankenGrotesk_800ExtraBold,
};

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.canvas } };

/** The UI providers and the overlays that exist once. Hides the splash screen when the fonts have loaded. */
export function AppShell({ children }: PropsWithChildren): ReactElement | null {
  useUnfinishedPurchase();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isOffline = useNetworkStore((state) => state.isOffline);
  // The system font is better than an app that does not start.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <OfflineBanner isOffline={isOffline}>
            <BottomSheetModalProvider>
              {children}
              <KeepGuestsSheet />
              <PermissionSheet />
              <ConfirmSheet />
            </BottomSheetModalProvider>
          </OfflineBanner>
          <Toast />
          <BackgroundTasks />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.canvas },
});
