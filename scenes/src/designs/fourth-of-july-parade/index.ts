import {
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createStar,
  drawAnemone,
  drawCloudBank,
  drawDaisy,
  drawFlorets,
  drawLeaves,
  drawPaintedBand,
  drawPennantString,
  drawRose,
  drawShadedShape,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  scatterPoints,
  stampPath,
  strokePath,
  type DesignSource,
  type Placement,
  type Point,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, GOLD, INK, RED, WHITE } from '../fourth-of-july-shared/palette';
import { drawPleatedFan } from '../fourth-of-july-shared/flags';
import { drawBicycle } from './bicycle';

const SKY = '#d6ecf4';
const LEAF: Tones = ['#1c5444', '#38845c', '#9ccc84'];
const WINDOW = 'M130,76H950Q950,130 1004,130V1490Q950,1490 950,1544H130Q130,1490 76,1490V130Q130,130 130,76Z';

const drawHouse = (placement: Placement, [dark, base, light]: Tones): SceneNode =>
  createGroup(
    placement,
    fillPath('M40,-230V-290H66V-200Z', dark),
    fillPath('M-100,0V-190L0,-280L100,-190V0Z', base),
    strokePath(
      joinRange(9, (index) => `M-100,${-index * 22 - 10}H100`),
      light,
      { width: 3 },
    ),
    strokePath('M-116,-180L0,-284L116,-180', dark, { width: 16 }),
    strokePath('M-50,-170v54M50,-170v54M0,-232v30M-50,-80v54M50,-80v54', '#ffffff', { width: 34, cap: 'butt' }),
  );

const drawHouses = (): SceneChild[] => [
  drawCloudBank('M60,1090Q540,1030 1020,1090', { count: 15, radius: 74, tones: ['#84bc94', '#a0d0a4', '#c8e4b8'] }),
  drawHouse({ x: 130, y: 1200, scale: 1.05 }, ['#8cacd4', '#b8d4ec', '#d4e8f4']),
  drawHouse({ x: 570, y: 1200, scale: 0.7 }, ['#e0b478', '#fce0a0', '#fff0c8']),
  drawHouse({ x: 990, y: 1200, scale: 1.05 }, ['#dc9c94', '#f8c8bc', '#fce0d4']),
];

const drawPennants = (): SceneNode =>
  createGroup(
    { enter: { delay: 24, y: -140, fade: false } },
    drawPennantString('M180,84Q540,150 900,84', {
      count: 13,
      colors: [RED[1], '#ffffff', BLUE[1]],
      cordColor: BLUE[0],
      scale: 0.8,
    }),
  );

const drawBalloons = (side: number): SceneNode =>
  createGroup(
    {
      x: 540 - side * 464,
      y: 700 - side * 90,
      scaleX: side,
      enter: { delay: 36, scale: 0 },
      oscillate: { rotation: 2.5, phase: side / 4 },
    },
    strokePath('M0,0Q30,-100 40,-250M0,0Q50,-60 74,-140M0,0Q10,-40 6,-110', BLUE[0], { width: 3 }),
    [BLUE, WHITE, RED].map((tones, index) =>
      createGroup(
        [
          { x: 40, y: -250, rotation: 4 },
          { x: 4, y: -130, rotation: -6 },
          { x: 70, y: -130, rotation: 10 },
        ][index],
        drawShadedShape('M0,0C-70,-50 -56,-122 0,-122C56,-122 70,-50 0,0L8,10H-8Z', {
          tones,
          shadeWidth: 11,
          highlight: 'M-32,-66Q-32,-100 -6,-104',
        }),
      ),
    ),
  );

const drawStreet = (): SceneChild[] => [
  drawPaintedBand('M-20,700Q540,660 1100,700', { color: '#e8f4f0', markCount: 22 }),
  drawPaintedBand('M-20,880Q540,860 1100,880', { color: '#fff0cc', markCount: 22 }),
  fillPath(
    repeatPath('M-110,0Q-100,-34 -64,-28Q-46,-74 6,-58Q32,-52 40,-28Q94,-40 108,0Z', [
      { x: 220, y: 930 },
      { x: 740, y: 650, scale: 0.9 },
    ]),
    '#ffffff',
  ),
  drawHouses(),
  fillPath('M0,1170H1080V1620H0Z', '#6cac78'),
  createGroup(
    {
      timeline: {
        keyframes: [
          { frame: 0, x: 0, easing: 'linear' },
          { frame: 30, x: -52 },
        ],
        cycles: 8,
      },
    },
    fillPath(
      repeatPath(
        'M0,0V-96L16,-118L32,-96V-76H52V-62H32V-34H52V-20H32V0Z',
        mapRange(22, (index) => ({ x: index * 52, y: 1290 })),
      ),
      '#ffffff',
    ),
  ),
  drawPaintedBand('M-20,1340H1100', { color: '#ecd4ac', markCount: 16 }),
  fillPath(createDryBrush('M160,1466H920', { spread: 26, count: 26, length: 240, width: 10 }), '#c8a47c'),
];

