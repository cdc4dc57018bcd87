import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { colors, shadows } from '@/constants/colors';
import { motion } from '@/constants/motion';
import { radii, sizes, spacing } from '@/constants/spacing';
import { useFoldInset } from '@/hooks/ui/useFoldInset';
import { useTabBarInset } from '@/hooks/ui/useTabBarInset';
import { hideToast, useToastStore } from '@/store/toast';

import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const ICON_BY_TONE = {
  success: { icon: CircleCheck, color: colors.yes },
  error: { icon: CircleAlert, color: colors.danger },
  info: { icon: Info, color: colors.waiting },
};

/** Shows the message of `showToast()`, above the tab bar or footer. Mounted once, in the root layout. */
export function Toast(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const bottom = useTabBarInset();
  const foldInset = useFoldInset();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.action !== undefined || toast.tone === 'error';
    const timeout = setTimeout(hideToast, isLong ? motion.toastWithActionDurationMs : motion.toastDurationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { id, message, action, tone = 'success' } = toast;

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView style={[styles.anchor, { bottom, marginRight: foldInset }]}>
      <FadeIn key={id} style={action ? styles.interactive : styles.passive}>
        <View role="status" style={styles.pill}>
          <Icon {...ICON_BY_TONE[tone]} />
          <Text variant="smallMedium" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Pressable label={action.label} onPress={runAction} style={styles.action}>
              <Text variant="smallStrong" color="accent">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </FadeIn>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  interactive: { maxWidth: '100%' },
  passive: { maxWidth: '100%', pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.washBorder,
    backgroundColor: colors.border,
    boxShadow: shadows.high,
  },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingLeft: spacing.sm,
    justifyContent: 'center',
  },
});
