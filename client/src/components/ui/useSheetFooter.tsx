import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { type FC, type ReactElement, type ReactNode, useCallback, useLayoutEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useMeasuredSize } from '@/hooks/ui/useMeasuredSize';
import { useBottomMargin } from '@/hooks/ui/useTabBarInset';

import { EdgeFade } from './EdgeFade';

/**
 * Returns the sheet's `footerComponent` and its height. A new component would remount the footer on every render and
 * lose a press in progress, so the component is stable and reads `content` from a store.
 */
export function useSheetFooter(
  content: ReactNode,
  isOpen: boolean,
): { Footer: FC<BottomSheetFooterProps>; footerHeight: number } {
  const [store] = useState(() => createStore(() => ({ content })));
  const [size, handleLayout] = useMeasuredSize();

  useLayoutEffect(() => {
    if (isOpen) store.setState({ content });
  }, [content, isOpen, store]);

  const Footer = useCallback(
    (footerProps: BottomSheetFooterProps): ReactElement => (
      <BottomSheetFooter {...footerProps}>
        <FooterContent store={store} onLayout={handleLayout} />
      </BottomSheetFooter>
    ),
    [store, handleLayout],
  );

  return { Footer, footerHeight: size.height };
}

interface FooterContentProps extends Pick<ViewProps, 'onLayout'> {
  store: StoreApi<{ content: ReactNode }>;
}

function FooterContent({ store, onLayout }: FooterContentProps): ReactElement {
  const { content } = useStore(store);
  const bottomMargin = useBottomMargin();
  return (
    <View onLayout={onLayout} style={[styles.footer, { paddingBottom: bottomMargin }]}>
      <View style={styles.fadeAnchor}>
        <EdgeFade edge="bottom" color={colors.card} />
      </View>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  fadeAnchor: { position: 'absolute', top: -spacing.xl, left: 0, right: 0, height: spacing.xl, pointerEvents: 'none' },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, gap: spacing.md, backgroundColor: colors.card },
});
