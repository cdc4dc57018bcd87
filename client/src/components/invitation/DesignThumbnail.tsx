import { designAssets } from '@festoon/scenes/assets';
import type { Design } from '@festoon/scenes/catalog';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { radii } from '@/constants/spacing';

interface DesignThumbnailProps {
  design: Design;
  size: number;
}

/** A square still of a design. It is decorative: the text beside it names the event or occasion. */
export function DesignThumbnail({ design, size }: DesignThumbnailProps): ReactElement {
  const borderRadius = Math.min(radii.card, size / 4);
  return (
    <Image
      source={designAssets[design.id]?.thumbnail}
      recyclingKey={design.id}
      alt=""
      aria-hidden
      style={{ width: size, height: size, borderRadius, backgroundColor: design.backgroundColor }}
    />
  );
}
