export interface Fold {
  state: 'flat' | 'halfOpened';
  /** The direction of the fold line. Half-opened and horizontal is the tabletop posture. */
  orientation: 'horizontal' | 'vertical';
  /** In density-independent window coordinates. A seamless fold has a width or height of 0. */
  bounds: { x: number; y: number; width: number; height: number };
}

/** Shaped for `useSyncExternalStore(posture.subscribe, posture.getFold)`. */
export interface Posture {
  /** Null when no fold crosses the window. Returns the same object until the fold changes. */
  getFold: () => Fold | null;
  subscribe: (listener: () => void) => () => void;
}
