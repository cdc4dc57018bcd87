import type { Occasion } from '@festoon/scenes/catalog';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { getDeviceServices } from '@/device/services';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { useNow } from '@/hooks/ui/useNow';
import { getUpcomingOccasions } from '@/lib/catalog';
import { toWallClock } from '@/lib/dates/wallClock';

import { OccasionTile } from './OccasionTile';

interface UpcomingOccasionsProps {
  tileWidth: number;
  tileGap: number;
  onSelect: (occasion: Occasion) => void;
}

export function UpcomingOccasions({ tileWidth, tileGap, onSelect }: UpcomingOccasionsProps): ReactElement | null {
  const { formatDay } = useDateFormat();
  const today = toWallClock(useNow(), getDeviceServices().locale.timeZone).day;
  const upcomingOccasions = getUpcomingOccasions(today);
  if (upcomingOccasions.length === 0) return null;

  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading">
        Coming up
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.carousel}
        contentContainerStyle={[styles.tiles, { gap: tileGap }]}
      >
        {upcomingOccasions.map(({ occasion, day }) => (
          <OccasionTile
            key={occasion.id}
            occasion={occasion}
            width={tileWidth}
            caption={day === null ? occasion.season?.label : formatDay(day)}
            onPress={onSelect}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  carousel: { marginHorizontal: -spacing.screen },
  tiles: { paddingHorizontal: spacing.screen },
});
