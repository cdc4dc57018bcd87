import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MissingEventScreen } from '@/components/events/MissingEventScreen';
import { OccasionWash } from '@/components/invitation/OccasionWash';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { sizes, spacing } from '@/constants/spacing';
import { useEventOccasion } from '@/hooks/events/useEventOccasion';
import { useLayoutMode } from '@/hooks/ui/useLayoutMode';

import { PreviewButtons } from './PreviewButtons';
import { ScrollingPreview } from './ScrollingPreview';

export function FullScreenPreview({ eventId }: { eventId: string }): ReactElement {
  const occasion = useEventOccasion(eventId);
  const { mode, fold, width } = useLayoutMode();
  const topInset = useSafeAreaInsets().top;
  const [replayCount, setReplayCount] = useState(0);
  if (!occasion) return <MissingEventScreen />;

  const distanceFromTop = (fold?.bounds.y ?? 0) - topInset - sizes.header - spacing.sm;
  const previewFold = fold && mode !== 'phone' ? { orientation: fold.orientation, distanceFromTop } : undefined;
  const replayButton = <PreviewButtons onReplay={() => setReplayCount(replayCount + 1)} />;
  return (
    <Screen
      isScrollable={false}
      maxWidth={width}
      background={<OccasionWash occasion={occasion} />}
      header={
        <Header
          title="Preview"
          titleVariant={mode === 'book' ? 'inline' : 'center'}
          leading="close"
          buttonVariant="wash"
          trailing={replayButton}
        />
      }
    >
      <ScrollingPreview eventId={eventId} occasion={occasion} replayCount={replayCount} fold={previewFold} />
    </Screen>
  );
}
