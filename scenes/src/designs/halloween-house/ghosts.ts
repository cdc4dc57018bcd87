import {
  createEllipse,
  createGroup,
  createHop,
  createPopIn,
  drawBrushedShape,
  drawPumpkinBody,
  fillPath,
  mirrorPath,
  strokePath,
  type SceneNode,
} from '../../kit';
import { CARVED_FACE, ORANGE } from '../halloween-shared/motifs';
import { BERRY, IRON, SHEET, THORN } from './palette';

const BODY =
  'M0,-200C56,-200 72,-150 74,-104C76,-60 84,-30 100,-4Q76,12 60,-8Q42,18 20,-4Q-2,20 -22,-4Q-46,16 -60,-10Q-80,6 -96,-6C-78,-40 -76,-70 -74,-104C-72,-150 -56,-200 0,-200Z';

const drawGhostFace = (): SceneNode[] => [
  strokePath('M-24,-140v10M24,-140v10', IRON, { width: 18 }),
  fillPath('M-15,-110H15Q14,-86 0,-86T-15,-110Z', IRON),
  strokePath('M-48,-112h6M42,-112h6', '#f8b0b8', { width: 16 }),
];

const drawBucket = (): SceneNode[] => [
  strokePath('M62,-40Q90,-116 122,-40', IRON, { width: 5 }),
  createGroup({ x: 92, y: -22, scale: 0.22 }, drawPumpkinBody(ORANGE), fillPath(CARVED_FACE, IRON)),
  strokePath('M60,-90L90,-80', SHEET[1], { width: 26 }),
];

const drawWitchHat = (): SceneNode[] => [
  fillPath(
    'M-96,-170Q-70,-194 -46,-198Q-30,-270 10,-300Q50,-306 66,-276Q40,-284 32,-268Q34,-230 50,-200Q80,-198 98,-178Q0,-156 -96,-170Z',
    THORN[2],
  ),
  fillPath('M-46,-198L-40,-220Q0,-212 41,-222L50,-200Q0,-188 -46,-198Z', IRON),
];

const drawBowTie = (): SceneNode[] => [
  fillPath(mirrorPath('M0,-64L32,-80V-46Z') + createEllipse({ y: -64, radius: 8 }), BERRY),
];

export function drawTrickOrTreaters(): SceneNode[] {
  const ghosts = [
    { x: 670, y: 1470, scale: 0.8, costume: drawBowTie() },
    { x: 370, y: 1550, scale: 1.02, costume: drawWitchHat() },
  ];
  return ghosts.map(({ costume, ...placement }, index) =>
    createGroup(
      {
        ...placement,
        enter: createPopIn(64 + index * 12, { duration: 36 }),
        timeline: {
          keyframes: [
            ...createHop({ startFrame: index * 10, height: 30, duration: 36 }),
            ...createHop({ startFrame: 108 + index * 8, height: 80 }),
          ],
        },
      },
      strokePath('M-24,-10V30M26,-10V30', ORANGE[1], { width: 18 }),
      strokePath('M-24,34h-16M26,34h16', IRON, { width: 20 }),
      drawBrushedShape(BODY, { tones: SHEET, shadeWidth: 16 }),
      drawGhostFace(),
      costume,
      drawBucket(),
    ),
  );
}

/** Rises from behind the house at the moment the door is open. */
export function drawResidentGhost(): SceneNode {
  const body =
    'M0,-200C50,-200 70,-164 72,-124Q100,-136 116,-166C146,-160 120,-92 70,-70C56,10 -20,70 -130,60C-76,36 -70,-10 -72,-66C-120,-80 -150,-140 -124,-152Q-100,-126 -74,-120C-72,-164 -54,-200 0,-200Z';
  return createGroup(
    {
      x: 800,
      y: 810,
      rotation: 12,
      timeline: {
        keyframes: [
          { frame: 0, x: 0, y: 0, scale: 1 },
          { frame: 30, x: -110, y: 230, scale: 0.4 },
          { frame: 84, x: -110, y: 230, scale: 0.4, easing: 'overshoot' },
          { frame: 120, x: 0, y: 0, scale: 1 },
        ],
      },
      enter: { delay: 76, duration: 40, scale: 0, x: -110, y: 200 },
      oscillate: { y: 9, cycles: 2 },
    },
    drawBrushedShape(body, { tones: SHEET, shadeWidth: 14 }),
    drawGhostFace(),
  );
}
