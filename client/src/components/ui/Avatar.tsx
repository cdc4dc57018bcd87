import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarColors, colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';
import { getInitials } from '@/lib/text';

import { Text } from './Text';

function getAvatarColor(name: string): string | undefined {
  const hash = Array.from(name).reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973, 0);
  return avatarColors[hash % avatarColors.length];
}

export function Avatar({ name, size = sizes.avatar }: { name: string; size?: number }): ReactElement {
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: getAvatarColor(name) }]}>
      <Text
        variant={size > sizes.avatar ? 'heading' : 'smallStrong'}
        color="textOnLight"
        maxFontSizeMultiplier={fontScaleCaps.fixed}
      >
        {size > sizes.avatarSmall ? initials : Array.from(initials)[0]}
      </Text>
    </View>
  );
}

interface AvatarStackProps {
  names: string[];
  /** The number of people in all, when `names` holds only the first few. */
  totalCount?: number;
  maxVisibleCount?: number;
  size?: number;
  /** The colour of the surface behind the stack. */
  ringColor?: string;
}

export function AvatarStack({
  names,
  totalCount = names.length,
  maxVisibleCount = 3,
  size = sizes.avatarSmall,
  ringColor = colors.card,
}: AvatarStackProps): ReactElement {
  const visibleNames = names.slice(0, maxVisibleCount);
  const hiddenCount = totalCount - visibleNames.length;
  const ringStyle = [styles.ring, { backgroundColor: ringColor }];

  return (
    <View aria-hidden style={styles.stack}>
      {visibleNames.map((name, index) => (
        <View key={index} style={ringStyle}>
          <Avatar name={name} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={ringStyle}>
          <View style={[styles.circle, styles.overflow, { minWidth: size, height: size }]}>
            <Text variant="captionStrong" maxFontSizeMultiplier={fontScaleCaps.fixed}>
              +{hiddenCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const OVERLAP = 9;

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  stack: { flexDirection: 'row', paddingLeft: OVERLAP - spacing.xxs },
  ring: { marginLeft: -OVERLAP, padding: spacing.xxs, borderRadius: radii.round },
  overflow: { paddingHorizontal: spacing.xs, backgroundColor: colors.control },
});
