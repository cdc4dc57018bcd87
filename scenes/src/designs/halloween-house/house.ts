import {
  clipLines,
  createDots,
  createGroup,
  drawPumpkin,
  drawShadedShape,
  fillPath,
  joinRange,
  mirrorPath,
  repeatPath,
  scatterPoints,
  strokePath,
  type Placement,
  type Point,
  type SceneNode,
} from '../../kit';
import { CANDLELIGHT, ORANGE, STEM } from '../halloween-shared/motifs';
import { BERRY, IRON, ROOF, WALL } from './palette';

const WINDOW = 'M-26,40V-14Q-26,-40 0,-50Q26,-40 26,-14V40Z';

function drawWindows(placements: Placement[], index: number): SceneNode[] {
  const panes = repeatPath(WINDOW, placements);
  return [
    strokePath(panes, WALL[2], { width: 16 }),
    fillPath(panes, IRON),
    createGroup(
      { enter: { delay: 60 + index * 14, duration: 12 }, oscillate: { opacity: 0.3, cycles: 3 + index } },
      fillPath(panes, CANDLELIGHT[1]),
      fillPath(repeatPath(mirrorPath('M0,-50Q-4,0 -26,16V-14Q-26,-40 0,-50Z'), placements), CANDLELIGHT[0]),
    ),
    strokePath(panes + repeatPath('M0,-50V40M-26,2H26M-36,46H36', placements), IRON, { width: 5 }),
  ];
}

function drawWall(outline: string): SceneNode[] {
  return [
    ...drawShadedShape(outline, { tones: WALL, shadeWidth: 22 }),
    strokePath(
      createDots(
        scatterPoints(outline, { count: 16, minDistance: 40 }).map(([x, y]): Point => [x * 0.9, y]),
        { deltaX: 16 },
      ),
      WALL[2],
      { width: 5, opacity: 0.7 },
    ),
    strokePath(
      clipLines(
        joinRange(22, (row) => `M-400,${-row * 24}l800,-10`),
        outline,
      ),
      WALL[0],
      { width: 3 },
    ),
  ];
}

function drawRoof(
  outline: string,
  { left, top, columnCount, rowCount }: { left: number; top: number; columnCount: number; rowCount: number },
): SceneNode[] {
  const shingles = joinRange(
    rowCount,
    (row) => `M${left - (row % 2) * 15},${top + row * 26}${'q15,24 30,0'.repeat(columnCount)}`,
  );
  return [
    ...drawShadedShape(outline, { tones: ROOF, shadeWidth: 14 }),
    strokePath(clipLines(shingles, outline), ROOF[2], { width: 3.5 }),
  ];
}

function drawPorch(): SceneNode[] {
  const door = 'M-48,0V-100Q-48,-150 0,-156Q48,-150 48,-100V0Z';
  return [
    strokePath(door, WALL[2], { width: 18 }),
    fillPath(door, CANDLELIGHT[1]),
    fillPath('M-4,0V-34H12V-66H28V-98H48V0Z', CANDLELIGHT[0]),
    createGroup(
      {
        pivot: [-48, 0],
        timeline: {
          keyframes: [
            { frame: 40, scaleX: 1 },
            { frame: 70, scaleX: 0.25 },
            { frame: 180, scaleX: 0.25 },
            { frame: 206, scaleX: 1 },
          ],
        },
      },
      fillPath(door, BERRY),
      strokePath('M-24,0V-140M0,0V-150M24,0V-140', '#a82858', { width: 4 }),
      strokePath('M34,-66h1', CANDLELIGHT[1], { width: 12 }),
    ),
    fillPath('M-116,-158Q-40,-190 0,-240Q40,-190 116,-164L112,-148Q40,-168 0,-200Q-40,-168 -112,-142Z', IRON),
    strokePath(
      `M-90,-156L-84,0M90,-160L84,0M-84,-56H-270M84,-56H280${joinRange(7, (index) => `M${-108 - index * 26},-56V0M${110 + index * 27},-56V0`)}`,
      IRON,
      { width: 8 },
    ),
    fillPath('M-290,-4H300V14H-290Z', IRON),
  ];
}

export function drawHouse(): SceneNode {
  return createGroup(
    { x: 540, y: 1250, enter: { delay: 10, duration: 56, scaleY: 0.2, scaleX: 0.7, easing: 'overshoot', fade: false } },
    fillPath('M-226,-380L-240,-500H-250V-518L-186,-524V-506H-194L-186,-380Z', IRON),
    drawWall('M-250,0L-276,-290H-60V0Z'),
    drawRoof('M-306,-276Q-256,-330 -246,-430L-60,-450V-290Z', { left: -310, top: -424, columnCount: 9, rowCount: 6 }),
    drawWall('M60,0V-250L190,-400L290,-240L262,0Z'),
    drawRoof('M60,-400L196,-440Q250,-300 326,-232L300,-212Q240,-270 190,-366Q140,-280 60,-230Z', {
      left: 60,
      top: -420,
      columnCount: 9,
      rowCount: 7,
    }),
    drawWall('M-104,0L-96,-300L-112,-490L104,-500L98,-300L108,0Z'),
    drawRoof('M-146,-474Q-60,-540 -30,-630Q-16,-680 40,-700Q20,-660 40,-610Q70,-540 140,-488Z', {
      left: -150,
      top: -640,
      columnCount: 10,
      rowCount: 6,
    }),
    strokePath(
      `M-118,-346L116,-352${joinRange(8, (index) => `M${-98 + index * 28},-348v16`)}M-246,-432L-110,-446${joinRange(5, (index) => `M${-240 + index * 28},${-432 - index * 3}v-26`)}`,
      IRON,
      { width: 8 },
    ),
    drawWindows(
      [
        { y: -412, scale: 1.05, rotation: -2 },
        { x: -190, y: -190, rotation: -4, scale: 1.15 },
      ],
      0,
    ),
    drawWindows(
      [
        { x: -48, y: -278, scale: 0.7 },
        { x: 48, y: -280, scale: 0.7 },
        { x: 192, y: -150, rotation: 4, scale: 1.15 },
        { x: 192, y: -276, scale: 0.5 },
      ],
      1,
    ),
    drawPorch(),
    [-236, 134, 200].map((x) => createGroup({ x, y: -4, scale: 0.16 }, drawPumpkin(ORANGE, STEM))),
  );
}
