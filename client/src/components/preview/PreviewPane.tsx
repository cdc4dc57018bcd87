import type { Occasion } from '@festoon/scenes/catalog';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OccasionWash } from '@/components/invitation/OccasionWash';
import { Badge } from '@/components/ui/Badge';
import { FadeIn } from '@/components/ui/FadeIn';
import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { openEventScreen } from '@/hooks/navigation';

import { PreviewButtons } from './PreviewButtons';
import { ScrollingPreview } from './ScrollingPreview';

interface PreviewPaneProps {
  eventId: string;
  occasion: Occasion;
  /** Moves the buttons from a row on top to a column at the side, which leaves the full height to the card. */
  isShort: boolean;
}

/** The live preview beside or above the form. */
export function PreviewPane({ eventId, occasion, isShort }: PreviewPaneProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [replayCount, setReplayCount] = useState(0);

  return (
    <View
      role="region"
      aria-label="Live preview"
      style={[styles.fill, { paddingTop: insets.top, paddingRight: insets.right }]}
    >
      <OccasionWash occasion={occasion} />
      <FadeIn style={[styles.fill, isShort && styles.shortPane]}>
        <View style={isShort ? styles.sideToolbar : styles.toolbar}>
          {!isShort && <Badge label="Live preview" icon={Eye} tone="artwork" style={styles.badge} />}
          <PreviewButtons
            onReplay={() => setReplayCount(replayCount + 1)}
            onFullScreen={() => openEventScreen(eventId, 'preview')}
          />
        </View>
        <ScrollingPreview eventId={eventId} occasion={occasion} replayCount={replayCount} />
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shortPane: { flexDirection: 'row-reverse' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: spacing.screen,
  },
  sideToolbar: { gap: spacing.sm, paddingTop: spacing.sm, paddingRight: spacing.md },
  badge: { marginRight: 'auto', backgroundColor: colors.washFill },
});
