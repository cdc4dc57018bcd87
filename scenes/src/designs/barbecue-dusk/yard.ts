import {
  brushPath,
  createBlob,
  createDots,
  createDryBrush,
  createGroup,
  createPoseHold,
  createRandom,
  fillPath,
  intersectPaths,
  joinRange,
  mapRange,
  roughenPath,
  samplePath,
  scatterPoints,
  strokePath,
  transformPath,
  type SceneNode,
} from '../../kit';
import { FLIP_FRAME } from './grill';
import { AMBER, CREAM, INK, LEAF, RED } from './palette';

export function drawTable(): SceneNode[] {
  const cloth =
    'M-170,-26L150,-28L186,14C190,50 196,80 200,104C140,92 110,112 50,102C-20,92 -70,114 -120,102C-160,96 -190,108 -212,104C-208,70 -202,44 -200,16Z';
  const pitcher = 'M-34,-118Q0,-110 30,-118C20,-90 44,-64 40,-24Q38,0 0,0Q-38,0 -40,-24C-42,-64 -20,-84 -46,-112Z';
  const drawMelon = (x: number, y: number, rotation: number): SceneNode =>
    createGroup(
      { x, y, rotation },
      fillPath('M0,-66L42,-8Q0,12 -42,-8Z', LEAF[1]),
      fillPath('M0,-66L38,-14Q0,4 -38,-14Z', CREAM),
      fillPath('M0,-66L34,-19Q0,-3 -34,-19Z', '#f25a58'),
      strokePath('M0,-44v4M-12,-28l-1,4M11,-28l1,4', INK, { width: 4 }),
    );
  return [
    fillPath(createBlob({ y: 226, radius: 220, radiusY: 20 }), INK, { opacity: 0.35 }),
    strokePath('M-150,90L-90,222M-90,90L-156,222M140,90L80,222M80,90L146,222', '#4a3436', { width: 15 }),
    fillPath(cloth, '#fbdfbe'),
    fillPath(
      intersectPaths(
        joinRange(9, (index) => {
          const x = index * 46 - 196;
          return `M${x * 0.84 - 2},-32h20L${x + 23},15L${x * 1.07 + 24},120h-24L${x},15Z`;
        }),
        cloth,
      ),
      RED[1],
      { opacity: 0.5 },
    ),
    fillPath(
      intersectPaths(
        'M-220,-18H220v10H-220ZM-220,3H220v12H-220ZM-220,36q220,8 440,-2v22q-220,10 -440,2ZM-220,80q220,8 440,-2v22q-220,10 -440,2Z',
        cloth,
      ),
      RED[1],
      { opacity: 0.5 },
    ),
    fillPath(intersectPaths('M-230,16L230,14V130H-230Z', cloth), '#8a2848', { opacity: 0.16 }),
    createGroup(
      { x: -40, y: -4 },
      strokePath('M28,-100C76,-108 72,-44 38,-36', '#e2efe0', { width: 7 }),
      fillPath(pitcher, '#eef3e2'),
      fillPath(intersectPaths('M-60,-80Q0,-72 60,-82V10H-60Z', pitcher), '#fbd04c'),
      strokePath(
        createDots([
          [-8, -52],
          [14, -26],
        ]),
        '#fff5bd',
        { width: 27 },
      ),
      strokePath(
        createDots([
          [-8, -52],
          [14, -26],
        ]),
        '#f4b52c',
        { width: 17 },
      ),
      brushPath('M-24,-86Q-36,-44 -28,-16', '#ffffff', { width: 6 }),
    ),
    drawMelon(-132, 2, -8),
    drawMelon(70, 2, 6),
  ];
}

