import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { requestSignIn } from '@/hooks/account/requestSignIn';
import { useIsSessionExpired } from '@/store/session';

interface SessionExpiredNoticeProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Asks for sign-in after a 401. Without it, the data on the device would pass for current. */
export function SessionExpiredNotice({ message, style }: SessionExpiredNoticeProps): ReactElement | null {
  if (!useIsSessionExpired()) return null;
  return (
    <View style={style}>
      <Notice tone="maybe" message={message} action={{ label: 'Sign in', onPress: () => void requestSignIn('sync') }} />
    </View>
  );
}
