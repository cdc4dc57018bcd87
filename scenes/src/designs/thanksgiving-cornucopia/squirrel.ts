import {
  brushPath,
  createDryBrush,
  createEllipse,
  createGroup,
  drawBrushedShape,
  drawPaintedShape,
  drawShadedShape,
  fillPath,
  mapRange,
  strokePath,
  type Keyframe,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CHESTNUT, CREAM, GOLD, INK } from '../thanksgiving-shared/harvest';

const FUR: Tones = ['#a8401c', '#dc6c2c', '#f8b070'];
export const BOUNCE_FRAME = 52;
export const CATCH_FRAME = 104;

const drawAcorn = (): SceneNode[] => [
  ...drawShadedShape('M-26,-8C-30,20 -12,36 0,42C12,36 30,20 26,-8Z', { tones: GOLD, shadeWidth: 8 }),
  fillPath('M-32,0C-36,-30 -10,-30 -4,-30L-2,-44H6L4,-30C14,-30 36,-28 32,0Q0,-10 -32,0Z', CHESTNUT[1]),
  strokePath('M-18,-14h1M-4,-18h1M10,-18h1M21,-12h1', CHESTNUT[2], { width: 6 }),
];

/** Drops from the branches, bounces off the horn, lands in the paws and is eaten. */
function drawFallingAcorn(): SceneNode {
  const horizontal: Keyframe[] = [
    { frame: 10, x: 940, easing: 'linear' },
    { frame: BOUNCE_FRAME, x: 850, easing: 'linear' },
    { frame: CATCH_FRAME, x: 728 },
  ];
  const vertical: Keyframe[] = [
    { frame: 10, y: 300, rotation: 0, easing: 'in' },
    { frame: BOUNCE_FRAME, y: 620, easing: 'out' },
    { frame: 64, y: 560, easing: 'in' },
    { frame: CATCH_FRAME, y: 1384, rotation: -380 },
    { frame: 0, scale: 0 },
    { frame: 10, scale: 1.2 },
    { frame: 170, scale: 1.2 },
    { frame: 226, scale: 0 },
  ];
  return createGroup(
    { timeline: { keyframes: horizontal } },
    createGroup({ timeline: { keyframes: vertical } }, drawAcorn()),
  );
}

function drawHead(): SceneNode {
  const nibble = mapRange(7, (index) => ({ frame: 150 + index * 12, rotation: index % 2 ? -20 : -8 }));
  return createGroup(
    {
      pivot: [-30, -170],
      timeline: {
        keyframes: [
          { frame: 0, rotation: 0 },
          { frame: 40, rotation: 20 },
          { frame: 80, rotation: 20 },
          { frame: CATCH_FRAME + 10, rotation: 0 },
          ...nibble,
          { frame: 240, rotation: 0 },
        ],
      },
    },
    fillPath('M-62,-244Q-70,-290 -48,-312Q-28,-280 -34,-244Z', FUR[0]),
    fillPath(
      'M-128,-198C-112,-244 -70,-262 -34,-252Q-30,-296 -2,-312Q16,-272 -2,-232C20,-190 -10,-152 -56,-156C-90,-158 -122,-174 -128,-198Z',
      FUR[1],
    ),
    fillPath(
      'M-126,-192Q-84,-200 -40,-158C-80,-152 -116,-168 -126,-192Z' + createEllipse({ x: -72, y: -214, radius: 17 }),
      CREAM,
    ),
    brushPath('M-18,-246Q-14,-274 -4,-294', FUR[2], { width: 11 }),
    strokePath('M-73,-215v2M-127,-199h1', INK, { width: 19 }),
    strokePath('M-77,-219h1', '#ffffff', { width: 6 }),
  );
}

export function drawSquirrel(): SceneNode[] {
  const tail =
    'M30,-10C150,0 170,-110 130,-190C110,-230 150,-250 180,-224C210,-300 130,-370 60,-330C-10,-286 20,-200 50,-150C70,-110 50,-70 30,-60Z';
  return [
    createGroup(
      { x: 836, y: 1520, enter: { delay: 60, duration: 50, x: 420, fade: false } },
      createGroup(
        { pivot: [40, -20], oscillate: { rotation: 5, cycles: 2 } },
        drawPaintedShape(tail, { color: FUR[0], markCount: 20 }),
        brushPath('M60,-30C150,-90 70,-180 66,-240S140,-330 174,-256', FUR[1], { width: 70, peak: 0.6 }),
        fillPath(
          createDryBrush('M90,-70C110,-130 50,-200 56,-256S130,-330 166,-280', {
            spread: 50,
            count: 22,
            length: 70,
            width: 5,
          }),
          FUR[2],
        ),
      ),
      drawBrushedShape('M-70,-170C-100,-110 -96,-30 -50,0H40C90,-30 70,-140 -6,-190Z', { tones: FUR, shadeWidth: 12 }),
      fillPath('M-70,-168C-100,-110 -96,-30 -52,-2C-30,-50 -36,-120 -46,-160Z', CREAM),
      brushPath('M30,-96C-30,-110 -50,-50 -20,-14', FUR[0], { width: 8 }),
      strokePath('M10,-6H-70M-24,-132Q-50,-100 -92,-112', FUR[1], { width: 24 }),
      drawHead(),
    ),
    drawFallingAcorn(),
  ];
}
