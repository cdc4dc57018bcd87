import type { Occasion } from '@festoon/scenes/catalog';
import Palette from 'lucide-react-native/icons/palette';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { LiveCard } from '@/components/invitation/LiveCard';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { useEventSelector } from '@/hooks/events/useEvent';
import { openDesignPicker } from '@/hooks/navigation';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import type { TitleLayout } from '@/lib/editor/editorLayout';

import { EventTextField } from './EventTextField';

interface TitleSectionProps {
  eventId: string;
  occasion: Occasion;
  layout: TitleLayout;
  isCardPlaying: boolean;
}

/** As tall as the two fields beside it. */
const CARD_WIDTH = 106;

/** The title field wraps so that a long title stays readable, but a title is one line of text. */
function replaceLineBreaks(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}

export function TitleSection({ eventId, occasion, layout, isCardPlaying }: TitleSectionProps): ReactElement {
  const hostNameRef = useRef<TextInput>(null);
  const hasSuggestedTitle = useEventSelector(eventId, ({ title }) => occasion.suggestedTitles.includes(title));
  const isLargeText = useIsLargeText();
  const isRow = layout === 'row' && !isLargeText;
  const fieldProps = {
    eventId,
    variant: layout === 'card' ? 'wash' : 'field',
    style: isRow && styles.fill,
  } as const;

  return (
    <View style={[styles.section, isLargeText && styles.wrapped]}>
      {layout === 'card' && (
        <Pressable label="Change design" onPress={() => openDesignPicker(eventId)}>
          <LiveCard eventId={eventId} width={CARD_WIDTH} isPlaying={isCardPlaying} />
          <View style={styles.badge}>
            <Icon icon={Palette} size={sizes.iconSmall} />
          </View>
        </Pressable>
      )}
      <View style={[styles.fields, isRow && styles.row, isLargeText && styles.fullWidth]}>
        <EventTextField
          {...fieldProps}
          name="title"
          multiline
          scrollEnabled={false}
          formatText={replaceLineBreaks}
          inputStyle={styles.titleInput}
          textVariant="invitationTitle"
          placeholder="Name your event"
          selectTextOnFocus={hasSuggestedTitle}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => hostNameRef.current?.focus()}
        />
        <EventTextField
          {...fieldProps}
          ref={hostNameRef}
          name="hostName"
          placeholder="Your name"
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="done"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  fields: { flex: 1, gap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  fullWidth: { flexBasis: '100%' },
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  titleInput: { minHeight: sizes.field - 2 * sizes.border },
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.inline,
    borderRadius: radii.round,
    backgroundColor: colors.artworkFill,
  },
});
