import type { Occasion } from '@festoon/scenes/catalog';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/spacing';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { getPreviewLayout } from '@/lib/editor/previewLayout';

import { InvitationPreview } from './InvitationPreview';

interface ScrollingPreviewProps {
  eventId: string;
  occasion: Occasion;
  replayCount: number;
  isSplitAtCenter?: boolean;
}

/** Fills its parent with the preview, which scrolls when the details are long. */
export function ScrollingPreview({ isSplitAtCenter, ...previewProps }: ScrollingPreviewProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.screen);
  const bounds = { width: size.width - 2 * spacing.screen, height: size.height - spacing.sm - paddingBottom };

  return (
    <View testID="preview-viewport" onLayout={handleLayout} style={styles.fill}>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom }]}>
        {bounds.width > 0 && <InvitationPreview layout={getPreviewLayout(bounds, isSplitAtCenter)} {...previewProps} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.sm },
});
