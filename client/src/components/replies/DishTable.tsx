import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Replies } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { getFirstName } from '@/lib/guests/format';

const SLOT_WIDTH = 14;
const SLOT_HEIGHT = 6;
const METER_MAX_WIDTH = 64;

export function DishTable({ replies: { dishes, guests } }: { replies: Replies }): ReactElement {
  const claimedCount = dishes.reduce((sum, dish) => sum + dish.quantityClaimed, 0);
  const neededCount = dishes.reduce((sum, dish) => sum + dish.quantityNeeded, 0);
  const claimants = guests.filter(({ claims }) => claims.length > 0);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" variant="heading" style={styles.name}>
          Potluck
        </Text>
        <Text variant="small" color="textSecondary">
          {claimedCount} of {neededCount} claimed
        </Text>
      </View>
      {dishes.map(({ id, name, quantityClaimed, quantityNeeded }) => {
        const names = claimants
          .filter(({ claims }) => claims.some(({ dishId }) => dishId === id))
          .map((guest) => getFirstName(guest.name));
        const countText = `${quantityClaimed} of ${quantityNeeded}`;
        return (
          <View key={id} accessible role="group" aria-label={[name, countText, ...names].join(', ')} style={styles.row}>
            <Text variant="smallMedium" style={styles.name}>
              {name}
              <Text variant="small" color="textSecondary">
                {names.length > 0 && `  ${names.join(', ')}`}
              </Text>
            </Text>
            <View
              style={[styles.meter, { width: Math.min(METER_MAX_WIDTH, quantityNeeded * (SLOT_WIDTH + spacing.xxs)) }]}
            >
              {Array.from({ length: quantityNeeded }, (_, index) => (
                <View key={index} style={[styles.slot, index < quantityClaimed && styles.claimedSlot]} />
              ))}
            </View>
            <Text variant="small" color="textSecondary" style={styles.count}>
              {countText}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  meter: { flexDirection: 'row', gap: spacing.xxs },
  slot: { flex: 1, height: SLOT_HEIGHT, borderRadius: radii.round, backgroundColor: colors.control },
  claimedSlot: { backgroundColor: colors.yes },
  count: { minWidth: spacing.xxxl, textAlign: 'right' },
});
