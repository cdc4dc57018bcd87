import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/spacing';
import { fontScaleCaps } from '@/constants/typography';
import { openDesignPicker, returnToStep } from '@/hooks/navigation';

export type FlowStep = 'details' | 'guests' | 'send';

interface FlowProgressProps {
  eventId: string;
  step: FlowStep;
  style?: StyleProp<ViewStyle>;
}

const STEPS = [
  { id: 'design', label: 'Design', open: openDesignPicker },
  { id: 'details', label: 'Details', open: (eventId: string) => returnToStep(eventId, 'edit') },
  { id: 'guests', label: 'Guests', open: (eventId: string) => returnToStep(eventId, 'guests') },
  { id: 'send', label: 'Send', open: null },
] as const;

const BAR_HEIGHT = 4;
const STEP_GAP = 6;
const STEP_HEIGHT = 26;

/** The Design, Details, Guests and Send bar. A completed step is a button that goes back to it. */
export function FlowProgress({ eventId, step, style }: FlowProgressProps): ReactElement {
  const currentIndex = STEPS.findIndex(({ id }) => id === step);
  return (
    <View style={[styles.steps, style]}>
      {STEPS.map(({ id, label, open }, index) => {
        const isCurrent = index === currentIndex;
        const content = (
          <>
            <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
            <Text
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? 'text' : 'textOnWash'}
              numberOfLines={1}
              maxFontSizeMultiplier={fontScaleCaps.compact}
              accessibilityLabel={isCurrent ? `${label}, step ${index + 1} of ${STEPS.length}` : undefined}
            >
              {label}
            </Text>
          </>
        );
        return open && index < currentIndex ? (
          <Pressable
            key={id}
            label={`Step ${index + 1}: ${label}`}
            drawnSize={STEP_HEIGHT}
            onPress={() => open(eventId)}
            style={styles.step}
          >
            {content}
          </Pressable>
        ) : (
          <View key={id} style={styles.step}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: STEP_GAP },
  step: { flex: 1, gap: STEP_GAP, minHeight: STEP_HEIGHT },
  bar: { height: BAR_HEIGHT, borderRadius: radii.round, backgroundColor: colors.washBorder },
  reachedBar: { backgroundColor: colors.text },
});
