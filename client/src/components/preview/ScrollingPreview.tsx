import type { Occasion } from '@festoon/scenes/catalog';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/spacing';
import { useMeasuredSize } from '@/hooks/ui/useMeasuredSize';
import { getPreviewLayout, type PreviewFold } from '@/lib/editor/previewLayout';

import { InvitationPreview } from './InvitationPreview';

interface ScrollingPreviewProps {
  eventId: string;
  occasion: Occasion;
  replayCount: number;
  fold?: PreviewFold;
}

/** Fills its parent with the preview, which scrolls when the details are long. */
export function ScrollingPreview({ fold, ...previewProps }: ScrollingPreviewProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.screen);
  const bounds = { width: size.width - 2 * spacing.screen, height: size.height - spacing.sm - paddingBottom };

  return (
    <View testID="preview-viewport" onLayout={handleLayout} style={styles.fill}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[
          styles.content,
          fold?.orientation !== 'horizontal' && styles.centered,
          { paddingBottom },
        ]}
      >
        {bounds.width > 0 && <InvitationPreview layout={getPreviewLayout(bounds, fold)} {...previewProps} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingTop: spacing.sm },
  centered: { justifyContent: 'center' },
});
