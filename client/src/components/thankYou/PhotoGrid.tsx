import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Pressable } from '@/components/ui/Pressable';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { limits } from '@/constants/limits';
import { radii, sizes, spacing } from '@/constants/spacing';
import type { ThankYouPhotos } from '@/hooks/thankYou/useThankYouPhotos';
import { useMeasuredSize } from '@/hooks/ui/useMeasuredSize';
import { getNearestTileIndex, getTileFrame } from '@/lib/photoGrid';

import { PhotoTile } from './PhotoTile';

export function PhotoGrid({
  photos,
  uploadError,
  isPicking,
  pickPhotos,
  movePhoto,
  confirmAndRemovePhoto,
  retryUploads,
}: ThankYouPhotos): ReactElement {
  const [{ width }, handleLayout] = useMeasuredSize();
  const [menu, setMenu] = useState({ isOpen: false, index: 0 });
  const isFull = photos.length >= limits.photoCount;
  const lastFrame = getTileFrame(isFull ? photos.length - 1 : photos.length, width);
  const uploadedCount = photos.filter(({ status }) => status === 'uploaded').length;
  const isUploading = photos.some(({ status }) => status === 'uploading');

  function dropPhoto(index: number, translationX: number, translationY: number): void {
    const { x, y } = getTileFrame(index, width);
    const targetIndex = getNearestTileIndex({ x: x + translationX, y: y + translationY }, photos.length, width);
    if (targetIndex !== index) movePhoto(index, targetIndex);
  }

  return (
    <View style={styles.section}>
      <SectionLabel
        label="Photos"
        detail={
          isUploading
            ? `Uploading ${uploadedCount + 1} of ${photos.length}…`
            : `${photos.length} of ${limits.photoCount}`
        }
      />
      <View onLayout={handleLayout} style={{ height: lastFrame.y + lastFrame.height }}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            photoNumber={index + 1}
            frame={getTileFrame(index, width)}
            onPress={photo.status === 'failed' ? retryUploads : () => setMenu({ isOpen: true, index })}
            onRemove={() => confirmAndRemovePhoto(photo.id)}
            onDrop={(translationX, translationY) => dropPhoto(index, translationX, translationY)}
          />
        ))}
        {!isFull && (
          <Pressable
            label="Add photos"
            isBusy={isPicking}
            onPress={pickPhotos}
            style={[
              styles.addTile,
              {
                left: lastFrame.x,
                top: lastFrame.y,
                width: photos.length === 0 ? width : lastFrame.width,
                height: lastFrame.height,
              },
            ]}
          >
            {isPicking ? <ActivityIndicator aria-hidden color={colors.text} /> : <Icon icon={ImagePlus} />}
            <Text variant="smallMedium">{photos.length === 0 ? 'Add photos from the day' : 'Add'}</Text>
          </Pressable>
        )}
      </View>
      {uploadError && (
        <Notice
          tone="no"
          title="Not every photo was uploaded"
          message={uploadError}
          action={{ label: 'Retry', onPress: retryUploads }}
        />
      )}
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={() => setMenu({ ...menu, isOpen: false })}
        title={`Photo ${menu.index + 1}`}
        subtitle="You can also hold a photo and drag it."
        actions={[
          { label: 'Show first', icon: Star, disabled: menu.index === 0, onPress: () => movePhoto(menu.index, 0) },
          {
            label: 'Move earlier',
            icon: ArrowLeft,
            disabled: menu.index === 0,
            onPress: () => movePhoto(menu.index, menu.index - 1),
          },
          {
            label: 'Move later',
            icon: ArrowRight,
            disabled: menu.index === photos.length - 1,
            onPress: () => movePhoto(menu.index, menu.index + 1),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  addTile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
});
