import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { brandPalette, colors } from '@/constants/colors';

const BULB_TRANSFORMS = [
  'translate(23.58 36.31) rotate(12)',
  'translate(47.78 39.43) rotate(-2)',
  'translate(71.97 32.25) rotate(-15)',
];

/** The bare mark of `assets/logo.svg`, cropped to its bounds. */
export function Logo({ width = 64 }: { width?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 56) / 88} viewBox="4 20 88 56">
        <Path d="M9,29Q46,53 87,23" fill="none" stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
        {BULB_TRANSFORMS.map((transform, index) => (
          <G key={transform} transform={transform}>
            <Path
              d="M-4.6 10h9.2c0 4.6 6.4 6.4 6.4 13.5a11 11 0 0 1-22 0c0-7.1 6.4-8.9 6.4-13.5z"
              fill={brandPalette[index]}
            />
            <Path d="M-4.6 0h9.2v8.6h-9.2z" fill={colors.text} />
            <Path d="M0 17.5q.9 5.1 6 6-5.1.9-6 6-.9-5.1-6-6 5.1-.9 6-6z" fill={colors.printPaper} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
