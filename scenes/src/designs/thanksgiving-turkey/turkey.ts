import {
  brushPath,
  createBlob,
  createGroup,
  createStripes,
  createWobble,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  strokePath,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CHESTNUT, CRANBERRY, CREAM, GOLD, INK, ORANGE, SAGE } from '../thanksgiving-shared/harvest';

const SKY_BLUE: Tones = ['#4c7ca0', '#7cacc8', '#e4f4f0'];

function drawTail(): SceneNode {
  const createFeathers = (length: number, count: number): string =>
    repeatPath(
      'M0,0C-10,-40 -20,-70 -17,-86C-14,-104 14,-104 17,-86C20,-70 10,-40 0,0Z',
      mapRange(count, (index) => ({ scale: length / 100, rotation: -84 + (index * 135) / (count - 1) })),
    );
  const rows: [length: number, color: string][] = [
    [270, CREAM],
    [256, CHESTNUT[0]],
    [232, CRANBERRY[1]],
    [186, GOLD[1]],
    [172, ORANGE[0]],
  ];
  return createGroup(
    {
      x: -24,
      y: -70,
      scale: 0.94,
      rotation: -20,
      enter: { delay: 76, duration: 40, scale: 0.3, fade: false, easing: 'overshoot' },
      oscillate: { rotation: 3, cycles: 2 },
    },
    rows.map(([length, color]) => fillPath(createFeathers(length, 8), color)),
    strokePath(
      repeatPath(
        'M0,-60V-222M-10,-210L0,-198L10,-210M-9,-150L0,-138L9,-150',
        mapRange(8, (index) => ({ rotation: -84 + (index * 135) / 7 })),
      ),
      GOLD[2],
      { width: 3 },
    ),
    fillPath(createFeathers(126, 9), CHESTNUT[2]),
  );
}

function drawHead(): SceneNode {
  return createGroup(
    {
      x: 10,
      pivot: [76, -150],
      timeline: { keyframes: createWobble({ startFrame: 130, duration: 70, rotation: 12 }) },
    },
    drawShadedShape('M46,-140C66,-190 56,-220 58,-250C62,-304 136,-304 138,-252C138,-220 112,-200 116,-130Z', {
      tones: SKY_BLUE,
      shadeWidth: 9,
    }),
    fillPath('M130,-272Q164,-270 186,-248L130,-236Z', GOLD[0]),
    fillPath(
      'M120,-280C148,-286 146,-250 146,-232C160,-196 146,-176 130,-180C108,-186 122,-220 128,-240Q132,-262 120,-280Z',
      CRANBERRY[1],
    ),
    strokePath('M102,-262v3', INK, { width: 15 }),
    strokePath('M100,-265h1', '#ffffff', { width: 5 }),
    strokePath('M92,-236h2', '#f4a090', { width: 18 }),
  );
}

function drawScarf(): SceneNode[] {
  const end = 'M0,-14C-40,-36 -80,-6 -130,-30L-138,10C-90,32 -44,4 0,18Z';
  return [
    createGroup(
      { x: 56, y: -156, oscillate: { rotation: 8, cycles: 6 } },
      fillPath(end, SAGE[0]),
      fillPath(createStripes(end, { width: 12, gap: 20 }), CREAM),
      strokePath('M-130,-24l-18,-4M-132,-10l-18,-2M-135,4l-18,0', SAGE[0], { width: 6 }),
    ),
    strokePath('M58,-156Q90,-138 122,-148', SAGE[0], { width: 36 }),
    strokePath('M62,-170l-6,26M86,-166l-2,30M108,-168l4,28', CREAM, { width: 9 }),
  ];
}

/** Faces right, with the origin under its body. */
export function drawTurkey(): SceneNode[] {
  const plumage = joinRange(3, (row) => `M${44 + row * 4},${-104 + row * 26}q12,20 24,0q12,20 24,0q12,20 24,0`);
  return [
    drawTail(),
    ...drawBrushedShape(createBlob({ x: 14, y: -66, radius: 128, radiusY: 106, error: 0.03 }), {
      tones: CHESTNUT,
      shadeWidth: 18,
    }),
    strokePath(plumage, CHESTNUT[2], { width: 4 }),
    fillPath(
      'M20,-100C40,-50 0,-10 -50,-8Q-96,-6 -110,-22Q-90,-28 -84,-36Q-116,-40 -122,-58Q-100,-58 -92,-64Q-116,-76 -116,-94C-70,-86 -20,-130 20,-100Z',
      CHESTNUT[0],
    ),
    brushPath('M0,-88Q-40,-70 -96,-82M4,-66Q-40,-44 -96,-52M0,-44Q-36,-18 -84,-22', GOLD[2], { width: 8 }),
    drawHead(),
    ...drawScarf(),
  ];
}
