import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/spacing';
import type { SendProgress } from '@/hooks/send/useSendProgress';
import type { SendKind } from '@/lib/send/queue';
import { formatCount } from '@/lib/text';

import { TEXT_BY_KIND } from './sendText';

interface SendHeadingProps {
  kind: SendKind;
  progress: SendProgress;
  onGroupText?: () => void;
}

const LABELLED_BUTTON_MIN_WIDTH = 360;

function getHeadingText({ kind, progress }: SendHeadingProps): { title: string; subtitle?: string } {
  const { finishedMessage } = TEXT_BY_KIND[kind];
  const { recipients, sentCount, isFinished } = progress;
  if (recipients.length === 0) {
    return { title: 'Share your link', subtitle: 'Anyone who opens it can add their name and reply.' };
  }

  const title = `${sentCount.toLocaleString('en-US')} of ${recipients.length.toLocaleString('en-US')} sent`;
  if (!isFinished) return { title };
  const skippedCount = recipients.length - sentCount;
  if (skippedCount > 0)
    return { title, subtitle: `You skipped ${formatCount(skippedCount, 'guest')}. Tap a name to send.` };
  return {
    title: sentCount === 1 ? 'Sent!' : `All ${sentCount.toLocaleString('en-US')} sent!`,
    subtitle: finishedMessage,
  };
}

export function SendHeading(props: SendHeadingProps): ReactElement {
  const { onGroupText } = props;
  const isNarrow = useWindowDimensions().width < LABELLED_BUTTON_MIN_WIDTH;
  const { title, subtitle } = getHeadingText(props);
  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" aria-live="polite" variant="display" style={styles.title}>
          {title}
        </Text>
        {onGroupText && isNarrow && (
          <IconButton
            label="Group text"
            icon={MessagesSquare}
            variant="wash"
            size={sizes.buttonSmall}
            onPress={onGroupText}
          />
        )}
        {onGroupText && !isNarrow && (
          <Button label="Group text" icon={MessagesSquare} variant="wash" size="small" onPress={onGroupText} />
        )}
      </View>
      {subtitle && (
        <Text variant="small" color="textOnWash">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: spacing.xxxl,
  },
  title: { flexShrink: 1 },
});
