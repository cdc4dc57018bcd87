import {
  brushPath,
  clipLines,
  createBlob,
  createCrescent,
  createDots,
  createGroup,
  createScallop,
  drawFlorets,
  drawFlutteringButterfly,
  fillPath,
  intersectPaths,
  joinRange,
  mapRange,
  repeatRadially,
  scatterPoints,
  strokePath,
  transformPath,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';

export const CREAM = '#fffaec';
export const INK = '#3a2838';
export const PINK: Tones = ['#dc5c84', '#f690a8', '#fdd0d4'];
export const CORAL: Tones = ['#cc3c44', '#f0685c', '#fcac90'];
export const YELLOW: Tones = ['#eca428', '#fcd44c', '#fff0a8'];
export const BLUE: Tones = ['#4080c0', '#78b4e8', '#c8e4f8'];
export const LILAC: Tones = ['#7c60b8', '#ac90dc', '#dcccf4'];
export const MINT: Tones = ['#40a088', '#7cd0b0', '#c8f0d8'];
export const LEAF: Tones = ['#2c7050', '#54a064', '#b0d890'];

/** Egg, 152 wide and 200 high, centred on the origin. */
export const EGG = 'M0,-100C44,-100 76,-30 76,22C76,70 44,100 0,100C-44,100 -76,70 -76,22C-76,-30 -44,-100 0,-100Z';

/** Stripe that follows the curvature of `EGG`. */
export const createEggBand = (top: number, height: number): string =>
  intersectPaths(
    `M-90,${top - 10}Q0,${top + 22} 90,${top - 10}v${height}Q0,${top + height + 22} -90,${top + height - 10}Z`,
    EGG,
  );

const createZigzag = (y: number): string =>
  clipLines(
    `M${mapRange(13, (index) => [index * 14 - 84, y + (index % 2) * 16 - (index - 6) ** 2 * 0.35]).join('L')}`,
    transformPath(EGG, { scale: 0.97 }),
  );

const EGG_PATTERNS = {
  zigzag: (color: string): SceneNode[] => [
    fillPath(createEggBand(-60, 14) + createEggBand(50, 14), color),
    strokePath(createZigzag(-14) + createZigzag(14), CREAM, { width: 8 }),
  ],
  dots: (color: string): SceneNode[] =>
    [CREAM, color].map((dotColor, layer) =>
      strokePath(
        createDots(scatterPoints(transformPath(EGG, { scale: 0.84 }), { count: 13, minDistance: 36 })),
        dotColor,
        { width: 24 - layer * 14 },
      ),
    ),
  stripes: (color: string): SceneNode[] => [
    fillPath(
      joinRange(4, (index) => createEggBand(index * 42 - 76, 20)),
      CREAM,
    ),
    fillPath(
      joinRange(4, (index) => createEggBand(index * 42 - 69, 6)),
      color,
    ),
  ],
  flowers: (color: string): SceneNode[] =>
    drawFlorets(
      [
        [0, -56],
        [-36, -4],
        [34, -6],
        [-2, 40],
        [-42, 54],
        [42, 52],
      ],
      { radius: 21, color: CREAM, centerColor: color },
    ),
};

export interface EggOptions extends Placement {
  tones: Tones;
  pattern: keyof typeof EGG_PATTERNS;
  patternColor: string;
}

export const drawEgg = ({ tones, pattern, patternColor, ...placement }: EggOptions): SceneNode =>
  createGroup(
    placement,
    fillPath(EGG, tones[1]),
    EGG_PATTERNS[pattern](patternColor),
    fillPath(createCrescent(EGG, { x: -16, y: -10 }), tones[0], { opacity: 0.6 }),
    brushPath('M-22,-82Q-54,-56 -62,-4', '#ffffff', { width: 8, opacity: 0.7 }),
  );

/** Tulip whose flower has its base at the origin. */
export const drawTulip = (placement: Placement, [dark, base, light]: Tones): SceneNode =>
  createGroup(
    placement,
    strokePath('M0,0Q-14,160 6,420', LEAF[1], { width: 10 }),
    fillPath('M-30,-60Q-26,-110 0,-124Q28,-108 32,-60ZM0,4C56,4 62,-60 48,-112C10,-96 -20,-50 0,4Z', dark),
    fillPath('M6,4C-56,8 -64,-60 -48,-114C0,-100 44,-40 6,4Z', base),
    brushPath('M-40,-94Q-48,-40 -22,-12M-26,-84Q-14,-50 -8,-18', light, { width: 8 }),
  );

export const drawDaffodil = (placement: Placement, petalTones: Tones): SceneNode =>
  createGroup(
    placement,
    fillPath(repeatRadially('M0,0C20,-50 70,-40 100,0C70,40 20,50 0,0Z', { count: 3, phase: 30 }), petalTones[1]),
    fillPath(repeatRadially('M0,0C20,-50 70,-40 100,0C70,40 20,50 0,0Z', { count: 3, phase: 90 }), petalTones[2]),
    brushPath(repeatRadially('M36,0H84', { count: 6, phase: 30 }), petalTones[0], { width: 5 }),
    fillPath(createScallop({ x: 4, y: 4, radius: 40, lobeCount: 11, depth: 0.16 }), '#f89030'),
    fillPath(createBlob({ x: 6, y: 6, radius: 23 }), '#d85c20'),
    strokePath('M0,2h1M12,4h1M5,13h1', YELLOW[2], { width: 8 }),
  );

export const drawButterfly = (placement: Placement, tones: Tones): SceneNode =>
  createGroup(
    { ...placement, oscillate: { x: 26, y: 30, phase: (placement.x ?? 0) / 700 } },
    drawFlutteringButterfly(tones),
  );
