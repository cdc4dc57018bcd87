import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AvatarStack } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import type { Reuse } from '@/hooks/events/useReuse';
import type { ReuseAudience } from '@/lib/events/reuseGuests';
import { formatCount } from '@/lib/text';

interface AudienceOptionsProps {
  reuse: Reuse;
  isPast: boolean;
  onChoose: () => void;
}

const MIN_WIDTH_FOR_AVATARS = 360;

export function AudienceOptions({ reuse, isPast, onChoose }: AudienceOptionsProps): ReactElement | null {
  const { guests, guestLoadState, guestsByAudience, audience, selectAudience } = reuse;
  const hasRoomForAvatars = useWindowDimensions().width >= MIN_WIDTH_FOR_AVATARS;
  if (guestLoadState === 'loading') return <SkeletonRows label="Loading guests" count={3} />;
  if (guests.length === 0) return null;

  const { everyone, attendees, chosen } = guestsByAudience;
  const unreachableCount = guests.length - everyone.length;
  const noteCount = guestsByAudience[audience].filter(({ note }) => note !== '').length;

  function renderOption(option: ReuseAudience, title: string, subtitle: string, onPress: () => void): ReactElement {
    const isSelected = option === audience;
    const names = option === 'chosen' && !isSelected ? [] : guestsByAudience[option].map(({ name }) => name);
    return (
      <Row
        role="radio"
        aria-checked={isSelected}
        title={title}
        subtitle={subtitle}
        leading={<SelectionMark isSelected={isSelected} />}
        trailing={hasRoomForAvatars && <AvatarStack names={names} ringColor={colors.field} />}
        hasChevron={option === 'chosen'}
        onPress={onPress}
        style={[styles.option, isSelected && styles.selectedOption]}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Who to invite again" style={styles.section}>
      <SectionLabel label="Who to invite again" />
      {renderOption('everyone', 'Everyone', formatCount(everyone.length, 'guest'), () => selectAudience('everyone'))}
      {attendees.length > 0 &&
        renderOption(
          'attendees',
          isPast ? 'Those who came' : 'Those who are coming',
          `${formatCount(attendees.length, 'guest')} said yes`,
          () => selectAudience('attendees'),
        )}
      {renderOption(
        'chosen',
        'Choose guests',
        audience === 'chosen' ? formatCount(chosen.length, 'guest') : 'Pick them one by one',
        onChoose,
      )}
      {unreachableCount > 0 && audience !== 'chosen' && (
        <Text variant="small" color="textSecondary">
          {formatCount(unreachableCount, 'guest')} from the group link left no phone or email, and can join through the
          new link.
        </Text>
      )}
      {noteCount > 0 && (
        <Text variant="small" color="textSecondary">
          {formatCount(noteCount, 'personal note carries', 'personal notes carry')} over for you to review.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  option: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  selectedOption: { borderColor: colors.text },
});
