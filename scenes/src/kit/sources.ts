import type { Design, Occasion } from '../catalogTypes';
import type { SceneChild } from './nodes';

/** Type of the `design` export of src/designs/<designId>.ts or src/designs/<designId>/index.ts. */
export interface DesignSource extends Omit<Design, 'id' | 'sceneAsset' | 'freePreview'> {
  /** Lists the design first in its occasion; the others follow by ID. */
  isCover?: boolean;
  /** Canvas y on which the thumbnail and the link preview are centred. Default 1000. */
  focusY?: number;
  /** Loop frame (0 to 239) that the stills show. Default 0. */
  posterFrame?: number;
  /** Returns the nodes from back to front. The canvas is already filled with `backgroundColor`. */
  drawScene: () => SceneChild[];
}

/** Type of the `occasion` export of src/occasions/<occasionId>.ts. */
export interface OccasionSource extends Omit<Occasion, 'id' | 'designs'> {
  /** The catalog lists occasions by ascending `sortOrder`. */
  sortOrder: number;
}
