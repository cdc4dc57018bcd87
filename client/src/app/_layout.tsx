import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppDataProvider } from '@/components/app/AppDataProvider';
import { AppShell } from '@/components/app/AppShell';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <AppDataProvider>
      <AppShell>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="index" />
          {/* Not `presentation: 'modal'`: on iOS a native modal covers the root's sheets and toast. */}
          <Stack.Screen name="(auth)" options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen name="unlock" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
      </AppShell>
    </AppDataProvider>
  );
}
