import { designAssets } from '@festoon/scenes/assets';
import type { Design } from '@festoon/scenes/catalog';
import { Image } from 'expo-image';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { getGreeting, type MessageParts } from '@/lib/send/messages';

interface MessageBubbleProps extends MessageParts {
  design: Design;
  onEdit: () => void;
}

const ARTWORK_ASPECT_RATIO = 2.3;

/** The message as a guest's phone shows it: a link brings a picture of the design. */
export function MessageBubble({ design, guestName, text, url, onEdit }: MessageBubbleProps): ReactElement {
  const message = `${getGreeting(guestName)} ${text}`;
  return (
    <Pressable label="Edit message" accessibilityHint={message} onPress={onEdit} style={styles.bubble}>
      {url !== null && (
        <Image
          source={designAssets[design.id]?.preview}
          alt=""
          style={[styles.artwork, { backgroundColor: design.backgroundColor }]}
        />
      )}
      <View style={styles.texts}>
        <Text variant="small">{message}</Text>
        {url !== null && (
          <Text variant="small" color="link" numberOfLines={1}>
            {url.replace(/^https?:\/\//, '')}
          </Text>
        )}
      </View>
      <Badge label="Edit" icon={Pencil} tone="artwork" style={url === null ? styles.inlineBadge : styles.badge} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    width: '88%',
    alignSelf: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderBottomRightRadius: radii.small,
    backgroundColor: colors.border,
  },
  artwork: { width: '100%', aspectRatio: ARTWORK_ASPECT_RATIO },
  texts: { padding: spacing.md },
  badge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  inlineBadge: { alignSelf: 'flex-end', marginRight: spacing.sm, marginBottom: spacing.sm },
});
