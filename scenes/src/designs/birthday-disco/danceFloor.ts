import {
  brushPath,
  createBeamedNotes,
  createBlob,
  createDrift,
  createEllipse,
  createGroup,
  createPolygon,
  createRectangle,
  createStar,
  createStripes,
  drawShadedShape,
  fillPath,
  joinRange,
  mapRange,
  mixColors,
  repeatRadially,
  strokePath,
  type Placement,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { AQUA, CREAM, GOLD, INK, NIGHT, ORANGE, PINK, VIOLET } from './palette';

const FLOOR_Y = 1250;

export function drawFloor(): SceneNode[] {
  const tiles = mapRange(40, (index) => {
    const row = Math.floor(index / 10);
    const column = (index % 10) - 5;
    const getCorner = (across: number, down: number): Point => [
      540 + (column + across) * (112 + (row + down) * 26),
      FLOOR_Y + (row + down) * (54 + (row + down) * 10),
    ];
    return {
      data: createPolygon([getCorner(0.03, 0.05), getCorner(0.97, 0.05), getCorner(0.97, 0.95), getCorner(0.03, 0.95)]),
      colorIndex: (index + row * 4 + (row % 2)) % 4,
    };
  });
  const drawColor = (tones: Tones, index: number): SceneNode[] => {
    const data = tiles
      .filter(({ colorIndex }) => colorIndex === index)
      .map((tile) => tile.data)
      .join('');
    return [
      fillPath(data, mixColors(tones[0], NIGHT, 0.25)),
      createGroup({ oscillate: { opacity: 1, cycles: 2, phase: (index % 2) / 2 } }, fillPath(data, tones[1])),
    ];
  };
  return [
    fillPath(`M0,${FLOOR_Y}H1080V1620H0Z`, INK),
    ...[PINK, VIOLET, ORANGE, AQUA].flatMap(drawColor),
    fillPath(createBlob({ x: 540, y: 1344, radius: 220, radiusY: 34, error: 0.02 }), INK, { opacity: 0.6 }),
  ];
}

function drawCone(y: number, scale: number): SceneNode {
  return createGroup(
    { y, scale, oscillate: { scale: 0.06, cycles: 8 } },
    fillPath(createEllipse({ radius: 76 }), CREAM),
    fillPath(createEllipse({ radius: 66 }), INK),
    strokePath(createEllipse({ radius: 52 }) + createEllipse({ radius: 39 }), VIOLET[0], { width: 5 }),
    fillPath(createEllipse({ radius: 24 }), GOLD[1]),
    brushPath('M-52,-14Q-46,-46 -12,-54', VIOLET[2], { width: 7 }),
  );
}

export function drawSpeaker(placement: Placement, tones: Tones): SceneNode {
  return createGroup(
    { ...placement, enter: { delay: 26, duration: 36, scale: 0 } },
    strokePath('M-70,0h20M50,0h20', INK, { width: 22 }),
    drawShadedShape(createRectangle({ x: -108, y: -360, width: 216, height: 356, cornerRadius: 18 }), {
      tones,
      highlight: 'M-92,-30V-340',
    }),
    fillPath(createStripes('M-108,-216H90V-196H-108Z', { width: 10, rotation: 40 }), CREAM),
    strokePath('M-84,-336h1M74,-336h1M-84,-36h1M74,-36h1', CREAM, { width: 9 }),
    drawCone(-282, 0.6),
    drawCone(-108, 0.98),
  );
}

export function drawRecord(placement: Placement, [dark, base]: Tones): SceneNode {
  return createGroup(
    placement,
    fillPath(createEllipse({ radius: 156 }), VIOLET[2]),
    fillPath(createEllipse({ radius: 152 }), INK),
    strokePath(
      joinRange(5, (index) => createEllipse({ radius: 74 + index * 16 })),
      VIOLET[0],
      { width: 3 },
    ),
    fillPath(repeatRadially('M56,-36L118,-88Q96,-114 70,-128L34,-58Z', { count: 2, error: 0 }), VIOLET[2], {
      opacity: 0.4,
    }),
    createGroup(
      { spin: 360 },
      fillPath(createEllipse({ radius: 56 }), base),
      fillPath(createStar({ radius: 42 }), CREAM),
      strokePath('M0,0h1', dark, { width: 12 }),
    ),
  );
}

export function drawNotes(): SceneNode[] {
  const note = createBeamedNotes();
  return [230, 850, 260, 820].map((x, index) =>
    createGroup(
      {
        x,
        y: 880,
        timeline: {
          keyframes: createDrift({ x: x < 540 ? -20 : 20, y: -300, rotation: x < 540 ? -24 : 20, vanish: 'scale' }),
          delay: index * 60 + 30,
          playsInIntro: true,
        },
      },
      fillPath(note, [GOLD[1], AQUA[2], PINK[2], CREAM][index]),
    ),
  );
}
