import {
  createEllipse,
  createGroup,
  createScallop,
  createStar,
  drawBlinkingEyes,
  drawBrushedShape,
  fillPath,
  repeatPath,
  samplePath,
  scatterPoints,
  stampPath,
  strokePath,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CLOUD, CORAL, CREAM, INK, MINT, PLUMAGE, ROSE, SKIN } from './palette';

const FEATHER = 'M0,-16C60,-30 150,-26 190,0C150,22 60,26 0,16Z';

/** The origin is the shoulder; the wing points up and back. */
function drawWing(placement: Placement, [shade, base]: Tones): SceneNode {
  const roots = samplePath('M-70,-240C-50,-170 -30,-90 -30,-10', { count: 10 });
  const createRow = (scale: number): string =>
    repeatPath(
      FEATHER,
      roots.map(({ x, y, t }) => ({
        x,
        y,
        rotation: 236 - t ** 0.7 * 62,
        scale: scale * (1.08 - t * 0.24),
        scaleY: 0.9 / scale,
      })),
    );
  return createGroup(
    {
      ...placement,
      timeline: {
        cycles: 2,
        playsInIntro: true,
        keyframes: [
          { frame: 0, scaleY: 1, rotation: 0 },
          { frame: 54, scaleY: 0.42, rotation: -12 },
          { frame: 120, scaleY: 1, rotation: 0 },
        ],
      },
    },
    fillPath(createRow(1), INK),
    strokePath(createRow(1), CLOUD[1], { width: 3 }),
    fillPath(createRow(0.6), base),
    strokePath(createRow(0.6), shade, { width: 3 }),
    fillPath('M70,30C90,-70 50,-190 -64,-268C-110,-270 -110,-230 -96,-200C-100,-120 -80,-50 -70,30Z', base),
    strokePath(
      repeatPath(
        'M0,-12C-26,-16 -26,12 -2,12',
        [
          [-44, -190],
          [-36, -146],
          [-28, -102],
          [-22, -58],
          [4, -140],
          [14, -96],
          [22, -52],
        ].map(([x, y]) => ({ x, y, rotation: 14 })),
      ),
      shade,
      { width: 4 },
    ),
  );
}

function drawBundle(): SceneNode {
  const sling = 'M0,0C-10,90 -112,170 -126,256C-136,350 120,372 126,256C124,170 16,90 0,0Z';
  const front = 'M0,0C10,130 40,240 -122,236C-150,350 120,378 126,256C124,170 16,90 0,0Z';
  return createGroup(
    { x: 846, y: 822, oscillate: { rotation: 5, cycles: 2, phase: 0.15 } },
    fillPath(sling, MINT[0]),
    createGroup(
      { x: -58, y: 196, rotation: -18 },
      fillPath(createEllipse({ radius: 56, radiusY: 52 }), SKIN),
      strokePath('M-34,4q10,10 20,0M10,4q10,10 20,0M-7,24q5,5 10,0', '#5c3428', { width: 4 }),
      strokePath('M-34,22h2M30,22h2', CORAL[1], { width: 16, opacity: 0.5 }),
      fillPath(
        'M-56,-14C-56,-84 56,-84 56,-14Q0,-34 -56,-14Z' +
          createScallop({ y: -76, radius: 17, lobeCount: 7, depth: 0.3 }),
        CREAM,
      ),
      strokePath('M-52,-18Q0,-38 52,-18', ROSE[1], { width: 15 }),
    ),
    drawBrushedShape(front, {
      tones: MINT,
      shadeWidth: 20,
      pattern: [
        fillPath(
          stampPath(
            createStar({ radius: 12 }),
            scatterPoints('M30,130L104,250L60,316H-70L-100,266L10,240Z', { count: 13, minDistance: 38 }),
          ),
          CREAM,
        ),
      ],
    }),
    fillPath('M0,0C-50,-20 -54,-60 -40,-76C-10,-60 2,-30 0,0C16,-44 50,-56 68,-50C60,-20 30,-4 0,0Z', MINT[1]),
    strokePath('M-2,-8L2,18', MINT[0], { width: 26 }),
  );
}

export function drawStork(): SceneNode {
  const body =
    'M190,1004L256,972L200,962C280,936 340,890 440,890C510,890 560,920 604,880C646,840 620,730 690,716C734,710 752,746 756,776L744,800C716,802 690,790 682,830C670,920 610,966 540,996C470,1056 340,1040 280,1014L214,1032Z';
  return createGroup(
    {
      y: 20,
      enter: { delay: 10, duration: 100, x: -1000, y: 160, fade: false },
      oscillate: { y: 14, cycles: 2, phase: 0.5 },
    },
    drawWing({ x: 490, y: 920, rotation: 20, scale: 0.84 }, [CLOUD[1], PLUMAGE[0], PLUMAGE[1]]),
    strokePath('M380,1010L270,1070L150,1086l-40,-14M150,1086l-38,16', CORAL[0], { width: 11 }),
    strokePath('M420,1020L310,1104L180,1146l-44,-4M180,1146l-34,28', CORAL[1], { width: 12 }),
    drawBrushedShape(body, { tones: PLUMAGE, shadeWidth: 22 }),
    fillPath('M742,760L936,834L738,798Q728,778 742,760Z', CORAL[1]),
    fillPath('M734,782L936,834L738,800Z', CORAL[0]),
    strokePath('M690,778h2', ROSE[1], { width: 24 }),
    drawBlinkingEyes([[708, 752]], { diameter: 16, color: INK }),

    drawWing({ x: 420, y: 944, rotation: -6 }, PLUMAGE),
    drawBundle(),
  );
}
