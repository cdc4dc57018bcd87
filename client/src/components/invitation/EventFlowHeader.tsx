import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/ui/Header';
import { Pressable } from '@/components/ui/Pressable';
import { sizes, spacing } from '@/constants/spacing';
import { useEventSelector } from '@/hooks/events/useEvent';
import { openEventScreen } from '@/hooks/navigation';
import { getDesign } from '@/lib/catalog';
import { getEventTitle } from '@/lib/events/eventText';

import { DesignThumbnail } from './DesignThumbnail';
import { FlowProgress, type FlowStep } from './FlowProgress';

interface EventFlowHeaderProps {
  eventId: string;
  step: FlowStep;
  /** Replaces the event's title. */
  title?: string;
  /** Replaces the thumbnail that opens the preview. */
  trailing?: ReactNode;
  sideWidth?: number;
  onBack?: () => void;
}

export function EventFlowHeader({
  eventId,
  step,
  title,
  trailing,
  sideWidth,
  onBack,
}: EventFlowHeaderProps): ReactElement {
  const heading = useEventSelector(eventId, (fields) => title ?? getEventTitle(fields));
  const design = useEventSelector(eventId, ({ designId, occasionId }) => getDesign(designId, occasionId));
  const thumbnail = design && (
    <Pressable label="Preview the invitation" onPress={() => openEventScreen(eventId, 'preview')}>
      <DesignThumbnail design={design} size={sizes.touchTarget} />
    </Pressable>
  );

  return (
    <View style={styles.header}>
      <Header
        title={heading}
        buttonVariant="wash"
        onBack={onBack}
        sideWidth={sideWidth}
        trailing={trailing ?? thumbnail}
      />
      <FlowProgress eventId={eventId} step={step} style={styles.progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingBottom: spacing.md },
  progress: { paddingHorizontal: spacing.screen },
});
