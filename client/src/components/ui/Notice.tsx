import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { tones } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: 'yes' | 'maybe' | 'no' | 'waiting' | 'neutral';
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline message that stays on the screen. The `no` tone is an error and is announced. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = CircleAlert,
  action,
  style,
}: NoticeProps): ReactElement {
  const isError = tone === 'no';
  const isLargeText = useIsLargeText();

  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <View style={[styles.notice, isLargeText && styles.wrapped, { backgroundColor: tones[tone].background }, style]}>
      {!isLargeText && <Icon icon={icon} color={tones[tone].foreground} />}
      <View
        role={isError ? 'alert' : undefined}
        accessible
        style={[styles.texts, isLargeText && styles.fullWidthTexts]}
      >
        {title ? <Text variant="smallStrong">{title}</Text> : null}
        <Text variant="small" color={title ? 'textOnWash' : 'text'}>
          {message}
        </Text>
      </View>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
  },
  wrapped: { flexWrap: 'wrap', gap: 0 },
  fullWidthTexts: { flexBasis: '100%' },
  texts: { flex: 1, paddingVertical: spacing.md },
});
