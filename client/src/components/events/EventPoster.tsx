import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InvitationCard } from '@/components/invitation/InvitationCard';
import { AvatarStack } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { getDesign, getOccasion } from '@/lib/catalog';
import { formatRelativeDay } from '@/lib/dates/dateFormat';
import { getEventTitle } from '@/lib/events/eventText';

import { useEventCardLabel, type EventCardProps } from './eventCard';

export const POSTER_ASPECT_RATIO = 0.77;

export function EventPoster({ event, width, now, onOpen, onOpenMenu }: EventCardProps): ReactElement {
  const { formatCardLine } = useDateFormat();
  const label = useEventCardLabel(event);
  const title = getEventTitle(event);
  const occasionName = getOccasion(event.occasionId).name;
  const { startAt, timezone, yesCount } = event;

  return (
    <View>
      <Pressable label={label} onPress={() => onOpen(event)} onLongPress={() => onOpenMenu(event)}>
        <InvitationCard
          design={getDesign(event.designId, event.occasionId)}
          width={width}
          aspectRatio={POSTER_ASPECT_RATIO}
          eyebrow={title === occasionName ? '' : occasionName}
          title={title}
          line={startAt === null ? '' : formatCardLine(startAt, timezone)}
        />
        {startAt !== null && (
          <Badge tone="light" label={formatRelativeDay(startAt, timezone, now)} style={styles.countdown} />
        )}
        <View style={[styles.attendees, yesCount === 0 && styles.noAttendees]}>
          {yesCount > 0 && <AvatarStack names={event.attendeeNames} totalCount={yesCount} ringColor={colors.canvas} />}
          <Icon
            icon={Check}
            size={sizes.iconSmall}
            strokeWidth={2}
            color={yesCount > 0 ? colors.yes : colors.textSecondary}
          />
          <Text variant="smallStrong" maxFontSizeMultiplier={fontScaleCaps.compact}>
            {yesCount} yes
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={Ellipsis}
        label={`More for ${title}`}
        variant="artwork"
        onPress={() => onOpenMenu(event)}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { position: 'absolute', top: spacing.md, left: spacing.md },
  attendees: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.canvas,
  },
  noAttendees: { paddingLeft: spacing.md },
  menuButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
