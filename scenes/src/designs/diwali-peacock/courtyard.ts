import {
  createBlob,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createPoseHold,
  createStar,
  drawFlame,
  drawFlorets,
  drawLeaves,
  drawMarigold,
  drawShadedShape,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  scatterPoints,
  strokePath,
  toPoint,
  transformPath,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { EMERALD, FLAME, GOLD, IVORY, ROSE, SAFFRON, SAPPHIRE, TURQUOISE } from './palette';

export function drawBorder(): SceneChild[] {
  const edge = 'M64,1300V230Q64,64 230,64H850Q1016,64 1016,230V1300';
  const samples = samplePath(edge, { count: 60 });
  const prints = samplePath('M26,1300V26H1054V1300', { count: 52 }).map(toPoint);
  return [
    strokePath(createDots(samples), SAFFRON[1], { width: 56 }),
    fillPath(`${edge}H1090V-10H-10V1300Z`, ROSE[1]),
    strokePath(edge, GOLD[1], { width: 9 }),
    strokePath(createDots(samplePath('M80,1300V232Q80,80 232,80H848Q1000,80 1000,232V1300', { count: 60 })), IVORY, {
      width: 8,
    }),
    drawFlorets(prints, { radius: 19, color: GOLD[2], centerColor: SAFFRON[0] }),
  ];
}

export function drawCornerMandala(x: number): SceneNode {
  const createPetals = (scale: number, phase: number): string =>
    repeatRadially(transformPath('M60,-20Q130,-44 180,0Q130,44 60,20Z', { scale }), { count: 12, phase, error: 0 });
  return createGroup(
    { x, y: 20, enter: { delay: 0, duration: 60, scale: 0 }, spin: 30 },
    fillPath(createPetals(1.12, 15), EMERALD[1]),
    fillPath(createPetals(1, 0), GOLD[1]),
    fillPath(createPetals(0.8, 0), SAFFRON[0]),
    fillPath(createEllipse({ radius: 92 }), SAPPHIRE[0]),
    strokePath(repeatRadially('M78,0h1', { count: 24, error: 0 }), IVORY, { width: 9 }),
    fillPath(createPetals(0.35, 15), ROSE[2]),
  );
}

/** Star-shaped paper lantern that hangs from the origin. */
export function drawStarLantern(x: number, length: number, tones: Tones): SceneNode {
  const facets = repeatRadially('M0,0L0,-72L20,-27Z', { count: 5, error: 0 });
  return createGroup(
    { x, y: 60, enter: { delay: 30, duration: 60, scale: 0 }, oscillate: { rotation: 1.2, phase: x / 1500 } },
    strokePath(`M0,0V${length}`, ROSE[0], { width: 3 }),
    createGroup(
      { y: length },
      strokePath('M-42,56q-5,30 2,60M42,56q5,30 -2,60M0,30q-6,50 2,110', GOLD[0], { width: 7 }),
      strokePath('M-12,36q-6,40 -2,80M12,36q6,40 2,80', tones[1], { width: 6 }),
      fillPath(createStar({ radius: 72 }), tones[1]),
      fillPath(facets, tones[0]),
      strokePath(repeatRadially('M0,-30h1M0,-44h1', { count: 5, error: 0 }), GOLD[2], { width: 7 }),
      fillPath(createEllipse({ radius: 16 }), GOLD[2]),
    ),
  );
}

export function drawSteps(): SceneNode[] {
  const petals = repeatPath(
    'M-30,0Q-30,32 0,52Q30,32 30,0Z',
    mapRange(17, (index) => ({ x: index * 66 + 12, y: 1452 })),
  );
  return [
    fillPath('M0,1246H1080V1620H0Z', '#5c0e3c'),
    fillPath(createDryBrush('M0,1350H1080', { spread: 130, count: 44, length: 200, width: 7 }), ROSE[0]),
    strokePath('M0,1250H1080', GOLD[1], { width: 10 }),
    fillPath(createBlob({ x: 540, y: 1426, radius: 120, radiusY: 16 }), '#3c0828'),
    fillPath('M0,1450H1080V1620H0Z', ROSE[0]),
    fillPath(petals, ROSE[1]),
    strokePath(`${petals}M0,1450H1080`, GOLD[1], { width: 5 }),
    strokePath(
      joinRange(17, (index) => `M${index * 66 + 12},1474h1`),
      IVORY,
      { width: 12 },
    ),
  ];
}

export function drawDiya(placement: Placement, index: number): SceneNode {
  const bowl = 'M-84,-6C-74,66 74,66 84,-6Z';
  return createGroup(
    placement,
    drawShadedShape(bowl, { tones: index % 2 ? TURQUOISE : SAFFRON, shadeWidth: 12 }),
    strokePath(createDots(samplePath('M-60,18Q0,46 60,18', { count: 8 })), GOLD[2], { width: 7 }),
    fillPath('M-88,-8Q-40,-18 0,-34Q40,-18 88,-8C60,22 -60,22 -88,-8Z', GOLD[1]),
    fillPath('M-64,-5Q-28,-12 0,-24Q28,-12 64,-5Q0,18 -64,-5Z', SAFFRON[0]),
    createGroup(
      {
        y: -14,
        enter: { delay: 56 + index * 6, duration: 24, scale: 0 },
        timeline: { keyframes: createPoseHold({ startFrame: 110 + index * 12, duration: 44, scale: 1.4 }) },
        oscillate: { rotation: 5, cycles: 3, phase: index * 0.3 },
      },
      drawFlame(FLAME),
    ),
  );
}

export function drawMarigoldHeap(side: 1 | -1): SceneNode {
  const heads = [drawMarigold(SAFFRON), drawMarigold(GOLD)];
  const points = scatterPoints('M0,-270L70,-240L110,-90L190,0H0Z', { count: 11, minDistance: 58, seed: side });
  return createGroup(
    { x: 540 - side * 540, y: 1620, scaleX: side, enter: { delay: 14, duration: 50, x: -260, fade: false } },
    drawLeaves(
      [
        { x: 20, y: -230, rotation: -70, scale: 1.3 },
        { x: 40, y: -200, rotation: -30, scale: 1.2 },
        { x: 60, y: -90, rotation: -36, scale: 1.3 },
        { x: 130, y: -10, rotation: -14, scale: 1.3 },
      ],
      { tones: EMERALD, width: 20, veinCount: 3 },
    ),
    points.map(([x, y], index) => createGroup({ x, y, scale: 1.3 + (index % 3) * 0.15 }, heads[index % 2])),
  );
}
