import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';
import type { PasteReview } from '@/lib/guestImport/reviewPaste';

export function ReviewSummary({ review }: { review: PasteReview }): ReactElement {
  const mergedCount = review.merges.length + review.people.length - review.readyPeople.length;
  return (
    <View style={styles.row}>
      <CountTile count={review.readyPeople.length} label="ready" icon={Check} color={colors.yes} />
      <CountTile count={mergedCount} label="merged" icon={Merge} color={colors.waiting} />
      <CountTile count={review.unresolvedEntries.length} label="to fix" icon={CircleAlert} color={colors.no} />
    </View>
  );
}

interface CountTileProps {
  count: number;
  label: string;
  icon: LucideIcon;
  color: string;
}

function CountTile({ count, label, icon, color }: CountTileProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${count} ${label}`} style={styles.tile}>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {count}
      </Text>
      <View style={styles.label}>
        <Icon icon={icon} size={sizes.iconSmall} color={color} />
        <Text variant="small" maxFontSizeMultiplier={fontScaleCaps.compact}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  tile: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.washFill,
  },
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
});
