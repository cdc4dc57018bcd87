import {
  createDots,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  drawAnemone,
  drawBerrySprig,
  drawFlorets,
  drawPaintedShape,
  drawPeony,
  drawRose,
  drawShadedShape,
  drawSprig,
  fillPath,
  getPolarPoint,
  mapRange,
  repeatPath,
  repeatRadially,
  strokePath,
  type DesignSource,
  type Point,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, DEEP_GREEN, EMERALD, EUCALYPTUS, GOLD, IVORY, LEAF, SATIN, VELVET, WINE } from './palette';
import { drawRingBox } from './ringBox';

const OPENING = 'M110,1620V250H150V170H230V120H400L540,60L680,120H850V170H930V250H970V1620Z';
const FAN = 'M-55,0A55,55 0 0 1 55,0M0,55Q-6,0 -38,-22M0,55V-38M0,55Q6,0 38,-22';

function drawDecoFrame(): SceneNode[] {
  const fans = mapRange(30, (row) => mapRange(11, (column) => ({ x: column * 110 + (row % 2) * 55 - 10, y: row * 55 })))
    .flat()
    .filter(({ x, y }) => x < 160 || x > 920 || y < 230);
  return [
    fillPath('M0,0H1080V1620H0Z', DEEP_GREEN),
    strokePath(repeatPath(FAN, fans), GOLD[0], { width: 3 }),
    fillPath(OPENING, EMERALD),
    strokePath(OPENING, GOLD[1], { width: 12 }),
    strokePath('M134,1400V274H174V194H254V144H406L540,88L674,144H826V194H906V274H946V1400', GOLD[1], {
      width: 3,
      drawOn: { delay: 0, duration: 90 },
    }),
    fillPath('M540,112l16,24l-16,24l-16,-24ZM496,136l12,-8v16ZM584,136l-12,-8v16Z', GOLD[1]),
  ];
}

function drawHalo(): SceneNode[] {
  return [
    drawPaintedShape(createEllipse({ x: 540, y: 970, radius: 384 }), { color: '#1a5c4e', markCount: 36 }),
    createGroup(
      { x: 540, y: 970, enter: { delay: 40, duration: 70, scale: 0.5 }, spin: 12 },
      fillPath(
        repeatRadially('M200,0L366,-4V4Z', { count: 30, error: 0 }) +
          repeatRadially('M200,0L330,-2V2Z', { count: 30, phase: 6, error: 0 }),
        GOLD[1],
      ),
      strokePath(createDots(mapRange(30, (index) => getPolarPoint(356, index * 12 + 6))), GOLD[2], { width: 9 }),
    ),
    fillPath('M0,1380H1080V1620H0Z', DEEP_GREEN),
    fillPath(createDryBrush('M280,1490H800', { spread: 70, count: 26, length: 170, width: 7 }), '#1a5c4e'),
  ];
}

const drawIvoryAnemone = (): SceneNode[] =>
  drawAnemone({ tones: IVORY, centerColor: DEEP_GREEN, stamenColor: GOLD[0] });

function drawSpray(pivot: Point, ...children: SceneChild[]): SceneNode {
  return createGroup(
    { pivot, enter: { delay: 10, duration: 60, scale: 0 }, oscillate: { rotation: 0.7, phase: pivot[0] / 2000 } },
    ...children,
  );
}

const drawEucalyptus = (stem: string): SceneNode[] =>
  drawSprig(stem, { leafCount: 13, leafLength: 80, tones: EUCALYPTUS, width: 38 });
const drawGreenery = (stem: string): SceneNode[] =>
  drawSprig(stem, { leafCount: 9, leafLength: 104, tones: LEAF, veinCount: 2 });
const drawPearls = (stem: string): SceneNode[] =>
  drawBerrySprig(stem, { berryCount: 8, stemColor: GOLD[1], color: CREAM });
const drawGoldRose = (tones: Tones): SceneNode[] => drawRose({ tones, centerColor: GOLD[2] });
const drawGoldFlorets = (points: Point[]): SceneNode[] =>
  drawFlorets(points, { radius: 20, color: GOLD[1], centerColor: SATIN[1] });

const drawFlowers = (): SceneNode[] => [
  drawSpray(
    [60, 1560],
    drawEucalyptus('M100,1400Q30,1100 110,800'),
    drawPearls('M130,1340Q200,1220 196,1100'),
    drawGreenery('M160,1560Q340,1600 520,1550'),
    drawGreenery('M120,1500Q0,1340 30,1120'),
    createGroup({ x: 90, y: 1200, scale: 0.62, rotation: -10 }, drawPeony({ tones: VELVET, centerColor: GOLD[2] })),
    createGroup({ x: 170, y: 1350, scale: 0.8 }, drawIvoryAnemone()),
    createGroup({ x: 280, y: 1530, scale: 0.8 }, drawGoldRose(WINE)),
    createGroup({ x: 100, y: 1510, scale: 1.3, rotation: 14 }, drawPeony({ tones: VELVET, centerColor: GOLD[2] })),
    drawGoldFlorets([
      [40, 1350],
      [26, 1314],
      [376, 1596],
      [412, 1580],
    ]),
  ),
  drawSpray(
    [1040, 1580],
    drawEucalyptus('M940,1560Q760,1500 600,1590'),
    drawPearls('M1000,1400Q1040,1260 1010,1110'),
    drawGreenery('M1000,1560Q880,1400 930,1200'),
    createGroup({ x: 1020, y: 1370, scale: 0.7 }, drawGoldRose(WINE)),
    createGroup({ x: 830, y: 1490, scale: 0.66 }, drawIvoryAnemone()),
    createGroup({ x: 984, y: 1540, scale: 1.15 }, drawGoldRose(IVORY)),
    drawGoldFlorets([
      [900, 1396],
      [930, 1374],
      [850, 1596],
    ]),
  ),
  drawSpray(
    [1060, 40],
    drawEucalyptus('M1020,140Q970,400 1030,660'),
    drawGreenery('M1000,70Q850,20 700,50'),
    drawPearls('M1040,200Q1070,320 1040,420'),
    createGroup({ x: 1010, y: 240, scale: 0.6 }, drawIvoryAnemone()),
    createGroup({ x: 880, y: 76, scale: 0.52 }, drawGoldRose(WINE)),
    createGroup({ x: 1004, y: 90, scale: 0.98 }, drawGoldRose(VELVET)),
  ),
];

function drawPetal([x, y]: Point, index: number): SceneNode {
  return createGroup(
    {
      x,
      y,
      timeline: {
        keyframes: createDrift({ x: index % 2 ? -40 : 40, y: 340, rotation: 200, vanish: 'scale' }),
        delay: 50 + index * 36,
        playsInIntro: true,
      },
    },
    drawShadedShape('M-4,26C-30,6 -24,-28 6,-24C30,-18 22,14 -4,26Z', { tones: VELVET, shadeWidth: 7 }),
  );
}

const PETAL_ORIGINS: Point[] = [
  [180, 420],
  [900, 300],
  [240, 760],
  [850, 720],
];

export const design: DesignSource = {
  occasionId: 'engagement',
  name: 'The ring',
  description:
    'A pink velvet box opens on a diamond ring that twirls and sparkles, among peonies in a green and gold Art Deco frame.',
  titleColor: CREAM,
  accentColor: GOLD[1],
  backgroundColor: EMERALD,
  isCover: true,
  focusY: 970,
  drawScene: () => [drawDecoFrame(), drawHalo(), drawRingBox(), PETAL_ORIGINS.map(drawPetal), drawFlowers()],
};
