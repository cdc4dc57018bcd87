import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { useDateFormat } from '@/hooks/ui/useDateFormat';

interface DateTimeRowProps {
  title: string;
  /** Names the buttons: "Start date", "Start time". */
  name: 'Start' | 'End';
  icon: LucideIcon;
  instant: string;
  timeZone: string;
  /** The chosen time fell in a daylight-saving gap and was moved. */
  isAdjusted: boolean;
  error?: string;
  onPickDay: () => void;
  onPickTime: () => void;
  onRemove?: () => void;
}

const REMOVE_BUTTON_SIZE = 28;

export function DateTimeRow(props: DateTimeRowProps): ReactElement {
  const { title, name, icon, instant, timeZone, isAdjusted, error, onPickDay, onPickTime, onRemove } = props;
  const { formatShortDate, formatTime } = useDateFormat();
  const time = formatTime(instant, timeZone);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.title}>
          <Icon icon={icon} color={colors.textSecondary} />
          <Text variant="bodyMedium">{title}</Text>
        </View>
        <View style={styles.values}>
          <ValueButton name={`${name} date`} value={formatShortDate(instant, timeZone)} onPress={onPickDay} />
          <ValueButton name={`${name} time`} value={time} onPress={onPickTime} />
          {onRemove && (
            <IconButton
              icon={X}
              label={`Remove ${name.toLowerCase()}`}
              variant="ghost"
              size={REMOVE_BUTTON_SIZE}
              color={colors.textSecondary}
              onPress={onRemove}
            />
          )}
        </View>
      </View>
      {isAdjusted && (
        <Text role="status" variant="captionMedium" color="maybe">
          Clocks skip ahead that night, so this moved to {time}.
        </Text>
      )}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

function ValueButton({ name, value, onPress }: { name: string; value: string; onPress: () => void }): ReactElement {
  return (
    <Pressable label={`${name}, ${value}`} drawnSize={sizes.buttonSmall} onPress={onPress} style={styles.value}>
      <Text variant="bodyMedium">{value}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.buttonSmall },
  values: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.inline,
  },
  value: {
    minHeight: sizes.buttonSmall,
    justifyContent: 'center',
    paddingHorizontal: spacing.inset,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
});
