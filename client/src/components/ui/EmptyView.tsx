import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity, colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyViewProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  /** Replaces the icon. */
  artwork?: ReactNode;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function EmptyView({
  title,
  message,
  icon,
  artwork,
  action,
  secondaryAction,
  style,
}: EmptyViewProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      {artwork ?? (icon && <IconMedallion icon={icon} />)}
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button style={styles.button} {...action} />}
          {secondaryAction && <Button variant="ghost" style={styles.button} {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

function IconMedallion({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View style={styles.ring}>
      <View style={styles.ring}>
        <View style={styles.ring}>
          <Icon icon={icon} size={sizes.iconLarge} color={colors.accent} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xl,
  },
  ring: { padding: spacing.lg, borderRadius: radii.round, backgroundColor: applyOpacity(colors.accent, 0.06) },
  texts: { gap: spacing.sm, maxWidth: sizes.textMaxWidth },
  actions: { gap: spacing.xs, maxWidth: '100%' },
  button: { paddingHorizontal: spacing.xxl },
});
