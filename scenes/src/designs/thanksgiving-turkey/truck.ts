import {
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createHop,
  createScallop,
  drawBrushedShape,
  drawMapleLeaves,
  drawPumpkin,
  drawShadedShape,
  fillPath,
  mapRange,
  repeatRadially,
  strokePath,
  transformPath,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CHESTNUT, CRANBERRY, CREAM, drawPie, GOLD, INK, IVORY, OLIVE, ORANGE } from '../thanksgiving-shared/harvest';
import { drawTurkey } from './turkey';

const PAINT: Tones = ['#145058', '#26807c', '#8ccab4'];
const BUMP_FRAME = 84;

const drawWheel = (x: number): SceneNode =>
  createGroup(
    { x, y: -88, spin: 1080 },
    fillPath(createEllipse({ radius: 88 }), INK),
    strokePath(repeatRadially('M74,0H84', { count: 18, error: 0 }), '#5c4440', { width: 6 }),
    fillPath(createEllipse({ radius: 60 }), CREAM),
    fillPath(createEllipse({ radius: 43 }), CRANBERRY[1]),
    strokePath(repeatRadially('M22,0H34', { count: 6, error: 0 }), CRANBERRY[0], { width: 9 }),
    fillPath(createEllipse({ radius: 16 }), GOLD[2]),
  );

const drawBouncingLoad = (
  placement: Placement,
  { delay, height }: { delay: number; height: number },
  load: SceneChild,
): SceneNode =>
  createGroup(
    { ...placement, timeline: { keyframes: createHop({ startFrame: BUMP_FRAME + delay, height, squash: 0.05 }) } },
    load,
  );

function drawCab(): SceneNode[] {
  const cab = 'M20,-100V-390Q20,-440 70,-442H150Q196,-440 212,-400L246,-306C340,-306 410,-290 416,-220V-100Z';
  const window = 'M56,-306V-384Q56,-408 80,-408H146Q172,-408 182,-382L208,-306Z';
  return [
    ...drawBrushedShape(cab, { tones: PAINT, shadeWidth: 14 }),
    fillPath(window, '#d8ecdc'),
    ...drawDriver(),
    strokePath(window, CREAM, { width: 7 }),
    strokePath('M44,-290V-140Q44,-120 64,-120H170M222,-290V-230M290,-262h70M296,-244h70', PAINT[0], { width: 5 }),
    strokePath('M62,-270h30', CREAM, { width: 10 }),
    ...drawMapleLeaves([{ x: 122, y: -170, rotation: -80, scale: 0.7 }], GOLD),
    fillPath('M404,-280Q440,-286 440,-252T404,-226Z', GOLD[1]),
  ];
}

const drawDriver = (): SceneNode[] => [
  fillPath('M68,-306Q70,-334 104,-334T144,-306Z', CRANBERRY[1]),
  fillPath(createEllipse({ x: 110, y: -356, radius: 27 }) + 'M134,-362l10,12l-12,4Z', '#b87448'),
  fillPath('M82,-366C78,-404 136,-404 136,-370Z', GOLD[1]),
  fillPath(createScallop({ x: 84, y: -350, radius: 19, lobeCount: 6, depth: 0.25 }), INK),
  strokePath('M123,-358h1M172,-340L186,-308', INK, { width: 6 }),
  strokePath('M120,-316L170,-326', CRANBERRY[1], { width: 15 }),
];

function drawBed(): SceneNode[] {
  return [
    strokePath('M-392,-250V-334M-190,-250V-334M0,-250V-334', CHESTNUT[1], { width: 16, cap: 'butt' }),
    strokePath('M-408,-310H14', CHESTNUT[2], { width: 26, cap: 'butt' }),
    fillPath(createDryBrush('M-400,-310H10', { spread: 22, count: 12, length: 80, width: 3 }), CHESTNUT[0]),
    ...drawShadedShape('M-410,-274H14V-100H-410Z', { tones: PAINT, shadeWidth: 14, highlight: 'M-396,-246H-20' }),
    strokePath('M-412,-274H12', PAINT[2], { width: 12 }),
  ];
}

function drawFenders(): SceneNode[] {
  const fenders = ['M-372,-86C-366,-270 -110,-270 -96,-86Z', 'M130,-86C150,-266 410,-270 424,-86Z'];
  return [
    ...fenders.flatMap((fender) => [
      fillPath(fender, PAINT[0]),
      fillPath(transformPath(fender, { scale: 0.97, y: 3 }), '#1c6c6c'),
    ]),
    fillPath(
      createDryBrush('M-344,-150Q-270,-250 -170,-190M170,-150Q260,-244 360,-190', {
        spread: 14,
        count: 8,
        length: 100,
        width: 5,
      }),
      PAINT[2],
    ),
    fillPath('M-336,-86C-330,-224 -138,-224 -132,-86ZM178,-86C184,-224 376,-224 382,-86Z', '#0c3038'),
    strokePath('M-100,-88H140M410,-100h36M-436,-100h40', IVORY[1], { width: 20 }),
  ];
}

export function drawTruck(): SceneNode {
  const puffs = mapRange(3, (index) =>
    createGroup(
      {
        x: -440,
        y: -80,
        timeline: {
          keyframes: createDrift({ x: -70, y: -70, duration: 120, vanish: 'scale' }),
          cycles: 2,
          delay: index * 40,
        },
      },
      fillPath(createScallop({ radius: 26, lobeCount: 6, depth: 0.25 }), CREAM),
    ),
  );
  return createGroup(
    { x: 546, y: 1410, scale: 0.93, enter: { delay: 6, duration: 80, x: -1100, fade: false } },
    fillPath(createDryBrush('M-400,0H420', { spread: 30, count: 30, length: 280, width: 14 }), '#a86c40'),
    puffs,
    createGroup(
      {
        oscillate: { y: 3, cycles: 8 },
        timeline: { keyframes: createHop({ startFrame: BUMP_FRAME - 6, duration: 30, height: 16, squash: 0.015 }) },
      },
      drawBouncingLoad({ x: -146, y: -416, scale: 1.13 }, { delay: 4, height: 36 }, drawTurkey()),
      drawBouncingLoad(
        { x: -200, y: -340 },
        { delay: 0, height: 20 },
        createGroup({ scale: 0.5 }, drawPumpkin(ORANGE, OLIVE)),
      ),
      drawBouncingLoad(
        { x: -340, y: -340 },
        { delay: 8, height: 70 },
        createGroup({ scale: 0.4, rotation: -12 }, drawPumpkin(IVORY, OLIVE)),
      ),
      drawBouncingLoad(
        { x: -60, y: -336 },
        { delay: 2, height: 30 },
        createGroup({ scale: 0.38, rotation: 10 }, drawPumpkin(GOLD, OLIVE)),
      ),
      drawBed(),
      drawCab(),
      drawBouncingLoad({ x: 134, y: -456 }, { delay: 0, height: 100 }, drawPie({ scale: 0.62 })),
      drawFenders(),
    ),
    drawWheel(-234),
    drawWheel(280),
  );
}
