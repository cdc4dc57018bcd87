import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSignInRequestSettlement } from '@/hooks/account/useAuthFlow';

export default function AuthFlowLayout(): ReactElement {
  useSignInRequestSettlement();
  return <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />;
}
