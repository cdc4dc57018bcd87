import { type ReactElement, type ReactNode, useState } from 'react';
import { type ScrollViewProps, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { useBottomMargin, useTabBarInset } from '@/hooks/useTabBarInset';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Fills the window behind everything else. */
  background?: ReactNode;
  /** When false the children get no padding and do their own scrolling, as a list does. */
  isScrollable?: boolean;
  hasTabBar?: boolean;
  maxWidth?: number;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewProps?: Pick<ScrollViewProps, 'refreshControl' | 'onScroll' | 'scrollEventThrottle' | 'scrollEnabled'>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  background,
  isScrollable = true,
  hasTabBar = false,
  maxWidth = sizes.formMaxWidth,
  contentStyle,
  scrollViewProps,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const tabBarInset = useTabBarInset();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);

  const columnStyle = [styles.column, { maxWidth }];
  const bottomPadding = hasTabBar ? tabBarInset : bottomMargin;
  const footerOffset = bottomPadding - spacing.md;

  return (
    <View style={styles.screen}>
      {background && <View style={styles.background}>{background}</View>}
      <View style={[styles.fill, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
        {header && <View style={columnStyle}>{header}</View>}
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
                { paddingBottom: footer ? spacing.lg : bottomPadding },
                contentStyle,
              ]}
            >
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[columnStyle, styles.fill, contentStyle]}>{children}</View>
        )}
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
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  background: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  footer: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  raisedFooter: { backgroundColor: colors.canvas },
});
