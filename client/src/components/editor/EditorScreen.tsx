import { useState, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MissingEventScreen } from '@/components/events/MissingEventScreen';
import { OccasionScreen } from '@/components/invitation/OccasionScreen';
import { PreviewPane } from '@/components/preview/PreviewPane';
import { PreviewSheet } from '@/components/preview/PreviewSheet';
import { sizes } from '@/constants/spacing';
import { useEventOccasion } from '@/hooks/events/useEventOccasion';
import { useLayoutMode } from '@/hooks/ui/useLayoutMode';
import { getEditorLayout } from '@/lib/editor/editorLayout';

import { EditorFooter } from './EditorActions';
import { EditorForm } from './EditorForm';
import { EditorHeader } from './EditorHeader';
import { EditorPanes } from './EditorPanes';

const TITLE_FIELD_BOTTOM = 80;
const SCROLL_THROTTLE_MS = 16;

export function EditorScreen({ eventId }: { eventId: string }): ReactElement {
  const occasion = useEventOccasion(eventId);
  const windowLayout = useLayoutMode();
  const layout = getEditorLayout(windowLayout);
  const showsBars = useKeyboardState(({ isVisible }) => !isVisible) || !layout.hidesBarsWhileTyping;
  const [isScrolled, setIsScrolled] = useState(false);
  const [isPreviewRequested, setIsPreviewRequested] = useState(false);
  if (!occasion) return <MissingEventScreen />;

  const isPhone = layout.previewPosition === 'sheet';
  const isSheetOpen = isPhone && isPreviewRequested;
  const openSheet = isPhone ? () => setIsPreviewRequested(true) : undefined;

  const form = (
    <OccasionScreen
      maxWidth={layout.hasTwoColumns ? sizes.gridMaxWidth : sizes.formMaxWidth}
      occasion={isPhone ? occasion : undefined}
      header={
        showsBars && (
          <EditorHeader
            eventId={eventId}
            showsEventTitle={isScrolled}
            isCompact={layout.hasCompactHeader}
            deviceName={layout.deviceName}
          />
        )
      }
      footer={showsBars && !layout.hasCompactHeader && <EditorFooter eventId={eventId} onPreview={openSheet} />}
      scrollViewProps={{
        onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > TITLE_FIELD_BOTTOM),
        scrollEventThrottle: SCROLL_THROTTLE_MS,
      }}
    >
      <EditorForm
        eventId={eventId}
        occasion={occasion}
        titleLayout={layout.titleLayout}
        hasTwoColumns={layout.hasTwoColumns}
        isCardPlaying={!isSheetOpen}
      />
    </OccasionScreen>
  );

  return (
    <>
      <EditorPanes
        layout={layout}
        form={form}
        preview={<PreviewPane eventId={eventId} occasion={occasion} isShort={layout.previewPosition === 'top'} />}
      />
      <PreviewSheet
        eventId={eventId}
        occasion={occasion}
        isOpen={isSheetOpen}
        onClose={() => setIsPreviewRequested(false)}
      />
    </>
  );
}
