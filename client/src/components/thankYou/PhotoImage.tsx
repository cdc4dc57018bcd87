import { Image } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, shadows } from '@/constants/colors';
import { motion } from '@/constants/motion';
import { radii } from '@/constants/spacing';
import type { CardPhoto } from '@/hooks/thankYou/useThankYouPhotos';

/** Cached in memory only, so that no photo stays on the device after sign-out. */
export function PhotoImage({ photo: { uri, token } }: { photo: CardPhoto }): ReactElement {
  // A new `headers` object would download the photo again.
  const source = useMemo(
    () => (token ? { uri, headers: { Authorization: `Bearer ${token}` } } : { uri }),
    [uri, token],
  );
  return (
    <View aria-hidden style={styles.image}>
      <Image source={source} cachePolicy="memory" transition={motion.enterDurationMs} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const PRINT_ASPECT_RATIO = 0.87;
const PRINT_MARGIN_RATIO = 0.055;

/** A photo as an instant print. */
export function PhotoPrint({ photo, width }: { photo: CardPhoto; width: number }): ReactElement {
  return (
    <View style={[styles.print, { width, height: width / PRINT_ASPECT_RATIO, padding: width * PRINT_MARGIN_RATIO }]}>
      <View style={styles.picture}>
        <PhotoImage photo={photo} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, backgroundColor: colors.field, pointerEvents: 'none' },
  print: { borderRadius: radii.small, backgroundColor: colors.printPaper, boxShadow: shadows.low },
  picture: { aspectRatio: 1 },
});
