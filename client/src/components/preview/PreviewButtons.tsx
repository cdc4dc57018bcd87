import Maximize2 from 'lucide-react-native/icons/maximize-2';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';

interface PreviewButtonsProps {
  onReplay: () => void;
  onFullScreen?: () => void;
}

export function PreviewButtons({ onReplay, onFullScreen }: PreviewButtonsProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <>
      {!isMotionReduced && <IconButton icon={RotateCcw} label="Replay" variant="wash" onPress={onReplay} />}
      {onFullScreen && <IconButton icon={Maximize2} label="Full screen" variant="wash" onPress={onFullScreen} />}
    </>
  );
}
