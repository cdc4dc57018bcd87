import {
  brushPath,
  createBurst,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createSparkle,
  createStar,
  createTrimSweep,
  drawCloudBank,
  drawConfettiPieces,
  drawPaintedBand,
  drawShadedShape,
  drawTwinkle,
  fillPath,
  getContours,
  scatterPoints,
  stampPath,
  strokePath,
  toPoint,
  type DesignSource,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, PINK, RED, SMOKE, SPACE, TEAL, VIOLET, YELLOW } from './palette';
import { drawPlanets } from './planets';
import { drawRocket } from './rocket';

/** The sky without the title zone and the constellations. */
const STAR_FIELD = 'M0,0H1080V650H800V840H1080V1400H0V580H890V180H190V270H0Z';

function drawSky(): SceneNode[] {
  const points = scatterPoints(STAR_FIELD, { count: 170, minDistance: 50 });
  const selectPoints = (remainder: number): Point[] => points.filter((_, index) => index % 7 === remainder);
  return [
    drawPaintedBand('M-20,560C300,700 760,600 1100,420', { color: '#272670' }),
    drawPaintedBand('M-20,960C300,980 760,900 1100,720', { color: '#3d3190' }),
    drawPaintedBand('M-20,1200C300,1240 760,1220 1100,1080', { color: '#6a3fa4' }),
    fillPath(
      createDryBrush('M-20,1130C300,1080 760,900 1100,860M-20,860C300,800 760,680 1100,600', {
        spread: 170,
        count: 30,
        length: 240,
        width: 8,
      }),
      '#a45cc0',
      { opacity: 0.45 },
    ),
    strokePath(createDots(scatterPoints('M0,800L1080,540V1000L0,1260Z', { count: 260 })), PINK[1], {
      width: 4,
      opacity: 0.7,
    }),
    strokePath(createDots(points.filter((_, index) => index % 7 > 1)), SMOKE[0], { width: 6 }),
    fillPath(stampPath(createStar({ radius: 17 }), selectPoints(0)), YELLOW[1]),
    fillPath(stampPath(createSparkle({ radius: 17 }), selectPoints(1), { rotationError: 0 }), TEAL[2]),
    ...[
      [330, 640],
      [560, 620],
      [660, 130],
      [60, 980],
      [960, 360],
    ].map(([x, y]) => drawTwinkle({ x, y, radius: 28, color: CREAM })),
  ];
}

/** The stars join up into a balloon and a crown. */
function drawConstellations(): SceneNode[] {
  const outlines = [
    'M110,450L58,400L52,334L110,296L168,334L162,400L110,450L92,500L116,548',
    'M836,800L830,710L876,752L910,680L938,756L990,722L976,812L836,800',
  ];
  const vertices = outlines.flatMap((outline) => getContours(outline)[0].segments.map(({ point }) => toPoint(point)));
  return [
    ...outlines.map((outline) => strokePath(outline, VIOLET[2], { width: 3, drawOn: { delay: 40, duration: 70 } })),
    fillPath(stampPath(createStar({ radius: 12 }), vertices), YELLOW[2]),
  ];
}

function drawComet(): SceneNode {
  return createGroup(
    { x: 470, y: 100, rotation: 8, enter: { delay: 50, x: -600, y: -90, fade: false }, oscillate: { x: 16 } },
    [PINK, YELLOW, TEAL].map(([, color], index) =>
      brushPath(`M0,${index * 10 - 10}Q-110,${index * 20 - 44} -230,${index * 28 - 34}`, color, {
        width: 16,
        peak: 0.3,
      }),
    ),
    drawShadedShape(createStar({ radius: 44, innerRatio: 0.52 }), { tones: YELLOW, shadeWidth: 8 }),
  );
}

function drawConfettiBlast(): SceneNode[] {
  const options = { colors: [RED[1], YELLOW[1], TEAL[1], PINK[1]], count: 28 };
  return [
    createGroup(
      { x: 370, y: 1350, enter: { delay: 70, scale: 0 } },
      drawConfettiPieces('M-360,-60L-150,40L100,110L700,30V230H-360Z', { ...options, count: 44 }),
    ),
    createGroup(
      { x: 390, y: 1320, timeline: { keyframes: createBurst({ startFrame: 60, duration: 100, y: 90 }) } },
      drawConfettiPieces(createEllipse({ radius: 380, radiusY: 230 }), options),
    ),
  ];
}

/** Streaks run past the rocket while its engine fires. */
const drawSpeedLines = (): SceneNode[] =>
  ['M440,640L230,1070', 'M850,780L680,1130', 'M370,680L260,906', 'M800,1010L690,1236'].map((path, index) =>
    strokePath(path, index < 2 ? CREAM : YELLOW[1], {
      width: 7,
      trim: { keyframes: createTrimSweep({ startFrame: 56 + index * 16, duration: 50, travelRatio: 0.5 }) },
    }),
  );

function drawSmoke(spine: string, tones: Tones, phase: number): SceneNode {
  return createGroup(
    { enter: { delay: phase * 30, y: 420, fade: false }, oscillate: { x: 12, y: 6, phase } },
    drawCloudBank(spine, { count: 10, radius: 124, tones }),
  );
}

export const design: DesignSource = {
  occasionId: 'kids-birthday',
  name: 'Blast off',
  description:
    'A child waves from a rocket that blasts off in a cloud of confetti, past a doughnut planet and an alien who brings a present.',
  titleColor: CREAM,
  accentColor: YELLOW[1],
  backgroundColor: SPACE,
  focusY: 960,
  drawScene: () => [
    drawSky(),
    drawConstellations(),
    drawComet(),
    drawSmoke('M-40,1250C160,1480 760,1520 1120,1360', [PINK[0], PINK[1], PINK[2]], 0),
    drawPlanets(),
    drawSmoke('M-40,1430C200,1560 760,1600 1120,1500', [VIOLET[1], VIOLET[2], SMOKE[1]], 0.3),
    drawSpeedLines(),
    drawRocket(),
    drawSmoke('M-40,1570C300,1600 700,1680 1120,1630', SMOKE, 0.6),
    createGroup(
      { enter: { delay: 24, y: 200, fade: false } },
      drawCloudBank('M-40,1630Q500,1690 1120,1640', { count: 14, radius: 76, tones: [SMOKE[1], CREAM, '#ffffff'] }),
    ),
    drawConfettiBlast(),
  ],
};
