import {
  createCrescent,
  createEllipse,
  createGroup,
  createHop,
  createScallop,
  fillPath,
  strokePath,
  transformPath,
  type SceneNode,
  type Tones,
} from '../../kit';
import { TAN_SKIN } from '../people-shared/body';
import { drawChild, drawMiriam } from './dancers';
import { CORAL, HAIR, LINEN, OCHRE, PLUM, SHADOW, TEAL } from './palette';

/** Seen from behind, 300 tall, with the origin between the feet. */
function drawWalker([dark, base, light]: Tones, scarfColor: string): SceneNode[] {
  const robe =
    'M-30,-232Q0,-244 30,-232C52,-222 56,-170 58,-130L46,-126L58,-16Q0,2 -58,-16L-46,-126L-58,-130C-56,-170 -52,-222 -30,-232Z';
  return [
    strokePath('M-18,-14v10M20,-14v2M-52,-128v10M52,-128v10', TAN_SKIN[0], { width: 16 }),
    fillPath(robe, base),
    strokePath('M-42,-150Q0,-138 42,-150M-50,-42Q0,-26 50,-42M-22,-130L-28,-50M0,-126V-46M22,-130L28,-50', light, {
      width: 6,
    }),
    fillPath(createCrescent(robe, { x: -13 }), dark),
    fillPath(
      'M-27,-262C-28,-306 28,-306 27,-262C28,-240 40,-226 36,-206Q16,-180 0,-168Q-16,-180 -36,-206C-40,-226 -28,-240 -27,-262Z',
      scarfColor,
    ),
    strokePath('M-26,-270Q0,-258 26,-270M-28,-212L0,-184L28,-212', dark, { width: 5 }),
  ];
}

function drawLamb(): SceneNode[] {
  return [
    strokePath('M-26,-30v30M-12,-30v26M22,-30v30M34,-30v24', HAIR, { width: 7 }),
    fillPath(transformPath(createScallop({ radius: 50, lobeCount: 12, depth: 0.14 }), { y: -52, scaleY: 0.68 }), LINEN),
    fillPath('M34,-88C48,-102 66,-84 74,-66C66,-52 40,-56 36,-74Q20,-64 16,-74Q22,-86 34,-88Z', HAIR),
    strokePath('M54,-78h1M42,-94h4', LINEN, { width: 6 }),
  ];
}

export function drawProcession(): SceneNode[] {
  const walkers: [x: number, y: number, robe: Tones, scarf: string][] = [
    [556, 1040, PLUM, LINEN],
    [520, 1066, CORAL, LINEN],
    [574, 1110, TEAL, OCHRE[2]],
    [496, 1150, OCHRE, LINEN],
    [450, 1250, TEAL, LINEN],
  ];
  const getScale = (y: number): number => (y - 950) / 500;
  return [
    createGroup(
      { pivot: [540, 1000], enter: { delay: 54, duration: 40, scale: 0 } },
      fillPath(
        [...walkers, [690, 1578], [340, 1568], [470, 1360]]
          .map(([x, y]) => createEllipse({ x, y: y + 4, radius: 80 * getScale(y), radiusY: 14 * getScale(y) }))
          .join(''),
        SHADOW,
      ),
      walkers.map(([x, y, robe, scarf], index) =>
        createGroup(
          { x, y, scale: getScale(y), oscillate: { rotation: 5, cycles: 4, phase: index * 0.4 } },
          index === 0 ? strokePath('M-72,0L-40,-320C-38,-360 -84,-360 -82,-328', HAIR, { width: 8 }) : [],
          drawWalker(robe, scarf),
        ),
      ),
      createGroup(
        { x: 470, y: 1360, scale: 0.75, timeline: { keyframes: createHop({ startFrame: 40, height: 60 }), cycles: 2 } },
        drawLamb(),
      ),
    ),
    drawChild(),
    drawMiriam(),
  ];
}
