import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventFlowHeader } from '@/components/invitation/EventFlowHeader';
import { FlowProgress } from '@/components/invitation/FlowProgress';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/spacing';
import { useEventMetadata } from '@/hooks/events/useEvent';
import { goBack } from '@/hooks/navigation';

import { CompactEditorActions } from './EditorActions';
import { SaveStatus } from './SaveStatus';

interface EditorHeaderProps {
  eventId: string;
  /** One row that also holds the primary action, for the short pane below a horizontal fold. */
  isCompact: boolean;
  deviceName: 'phone' | 'tablet';
}

const STATUS_WIDTH = 100;

export function EditorHeader({ eventId, isCompact, deviceName }: EditorHeaderProps): ReactElement {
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

  // The status overhangs a slot as wide as the back button, so the title stays centred while the status changes.
  const trailing = (
    <View style={styles.statusSlot}>
      <View style={styles.status}>{status}</View>
    </View>
  );
  return (
    <EventFlowHeader
      eventId={eventId}
      step="details"
      title={hasLinks ? 'Edit event' : 'New event'}
      trailing={trailing}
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
  statusSlot: { width: sizes.touchTarget, height: sizes.touchTarget },
  status: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: STATUS_WIDTH,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
