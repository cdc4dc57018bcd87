import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';
import { pickDay } from '@/hooks/editor/useScheduleEditor';
import type { ReuseSchedule } from '@/hooks/events/useReuse';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { useNow } from '@/hooks/ui/useNow';
import { getReuseDates } from '@/lib/dates/reuseDates';
import { moveStart, type Schedule } from '@/lib/dates/schedule';
import { toWallClock } from '@/lib/dates/wallClock';

interface ReuseDatesProps {
  original: Schedule;
  schedule: ReuseSchedule | null;
  onChange: (schedule: ReuseSchedule | null) => void;
}

const CAPTION_BY_KIND = { week: 'Weekly', month: 'Monthly', year: 'Yearly' } as const;

/** Dates that repeat the original. None is preselected, and a second tap clears the choice. */
export function ReuseDates({ original, schedule, onChange }: ReuseDatesProps): ReactElement | null {
  const { formatShortTime } = useDateFormat();
  const now = useNow();
  const { startAt, timezone } = original;
  if (startAt === null) return null;

  const suggestions = getReuseDates(original, now);
  const otherStartAt = suggestions.some((date) => date.startAt === schedule?.startAt) ? null : schedule?.startAt;

  async function pickOtherDay(): Promise<void> {
    const today = toWallClock(now, timezone).day;
    const day = await pickDay({ title: 'New date', day: today, minimumDay: today, timeZone: timezone });
    if (!day || startAt === null) return;
    const moved = moveStart(original, { ...toWallClock(startAt, timezone), day });
    onChange({ startAt: moved.startAt, endAt: moved.endAt });
  }

  return (
    <View style={styles.section}>
      <SectionLabel label={`Suggested dates · ${formatShortTime(startAt, timezone)}, like last time`} />
      <View role="radiogroup" aria-label="New date" style={styles.tiles}>
        {suggestions.map(({ kind, label, ...date }) => {
          const isSelected = date.startAt === schedule?.startAt;
          return (
            <DateTile
              key={kind}
              label={label}
              caption={CAPTION_BY_KIND[kind]}
              startAt={date.startAt}
              timezone={timezone}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? null : date)}
            />
          );
        })}
        {otherStartAt ? (
          <DateTile
            label="Other date"
            caption="Other"
            startAt={otherStartAt}
            timezone={timezone}
            isSelected
            onPress={() => onChange(null)}
          />
        ) : (
          <Pressable label="Other date" onPress={() => void pickOtherDay()} style={[styles.tile, styles.outlinedTile]}>
            <Icon icon={CalendarDays} color={colors.textSecondary} />
            <Text variant="smallMedium" maxFontSizeMultiplier={fontScaleCaps.compact}>
              Other
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

interface DateTileProps {
  label: string;
  caption: string;
  startAt: string;
  timezone: string;
  isSelected: boolean;
  onPress: () => void;
}

function DateTile({ label, caption, startAt, timezone, isSelected, onPress }: DateTileProps): ReactNode {
  const { formatLongDate, formatWeekday, formatMonthDay } = useDateFormat();
  const secondaryColor = isSelected ? 'textOnLight' : 'textSecondary';
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: fontScaleCaps.compact };
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      label={`${label}, ${formatLongDate(startAt, timezone)}`}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Text variant="label" color={secondaryColor} {...textProps}>
        {formatWeekday(startAt, timezone)}
      </Text>
      <Text variant="bodyStrong" color={isSelected ? 'textOnLight' : 'text'} {...textProps}>
        {formatMonthDay(startAt, timezone)}
      </Text>
      <Text variant="caption" color={secondaryColor} {...textProps}>
        {caption}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
    backgroundColor: colors.field,
  },
  outlinedTile: { gap: spacing.xs, borderColor: colors.border, backgroundColor: colors.transparent },
  selectedTile: { backgroundColor: colors.text },
});
