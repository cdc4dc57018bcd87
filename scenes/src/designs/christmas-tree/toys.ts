import {
  brushPath,
  createBlob,
  createDots,
  createDrift,
  createEllipse,
  createGroup,
  createPoseHold,
  createRectangle,
  createScallop,
  createStar,
  createStripes,
  createWobble,
  drawRibbonBow,
  drawShadedShape,
  fillPath,
  mapRange,
  repeatRadially,
  scatterPoints,
  strokePath,
  type Point,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { drawBaubles } from '../christmas-shared/ornaments';
import { CREAM, FIR, GOLD, INK, LIT_FIR, PINK, RED } from '../christmas-shared/palette';

const GINGER: Tones = ['#b85a22', '#e68c3a', '#fbc27c'];
const SWAT_FRAME = 40;

interface GiftOptions {
  width: number;
  height: number;
  paper: Tones;
  ribbon: Tones;
  pattern: 'stripes' | 'dots';
}

/** The origin is the centre of the base. */
export function drawGift({ width, height, paper, ribbon, pattern }: GiftOptions): SceneNode[] {
  const box = createRectangle({ x: -width / 2, y: -height, width, height });
  const inset = createRectangle({ x: 10 - width / 2, y: 10 - height, width: width - 20, height: height - 20 });
  return [
    fillPath(box, paper[1]),
    pattern === 'stripes'
      ? fillPath(createStripes(box, { width: 12, gap: 18, rotation: 40 }), paper[2])
      : strokePath(createDots(scatterPoints(inset, { count: 26, minDistance: 27 })), paper[2], { width: 11 }),
    fillPath(`M${width / 2},0V${30 - height}H${-width / 2}v10H${width / 2 - 24}V0Z`, paper[0], { opacity: 0.6 }),
    strokePath(`M0,0V${-height}`, ribbon[1], { width: 24, cap: 'butt' }),
    createGroup({ y: -height - 4, scale: 0.52 }, drawRibbonBow(ribbon)),
  ];
}

/** Faces right, with the rail at y 0. */
export function drawTrain(): SceneChild[] {
  const wheels: Point[] = [-392, -312, -222, -142, 46, 96].map((x) => [x, -19]);
  const drawPuff = (index: number): SceneNode =>
    createGroup(
      {
        x: 80,
        y: -160,
        timeline: {
          keyframes: createDrift({ duration: 60, x: -130, y: -56, vanish: 'scale' }),
          cycles: 4,
          delay: index * 20,
        },
      },
      fillPath(createScallop({ radius: 24, lobeCount: 6, depth: 0.2, seed: index }), '#ffffff'),
    );
  return [
    mapRange(3, drawPuff),
    strokePath('M-420,-32H116', INK, { width: 10 }),
    drawBaubles(
      [
        { x: -386, y: -100, scale: 0.56, rotation: -20 },
        { x: -322, y: -102, scale: 0.6, rotation: 20 },
      ],
      PINK,
    ),
    strokePath(
      'M-214,-70L-226,-140C-230,-172 -186,-176 -184,-146M-168,-70L-152,-126C-144,-156 -106,-144 -116,-118',
      '#ffffff',
      { width: 15 },
    ),
    strokePath(
      'M-224,-92l13,-7M-228,-116l13,-7M-233,-141l14,1M-208,-172l2,13M-168,-94l14,-1M-161,-118l14,-1M-143,-147l7,12',
      RED[1],
      { width: 7, cap: 'butt' },
    ),
    fillPath('M-424,-90H-280L-288,-30H-416Z', GOLD[1]),
    fillPath('M-254,-90H-110L-118,-30H-246ZM-10,-100H96C128,-100 128,-36 96,-36H-10Z', FIR[2]),
    fillPath('M-80,-142H4V-30H-80ZM68,-98L60,-146H102L94,-98ZM108,-38L146,-4H108Z', RED[1]),
    fillPath('M-92,-140Q-38,-172 16,-140V-132H-92ZM54,-156H108V-142H54Z', INK),
    fillPath(
      'M-62,-120H-14V-80H-62Z' +
        createStar({ x: -352, y: -60, radius: 20 }) +
        createStar({ x: -182, y: -60, radius: 20 }),
      CREAM,
    ),
    strokePath('M30,-98V-38M62,-98V-38M-254,-90H-110M22,-106h16M122,-70h2', GOLD[1], { width: 9 }),
    strokePath(createDots(wheels), INK, { width: 40 }),
    strokePath(createDots(wheels), RED[2], { width: 22 }),
    createGroup(
      { x: -38, y: -34, spin: 1440 },
      fillPath(createEllipse({ radius: 35 }), INK),
      strokePath(
        repeatRadially('M-24,0H24', { count: 4, phase: 10, error: 0 }) + createEllipse({ radius: 25 }),
        GOLD[1],
        { width: 5 },
      ),
    ),
  ];
}

/** Seated cat facing left, with the origin on the floor. It swats the bauble in front of it. */
export function drawCat(): SceneChild[] {
  const body =
    'M-44,-190C-70,-140 -60,-90 -48,-24C-74,-22 -74,2 -50,2H70C122,-6 116,-80 78,-122C56,-148 40,-170 34,-200Z';
  const head = 'M-58,-20L-60,-84L-18,-52Q0,-56 18,-52L58,-82L58,-18C74,30 36,52 0,52C-38,52 -74,30 -58,-20Z';
  return [
    createGroup(
      {
        x: -176,
        y: -330,
        timeline: { keyframes: createWobble({ startFrame: SWAT_FRAME + 16, duration: 150, rotation: 24 }) },
      },
      strokePath('M0,0V70', GOLD[2], { width: 3 }),
      drawBaubles([{ y: 108, scale: 0.68 }], RED),
    ),
    createGroup(
      { x: 84, y: -16, oscillate: { rotation: 9, cycles: 2 } },
      strokePath('M0,0C70,0 70,-60 52,-100C40,-130 54,-156 76,-156', GINGER[0], { width: 26 }),
    ),
    drawShadedShape(body, { tones: GINGER, shadeWidth: 14 }),
    fillPath(
      'M-48,-182C-66,-140 -58,-100 -50,-70C-20,-90 -4,-140 -8,-180Z' +
        createBlob({ x: -48, y: -10, radius: 22, radiusY: 13 }) +
        createBlob({ x: 18, y: -9, radius: 26, radiusY: 12 }),
      CREAM,
    ),
    brushPath('M48,-158l-34,14M68,-132l-40,18M90,-104l-36,16M104,-70l-32,8M62,-70C20,-84 0,-50 14,-22', GINGER[0], {
      width: 10,
    }),
    createGroup(
      {
        x: -30,
        y: -140,
        timeline: { keyframes: createPoseHold({ startFrame: SWAT_FRAME, duration: 56, rotation: 22, x: -14 }) },
      },
      strokePath('M0,0Q-54,4 -88,-34', GINGER[1], { width: 31 }),
      strokePath('M-84,-30l-7,-8', CREAM, { width: 32 }),
    ),
    strokePath('M-44,-180Q0,-160 38,-186', LIT_FIR[0], { width: 13 }),
    createGroup(
      { x: -12, y: -226, rotation: 10, oscillate: { rotation: 3 } },
      fillPath(head, GINGER[1]),
      fillPath('M-12,2C-30,14 -50,14 -54,32C-30,58 22,58 40,38C26,16 4,16 -12,2Z', CREAM),
      fillPath('M-50,-66L-28,-48L-49,-34ZM48,-64L27,-47L48,-32ZM-19,12H-3L-11,22Z', PINK[0]),
      brushPath('M-20,-52l3,24M-4,-56v28M12,-52l-4,22M62,-4l-24,4M62,12l-20,0', GINGER[0], { width: 7 }),
      strokePath('M-36,-8v5M14,-8v5', INK, { width: 12 }),
      strokePath('M-26,29Q-16,36 -11,23Q-6,36 4,29M-44,22l-36,-6M-44,30l-34,6M24,24l38,-2M24,32l34,10', INK, {
        width: 2.5,
      }),
    ),
  ];
}
