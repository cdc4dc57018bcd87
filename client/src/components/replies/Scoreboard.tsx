import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Replies } from '@/api/types';
import { FadeIn } from '@/components/ui/FadeIn';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { fontScaleCaps, textStyles } from '@/constants/typography';
import type { Fold } from '@/device/posture';
import { useLayoutMode } from '@/hooks/ui/useLayoutMode';
import type { EventListing } from '@/lib/events/eventListing';
import { getEventTitle } from '@/lib/events/eventText';
import { REPLY_STATUSES } from '@/lib/replies/replyText';

import { ArtworkBackdrop } from './ArtworkBackdrop';
import { ScoreboardAttendees } from './ScoreboardAttendees';
import { STATUS_STYLES } from './StatusBadge';

interface ScoreboardProps {
  event: EventListing;
  replies: Replies;
  fold: Fold;
}

/** The width that each digit of the headcount, and the word beside it, need at full size. */
const DIGIT_WIDTH = 135;
const CAPTION_WIDTH = 170;

/** The Replies tab of a half-folded phone: the totals on the upright half, and who is coming on the flat one. */
export function Scoreboard({ event, replies, fold }: ScoreboardProps): ReactElement {
  const { width } = useLayoutMode();
  const { top } = useSafeAreaInsets();
  const { headcount, counts } = replies;
  const verb = event.status === 'past' ? 'came' : 'coming';
  // A flip phone is too narrow for the full-size digits.
  const scale = Math.min(1, (width - CAPTION_WIDTH) / (String(headcount).length * DIGIT_WIDTH));
  const digitStyle = {
    fontSize: textStyles.scoreboard.fontSize * scale,
    lineHeight: textStyles.scoreboard.lineHeight * scale,
  };
  const fixedSize = { maxFontSizeMultiplier: fontScaleCaps.fixed };

  return (
    <View testID="scoreboard" style={styles.screen}>
      <ArtworkBackdrop event={event} height={fold.bounds.y} />
      <View
        style={[
          styles.upperHalf,
          { height: fold.bounds.y, marginBottom: fold.bounds.height, paddingTop: top + spacing.sm },
        ]}
      >
        <Text variant="invitationTitle" numberOfLines={1} {...fixedSize}>
          {getEventTitle(event)}
        </Text>
        <View role="heading" accessible aria-live="polite" aria-label={`${headcount} ${verb}`} style={styles.headcount}>
          <FadeIn key={headcount}>
            <Text variant="scoreboard" style={digitStyle} {...fixedSize}>
              {headcount}
            </Text>
          </FadeIn>
          <Text variant="display" style={{ paddingBottom: spacing.xl * scale }} {...fixedSize}>
            {verb}
          </Text>
        </View>
        <View style={styles.answers}>
          {REPLY_STATUSES.map((answer) => (
            <View key={answer} accessible style={[styles.answer, width >= sizes.formMaxWidth && styles.wideAnswer]}>
              <Icon icon={STATUS_STYLES[answer].icon} strokeWidth={2.5} color={colors[answer]} />
              <Text variant="display" color={answer} {...fixedSize}>
                {counts[answer]}
              </Text>
              <Text variant={width >= sizes.formMaxWidth ? 'title' : 'smallStrong'} {...fixedSize}>
                {answer}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <ScoreboardAttendees replies={replies} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  upperHalf: {
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xl,
  },
  headcount: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  answers: { flexDirection: 'row', gap: spacing.sm },
  answer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.rowTwoLines,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.canvas,
  },
  wideAnswer: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
