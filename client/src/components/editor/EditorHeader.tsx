import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventFlowHeader } from '@/components/invitation/EventFlowHeader';
import { FlowProgress } from '@/components/invitation/FlowProgress';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/spacing';
import { useEventMetadata } from '@/hooks/events/useEvent';
import { goBack } from '@/hooks/navigation';

import { CompactEditorActions } from './EditorActions';
import { SaveStatus } from './SaveStatus';

interface EditorHeaderProps {
  eventId: string;
  /** Set once the title field has scrolled out of view. */
  showsEventTitle: boolean;
  /** One row that also holds the primary action, for the short pane below a horizontal fold. */
  isCompact: boolean;
  deviceName: 'phone' | 'tablet';
}

const STATUS_WIDTH = 86;

export function EditorHeader({ eventId, showsEventTitle, isCompact, deviceName }: EditorHeaderProps): ReactElement {
  const hasLinks = useEventMetadata(eventId, (metadata) => Boolean(metadata?.linksIssuedAt));
  const status = <SaveStatus eventId={eventId} deviceName={deviceName} />;

  if (isCompact) {
    return (
      <View style={styles.compactHeader}>
        <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
        <FlowProgress eventId={eventId} step="details" style={styles.progress} />
        <View style={styles.compactStatus}>{status}</View>
        <CompactEditorActions eventId={eventId} />
      </View>
    );
  }

  const screenTitle = hasLinks ? 'Edit event' : 'New event';
  return (
    <EventFlowHeader
      eventId={eventId}
      step="details"
      title={showsEventTitle ? undefined : screenTitle}
      trailing={status}
      sideWidth={STATUS_WIDTH}
    />
  );
}

const styles = StyleSheet.create({
  compactHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  progress: { flex: 1 },
  compactStatus: { width: STATUS_WIDTH, alignItems: 'center' },
});
