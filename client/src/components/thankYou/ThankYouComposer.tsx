import Images from 'lucide-react-native/icons/images';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GuestReply, Schemas } from '@/api/types';
import { EditorPanes } from '@/components/editor/EditorPanes';
import { OccasionScreen } from '@/components/invitation/OccasionScreen';
import { OccasionWash } from '@/components/invitation/OccasionWash';
import { AvatarStack } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { limits } from '@/constants/limits';
import { radii, sizes, spacing } from '@/constants/spacing';
import { useAccount } from '@/hooks/account/useAccount';
import { useThankYouComposer } from '@/hooks/thankYou/useThankYouComposer';
import { useThankYouPhotos } from '@/hooks/thankYou/useThankYouPhotos';
import { useLayoutMode } from '@/hooks/ui/useLayoutMode';
import { requestUnlock } from '@/hooks/unlock/requestUnlock';
import { getOccasion } from '@/lib/catalog';
import { getEditorLayout } from '@/lib/editor/editorLayout';
import type { EventListing } from '@/lib/events/eventListing';
import { formatCount } from '@/lib/text';
import { describeRecipients } from '@/lib/thankYou';

import { PhotoGrid } from './PhotoGrid';
import { RecipientsSheet } from './RecipientsSheet';
import { ThankYouCollage } from './ThankYouCard';
import { ThankYouPreview } from './ThankYouPreview';

interface ThankYouComposerProps {
  event: EventListing;
  card: Schemas['ThankYou'];
  guests: GuestReply[];
}

export function ThankYouComposer({ event, card, guests }: ThankYouComposerProps): ReactElement {
  const composer = useThankYouComposer(event.id, card, guests);
  const photoState = useThankYouPhotos(event.id, card);
  const isUnlocked = useAccount()?.unlocked ?? false;
  const windowLayout = useLayoutMode();
  const [openSheet, setOpenSheet] = useState<'preview' | 'recipients' | null>(null);

  const { message, recipients } = composer;
  const { photos } = photoState;
  const occasion = getOccasion(event.occasionId);
  const layout = getEditorLayout(windowLayout);
  const isPhone = layout.previewPosition === 'sheet';
  const collageWidth = Math.min(windowLayout.width - 2 * spacing.screen, sizes.panelMaxWidth);
  const collage = <ThankYouCollage event={event} photos={photos} width={collageWidth} />;
  const preview = <ThankYouPreview event={event} message={message} photos={photos} guestName={recipients[0]?.name} />;

  function renderPrimaryButton(): ReactElement {
    const saveProps = {
      isLoading: composer.isSaving,
      disabled: photoState.isPicking || photos.some(({ status }) => status !== 'uploaded'),
    };
    if (recipients.length > 0) {
      return (
        <Button
          label={`Send to ${formatCount(recipients.length, 'guest')}`}
          onPress={composer.saveAndSend}
          {...saveProps}
        />
      );
    }
    if (card.sentAt && composer.hasUnsavedEdits)
      return <Button label="Save changes" onPress={composer.saveChanges} {...saveProps} />;
    return (
      <Button
        label={card.sentAt ? 'Thank more guests' : 'Choose who to thank'}
        onPress={() => setOpenSheet('recipients')}
      />
    );
  }

  const form = (
    <OccasionScreen
      maxWidth={sizes.formMaxWidth}
      occasion={isPhone ? occasion : undefined}
      header={
        <Header
          title="Say thanks"
          buttonVariant={isPhone ? 'wash' : 'filled'}
          trailing={
            isPhone && <IconButton icon={Play} label="Preview" variant="wash" onPress={() => setOpenSheet('preview')} />
          }
        />
      }
      footer={renderPrimaryButton()}
    >
      {isPhone && collage}
      <TextField
        label="Message"
        variant="card"
        multiline
        maxLength={limits.messageLength}
        placeholder="What made the day special?"
        value={message}
        error={composer.messageError}
        onChangeText={composer.setMessage}
      />
      {isUnlocked ? (
        <PhotoGrid {...photoState} />
      ) : (
        <Card hasRows>
          <Row
            icon={Images}
            hasIconTile
            hasChevron
            title="Add photos"
            subtitle={`Unlock All adds up to ${limits.photoCount} photos. The free card goes without.`}
            numberOfLines={4}
            onPress={() => requestUnlock({ kind: 'photos' })}
          />
        </Card>
      )}
      <Card hasRows>
        <Row
          title="Send to"
          subtitle={describeRecipients(recipients, guests)}
          trailing={<AvatarStack names={recipients.map(({ name }) => name)} maxVisibleCount={2} />}
          hasChevron
          onPress={() => setOpenSheet('recipients')}
        />
      </Card>
    </OccasionScreen>
  );

  return (
    <>
      <EditorPanes
        layout={layout}
        form={form}
        preview={
          <Screen
            maxWidth={sizes.formMaxWidth}
            background={<OccasionWash occasion={occasion} />}
            contentStyle={styles.previewPane}
          >
            {layout.previewPosition === 'top' ? collage : preview}
          </Screen>
        }
      />
      <Sheet
        isOpen={isPhone && openSheet === 'preview'}
        onClose={() => setOpenSheet(null)}
        title="Preview"
        subtitle="What your guests see"
      >
        <View style={styles.previewPanel}>
          <OccasionWash occasion={occasion} />
          {preview}
        </View>
      </Sheet>
      <RecipientsSheet
        isOpen={openSheet === 'recipients'}
        onClose={() => setOpenSheet(null)}
        guests={guests}
        recipients={recipients}
        onChange={composer.setRecipientIds}
      />
    </>
  );
}

const styles = StyleSheet.create({
  previewPane: { justifyContent: 'center', paddingTop: spacing.xl },
  previewPanel: { padding: spacing.screen, borderRadius: radii.card, overflow: 'hidden' },
});
