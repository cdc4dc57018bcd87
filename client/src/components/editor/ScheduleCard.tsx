import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/colors';
import { sizes } from '@/constants/spacing';
import { useEventSchedule, useNeedsNewStart } from '@/hooks/editor/useEventSchedule';
import { useScheduleEditor } from '@/hooks/editor/useScheduleEditor';
import { useNow } from '@/hooks/ui/useNow';
import { isEndBeforeStart, type Schedule } from '@/lib/dates/schedule';
import { getTimeZoneName } from '@/lib/dates/timeZones';
import { END_BEFORE_START_MESSAGE } from '@/lib/editor/eventErrors';

import { DateSuggestions } from './DateSuggestions';
import { DateTimeRow } from './DateTimeRow';
import { TimeZoneSheet } from './TimeZoneSheet';

const EMPTY_SCHEDULE: Schedule = { startAt: null, endAt: null, timezone: 'UTC' };

export function ScheduleCard({ eventId }: { eventId: string }): ReactElement {
  const schedule = useEventSchedule(eventId) ?? EMPTY_SCHEDULE;
  const { startAt, endAt, timezone } = schedule;
  const now = useNow();
  const editor = useScheduleEditor(eventId, schedule);
  const needsNewStart = useNeedsNewStart(eventId, schedule, now);
  const [isZoneSheetOpen, setIsZoneSheetOpen] = useState(false);

  return (
    <>
      <Card hasRows>
        <View>
          {startAt === null ? (
            <Row title="Starts" icon={Calendar} value="Choose a date" hasChevron onPress={editor.pickStart} />
          ) : (
            <DateTimeRow
              title="Starts"
              name="Start"
              icon={Calendar}
              instant={startAt}
              timeZone={timezone}
              isAdjusted={editor.adjustedInstant === startAt}
              error={needsNewStart ? 'That time has passed. Choose a new one.' : undefined}
              onPickDay={editor.pickStartDay}
              onPickTime={editor.pickStartTime}
            />
          )}
          {(startAt === null || needsNewStart) && <DateSuggestions eventId={eventId} schedule={schedule} now={now} />}
        </View>
        {startAt !== null && endAt === null && (
          <Row
            title="Ends"
            icon={Clock}
            value="Optional"
            accessibilityLabel="Add an end time"
            trailing={<Icon icon={Plus} size={sizes.iconSmall} color={colors.textSecondary} />}
            onPress={editor.pickEndTime}
          />
        )}
        {endAt !== null && (
          <DateTimeRow
            title="Ends"
            name="End"
            icon={Clock}
            instant={endAt}
            timeZone={timezone}
            isAdjusted={editor.adjustedInstant === endAt}
            error={isEndBeforeStart(schedule) ? END_BEFORE_START_MESSAGE : undefined}
            onPickDay={editor.pickEndDay}
            onPickTime={editor.pickEndTime}
            onRemove={editor.removeEnd}
          />
        )}
        <Row
          title="Time zone"
          icon={Globe}
          value={getTimeZoneName(timezone)}
          hasChevron
          onPress={() => setIsZoneSheetOpen(true)}
        />
      </Card>
      <TimeZoneSheet
        isOpen={isZoneSheetOpen}
        onClose={() => setIsZoneSheetOpen(false)}
        schedule={schedule}
        onSelect={editor.setTimeZone}
      />
    </>
  );
}
