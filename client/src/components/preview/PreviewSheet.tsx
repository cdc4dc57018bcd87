import type { Occasion } from '@festoon/scenes/catalog';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OccasionWash } from '@/components/invitation/OccasionWash';
import { Sheet } from '@/components/ui/Sheet';
import { radii, sizes, spacing } from '@/constants/spacing';
import { openEventScreen } from '@/hooks/navigation';
import { getPreviewLayout } from '@/lib/editor/previewLayout';

import { InvitationPreview } from './InvitationPreview';
import { PreviewButtons } from './PreviewButtons';

interface PreviewSheetProps {
  eventId: string;
  occasion: Occasion;
  isOpen: boolean;
  onClose: () => void;
}

const WINDOW_HEIGHT_RATIO = 0.75;

export function PreviewSheet({ eventId, occasion, isOpen, onClose }: PreviewSheetProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [replayCount, setReplayCount] = useState(0);
  const shouldOpenFullScreen = useRef(false);
  const bounds = {
    width: Math.min(width, sizes.formMaxWidth) - 4 * spacing.screen,
    height: height * WINDOW_HEIGHT_RATIO,
  };

  function requestFullScreen(): void {
    shouldOpenFullScreen.current = true;
    onClose();
  }

  function handleClosed(): void {
    if (shouldOpenFullScreen.current) openEventScreen(eventId, 'preview');
    shouldOpenFullScreen.current = false;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={handleClosed}
      title="Preview"
      subtitle="What your guests see"
      trailing={<PreviewButtons onReplay={() => setReplayCount(replayCount + 1)} onFullScreen={requestFullScreen} />}
    >
      <View style={styles.panel}>
        <OccasionWash occasion={occasion} />
        <InvitationPreview
          eventId={eventId}
          occasion={occasion}
          layout={getPreviewLayout(bounds)}
          replayCount={replayCount}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.screen, borderRadius: radii.card, overflow: 'hidden' },
});
