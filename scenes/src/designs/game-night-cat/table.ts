import {
  createDryBrush,
  createEllipse,
  createGroup,
  createRandom,
  createStar,
  drawShadedShape,
  fillPath,
  mapRange,
  repeatPath,
  repeatRadially,
  strokePath,
  transformPath,
  unitePaths,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, FELT, GOLD, INK, IVORY } from './palette';

export function drawTable(): SceneNode[] {
  return [
    fillPath('M0,1296Q540,1270 1080,1296V1620H0Z', FELT[1]),
    strokePath('M-10,1296Q540,1270 1090,1296', '#7c4424', { width: 22 }),
    fillPath(createDryBrush('M-40,1480H1120', { spread: 250, count: 60, length: 220, width: 6 }), FELT[2], {
      opacity: 0.6,
    }),
    fillPath(createDryBrush('M120,1384H1040', { spread: 46, count: 44, length: 220, width: 12 }), FELT[0]),
  ];
}

export function drawChipStack(placement: Placement, count: number, [dark, base]: Tones): SceneNode {
  const random = createRandom(placement);
  const chips = mapRange(count, (index) => ({ x: random.getJitter(4), y: -index * 19 }));
  const top = { ...chips[count - 1], y: -count * 19, scaleY: 0.36 };
  return createGroup(
    { ...placement, enter: { delay: 30 + count * 3, duration: 30, scaleY: 0 } },
    fillPath(repeatPath('M-64,-19V0C-64,30 64,30 64,0V-19Z', chips), base),
    strokePath(repeatPath('M-64,0C-64,30 64,30 64,0', chips), dark, { width: 3 }),
    fillPath(
      chips
        .map((chip, index) =>
          transformPath(
            index % 2
              ? 'M-10,5h20v15h-20ZM48,-4l12,-8v15l-12,8ZM-48,-4l-12,-8v15l12,8Z'
              : 'M-40,0l18,4v15l-18,-4ZM40,0l-18,4v15l18,-4Z',
            chip,
          ),
        )
        .join(''),
      CREAM,
    ),
    createGroup(
      top,
      fillPath(createEllipse({ radius: 64 }), base),
      fillPath(repeatRadially('M46,-10H63V10H46Z', { count: 6 }) + createEllipse({ radius: 32 }), CREAM),
      fillPath(createStar({ radius: 22 }), dark),
    ),
  );
}

export function drawKnight(): SceneNode[] {
  const horse =
    'M-56,-50C-56,-110 -6,-130 -4,-176C20,-160 34,-166 54,-146C72,-132 98,-152 90,-174C70,-210 50,-240 18,-254L14,-286L-12,-258C-84,-240 -96,-140 -78,-50Z';
  return [
    strokePath('M-14,-252C-84,-236 -96,-140 -78,-60', GOLD[0], { width: 26, cap: 'butt' }),
    ...drawShadedShape(unitePaths(`${horse}M-70,-50L-20,-180L-4,-176C10,-130 60,-110 56,-50Z`), {
      tones: IVORY,
      shadeWidth: 12,
    }),
    strokePath('M24,-218h1M76,-168h1', INK[1], { width: 10 }),
    ...drawShadedShape('M-84,-56H66Q78,-44 66,-32Q96,-24 92,8H-110Q-114,-24 -84,-32Q-96,-44 -84,-56Z', {
      tones: IVORY,
      shadeWidth: 12,
    }),
    strokePath('M-82,-32H64', GOLD[0], { width: 5 }),
  ];
}
