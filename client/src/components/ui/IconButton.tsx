import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, sizes } from '@/constants/spacing';

import { type ControlVariant, controlVariants } from './controlVariants';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: Exclude<ControlVariant, 'primary'>;
  size?: number;
  color?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'filled',
  size = sizes.touchTarget,
  color,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { foreground, container } = controlVariants[variant];
  return (
    <Pressable drawnSize={size} style={[styles.button, { width: size, height: size }, container, style]} {...props}>
      <Icon
        icon={icon}
        color={color ?? colors[foreground]}
        size={size < sizes.touchTarget ? sizes.iconSmall : sizes.icon}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
