import {
  brushPath,
  createBlob,
  createDots,
  createDrift,
  createEllipse,
  createGroup,
  createHeart,
  createPoseHold,
  createRectangle,
  createScallop,
  createStar,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  joinRange,
  mirrorPath,
  strokePath,
  type Placement,
  type SceneNode,
  type Timeline,
  type Tones,
} from '../../kit';
import { CHROME, CREAM, GOLD, INK, MINT, NIGHT, RED } from './palette';

function drawCouple(): SceneNode[] {
  const lean = (rotation: number): Timeline => ({
    keyframes: createPoseHold({ startFrame: 80, duration: 150, rotation }),
  });
  return [
    createGroup(
      { x: -84, y: -230, rotation: 4, timeline: lean(7) },
      drawShadedShape('M-84,10C-84,-60 -50,-70 0,-72C50,-70 84,-60 84,10Z', { tones: GOLD, shadeWidth: 12 }),
      fillPath('M-20,-68V-110H20V-68Q0,-60 -20,-68Z' + createEllipse({ y: -132, radius: 60, radiusY: 16 }), '#b87450'),
      drawBrushedShape(createScallop({ y: -150, radius: 54, lobeCount: 11, depth: 0.12 }), {
        tones: [INK, '#3c2438', '#8c5c70'],
        shadeWidth: 11,
      }),
    ),
    createGroup(
      { x: 84, y: -230, rotation: -4, timeline: lean(-14) },
      drawShadedShape('M-74,10C-74,-50 -44,-60 0,-62C44,-60 74,-50 74,10Z', { tones: RED, shadeWidth: 12 }),
      fillPath('M-16,-58V-100H16V-58Q0,-50 -16,-58Z', '#f4b894'),
      drawBrushedShape(createBlob({ y: -130, radius: 52, radiusY: 54, error: 0.02 }), {
        tones: ['#8c3824', '#cc6434', '#f8a860'],
        shadeWidth: 11,
      }),
      createGroup(
        { y: -150, oscillate: { rotation: 7, cycles: 2 } },
        fillPath('M0,0C54,10 24,70 54,104C0,110 -24,50 0,0Z', '#8c3824'),
        fillPath(mirrorPath('M0,0L36,-24Q46,0 34,18Z'), CREAM),
      ),
    ),
    createGroup(
      { y: -460, timeline: { keyframes: createDrift({ startFrame: 96, duration: 120, y: -40, vanish: 'scale' }) } },
      strokePath(createHeart({ radius: 30 }), CREAM, { width: 10 }),
      fillPath(createHeart({ radius: 30 }), RED[1]),
    ),
  ];
}

const drawFin = (side: number): SceneNode =>
  createGroup(
    { scaleX: side },
    drawShadedShape('M214,-60L226,-196Q290,-220 356,-300Q372,-170 344,-60Z', {
      tones: MINT,
      shadeWidth: 14,
      highlight: 'M240,-190Q300,-220 340,-266',
    }),
    strokePath('M226,-196Q290,-220 356,-300', CHROME[2], { width: 7 }),
    strokePath(
      createDots([
        [298, -118],
        [314, -186],
      ]),
      CHROME[1],
      { width: 58 },
    ),
    strokePath(
      createDots([
        [298, -118],
        [314, -186],
      ]),
      RED[1],
      { width: 42 },
    ),
    strokePath(
      createDots([
        [294, -122],
        [310, -190],
      ]),
      GOLD[2],
      { width: 14 },
    ),
  );

/** Convertible from behind, with the origin on the ground between its wheels. */
export const drawConvertible = (): SceneNode =>
  createGroup(
    { x: 540, y: 1490, scale: 1.08, enter: { delay: 16, duration: 70, y: 560, scale: 1.4, fade: false } },
    fillPath(createEllipse({ y: 40, radius: 390, radiusY: 30 }) + 'M-300,-20H300V40H-300Z', NIGHT[0]),
    fillPath(mirrorPath(createRectangle({ x: 200, y: -40, width: 100, height: 100, cornerRadius: 24 })), '#0a081c'),
    strokePath(mirrorPath('M226,0V46M250,0V50M274,0V46'), NIGHT[2], { width: 4 }),
    fillPath('M-236,-220L-200,-352Q0,-382 200,-352L236,-220Z', MINT[2], { opacity: 0.3 }),
    strokePath('M-236,-220L-200,-352Q0,-382 200,-352L236,-220', CHROME[1], { width: 11 }),
    drawCouple(),
    drawShadedShape('M-226,-190Q-230,-256 -180,-256H180Q230,-256 226,-190Z', {
      tones: ['#dcb498', CREAM, CREAM],
      shadeWidth: 10,
    }),
    strokePath(
      joinRange(9, (index) => `M${index * 44 - 176},-248v40`),
      '#dcb498',
      { width: 4 },
    ),
    createGroup(
      { x: -186, y: -214, rotation: -8 },
      fillPath(createScallop({ y: -92, radius: 40, lobeCount: 8, depth: 0.3 }), GOLD[2]),
      fillPath('M-42,-86H42L30,10H-30Z', CREAM),
      strokePath('M-28,-86L-20,10M0,-86V10M28,-86L20,10', RED[1], { width: 13, cap: 'butt' }),
    ),
    drawBrushedShape('M-300,-40V-150Q-280,-214 0,-218Q280,-214 300,-150V-40Z', { tones: MINT, shadeWidth: 24 }),
    strokePath('M-196,-70V-150Q-190,-182 0,-184Q190,-182 196,-150V-70', MINT[0], { width: 4 }),
    brushPath('M-96,-156L0,-128L96,-156', GOLD[1], { width: 13 }),
    [-1, 1].map(drawFin),
    drawShadedShape(createRectangle({ x: -366, y: -72, width: 732, height: 62, cornerRadius: 30 }), {
      tones: CHROME,
      shadeWidth: 20,
      highlight: 'M-330,-56H300',
    }),
    fillPath(createRectangle({ x: -72, y: -92, width: 144, height: 68, cornerRadius: 10 }), GOLD[1]),
    fillPath(
      createStar({ x: -42, y: -58, radius: 15 }) +
        createHeart({ y: -58, radius: 19 }) +
        createStar({ x: 42, y: -58, radius: 15 }),
      RED[0],
    ),
  );

export const drawParkedCar = (placement: Placement, tones: Tones): SceneNode =>
  createGroup(
    placement,
    fillPath(createEllipse({ y: 16, radius: 170, radiusY: 10 }), INK),
    drawBrushedShape('M-150,-10V-50Q-146,-70 -110,-72C-96,-140 30,-146 62,-78Q150,-74 156,-36V-10Z', {
      tones,
      shadeWidth: 11,
    }),
    fillPath('M-90,-76Q-78,-114 -30,-116V-76ZM-18,-116Q24,-114 42,-76H-18Z', GOLD[2]),
    fillPath('M-10,-75Q-8,-84 0,-86A11,11 0 1 1 12,-86Q20,-84 22,-75Z', INK),
    strokePath('M-154,-14H160M-130,-52H120', CHROME[1], { width: 7 }),
    strokePath(
      createDots([
        [-86, -8],
        [92, -8],
      ]),
      INK,
      { width: 54 },
    ),
    strokePath(
      createDots([
        [-86, -8],
        [92, -8],
      ]),
      CREAM,
      { width: 26 },
    ),
  );
