import type { Occasion } from '@festoon/scenes/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';
import type { TitleLayout } from '@/lib/editor/editorLayout';

import { EditorSyncNotice } from './EditorSyncNotice';
import { GuestUpdateNotice } from './GuestUpdateNotice';
import { MessageField } from './MessageField';
import { OptionsCard } from './OptionsCard';
import { PlaceField } from './PlaceField';
import { PlanHint } from './PlanHint';
import { PotluckCard } from './PotluckCard';
import { ScheduleCard } from './ScheduleCard';
import { TitleSection } from './TitleSection';

interface EditorFormProps {
  eventId: string;
  occasion: Occasion;
  titleLayout: TitleLayout;
  hasTwoColumns: boolean;
  isCardPlaying: boolean;
}

/** Every layout renders the same tree with different styles, so folding or rotating keeps the focused field. */
export function EditorForm({
  eventId,
  occasion,
  titleLayout,
  hasTwoColumns,
  isCardPlaying,
}: EditorFormProps): ReactElement {
  const groupStyle = [styles.stack, hasTwoColumns && styles.row];
  const columnStyle = [styles.stack, hasTwoColumns && styles.fill];
  return (
    <View style={styles.stack}>
      <EditorSyncNotice eventId={eventId} section="top" />
      <GuestUpdateNotice eventId={eventId} />
      <TitleSection eventId={eventId} occasion={occasion} layout={titleLayout} isCardPlaying={isCardPlaying} />
      <PlanHint eventId={eventId} />
      <View style={groupStyle}>
        <View style={columnStyle}>
          <EditorSyncNotice eventId={eventId} section="startAt" />
          <ScheduleCard eventId={eventId} />
        </View>
        <View style={columnStyle}>
          <EditorSyncNotice eventId={eventId} section="place" />
          <PlaceField eventId={eventId} />
          <EditorSyncNotice eventId={eventId} section="message" />
          <MessageField eventId={eventId} suggestedMessages={occasion.suggestedMessages} />
        </View>
      </View>
      <View style={groupStyle}>
        <View style={columnStyle}>
          <PotluckCard eventId={eventId} suggestedDishes={occasion.suggestedDishes} />
        </View>
        <View style={columnStyle}>
          <OptionsCard eventId={eventId} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
});
