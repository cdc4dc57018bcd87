import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { getDeviceServices } from '@/device/services';
import { useBottomMargin } from '@/hooks/ui/useTabBarInset';
import type { Schedule } from '@/lib/dates/schedule';
import { findTimeZoneOption, formatOffset, searchTimeZones, type TimeZoneOption } from '@/lib/dates/timeZones';

interface TimeZoneListProps {
  schedule: Schedule;
  onSelect: (timeZone: string) => void;
}

interface TimeZoneSheetProps extends TimeZoneListProps {
  isOpen: boolean;
  onClose: () => void;
}

export function TimeZoneSheet({ isOpen, onClose, schedule, onSelect }: TimeZoneSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Time zone" subtitle="Where the event takes place" isFullHeight>
      <TimeZoneList
        schedule={schedule}
        onSelect={(timeZone) => {
          onSelect(timeZone);
          onClose();
        }}
      />
    </Sheet>
  );
}

function TimeZoneList({ schedule, onSelect }: TimeZoneListProps): ReactElement {
  const [query, setQuery] = useState('');
  const bottomMargin = useBottomMargin();
  const selectedOption = findTimeZoneOption(schedule.timezone);
  const offsetInstant = schedule.startAt ?? new Date();

  const renderOption = ({ item }: { item: TimeZoneOption }): ReactElement => (
    <Row
      role="radio"
      aria-checked={item === selectedOption}
      title={item.name}
      subtitle={item.description}
      value={formatOffset(item.id, offsetInstant)}
      trailing={item === selectedOption && <Icon icon={Check} />}
      onPress={() => onSelect(item.id)}
    />
  );

  return (
    <>
      <SearchField
        label="Search time zones"
        placeholder="City, country or zone"
        value={query}
        onChangeText={setQuery}
      />
      <BottomSheetFlatList
        data={searchTimeZones(query, getDeviceServices().locale.timeZone)}
        keyExtractor={({ id }: TimeZoneOption) => id}
        renderItem={renderOption}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyView title="No time zone found" message="Try the country, or the nearest large city." />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
        contentContainerStyle={{ paddingBottom: bottomMargin }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
