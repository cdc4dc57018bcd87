import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { motion } from '@/constants/motion';
import { radii, spacing } from '@/constants/spacing';
import { getDeviceServices } from '@/device/services';
import type { CardPhoto } from '@/hooks/thankYou/useThankYouPhotos';
import type { Frame } from '@/lib/photoGrid';

import { PhotoImage } from './PhotoImage';

interface PhotoTileProps {
  photo: CardPhoto;
  photoNumber: number;
  frame: Frame;
  onPress: () => void;
  onRemove: () => void;
  /** Receives the distance that the tile was dragged. */
  onDrop: (translationX: number, translationY: number) => void;
}

const DRAG_DELAY_MS = 250;
const DRAG_SCALE = 1.08;
const REMOVE_BUTTON_SIZE = 28;
const SLIDE_TIMING = { duration: motion.enterDurationMs };
const LABEL_SUFFIX_BY_STATUS = { uploading: ', uploading', failed: ', not uploaded', uploaded: '' };

export function PhotoTile({ photo, photoNumber, frame, onPress, onRemove, onDrop }: PhotoTileProps): ReactElement {
  const dragOffset = useSharedValue<{ x: number; y: number } | null>(null);
  const wasDragged = useSharedValue(false);

  const dragGesture = Gesture.Pan()
    .activateAfterLongPress(DRAG_DELAY_MS)
    .runOnJS(true)
    .onBegin(() => wasDragged.set(false))
    .onStart(() => {
      wasDragged.set(true);
      getDeviceServices().haptics.playFeedback('impact');
      dragOffset.set({ x: 0, y: 0 });
    })
    .onUpdate(({ translationX, translationY }) => dragOffset.set({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }, isCompleted) => isCompleted && onDrop(translationX, translationY))
    .onFinalize(() => dragOffset.set(null));

  const positionStyle = useAnimatedStyle(() => {
    const offset = dragOffset.get();
    return {
      zIndex: offset ? 1 : 0,
      transform: [
        { translateX: offset ? frame.x + offset.x : withTiming(frame.x, SLIDE_TIMING) },
        { translateY: offset ? frame.y + offset.y : withTiming(frame.y, SLIDE_TIMING) },
        { scale: withTiming(offset ? DRAG_SCALE : 1, SLIDE_TIMING) },
      ],
    };
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[styles.tile, { width: frame.width, height: frame.height }, positionStyle]}>
        <Pressable
          label={`Photo ${photoNumber}${LABEL_SUFFIX_BY_STATUS[photo.status]}`}
          onPress={() => !wasDragged.get() && onPress()}
          style={styles.photo}
        >
          <PhotoImage photo={photo} />
          {photo.status === 'uploading' && (
            <View style={styles.overlay}>
              <ActivityIndicator aria-hidden color={colors.text} />
            </View>
          )}
          {photo.status === 'failed' && (
            <View style={styles.overlay}>
              <Icon icon={RotateCw} />
              <Text variant="captionStrong">Retry</Text>
            </View>
          )}
        </Pressable>
        {photo.status !== 'uploading' && (
          <IconButton
            icon={X}
            label={`Remove photo ${photoNumber}`}
            variant="artwork"
            size={REMOVE_BUTTON_SIZE}
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  photo: { flex: 1, borderRadius: radii.field, overflow: 'hidden' },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.backdrop,
  },
  removeButton: { position: 'absolute', top: spacing.inline, right: spacing.inline },
});