export function drawLights(
  path: string,
  { count, scale, delay }: { count: number; scale: number; delay: number },
): SceneNode {
  const random = createRandom('lights');
  const halo = [
    fillPath(createBlob({ y: 36, radius: 44, error: 0.05 }), AMBER, { opacity: 0.17 }),
    fillPath(createBlob({ y: 36, radius: 29, error: 0.05 }), AMBER, { opacity: 0.3 }),
  ];
  const bulb = [
    fillPath('M-6,14C-8,22 -15,26 -15,37C-15,56 15,56 15,37C15,26 8,22 6,14Z', '#ffdf8e'),
    fillPath(createBlob({ x: -1, y: 37, radius: 8, radiusY: 10 }), '#fffdf0'),
  ];
  const anchors = samplePath(path, { count, start: 0.06, end: 0.94 }).map(({ x, y }) => ({
    x,
    y,
    scale,
    rotation: random.getJitter(10),
  }));
  return createGroup(
    {},
    strokePath(path, INK, { width: 4 * scale }),
    mapRange(2, (parity) =>
      createGroup(
        { enter: { delay: delay + parity * 14, duration: 40 }, oscillate: { opacity: 0.6, phase: parity / 2 } },
        anchors.filter((_, index) => index % 2 === parity).map((placement) => createGroup(placement, halo)),
      ),
    ),
    anchors.map((placement) => createGroup(placement, bulb)),
    fillPath(anchors.map((placement) => transformPath('M-6,-2H6L8,17H-8Z', placement)).join(''), INK),
  );
}

/** Seated dog facing left with the origin on the ground below its chest. */
export function drawDog(): SceneNode[] {
  const body =
    'M-34,-176C-50,-140 -52,-110 -40,-76L-38,-18C-58,-16 -60,2 -40,2H-14L-6,-52L8,-20C-14,-16 -12,2 4,2H84C122,-6 120,-60 92,-96C66,-130 42,-150 34,-200Z';
  const head =
    'M34,-6C40,-44 6,-62 -22,-50C-34,-45 -38,-36 -48,-34L-86,-30C-98,-26 -94,0 -76,6C-56,14 -40,14 -30,34L32,26Z';
  return [
    fillPath(createDryBrush('M-80,4H160', { spread: 20, count: 18, length: 120, width: 8 }), INK, { opacity: 0.5 }),
    createGroup(
      { x: 100, y: -20, oscillate: { rotation: 13, cycles: 6 } },
      fillPath('M-8,10C40,14 72,-24 62,-82C50,-44 28,-20 -10,-16Z', '#c9803e'),
    ),
    fillPath(roughenPath(body, { amplitude: 1.2, step: 10 }), '#f6e2c0'),
    fillPath(intersectPaths('M20,-170C6,-120 30,-84 66,-80C90,-70 100,-40 130,-44V-180Z', body), '#c9803e'),
    fillPath(createDryBrush('M-30,-150Q-40,-110 -24,-70', { spread: 18, count: 9, length: 34, width: 4 }), '#d2ab88'),
    brushPath('M72,-76C30,-84 10,-50 26,-20M-8,-90L-13,-6M-46,0v-9M2,0v-9', '#8a5a3c', { width: 4 }),
    createGroup(
      {
        x: 0,
        y: -192,
        rotation: 24,
        timeline: { keyframes: createPoseHold({ startFrame: FLIP_FRAME, duration: 90, y: -4, rotation: 17 }) },
      },
      fillPath(head, '#c9803e'),
      fillPath(intersectPaths('M-40,-50C-46,-20 -20,-6 -10,40H-110V-50Z', head), '#f6e2c0'),
      fillPath(
        createBlob({ x: -88, y: -23, radius: 11, radiusY: 9 }) + createBlob({ x: -27, y: -29, radius: 5, radiusY: 6 }),
        INK,
      ),
      strokePath('M-29,-32h1', CREAM, { width: 3 }),
      brushPath('M-80,-2Q-58,6 -42,-8M-36,-42q8,-6 17,-2', '#5a3020', { width: 4 }),
      fillPath('M0,-48C28,-58 48,-26 50,8C52,40 18,46 8,20C0,0 -10,-34 0,-48Z', '#6e3a24'),
    ),
    fillPath('M-42,-166Q0,-150 42,-168L46,-152Q10,-140 -10,-140L-44,-112Q-52,-140 -42,-166Z', RED[1]),
  ];
}

export function drawFireflies(): SceneNode[] {
  const fireflies = scatterPoints('M120,1220H1000V1540H120Z', { count: 14, minDistance: 110 });
  return [0, 1].map((parity) => {
    const dots = createDots(fireflies.filter((_, index) => index % 2 === parity));
    return createGroup(
      {
        enter: { delay: 84, duration: 36 },
        oscillate: { opacity: 0.6, y: 10, x: parity ? 8 : -8, phase: parity * 0.4 },
      },
      strokePath(dots, '#e8e060', { width: 22, opacity: 0.2 }),
      strokePath(dots, '#fff3a0', { width: 8 }),
    );
  });
}
