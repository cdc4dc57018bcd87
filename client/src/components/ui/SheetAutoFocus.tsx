import { useBottomSheet } from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useState } from 'react';
import { TextInput } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const OPEN_INDEX_THRESHOLD = -0.01;

/** Focuses a field once its sheet has slid in. `autoFocus` fires while the sheet is still being measured off screen. */
export function SheetAutoFocus({ inputRef }: { inputRef: RefObject<TextInput | null> }): null {
  const { animatedIndex } = useBottomSheet();
  const [hasOpened, setHasOpened] = useState(false);

  useAnimatedReaction(
    () => animatedIndex.get() > OPEN_INDEX_THRESHOLD,
    (isOpen) => {
      if (isOpen) scheduleOnRN(setHasOpened, true);
    },
  );

  useEffect(() => {
    // The host may have started on another field during the animation.
    if (hasOpened && !TextInput.State.currentlyFocusedInput()) inputRef.current?.focus();
  }, [hasOpened, inputRef]);

  return null;
}
