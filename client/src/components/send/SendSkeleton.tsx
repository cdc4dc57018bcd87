import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { radii, sizes } from '@/constants/spacing';

const BUBBLE_HEIGHT = 210;

export function SendSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="50%" height={sizes.buttonSmall} />
      <Skeleton width="88%" height={BUBBLE_HEIGHT} radius={radii.card} style={styles.bubble} />
      <SkeletonRows label="Getting the links ready" count={3} />
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { alignSelf: 'flex-end' },
});
