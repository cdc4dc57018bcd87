import type { Design } from '@festoon/scenes/catalog';

import type { EventFields } from '@/api/types';
import { getOccasion, getSuggestedTitle } from '@/lib/catalog';

type DesignFields = Pick<EventFields, 'occasionId' | 'designId' | 'title'>;

/** Returns the fields that change with the design. The title changes only when the host did not write it. */
export function getDesignChanges(current: DesignFields, design: Design): DesignFields {
  const hasDefaultTitle = current.title === getSuggestedTitle(getOccasion(current.occasionId));
  return {
    occasionId: design.occasionId,
    designId: design.id,
    title: hasDefaultTitle ? getSuggestedTitle(getOccasion(design.occasionId)) : current.title,
  };
}