function drawBorder(): SceneNode[] {
  const stars = [
    ...mapRange(13, (index): Point => [60 + index * 80, 36]),
    ...mapRange(19, (index): Point => [36, 110 + index * 80]),
    ...mapRange(19, (index): Point => [1044, 110 + index * 80]),
    ...mapRange(9, (index): Point => [220 + index * 80, 1584]),
  ];
  return [
    fillPath('M-10,-10H1090V1630H-10Z', BLUE[0], { holes: WINDOW }),
    strokePath(WINDOW, CREAM, { width: 26 }),
    strokePath(WINDOW, RED[1], { width: 12 }),
    fillPath(stars.map(([x, y], index) => createStar({ x, y, radius: index % 2 ? 13 : 21 })).join(''), CREAM),
  ];
}

const drawBouquet = (side: number): SceneNode =>
  createGroup(
    {
      x: 540 - side * 540,
      y: 1620,
      scaleX: side,
      enter: { delay: 30, scale: 0 },
      oscillate: { rotation: 1.2, phase: side / 5 },
    },
    drawLeaves(
      [-84, -62, -36, -14].map((rotation, index) => ({
        x: 30 + index * 40,
        y: -130 + index * 34,
        rotation,
        scale: 1.5,
      })),
      { tones: LEAF, width: 26, veinCount: 3 },
    ),
    drawFlorets(
      scatterPoints(createEllipse({ x: 40, y: -160, radius: 54 }) + createEllipse({ x: 240, y: -20, radius: 44 }), {
        count: 24,
        minDistance: 22,
      }),
      { radius: 19, color: '#6c9ce8', centerColor: CREAM },
    ),
    createGroup(
      { x: 70, y: -56, scale: 0.9 },
      side > 0 ? drawRose({ tones: RED, centerColor: GOLD[1] }) : drawAnemone({ tones: RED, centerColor: INK }),
    ),
    createGroup(
      { x: 170, y: -36, scale: 0.55 },
      drawDaisy({ petalColor: '#ffffff', centerColor: GOLD[1], shadeColor: WHITE[0] }),
    ),
  );

const drawConfetti = (): SceneNode[] =>
  [RED[1], BLUE[1], GOLD[1]].flatMap((color, colorIndex) =>
    [0, 1].map((half) =>
      createGroup(
        {
          timeline: {
            keyframes: createDrift({ x: -30, y: 100, vanish: 'opacity' }),
            delay: colorIndex * 80 + half * 40,
            playsInIntro: true,
          },
        },
        fillPath(
          stampPath(
            createStar({ radius: 15 }),
            scatterPoints('M480,520H900V580H480ZM130,500H440V520H130Z', {
              count: 2,
              minDistance: 160,
              seed: color + half,
            }),
          ),
          color,
        ),
      ),
    ),
  );

export const design: DesignSource = {
  occasionId: 'fourth-of-july',
  name: 'Bike parade',
  description:
    'A corgi rides in the basket of a red bicycle decked with a US flag, a pinwheel and a pie, inside a border of stars.',
  titleColor: RED[0],
  accentColor: BLUE[0],
  backgroundColor: SKY,
  focusY: 930,
  drawScene: () => [
    drawStreet(),
    drawConfetti(),
    drawBicycle(),
    drawPennants(),
    [1, -1].map(drawBalloons),
    drawBorder(),
    [-1, 1].map((side) =>
      createGroup(
        {
          x: 540 + side * 470,
          y: 70,
          rotation: side * 45,
          scale: 1.15,
          enter: { delay: 16, scale: 0, easing: 'overshoot' },
        },
        drawPleatedFan(),
        createGroup({ rotation: 180 }, drawPleatedFan()),
        fillPath(createStar({ radius: 26 }), RED[1]),
      ),
    ),
    [1, -1].map(drawBouquet),
  ],
};
