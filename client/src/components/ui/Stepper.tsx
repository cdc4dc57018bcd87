import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the buttons: "Increase <label>", "Decrease <label>", "Remove <label>". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  /** When given, the minus button becomes a delete button at `min`. */
  onRemove?: () => void;
}

export function Stepper({ label, value, onChange, min = 1, max, onRemove }: StepperProps): ReactElement {
  const buttonProps = { variant: 'ghost', size: sizes.buttonSmall } as const;
  return (
    <View style={styles.stepper}>
      {value <= min && onRemove ? (
        <IconButton icon={Trash} label={`Remove ${label}`} onPress={onRemove} {...buttonProps} />
      ) : (
        <IconButton
          icon={Minus}
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
          {...buttonProps}
        />
      )}
      <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
        {...buttonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.round, backgroundColor: colors.field },
  value: { minWidth: spacing.screen },
});
