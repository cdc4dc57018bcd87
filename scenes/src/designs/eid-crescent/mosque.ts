import {
  clipLines,
  createCrescent,
  createDots,
  createEllipse,
  createGroup,
  drawShadedShape,
  fillPath,
  joinRange,
  mirrorPath,
  repeatPath,
  samplePath,
  strokePath,
  transformPath,
  type Entrance,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CORAL, GOLD, IVORY, JADE, LAMP_LIGHT, NIGHT } from './palette';

/** Both stand on the origin and are 100 wide. */
export const DOME = 'M-42,0C-70,-40 -44,-72 -18,-88Q-4,-96 0,-110Q4,-96 18,-88C44,-72 70,-40 42,0Z';
export const ARCH = 'M-50,0V-110C-50,-150 -14,-160 0,-186C14,-160 50,-150 50,-110V0Z';

function drawDome(tones: Tones): SceneNode[] {
  const outline = transformPath(DOME, { scale: 2 });
  const lattice = joinRange(7, (index) => mirrorPath(`M${index * 44 - 180},0q110,-60 150,-220`));
  return [
    strokePath('M0,-214V-256M0,-232h1', GOLD[1], { width: 7 }),
    fillPath(createCrescent(createEllipse({ y: -272, radius: 18 }), { x: 7, y: -7 }), GOLD[1]),
    ...drawShadedShape(outline, { tones, shadeWidth: 26 }),
    strokePath(clipLines(lattice, outline), tones[2], { width: 3.5 }),
    strokePath('M-86,0H86', GOLD[1], { width: 16 }),
  ];
}

const drawMinaret = (): SceneNode[] => [
  fillPath('M-24,0L-15,-400H15L24,0Z', IVORY[1]),
  fillPath('M8,0L5,-400H15L24,0Z', IVORY[0]),
  fillPath(repeatPath('M-34,-20H34V-6L18,12H-18L-34,-6Z', [{ y: -210 }, { y: -330, scale: 0.85 }]), GOLD[1]),
  fillPath(
    repeatPath(
      ARCH,
      [-140, -260, -360].map((y) => ({ y, scale: 0.14 })),
    ),
    NIGHT,
  ),
  fillPath(transformPath(DOME, { y: -398, scale: 0.44, scaleY: 1.3 }), CORAL[1]),
];

/** The origin is the centre of the base. */
export function drawMosque(): SceneNode[] {
  const createEntrance = (delay: number): Entrance => ({ delay, duration: 44, scale: 0 });
  const sideArches = [-186, -122, 122, 186].map((x) => ({ x, y: -40, scale: 0.42, scaleY: 1.2 }));
  return [
    createGroup({ x: -206, y: -20, enter: createEntrance(46) }, drawMinaret()),
    createGroup({ x: 206, y: -20, enter: createEntrance(52) }, drawMinaret()),
    createGroup(
      { enter: createEntrance(30) },
      fillPath('M-84,-270H84V-160H-84Z', IVORY[0]),
      createGroup({ y: -270, scale: 1.02 }, drawDome(JADE)),
      [-140, 140].map((x) => createGroup({ x, y: -176, scale: 0.46 }, drawDome(CORAL))),
      fillPath('M-230,40V-172H230V0Z', IVORY[1]),
      strokePath('M-228,-160H228', JADE[1], { width: 14, cap: 'butt' }),
      fillPath('M-82,0V-226H82V0Z', IVORY[2]),
      strokePath('M-68,0V-210H68V0', JADE[1], { width: 12, cap: 'butt' }),
      strokePath(
        createDots([...samplePath('M-68,0V-210H68V0', { count: 32 }), ...samplePath('M-50,-246H50', { count: 6 })]),
        GOLD[2],
        { width: 7 },
      ),
      fillPath(transformPath(ARCH, { scale: 1.02 }) + repeatPath(ARCH, sideArches), JADE[0]),
    ),
    createGroup(
      { enter: { delay: 84, duration: 30 } },
      fillPath(
        transformPath(ARCH, { scale: 0.68, scaleY: 1.2 }) +
          repeatPath(transformPath(ARCH, { scale: 0.7, scaleY: 1.15 }), sideArches),
        LAMP_LIGHT,
      ),
    ),
  ];
}
