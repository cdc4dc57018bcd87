import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/spacing';

/** Returns the distance from the window's bottom edge to a footer or the tab bar. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** Returns the bottom padding that keeps a tab screen's content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomMargin() + sizes.tabBar + spacing.lg;
}
