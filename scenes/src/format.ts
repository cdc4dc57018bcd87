export const CANVAS_WIDTH = 1080;
export const CANVAS_HEIGHT = 1620;

/** Canvas rectangle over which the app and the guest page lay live text. */
export const TITLE_ZONE = { x: 216, y: 205, width: 648, height: 305 } as const;

export const FRAME_RATE = 60;
export const INTRO_FRAME_COUNT = 120;
export const LOOP_FRAME_COUNT = 240;
export const LAST_FRAME = INTRO_FRAME_COUNT + LOOP_FRAME_COUNT;

export const MARKERS = {
  intro: { name: 'intro', startFrame: 0, endFrame: INTRO_FRAME_COUNT },
  loop: { name: 'loop', startFrame: INTRO_FRAME_COUNT, endFrame: LAST_FRAME },
} as const;
