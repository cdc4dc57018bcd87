import Heart from 'lucide-react-native/icons/heart';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InvitationCard } from '@/components/invitation/InvitationCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { openEventScreen } from '@/hooks/navigation';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { getDesign, getOccasion } from '@/lib/catalog';
import { getEventTitle } from '@/lib/events/eventText';

import { useEventCardLabel, type EventCardProps } from './eventCard';

const ARTWORK_WIDTH_RATIO = 0.25;
const ARTWORK_ASPECT_RATIO = 0.72;
/** A narrower card drops the buttons' icons and some padding to keep them on one line. */
const MIN_WIDTH_FOR_ICONS = 345;

export function PastEventCard({ event, width, onOpen, onOpenMenu, onReuse }: EventCardProps): ReactElement {
  const { formatShortDate } = useDateFormat();
  const label = useEventCardLabel(event);
  const title = getEventTitle(event);
  const pressProps = { label, onPress: () => onOpen(event), onLongPress: () => onOpenMenu(event) };
  const hasIcons = width >= MIN_WIDTH_FOR_ICONS;
  const thanksLabel = event.isThanked ? 'Thanked' : 'Say thanks';

  return (
    <Card style={[styles.card, { width }]}>
      <Pressable {...pressProps} aria-hidden tabIndex={-1}>
        <InvitationCard
          design={getDesign(event.designId, event.occasionId)}
          width={width * ARTWORK_WIDTH_RATIO}
          aspectRatio={ARTWORK_ASPECT_RATIO}
        />
      </Pressable>
      <View style={styles.body}>
        <Pressable {...pressProps} style={styles.texts}>
          <Text variant="label" color="textSecondary" numberOfLines={1}>
            {getOccasion(event.occasionId).name}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="textSecondary">
            {event.startAt !== null && `${formatShortDate(event.startAt, event.timezone)} · `}
            {event.yesCount} yes
          </Text>
        </Pressable>
        <View style={styles.actions}>
          <Button
            label="Reuse"
            accessibilityLabel={`Reuse ${title}`}
            icon={hasIcons ? Repeat : undefined}
            variant="filled"
            size="small"
            style={!hasIcons && styles.narrowButton}
            onPress={() => onReuse(event)}
          />
          <Button
            label={thanksLabel}
            accessibilityLabel={`${thanksLabel} for ${title}`}
            icon={hasIcons ? Heart : undefined}
            variant="filled"
            size="small"
            style={!hasIcons && styles.narrowButton}
            onPress={() => openEventScreen(event.id, 'thank-you')}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  body: { flex: 1, gap: spacing.sm },
  texts: { flexGrow: 1, gap: spacing.xxs, paddingTop: spacing.xxs },
  narrowButton: { paddingHorizontal: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
