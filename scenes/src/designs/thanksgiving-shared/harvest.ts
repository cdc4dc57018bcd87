import {
  createDots,
  createEllipse,
  createGroup,
  createRandom,
  drawMapleLeaves,
  drawOakLeaves,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  joinRange,
  mapRange,
  samplePath,
  scatterPoints,
  strokePath,
  type Placement,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';

export const CREAM = '#fff1d6';
export const INK = '#2c1614';
export const ORANGE: Tones = ['#c4541c', '#ee8428', '#fcc070'];
export const CRANBERRY: Tones = ['#8c1c28', '#cc3830', '#f48c68'];
export const GOLD: Tones = ['#cc8820', '#f2b83c', '#fde6a0'];
export const OLIVE: Tones = ['#4c5c2c', '#7c8c3c', '#c8cc78'];
export const SAGE: Tones = ['#3c6860', '#74a08c', '#c8dcbc'];
export const IVORY: Tones = ['#d8b88c', '#faecd0', '#ffffff'];
export const CHESTNUT: Tones = ['#542814', '#884420', '#c8804c'];

export const drawApple = (placement: Placement, tones: Tones = CRANBERRY): SceneNode =>
  createGroup(
    placement,
    drawShadedShape('M0,-40C30,-66 64,-44 62,-4C60,36 28,64 0,52C-28,64 -60,36 -62,-4C-64,-44 -30,-66 0,-40Z', {
      tones,
      shadeWidth: 12,
      highlight: 'M-20,-38Q-52,-26 -42,20',
    }),
    strokePath('M-12,-32Q0,-24 12,-32M0,-30Q0,-54 10,-66', CHESTNUT[0], { width: 6 }),
  );

/** Pumpkin pie in side view, 300 wide, with its base at the origin. */
export function drawPie(placement: Placement): SceneNode {
  const crust = samplePath(createEllipse({ y: -64, radius: 140, radiusY: 46 }), { count: 24 });
  return createGroup(
    placement,
    drawShadedShape('M-142,-60L-116,0Q0,44 116,0L142,-60Z', { tones: SAGE, shadeWidth: 12 }),
    strokePath(
      joinRange(7, (index) => `M${(index - 3) * 38},-30L${(index - 3) * 33},${14 - (index - 3) ** 2 * 1.6}`),
      SAGE[2],
      { width: 4 },
    ),
    fillPath(createEllipse({ y: -64, radius: 140, radiusY: 46 }), ORANGE[0]),
    fillPath(createEllipse({ x: -4, y: -60, radius: 120, radiusY: 35 }), ORANGE[1]),
    strokePath(createEllipse({ y: -62, radius: 140, radiusY: 46 }) + createDots(crust), CHESTNUT[2], { width: 26 }),
    strokePath(
      createDots(
        crust.map(({ x, y }): Point => [x - 9, y]),
        { deltaX: 16, deltaY: -8 },
      ),
      '#f4cc84',
      { width: 19 },
    ),
    createGroup(
      { y: -63, scaleY: 0.36 },
      drawMapleLeaves(
        mapRange(5, (index) => ({
          rotation: index * 72 + 18,
          scale: 0.5,
          x: getPolarPoint(36, index * 72 + 18)[0],
          y: getPolarPoint(36, index * 72 + 18)[1],
        })),
        [GOLD[2], CREAM, GOLD[0]],
      ),
    ),
  );
}

/** Leaves scattered over `region`, painted in one layer per entry of `layers`. */
export function drawLeafPile(
  region: string,
  { count, scale, rotation, layers }: { count: number; scale: number; rotation: number; layers: Tones[] },
): SceneNode[] {
  const random = createRandom(region);
  const leaves = scatterPoints(region, { count, minDistance: 44 * scale }).map(([x, y]) => ({
    x,
    y,
    rotation: rotation + random.getJitter(80),
    scale: scale * random.getBetween(0.75, 1.2),
  }));
  return layers.flatMap((tones, layer) =>
    (layer % 2 ? drawMapleLeaves : drawOakLeaves)(
      leaves.filter((_, index) => index % layers.length === layer),
      tones,
    ),
  );
}
