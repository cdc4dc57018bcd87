import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, shadows } from '@/constants/colors';
import { motion } from '@/constants/motion';
import { radii } from '@/constants/spacing';

/** Cached in memory only, so that no photo stays on the device after sign-out. */
export function PhotoImage({ source }: { source: ImageSource }): ReactElement {
  return <Image source={source} cachePolicy="memory" transition={motion.enterDurationMs} alt="" style={styles.image} />;
}

const PRINT_ASPECT_RATIO = 0.87;
const PRINT_MARGIN_RATIO = 0.055;

/** A photo as an instant print. */
export function PhotoPrint({ source, width }: { source: ImageSource; width: number }): ReactElement {
  return (
    <View style={[styles.print, { width, height: width / PRINT_ASPECT_RATIO, padding: width * PRINT_MARGIN_RATIO }]}>
      <View style={styles.picture}>
        <PhotoImage source={source} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, backgroundColor: colors.field, pointerEvents: 'none' },
  print: { borderRadius: radii.small, backgroundColor: colors.printPaper, boxShadow: shadows.low },
  picture: { aspectRatio: 1 },
});
