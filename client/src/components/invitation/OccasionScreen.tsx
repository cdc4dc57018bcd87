import type { Occasion } from '@festoon/scenes/catalog';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { colors, mixColors } from '@/constants/colors';

export interface OccasionScreenProps extends Omit<ScreenProps, 'background' | 'getBackgroundColor'> {
  /** Without an occasion the screen is plain. */
  occasion: Occasion | undefined;
}

const WASH_HEIGHT = 440;
const MIDDLE_COLOR_Y = 140;
const WASH_LOCATIONS = [0, MIDDLE_COLOR_Y / WASH_HEIGHT, 1] as const;

function getWashColor({ wash: [topColor, middleColor] }: Occasion, y: number): string {
  return y < MIDDLE_COLOR_Y
    ? mixColors(topColor, middleColor, y / MIDDLE_COLOR_Y)
    : mixColors(middleColor, colors.canvas, (y - MIDDLE_COLOR_Y) / (WASH_HEIGHT - MIDDLE_COLOR_Y));
}

/** A screen whose top has the occasion's colours, fading into the canvas. */
export function OccasionScreen({ occasion, ...screenProps }: OccasionScreenProps): ReactElement {
  if (!occasion) return <Screen {...screenProps} />;

  const [topColor, middleColor] = occasion.wash;
  return (
    <Screen
      background={
        <LinearGradient
          colors={[topColor, middleColor, colors.canvas]}
          locations={WASH_LOCATIONS}
          style={styles.wash}
        />
      }
      getBackgroundColor={(y) => getWashColor(occasion, y)}
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({
  wash: { height: WASH_HEIGHT },
});
