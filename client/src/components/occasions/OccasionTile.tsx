import type { Occasion } from '@festoon/scenes/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DesignThumbnail } from '@/components/invitation/DesignThumbnail';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';
import { getCoverDesign } from '@/lib/catalog';

interface OccasionTileProps {
  occasion: Occasion;
  width: number;
  /** When the occasion takes place. */
  caption?: string;
  onPress: (occasion: Occasion) => void;
}

export function OccasionTile({ occasion, width, caption, onPress }: OccasionTileProps): ReactElement {
  return (
    <Pressable
      label={caption ? `${occasion.name}, ${caption}` : occasion.name}
      onPress={() => onPress(occasion)}
      style={[styles.tile, { width }]}
    >
      <DesignThumbnail design={getCoverDesign(occasion)} size={width} />
      <View>
        <Text variant={caption ? 'smallStrong' : 'smallMedium'} maxFontSizeMultiplier={fontScaleCaps.compact}>
          {occasion.name}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={fontScaleCaps.compact}>
            {caption}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm },
});
