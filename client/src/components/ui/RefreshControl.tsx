import type { ReactElement } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/constants/colors';

export function RefreshControl(props: RefreshControlProps): ReactElement {
  return (
    <NativeRefreshControl
      tintColor={colors.text}
      colors={[colors.text]}
      progressBackgroundColor={colors.field}
      {...props}
    />
  );
}
