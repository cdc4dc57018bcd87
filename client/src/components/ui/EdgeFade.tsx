import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  /** The `#RRGGBB` colour behind the content at that edge. */
  color?: string;
}

/** Fades scrolling content out at an edge of its parent, where it would otherwise be cut off. */
export function EdgeFade({ edge, color = colors.canvas }: EdgeFadeProps): ReactElement {
  const middleColor = applyOpacity(color, 0.35);
  const clearColor = applyOpacity(color, 0);
  return (
    <LinearGradient
      colors={edge === 'top' ? [color, middleColor, clearColor] : [clearColor, middleColor, color]}
      style={[styles.fade, styles[edge]]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0, height: spacing.md },
  bottom: { bottom: 0, height: spacing.xl },
});
