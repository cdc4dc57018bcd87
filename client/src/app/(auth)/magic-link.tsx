import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MagicLinkScreen } from '@/components/auth/MagicLinkScreen';

export default function MagicLinkRoute(): ReactElement {
  const { email = '', code = '' } = useLocalSearchParams();
  // A repeated query parameter arrives as an array.
  return <MagicLinkScreen linkEmail={String(email)} linkCode={String(code)} />;
}
