import {
  brushPath,
  clipLines,
  createEllipse,
  createGroup,
  createPopIn,
  createTaper,
  createWobble,
  drawBrushedShape,
  drawLeaves,
  fillPath,
  joinRange,
  mirrorPath,
  strokePath,
  transformPath,
  unitePaths,
  type SceneNode,
} from '../../kit';
import { AQUA, CREAM, INK, LIME, PINK, RED, YELLOW } from '../pool-party-shared/palette';
import { drawHibiscus } from '../pool-party-shared/motifs';

function drawHead(): SceneNode {
  const neck = createTaper('M366,1236C270,1090 510,1020 506,860C504,760 430,742 388,782', {
    startWidth: 160,
    endWidth: 92,
  });
  return createGroup(
    { pivot: [366, 1220], timeline: { keyframes: createWobble({ startFrame: 52, rotation: -4 }), cycles: 2 } },
    fillPath('M340,742C270,756 216,820 226,930C262,880 300,856 366,850Z', CREAM),
    fillPath('M246,812Q220,862 226,930Q254,892 290,872Q280,830 246,812Z', INK),
    brushPath('M344,812Q296,818 272,846', PINK[0], { width: 6 }),
    drawBrushedShape(unitePaths(neck + createEllipse({ x: 394, y: 786, radius: 84, radiusY: 74 })), {
      tones: PINK,
      shadeWidth: 22,
    }),
    fillPath(createEllipse({ x: 410, y: 818, radius: 22, radiusY: 15 }), PINK[2]),
    strokePath('M360,772Q382,794 406,770M368,780l-8,12M383,784v14M397,779l8,12', INK, { width: 6 }),
    createGroup({ x: 484, y: 764, scale: 0.5 }, drawHibiscus(['#f0a030', CREAM, '#ffffff'])),
  );
}

function drawPineapple(): SceneNode {
  const outline =
    'M0,-236C90,-236 108,-150 106,-96C104,-20 70,10 0,10C-70,10 -104,-20 -106,-96C-108,-150 -90,-236 0,-236Z';
  const lattice = clipLines(
    joinRange(9, (index) => `M-140,${index * 52 - 440}l280,240M140,${index * 52 - 440}l-280,240`),
    outline,
  );
  return createGroup(
    {
      x: 650,
      y: 1250,
      rotation: 9,
      enter: createPopIn(50),
      oscillate: { rotation: 4, cycles: 2 },
    },
    drawLeaves(
      [-150, -30, -124, -56, -102, -78].map((rotation, index) => ({ y: -220, rotation, scale: 1 + index * 0.12 })),
      { tones: LIME, width: 15 },
    ),
    drawBrushedShape(outline, {
      tones: YELLOW,
      shadeWidth: 20,
      pattern: [strokePath(lattice, YELLOW[0], { width: 5 })],
    }),
    fillPath(mirrorPath('M0,-160L98,-176C100,-100 14,-92 8,-142H0Z'), CREAM),
    fillPath(mirrorPath('M18,-151L86,-162C82,-114 26,-108 18,-151Z'), INK),
    strokePath('M-66,-134l14,-14M40,-132l14,-14', AQUA[2], { width: 5 }),
    fillPath('M-32,-92Q0,-82 32,-94C26,-52 -26,-52 -32,-92Z', RED[0]),
  );
}

export function drawFlamingo(): SceneNode {
  const frontRing =
    'M236,1270C236,1190 330,1170 420,1200C500,1250 740,1256 810,1190C860,1170 904,1220 900,1280C894,1390 730,1424 566,1424C400,1424 236,1390 236,1270Z';
  const wing =
    'M470,1310C480,1250 560,1262 640,1268Q750,1270 830,1222Q836,1280 770,1302Q790,1306 808,1300Q786,1346 716,1346Q730,1356 748,1356C660,1404 462,1392 470,1310Z';
  return createGroup(
    {
      pivot: [560, 1380],
      enter: { delay: 10, duration: 80, x: 900, fade: false },
      oscillate: { y: 8, rotation: 1.2, cycles: 2 },
    },
    drawBrushedShape(
      'M780,1220Q790,1130 850,1070Q874,1100 866,1136Q900,1096 944,1084Q950,1140 914,1180Q940,1168 964,1172Q950,1250 880,1300Z',
      { tones: PINK, shadeWidth: 14 },
    ),
    fillPath(createEllipse({ x: 580, y: 1240, radius: 300, radiusY: 104 }), PINK[1]),
    fillPath(createEllipse({ x: 616, y: 1226, radius: 190, radiusY: 50 }), PINK[0]),
    drawPineapple(),
    drawHead(),
    drawBrushedShape(frontRing, { tones: PINK, shadeWidth: 30 }),
    fillPath(transformPath(wing, { x: 4, y: 9 }), PINK[0]),
    fillPath(wing, PINK[2]),
    brushPath('M600,1304Q690,1316 770,1296M580,1338Q650,1352 716,1342', PINK[1], { width: 8 }),
    brushPath('M220,1340Q290,1440 540,1430M600,1434Q850,1420 916,1330', CREAM, { width: 16 }),
  );
}
