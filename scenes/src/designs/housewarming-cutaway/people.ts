import {
  createEllipse,
  createGroup,
  createScallop,
  fillPath,
  strokePath,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { BLUE, INK, MUSTARD, ROOF, TEAL } from './palette';
import { drawMovingBox } from '../housewarming-shared/belongings';

interface PersonOptions {
  skinColor: string;
  hair: string;
  hairColor: string;
  shirtColor: string;
  trouserColor: string;
}

/** Faces left without arms, 220 high, with the feet at the origin. */
const drawPerson = ({ skinColor, hair, hairColor, shirtColor, trouserColor }: PersonOptions): SceneNode[] => [
  strokePath('M-10,-90L-16,-14M12,-90L18,-14', trouserColor, { width: 21 }),
  strokePath('M-12,-5h-16M22,-5H6', INK, { width: 11 }),
  strokePath('M0,-180v24', skinColor, { width: 14 }),
  fillPath('M-24,-88C-30,-190 30,-190 24,-88Z', shirtColor),
  fillPath('M-24,-84V-106H-16V-134H16V-106H24V-84Z', trouserColor),
  fillPath(createEllipse({ x: -2, y: -194, radius: 23 }), skinColor),
  fillPath(hair, hairColor),
  strokePath('M-13,-195v1M-17,-184q5,4 10,0', INK, { width: 3.5 }),
];

export function drawPainter(): SceneChild[] {
  const skinColor = '#b0704a';
  const hair = `M-24,-204C-16,-230 30,-226 24,-186Q6,-184 2,-204Z${createScallop({ x: 20, y: -224, radius: 18, lobeCount: 8, depth: 0.2 })}`;
  return [
    drawPerson({ skinColor, hair, hairColor: INK, shirtColor: MUSTARD[1], trouserColor: BLUE[0] }),
    createGroup(
      { y: -150, oscillate: { rotation: 16, cycles: 2 } },
      strokePath('M0,0L-28,10L-54,-12', skinColor, { width: 12 }),
      strokePath('M2,0L-14,5', MUSTARD[0], { width: 17 }),
      strokePath('M-52,-4L-64,-46h18v-20', INK, { width: 4 }),
      strokePath('M-54,-68h-36', '#3c7448', { width: 20 }),
    ),
  ];
}

export function drawMover(): SceneNode {
  const skinColor = '#f0bc98';
  return createGroup(
    {
      x: 640,
      y: 1604,
      scale: 0.9,
      enter: { delay: 30, duration: 80, x: 540, fade: false },
      oscillate: { rotation: 2, cycles: 4 },
    },
    drawPerson({
      skinColor,
      hair: 'M-26,-202C-24,-232 34,-228 22,-182Q8,-184 4,-202Z',
      hairColor: '#8c4424',
      shirtColor: ROOF[1],
      trouserColor: TEAL[2],
    }),
    createGroup({ x: -66, y: -96, scale: 0.46 }, drawMovingBox()),
    strokePath('M2,-148L-10,-110L-50,-100', skinColor, { width: 12 }),
    strokePath('M3,-150L-3,-130', ROOF[0], { width: 18 }),
  );
}
