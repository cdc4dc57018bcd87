import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { getDeviceServices } from '@/device/services';
import type { RecipientState } from '@/hooks/send/useSendProgress';
import { formatContact } from '@/lib/guests/format';
import { STATUS_LABELS } from '@/lib/replies/replyText';
import type { Channel, Recipient } from '@/lib/send/recipients';

import { CHANNEL_ICONS } from './channelIcons';

interface RecipientRowProps {
  recipient: Recipient;
  state: RecipientState;
  channel: Channel;
  onPress?: () => void;
}

const BADGE_BY_STATE: Record<RecipientState, ComponentProps<typeof Badge>> = {
  sent: { label: 'Sent', tone: 'yes', icon: Check },
  next: { label: 'Up next', tone: 'light' },
  confirming: { label: 'Sent?', tone: 'maybe' },
  skipped: { label: 'Skipped', icon: SkipForward },
  pending: { label: STATUS_LABELS.unsent },
};

export function RecipientRow({ recipient, state, channel, onPress }: RecipientRowProps): ReactElement {
  const badge = BADGE_BY_STATE[state];
  const shownPerson = channel === 'email' ? { ...recipient, phone: null } : recipient;
  return (
    <Row
      title={recipient.name}
      subtitle={formatContact(shownPerson, getDeviceServices().locale.region) || 'Joined by the group link'}
      accessibilityLabel={`${recipient.name}, ${badge.label}`}
      numberOfLines={1}
      leading={<Avatar name={recipient.name} size={sizes.avatarMedium} />}
      isTrailingWide
      trailing={<Badge icon={state === 'pending' ? CHANNEL_ICONS[channel] : undefined} {...badge} />}
      onPress={onPress}
      style={[styles.row, (state === 'next' || state === 'confirming') && styles.current]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    paddingVertical: spacing.xs,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
  },
  current: { backgroundColor: colors.field },
});
