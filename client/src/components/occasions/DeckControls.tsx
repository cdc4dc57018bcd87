import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { opacities, radii, spacing } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';

interface DeckControlsProps {
  designName: string;
  activeIndex: number;
  designCount: number;
  onPrevious: () => void;
  onNext: () => void;
}

const DOT_SIZE = 6;

export function DeckControls({
  designName,
  activeIndex,
  designCount,
  onPrevious,
  onNext,
}: DeckControlsProps): ReactElement {
  const hasOneDesign = designCount === 1;
  return (
    <View style={styles.controls}>
      <IconButton
        icon={ArrowLeft}
        label="Previous design"
        variant="wash"
        disabled={hasOneDesign}
        onPress={onPrevious}
      />
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={`${designName}, design ${activeIndex + 1} of ${designCount}`}
        style={styles.status}
      >
        <Text variant="title" align="center" numberOfLines={2} maxFontSizeMultiplier={fontScaleCaps.compact}>
          {designName}
        </Text>
        <View style={styles.dots}>
          {Array.from({ length: designCount }, (_, index) => (
            <View key={index} style={[styles.dot, index === activeIndex && styles.activeDot]} />
          ))}
        </View>
      </View>
      <IconButton icon={ArrowRight} label="Next design" variant="wash" disabled={hasOneDesign} onPress={onNext} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1, gap: spacing.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: DOT_SIZE },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.text,
    opacity: opacities.disabled,
  },
  activeDot: { width: spacing.screen, opacity: 1 },
});
