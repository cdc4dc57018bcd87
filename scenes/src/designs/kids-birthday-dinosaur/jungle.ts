import {
  createGroup,
  drawAnemone,
  drawLeaflets,
  drawLeaves,
  drawPennantString,
  fillPath,
  intersectPaths,
  mapRange,
  samplePath,
  strokePath,
  subtractPaths,
  transformPath,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BARK, BLUE, CORAL, FERN, JUNGLE, PINK, YELLOW } from './palette';

const MONSTERA_BLADE = 'M0,0C-50,-90 60,-150 150,-104C210,-74 240,-30 262,0C240,30 210,74 150,104C60,150 -50,90 0,0Z';
const MONSTERA_SLITS = [
  'M30,-34Q0,-80 14,-140H44Q24,-80 30,-34Z',
  'M78,-28Q70,-90 104,-140L130,-130Q90,-84 78,-28Z',
  'M130,-22Q140,-70 190,-104L206,-84Q156,-62 130,-22Z',
];
const MONSTERA = MONSTERA_SLITS.flatMap((slit) => [slit, transformPath(slit, { x: 8, scaleY: -1 })]).reduce(
  subtractPaths,
  MONSTERA_BLADE,
);

function drawMonstera(placement: Placement, [dark, base, light]: Tones): SceneNode {
  return createGroup(
    placement,
    fillPath(MONSTERA, base),
    fillPath(intersectPaths(MONSTERA, 'M-60,1H280V160H-60Z'), dark),
    strokePath(
      'M0,0H236M36,0Q44,-60 64,-100M86,0Q104,-56 144,-88M146,0Q170,-30 206,-46M44,0Q52,60 72,100M94,0Q112,56 152,88M154,0Q178,30 210,44',
      light,
      { width: 3, opacity: 0.8 },
    ),
  );
}

export const drawFrond = (stem: string, tones: Tones): SceneNode[] => [
  ...drawLeaflets(samplePath(stem, { count: 12 }), {
    leaflet: 'M0,0Q50,-24 110,0Q50,14 0,0Z',
    tones,
    spread: [66, 16],
    getScale: (t) => ({ scale: 1.15 - t * t * 0.6 }),
  }),
  strokePath(stem, tones[2], { width: 4 }),
];

function drawBloom(placement: Placement, tones: Tones): SceneNode {
  return createGroup(placement, drawAnemone({ tones, centerColor: CORAL[0], stamenColor: YELLOW[1] }));
}

export const drawThicket = (): SceneNode[] => [
  fillPath('M0,1190Q540,1280 1080,1170V1400H0Z', JUNGLE[0]),
  ...drawLeaves(
    mapRange(27, (index) => ({
      x: index * 41,
      y: 1270,
      rotation: -90 + Math.sin(index * 2.4) * 34,
      scale: 1.6 + Math.cos(index * 1.7) * 0.35,
    })),
    { tones: JUNGLE, width: 20 },
  ),
  ...drawLeaves(
    mapRange(20, (index) => ({ x: index * 57, y: 1350, rotation: -90 + Math.sin(index * 2.1) * 42, scale: 1.2 })),
    { tones: FERN, width: 18 },
  ),
];

export const drawCanopy = (): SceneNode[] => [
  createGroup(
    { enter: { delay: 30, y: -200, fade: false } },
    drawPennantString('M130,60Q540,170 950,60', {
      count: 11,
      colors: [CORAL[1], BLUE, PINK[1], YELLOW[1]],
      cordColor: BARK[0],
      scale: 0.92,
    }),
  ),
  createGroup(
    { enter: { delay: 0, x: -240, fade: false }, oscillate: { rotation: 0.8 } },
    drawFrond('M-30,420Q90,500 100,720', FERN),
    drawFrond('M120,-40Q320,40 520,10', JUNGLE),
    drawFrond('M-10,100Q110,240 90,470', JUNGLE),
    drawMonstera({ x: 10, y: 0, rotation: 42, scale: 1.05 }, FERN),
    drawBloom({ x: 44, y: 270, scale: 0.62 }, [CORAL[0], CORAL[1], CORAL[2]]),
  ),
  createGroup(
    { pivot: [1080, 0], enter: { delay: 6, x: 240, fade: false }, oscillate: { rotation: 0.8, phase: 0.4 } },
    drawFrond('M920,-40Q780,30 600,0', FERN),
    drawFrond('M1100,260Q1000,360 1010,560', FERN),
    drawMonstera({ x: 1080, y: 90, rotation: 118, scale: 1.1 }, JUNGLE),
    drawMonstera({ x: 1040, y: -40, rotation: 146, scale: 0.95 }, FERN),
    drawBloom({ x: 1010, y: 100, scale: 0.72 }, PINK),
  ),
];

export const drawUndergrowth = (): SceneNode =>
  createGroup(
    { enter: { delay: 4, y: 260, fade: false } },
    drawFrond('M330,1660Q480,1540 680,1590', JUNGLE),
    drawFrond('M1100,1560Q1020,1440 1050,1230', JUNGLE),
    drawMonstera({ x: -20, y: 1540, rotation: -56, scale: 0.95 }, JUNGLE),
    drawMonstera({ x: 90, y: 1650, rotation: -30, scale: 0.95 }, FERN),
    drawMonstera({ x: 1020, y: 1660, rotation: -150, scale: 1 }, FERN),
    drawBloom({ x: 70, y: 1550, scale: 0.85 }, PINK),
    drawBloom({ x: 1010, y: 1550, scale: 0.75 }, CORAL),
    drawBloom({ x: 730, y: 1596, scale: 0.48 }, YELLOW),
  );
