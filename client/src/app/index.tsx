import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsNewUser } from '@/hooks/account/useIsNewUser';

export default function IndexRoute(): ReactElement {
  return <Redirect href={useIsNewUser() ? '/welcome' : '/events'} />;
}
