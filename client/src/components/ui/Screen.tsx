import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type LayoutRectangle,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { useFoldInset } from '@/hooks/ui/useFoldInset';
import { useBottomMargin, useTabBarInset } from '@/hooks/ui/useTabBarInset';
import { useAsideWidth } from '@/hooks/ui/useAsideWidth';

import { EdgeFade } from './EdgeFade';
import { Logo } from './Logo';

export interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Fills the window behind everything else. */
  background?: ReactNode;
  /** The colour of `background` at a distance from the top. Without it, content over a background has no edge fades. */
  getBackgroundColor?: (y: number) => string;
  /** When false the children get no padding and do their own scrolling, as a list does. */
  isScrollable?: boolean;
  hasTabBar?: boolean;
  /** Without it the column keeps to the left of a vertical fold. A screen that sets it must avoid the fold itself. */
  maxWidth?: number;
  /** Fills the right half of a tablet, or the other side of a vertical fold in place of the logo. */
  aside?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewProps?: Pick<ScrollViewProps, 'refreshControl' | 'onScroll' | 'scrollEventThrottle' | 'scrollEnabled'>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  background,
  getBackgroundColor,
  isScrollable = true,
  hasTabBar = false,
  maxWidth,
  aside,
  contentStyle,
  scrollViewProps,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const tabBarInset = useTabBarInset();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const foldInset = useFoldInset();
  const availableAsideWidth = useAsideWidth();
  const hasAside = maxWidth === undefined && (foldInset > 0 || Boolean(aside));
  const asideWidth = hasAside ? availableAsideWidth : 0;
  const [bodyLayout, setBodyLayout] = useState<LayoutRectangle | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const columnStyle = [styles.column, { maxWidth: maxWidth ?? sizes.formMaxWidth }];
  const bottomPadding = hasTabBar ? tabBarInset : bottomMargin;
  const footerOffset = bottomPadding - spacing.md;
  const hasEdgeFades = bodyLayout !== null && (!background || getBackgroundColor !== undefined);

  return (
    <View style={styles.screen}>
      {background && <View style={styles.background}>{background}</View>}
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: asideWidth || insets.right },
        ]}
      >
        {header && <View style={columnStyle}>{header}</View>}
        <View onLayout={(event) => setBodyLayout(event.nativeEvent.layout)} style={styles.fill}>
          {isScrollable ? (
            <KeyboardAwareScrollView
              bottomOffset={(footer ? footerHeight - footerOffset : 0) + spacing.xxxl}
              keyboardShouldPersistTaps="handled"
              style={styles.fill}
              contentContainerStyle={styles.scrollContent}
              {...scrollViewProps}
            >
              <View
                style={[
                  columnStyle,
                  styles.content,
                  { paddingBottom: footer ? spacing.xl : bottomPadding },
                  contentStyle,
                ]}
              >
                {children}
              </View>
            </KeyboardAwareScrollView>
          ) : (
            <View style={[columnStyle, styles.fill, contentStyle]}>{children}</View>
          )}
          {hasEdgeFades && header && <EdgeFade edge="top" color={getBackgroundColor?.(bodyLayout.y)} />}
          {hasEdgeFades && footer && (
            <EdgeFade edge="bottom" color={getBackgroundColor?.(bodyLayout.y + bodyLayout.height)} />
          )}
        </View>
        {footer && (
          <KeyboardStickyView offset={{ opened: footerOffset }} style={isKeyboardVisible && styles.raisedFooter}>
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[columnStyle, styles.footer, { paddingBottom: bottomPadding }]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
      {asideWidth > 0 && (
        <View style={[styles.aside, { width: asideWidth, paddingTop: insets.top, paddingBottom: bottomMargin }]}>
          {aside ?? (
            <View style={styles.logo}>
              <Logo width={asideWidth / 3} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  background: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  aside: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
  },
  logo: { alignSelf: 'center' },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  footer: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  raisedFooter: { backgroundColor: colors.canvas },
});
