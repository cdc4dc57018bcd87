import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { useMeasuredSize } from '@/hooks/ui/useMeasuredSize';
import { getFittingWidth } from '@/lib/layout';

import { CardFan, FAN_ASPECT_RATIO } from './CardFan';

const MAX_FAN_WIDTH = 560;

/** The fan of cards, as large as the free height of its column allows. */
export function FittedCardFan({
  centerDesignId,
  minHeight,
}: {
  centerDesignId: string;
  minHeight: number;
}): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const width = Math.min(MAX_FAN_WIDTH, getFittingWidth(size, FAN_ASPECT_RATIO));

  return (
    <View onLayout={handleLayout} style={[styles.area, { minHeight }]}>
      {width > 0 && (
        <FadeIn style={styles.fan}>
          <CardFan width={width} centerDesignId={centerDesignId} />
        </FadeIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  // Out of the flow, so that the fan's size cannot feed back into the measured size.
  fan: { position: 'absolute', inset: 0, justifyContent: 'center' },
});
