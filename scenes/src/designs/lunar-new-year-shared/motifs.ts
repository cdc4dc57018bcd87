import {
  createEllipse,
  createGroup,
  createRectangle,
  drawLeaves,
  drawShadedShape,
  fillPath,
  strokePath,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';

export const RED: Tones = ['#a5161e', '#dc2c28', '#f7744e'];
export const GOLD: Tones = ['#cf8420', '#f5bb3c', '#ffe9a0'];
export const JADE: Tones = ['#0e5a54', '#1f8f7a', '#86d0ac'];
export const CREAM = '#fff6e4';
export const INK = '#2c1218';
const MANDARIN: Tones = ['#d85a14', '#f78c1e', '#ffcf7a'];

/** The character for spring, as centre lines within 100 of the origin. */
export const SPRING_CHARACTER =
  'M-52,-66L52,-70M-44,-38L44,-41M-78,-8L78,-12M2,-94C0,-40 -30,16 -84,44M22,-10Q46,26 88,40M-30,28V92M-30,30H30V94M-30,58H30M-30,88H30';

/** Auspicious cloud, 300 wide, with its tail to the right. */
export const drawLuckyCloud = (color: string, lineColor: string): SceneNode[] => [
  fillPath(
    'M-100,40C-160,40 -156,-36 -100,-30C-104,-92 -10,-104 6,-46C50,-66 88,-30 72,6C110,22 140,14 170,-2C150,50 80,54 40,44C0,70 -70,66 -100,40Z',
    color,
  ),
  strokePath(
    'M-100,-28C-66,-22 -72,20 -100,16C-116,12 -112,-6 -100,-4M4,-44C10,-6 -46,2 -52,-30C-54,-48 -30,-52 -28,-36M70,8C54,36 10,30 16,4C20,-10 40,-6 38,6',
    lineColor,
    { width: 5 },
  ),
];

export function drawMandarins(placements: Placement[]): SceneNode[] {
  const mandarin = [
    drawShadedShape(createEllipse({ radius: 56, radiusY: 50 }), {
      tones: MANDARIN,
      shadeWidth: 10,
      highlight: 'M-40,6Q-38,-28 -10,-36',
    }),
    drawLeaves([{ y: -40, rotation: -24, scale: 0.56 }], { tones: JADE }),
  ];
  return placements.map((placement) => createGroup(placement, mandarin));
}

export const drawRedEnvelope = (): SceneNode[] => [
  fillPath(createRectangle({ x: -56, y: -92, width: 112, height: 184, cornerRadius: 8 }), RED[1]),
  strokePath('M-56,-92H56V92H-56ZM-54,-62Q0,-30 54,-62', GOLD[1], { width: 4 }),
  createGroup({ y: 22, scale: 0.42 }, strokePath(SPRING_CHARACTER, GOLD[2], { width: 13 })),
];
