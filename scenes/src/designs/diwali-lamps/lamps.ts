import {
  brushPath,
  createBlob,
  createCrescent,
  createDots,
  createDrift,
  createDryBrush,
  createGroup,
  createRandom,
  createSparkle,
  drawFlame,
  drawGlow,
  fillPath,
  intersectPaths,
  joinRange,
  repeatRadially,
  samplePath,
  strokePath,
  transformPath,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, GOLD, MAGENTA, ORANGE, PEACOCK, TEAL, YELLOW } from './palette';

/** Diya with a pinched spout at (0, -74), the origin at the centre of its rim and a half-width of 210. */
export function drawDiya(
  [dark, base, light]: Tones,
  { index, isDetailed }: { index: number; isDetailed: boolean },
): SceneNode[] {
  const bowl = 'M-208,-6C-196,92 -112,158 0,159C116,158 198,88 210,-10Z';
  const petals = samplePath('M-184,44C-116,102 116,102 186,42', { count: 9, start: 0.05, end: 0.95 }).map(
    ({ x, y, angle }) => ({ x, y, rotation: angle * 0.6 + x * 0.2, scale: 1 - Math.abs(x) / 480 }),
  );
  const createPetals = (data: string): string =>
    intersectPaths(petals.map((placement) => transformPath(data, placement)).join(''), bowl);
  return [
    fillPath(createBlob({ y: 172, radius: 112, radiusY: 22, error: 0.03 }), '#2a0a2c'),
    fillPath('M-66,138L-84,170Q0,192 84,170L66,138Z', dark),
    fillPath(bowl, base),
    fillPath(
      createCrescent(bowl, { x: -14, y: -34 }) +
        (isDetailed ? createDryBrush('M-150,70Q0,180 170,56', { spread: 36, count: 30, length: 80, width: 5 }) : ''),
      dark,
      { opacity: 0.75 },
    ),
    ...(isDetailed
      ? [
          fillPath(createPetals('M-22,0C-28,32 -8,44 0,62C8,44 28,32 22,0Q0,-6 -22,0Z'), GOLD),
          fillPath(createPetals('M-13,4C-17,26 -5,34 0,46C5,34 17,26 13,4Z'), TEAL),
          strokePath(createDots(petals.map(({ x, y }) => [x * 0.95, y + 15])), CREAM, { width: 8 }),
          brushPath('M-192,36C-120,100 120,100 194,34', GOLD, { width: 10 }),
          brushPath('M-80,168Q0,188 80,168', GOLD, { width: 7 }),
        ]
      : [brushPath('M-170,68Q0,176 170,66', GOLD, { width: 15 })]),
    strokePath(createDots(samplePath('M-190,22C-120,78 120,78 192,20', { count: isDetailed ? 25 : 10 })), CREAM, {
      width: isDetailed ? 7 : 15,
    }),
    fillPath('M-214,-10C-200,-50 -70,-36 0,-84C70,-38 200,-54 216,-14C204,62 -200,64 -214,-10Z', light),
    fillPath('M-188,-10C-160,-36 -62,-22 0,-66C62,-24 164,-40 190,-13C160,38 -156,40 -188,-10Z', dark),
    fillPath('M-158,4C-110,-20 -50,-12 0,-42C50,-14 114,-22 160,2C100,34 -96,34 -158,4Z', '#e99a2c'),
    fillPath(
      createDryBrush('M-100,0Q0,10 100,0', { spread: 24, count: isDetailed ? 14 : 4, length: 90, width: 6 }),
      YELLOW[2],
    ),
    brushPath('M-204,2C-150,58 150,56 206,-2', GOLD, { width: 9 }),
    isDetailed
      ? fillPath(
          createDryBrush('M-196,-18C-160,-42 -70,-34 -12,-70M12,-70C70,-36 160,-46 198,-22', {
            spread: 9,
            count: 7,
            length: 60,
            width: 4,
          }),
          '#ffcf86',
        )
      : brushPath('M-170,-28Q-70,-34 -12,-68', '#bff0dc', { width: 8 }),
    brushPath('M-26,4Q2,-16 0,-76', CREAM, { width: 16 }),
    createGroup(
      {
        y: -56,
        scaleX: 1.9,
        scaleY: 2.2,
        enter: { delay: 50 + index * 8, duration: 30, scale: 0 },
        oscillate: { rotation: isDetailed ? 2.5 : 5, scaleY: 0.06, cycles: 2 + (index % 2), phase: (index * 0.27) % 1 },
      },
      drawFlame(['#f9a02a', '#ffd65a', '#fffbe2']),
      isDetailed
        ? [
            fillPath(
              'M-17,-14Q-26,-34 -8,-60Q-21,-34 -17,-14ZM22,-18Q27,-46 9,-74Q23,-46 22,-18ZM1,-62Q4,-74 4,-86Q8,-72 1,-62Z',
              '#ffe9a0',
            ),
          ]
        : [],
    ),
    brushPath('M1,-50Q0,-66 4,-88', '#5a2010', { width: 9 }),
  ];
}

/** Akash kandil (paper lantern) centred on (x, y); the cord ends behind the arch. */
export function drawLantern(x: number, y: number, phase: number): SceneNode {
  const random = createRandom('lantern');
  const createTassels = (parity: number): string =>
    joinRange(
      4 - parity,
      (index) =>
        `M${index * 16 - 24 + parity * 8},46q${random.getJitter(7)},40 ${random.getJitter(6)},${random.getBetween(70, 100)}`,
    );
  return createGroup(
    { x, y, pivot: [0, 200 - y], enter: { delay: 40, duration: 60, y: -80 }, oscillate: { rotation: 1.2, phase } },
    strokePath(`M0,${210 - y}V-40`, GOLD, { width: 2, opacity: 0.8 }),
    drawGlow({ radius: 110, color: '#ff7a38', opacity: 0.5 }),
    strokePath(createTassels(0), '#f56f93', { width: 6 }),
    strokePath(createTassels(1), YELLOW[1], { width: 6 }),
    fillPath('M-27,-42H27L50,0L27,42H-27L-50,0Z', MAGENTA),
    fillPath('M-50,0L-27,-42L-29,0L-27,42ZM50,0L27,-42L29,0L27,42Z', ORANGE[1]),
    fillPath('M0,-40L30,0L0,40L-30,0Z', YELLOW[2]),
    fillPath(repeatRadially('M2,0Q10,-7 18,0Q10,7 2,0Z', { count: 8 }), ORANGE[1]),
    strokePath('M-27,-45H27M-27,45H27', GOLD, { width: 9 }),
  );
}

export function drawEmbers(): SceneNode[] {
  return [-150, 110, -60, 170, 40].map((x, index) =>
    createGroup(
      {
        x: 540 + x / 8,
        y: 900,
        timeline: { keyframes: createDrift({ duration: 150, x, y: -330, vanish: 'scale' }), delay: index * 48 + 20 },
      },
      fillPath(createSparkle({ radius: 18 + (index % 2) * 7 }), CREAM),
    ),
  );
}

export function drawSmallDiyas(): SceneNode[] {
  return [142, 940].map((x, index) =>
    createGroup(
      { x, y: 1514, scale: 0.43, enter: { delay: 24 + index * 6, y: 60 } },
      drawGlow({ y: -150, radius: 260, color: '#ff7a38', opacity: 0.55 }),
      drawDiya(PEACOCK, { index: index + 1, isDetailed: false }),
    ),
  );
}
