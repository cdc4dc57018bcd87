import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Replies } from '@/api/types';
import { FadeIn } from '@/components/ui/FadeIn';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';
import { GUEST_STATUSES, hasReplied } from '@/lib/replies/replyText';
import { formatCount } from '@/lib/text';

import { STATUS_STYLES } from './StatusBadge';

/** The headcount, over a bar of every guest by status. */
export function Headcount({ replies, isPast }: { replies: Replies; isPast: boolean }): ReactElement {
  const { headcount, maybeHeadcount, counts, guests } = replies;
  const verb = isPast ? 'came' : 'coming';
  const repliedText = `${guests.filter(hasReplied).length} of ${formatCount(guests.length, 'guest')} replied`;
  const maybeText = maybeHeadcount > 0 && !isPast ? ` · ${maybeHeadcount} more maybe` : '';
  return (
    <View style={styles.container}>
      <View style={styles.headcount}>
        <View role="heading" accessible aria-label={`${headcount} ${verb}`}>
          <FadeIn key={headcount}>
            <Text variant="headcount">{headcount}</Text>
          </FadeIn>
        </View>
        <View style={styles.texts}>
          <Text variant="title" aria-hidden>
            {verb}
          </Text>
          <Text variant="small" maxFontSizeMultiplier={fontScaleCaps.compact}>
            {guests.length === 0 ? 'Nobody has joined yet' : repliedText + maybeText}
          </Text>
        </View>
      </View>
      <View aria-hidden style={styles.bar}>
        {GUEST_STATUSES.filter((status) => counts[status] > 0).map((status) => (
          <View
            key={status}
            style={[
              styles.segment,
              { flexGrow: counts[status], backgroundColor: colors[STATUS_STYLES[status].barColor] },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.xxxl },
  headcount: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  texts: { flex: 1, paddingBottom: spacing.sm },
  bar: { flexDirection: 'row', gap: spacing.xxs },
  segment: { minWidth: spacing.sm, height: spacing.sm, borderRadius: radii.round },
});
