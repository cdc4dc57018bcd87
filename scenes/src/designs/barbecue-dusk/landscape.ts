import {
  createBlob,
  createRandom,
  createSparkle,
  drawPaintedBand,
  fillPath,
  intersectPaths,
  joinRange,
  roughenPath,
  samplePath,
  scatterPoints,
  stampPath,
  strokePath,
  transformPath,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { CREAM } from './palette';

const TUFT = 'M-6,0Q-8,-12 -17,-22Q-4,-14 -1,-4Q-2,-20 2,-34Q5,-18 4,-4Q8,-14 18,-19Q9,-10 8,0Z';

export function drawSky(): SceneChild[] {
  const random = createRandom('sky');
  const skyBands: [string, string][] = [
    ['M-20,540Q500,570 1100,520', '#424478'],
    ['M-20,660Q600,680 1100,630', '#80598a'],
    ['M-20,750Q500,720 1100,750', '#c46e84'],
    ['M-20,820Q600,840 1100,810', '#ef9272'],
    ['M-20,920Q500,890 1100,910', '#ffc283'],
  ];
  return [
    skyBands.map(([edge, color]) => drawPaintedBand(edge, { bottom: 1100, color, markCount: 30 })),
    fillPath('M930,150A50,50 0 1 0 978,226A42,42 0 0 1 930,150Z', CREAM),
    fillPath(
      scatterPoints('M620,30H1050V110H850V170H620ZM900,290H1050V470H900Z', { count: 9, minDistance: 76 })
        .map(([x, y]) => createSparkle({ x, y, radius: random.getBetween(5, 12) }))
        .join(''),
      CREAM,
      { opacity: 0.85 },
    ),
  ];
}

function drawHouse(): SceneNode[] {
  const random = createRandom('house');
  const windows = 'M826,880h52v76h-52ZM1000,878h52v76h-52ZM918,818V790C918,764 960,764 960,790V818Z';
  return [
    fillPath(
      roughenPath('M1010,790V716H1044V820ZM784,1060V850L940,716L1100,850V1060Z', { amplitude: 1.4, step: 20 }),
      '#4d4068',
    ),
    strokePath(
      joinRange(7, (index) => `M788,${864 + index * 26}L1080,${862 + index * 26 + random.getJitter(2)}`),
      '#62507c',
      { width: 3 },
    ),
    strokePath('M766,864L940,714L1110,860', '#2a2c4c', { width: 17 }),
    strokePath(windows, '#2a2c4c', { width: 10 }),
    fillPath(windows, '#ffd27a'),
    fillPath(
      'M826,880h22q-4,34 -22,48ZM878,880h-22q4,34 22,48ZM1000,878h22q-4,34 -22,48ZM1052,878h-22q4,34 22,48Z',
      '#f09a54',
    ),
    strokePath('M852,880v76M826,920h52M1026,878v76M1000,918h52M939,772v46M918,796h42', '#2a2c4c', { width: 3.5 }),
  ];
}

function drawTreeMass(
  circles: number[][],
  { color, leafColor, leafCount }: { color: string; leafColor: string; leafCount: number },
): SceneNode[] {
  const outlines = circles.map(([x, y, radiusX, radiusY]) =>
    createBlob({ x, y, radius: radiusX, radiusY, error: 0.1 }),
  );
  const leaf = 'M-13,0Q0,-12 13,0Q0,12 -13,0Z';
  const edgePoints = outlines.flatMap((outline, index) =>
    samplePath(outline, { count: Math.round(circles[index][2] / 2.6) })
      .filter(({ x, y }) => y < circles[index][1] + 20 && x > 0 && x < 1080)
      .map(({ x, y }): [number, number] => [x, y]),
  );
  return [
    fillPath(outlines.join('') + stampPath(leaf, edgePoints, { rotation: -80, rotationError: 60, scale: 1.25 }), color),
    fillPath(
      stampPath(
        leaf,
        outlines.flatMap((outline) =>
          scatterPoints(outline, { count: leafCount, getDensity: (_, v) => (v < 0.55 ? 1 : 0), minDistance: 22 }),
        ),
        { rotation: -60, rotationError: 40, scale: 0.8 },
      ),
      leafColor,
    ),
  ];
}

export function drawHorizon(): SceneChild[] {
  return [
    drawTreeMass(
      [
        [100, 930, 110, 130],
        [220, 1010, 90, 70],
        [760, 940, 84, 110],
        [660, 1010, 80, 66],
      ],
      { color: '#6c4c74', leafColor: '#94608a', leafCount: 9 },
    ),
    drawHouse(),
    drawTreeMass(
      [
        [40, 1020, 130, 90],
        [400, 1040, 210, 70],
      ],
      { color: '#2c3c56', leafColor: '#46587a', leafCount: 10 },
    ),
  ];
}

export function drawFence(): SceneNode[] {
  const random = createRandom('fence');
  const fence = joinRange(25, (index) =>
    transformPath('M-18,190L-17,16L0,-4L17,16L18,190Z', {
      x: index * 45,
      y: 1016 + random.getJitter(6),
      rotation: random.getJitter(1.6),
    }),
  );
  return [
    fillPath('M0,1030H1080V1200H0Z', '#2c3c56'),
    strokePath('M0,1066H1080M0,1140H1080', '#55486a', { width: 16 }),
    fillPath(fence, '#a87c8c'),
    fillPath(
      intersectPaths(
        joinRange(25, (index) => `M${index * 45 + 9},1000h12v200h-14Z`),
        fence,
      ),
      '#d9a094',
      { opacity: 0.6 },
    ),
  ];
}

export function drawLawn(): SceneChild[] {
  const random = createRandom('lawn');
  return [
    fillPath(
      roughenPath('M-20,1176Q400,1156 1100,1180', { amplitude: 3, step: 30 }) +
        'V1620H-20Z' +
        stampPath(
          TUFT,
          samplePath('M0,1180Q400,1160 1080,1184', { count: 30 }).map(({ x, y }) => [x, y]),
          { rotationError: 14, scale: 1.2 },
        ),
      '#1f4a48',
    ),
    (
      [
        ['M-20,1300C200,1250 420,1310 640,1290S960,1250 1100,1290', '#2a5a4b'],
        ['M-20,1440C200,1370 420,1380 620,1410S940,1440 1100,1400', '#3b6f4e'],
      ] as const
    ).map(([edge, color]) =>
      fillPath(
        edge +
          'V1620H-20Z' +
          stampPath(
            TUFT,
            samplePath(edge, { count: 34 }).map(({ x, y }) => [x + random.getJitter(12), y + 4]),
            { rotationError: 14 },
          ),
        color,
      ),
    ),
    fillPath(
      stampPath(TUFT, scatterPoints('M0,1190H1080V1600H0Z', { count: 30, minDistance: 80 }), {
        rotationError: 12,
        scale: 0.8,
      }),
      '#7fab66',
      { opacity: 0.55 },
    ),
  ];
}
