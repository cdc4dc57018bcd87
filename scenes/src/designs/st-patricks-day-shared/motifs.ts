import {
  createEllipse,
  drawBrushedShape,
  fillPath,
  repeatPath,
  strokePath,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { GOLD, GREEN, INK } from './palette';

/** Three-leaved shamrocks with a radius of 100 at scale 1, merged into three paths. */
export function drawShamrocks(placements: Placement[], [dark, base, light]: Tones): SceneNode[] {
  const repeatLeaflet = (data: string): string =>
    repeatPath(
      repeatPath(
        data,
        [-104, 0, 104].map((rotation) => ({ rotation })),
      ),
      placements,
    );
  return [
    fillPath(repeatLeaflet('M0,0C-90,-60 -36,-128 0,-84C36,-128 90,-60 0,0Z'), base),
    fillPath(
      repeatLeaflet('M0,0V-84C36,-128 90,-60 0,0Z') + repeatPath('M-4,0Q-6,70 22,112L32,104Q6,70 4,0Z', placements),
      dark,
    ),
    fillPath(repeatLeaflet('M-14,-30Q-52,-70 -26,-88Q-38,-66 -14,-30Z'), light),
  ];
}

/** Green top hat with the centre of its brim at the origin and a height of 150. */
export const drawTopHat = (): SceneNode[] => [
  fillPath(createEllipse({ radius: 112, radiusY: 24 }), GREEN[0]),
  ...drawBrushedShape('M-62,-4L-80,-140Q0,-168 80,-140L62,-4Q0,14 -62,-4Z', { tones: GREEN, shadeWidth: 16 }),
  fillPath('M-62,-4L-67,-44Q0,-28 67,-44L62,-4Q0,14 -62,-4Z', INK),
  strokePath('M-20,-38H20V4H-20Z', GOLD[1], { width: 9 }),
];
