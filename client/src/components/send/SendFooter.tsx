import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { openReplies } from '@/hooks/navigation';
import { deleteCancelledEvent } from '@/hooks/send/deleteCancelledEvent';
import type { GroupLink } from '@/hooks/send/useGroupLink';
import type { SendActions } from '@/hooks/send/useSendActions';
import type { SendProgress } from '@/hooks/send/useSendProgress';
import { getFirstName, summarizeNames } from '@/lib/guests/format';
import { getPreferredChannel } from '@/lib/send/recipients';
import type { QueueKey } from '@/store/sendQueues';

import { CHANNEL_ICONS } from './channelIcons';
import { formatSendLabel } from './sendText';

interface SendFooterProps {
  queueKey: QueueKey;
  progress: SendProgress;
  actions: SendActions;
  groupLink: GroupLink | null;
}

interface FooterContent {
  question?: string;
  secondary?: ButtonProps;
  primary: ButtonProps;
}

function getFinishedContent({ queueKey: { eventId, kind }, progress, groupLink }: SendFooterProps): FooterContent {
  if (kind === 'cancellation') {
    const onPress = (): void => void deleteCancelledEvent(eventId);
    return { primary: { label: 'Delete event', icon: Trash, variant: 'danger', onPress } };
  }
  const doneButton = { label: 'Done', onPress: () => router.dismissTo('/events') };
  if (progress.recipients.length === 0 && groupLink) {
    return {
      secondary: doneButton,
      primary: { label: 'Share the link', icon: CHANNEL_ICONS.link, onPress: groupLink.shareLink },
    };
  }
  if (kind === 'thankYou') return { primary: doneButton };
  return {
    secondary: doneButton,
    primary: { label: 'See replies', trailingIcon: ArrowRight, onPress: () => openReplies(eventId) },
  };
}

function getFooterContent(props: SendFooterProps): FooterContent {
  const { progress, actions } = props;
  const { step } = progress.queue;
  const [next] = progress.pendingRecipients;

  if (step.type === 'confirming') {
    const { attempt } = step;
    // After a group text the host chooses between another group and single texts.
    const following = attempt.isGroupText
      ? undefined
      : progress.pendingRecipients.find(({ id }) => !attempt.guestIds.includes(id));
    const names = summarizeNames(progress.recipients.filter(({ id }) => attempt.guestIds.includes(id)));
    return {
      question: `Did your message to ${names} go out?`,
      secondary: { label: 'Didn’t send', onPress: actions.abandonAttempt },
      primary: {
        label: following ? `Sent. Next: ${getFirstName(following.name)}` : 'Yes, it’s sent',
        icon: following ? undefined : Check,
        onPress: () => {
          actions.confirmAttempt(attempt);
          if (following) void actions.sendTo(following, getPreferredChannel(following, actions.availability));
        },
      },
    };
  }
  if (!next) return getFinishedContent(props);

  const channel = getPreferredChannel(next, actions.availability);
  const isComposing = step.type === 'composing';
  return {
    secondary: { label: 'Skip', disabled: isComposing, onPress: () => actions.skip(next) },
    primary: {
      label: formatSendLabel(next, channel),
      icon: CHANNEL_ICONS[channel],
      isLoading: isComposing,
      onPress: () => void actions.sendTo(next, channel),
    },
  };
}

export function SendFooter(props: SendFooterProps): ReactElement {
  const { question, secondary, primary } = getFooterContent(props);
  return (
    <View style={styles.footer}>
      {question && (
        <Text variant="smallMedium" align="center" aria-live="polite">
          {question}
        </Text>
      )}
      <View style={styles.buttons}>
        {secondary && <Button variant="outline" style={styles.secondary} {...secondary} />}
        <Button style={styles.primary} {...primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.md },
  secondary: { minWidth: '28%', maxWidth: '45%' },
  primary: { flex: 1 },
});
