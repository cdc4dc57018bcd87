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
        <Stack screenOptions={{ headerShown: false }} />
      </AppShell>
    </AppDataProvider>
  );
}
