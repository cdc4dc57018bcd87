/** Single flowers have a radius of 100 around the origin and are positioned with createGroup. */
import type { Tones } from '../color';
import { getPolarPoint, samplePath, transformPath, type Point } from '../geometry/path';
import { createBlob, createDots, createScallop } from '../geometry/shapes';
import { brushPath, fillPath, strokePath, type SceneNode } from '../nodes';
import { createRandom } from '../random';
import { joinRange, mapRange } from '../range';

export interface FlowerOptions {
  tones: Tones;
  centerColor: string;
}

export function drawRose({ tones, centerColor }: FlowerOptions): SceneNode[] {
  const [dark, base, light] = tones;
  const random = createRandom(tones);
  const createArcs = (radius: number, count: number, centerY: number): string => {
    const phase = random.getBetween(0, 360);
    const step = 360 / count;
    const arcs = joinRange(count, (index) => {
      const angle = phase + index * step;
      return `M${getPolarPoint(radius * 0.84, angle)}Q${getPolarPoint(radius * 1.28, angle + step * 0.5)} ${getPolarPoint(radius, angle + step * 1.02)}`;
    });
    return transformPath(arcs, { y: centerY });
  };
  return [
    fillPath(createScallop({ radius: 100, lobeCount: 7, depth: 0.13, seed: base }), base),
    fillPath(createScallop({ y: -4, radius: 72, lobeCount: 6, depth: 0.12 }), dark, { opacity: 0.38 }),
    fillPath(createScallop({ y: -11, radius: 60, lobeCount: 5, depth: 0.1 }), base),
    fillPath(createScallop({ y: -16, radius: 35, lobeCount: 5, depth: 0.1 }), dark),
    brushPath(createArcs(80, 6, -1) + createArcs(47, 4, -13), light, { width: 10, opacity: 0.9 }),
    brushPath(createArcs(22, 3, -17), base, { width: 7 }),
    strokePath('M-5,-20h1M5,-22h1M1,-12h1', centerColor, { width: 7 }),
  ];
}

export function drawAnemone({
  tones,
  centerColor,
  stamenColor = centerColor,
}: FlowerOptions & { stamenColor?: string }): SceneNode[] {
  const [dark, base, light] = tones;
  const random = createRandom(tones);
  const createPetals = (phase: number): string =>
    joinRange(3, (index) =>
      transformPath('M0,0C14,-30 52,-58 80,-40C96,-36 92,-18 100,-8C106,6 94,16 94,26C84,56 22,42 0,0Z', {
        rotation: phase + index * 120 + random.getJitter(8),
        scale: random.getBetween(0.88, 1.05),
      }),
    );
  const streaks = joinRange(18, (index) =>
    transformPath(`M16,0Q36,-5 ${random.getBetween(52, 76)},${random.getJitter(4)}Q36,4 16,0Z`, {
      rotation: index * 20 + random.getJitter(5),
    }),
  );
  const stamens = mapRange(13, (index) => getPolarPoint(random.getBetween(29, 38), index * 27.7));
  return [
    fillPath(createPetals(60), base),
    fillPath(createPetals(0), light),
    fillPath(streaks, dark, { opacity: 0.75 }),
    fillPath(createBlob({ radius: 21 }), centerColor),
    strokePath(createDots(stamens), stamenColor, { width: 7 }),
  ];
}

export function drawDaisy({
  petalColor,
  centerColor,
  shadeColor,
}: {
  petalColor: string;
  centerColor: string;
  shadeColor: string;
}): SceneNode[] {
  const random = createRandom(petalColor);
  const petals = joinRange(12, (index) =>
    transformPath('M10,0C45,-14 100,-30 100,0C100,26 45,14 10,0Z', {
      rotation: index * 30 + random.getJitter(5),
      scale: random.getBetween(0.85, 1.05),
    }),
  );
  return [
    fillPath(petals, petalColor),
    fillPath(createBlob({ radius: 27 }), shadeColor),
    fillPath(createBlob({ x: -4, y: -5, radius: 21 }), centerColor),
  ];
}

/** Cupped flower in side view with its base at (0, 70). */
export function drawPeony({ tones, centerColor }: FlowerOptions): SceneNode[] {
  const [dark, base, light] = tones;
  const random = createRandom(tones);
  const filaments = joinRange(
    9,
    (index) => `M${(index - 4) * 4},10l${getPolarPoint(random.getBetween(36, 50), index * 12 - 138)}`,
  );
  const anthers = mapRange(11, (index): Point => {
    const [x, y] = getPolarPoint(random.getBetween(40, 56), index * 10 - 140);
    return [x * 1.1, y + 8];
  });
  return [
    fillPath(
      'M-84,0C-108,-40 -82,-70 -58,-60C-56,-92 -16,-100 -2,-80C20,-104 58,-88 60,-60C92,-68 108,-30 84,2L0,50Z',
      base,
    ),
    fillPath('M-66,0C-76,-30 -56,-48 -38,-42C-30,-68 0,-66 6,-54C26,-68 50,-54 48,-36C72,-38 78,-14 64,6L0,40Z', dark),
    strokePath(filaments, centerColor, { width: 2.5 }),
    strokePath(createDots(anthers), centerColor, { width: 8 }),
    fillPath(
      'M0,74C-66,84 -116,36 -106,-22C-92,-34 -80,-22 -70,-24C-36,-18 -6,20 0,74ZM0,74C70,84 118,32 104,-24C92,-32 82,-20 70,-22C36,-14 8,22 0,74Z',
      base,
    ),
    brushPath(
      'M-94,-10Q-88,34 -52,58M-76,-10Q-68,20 -54,36M92,-12Q90,30 58,56M74,-8Q70,16 58,32M-66,-52q-18,10 -16,26M-36,-78q14,-10 26,-2M22,-82q18,0 26,16',
      light,
      { width: 6, opacity: 0.85 },
    ),
    fillPath('M2,80C-48,76 -66,30 -46,2C-34,-10 -22,0 -12,-6C0,-16 14,-4 22,-4C66,-10 68,72 2,80Z', light),
    brushPath('M0,76Q-30,60 -34,24M0,76Q-14,50 -12,18M2,76Q12,50 12,24M4,76Q34,58 38,26', base, {
      width: 6,
      peak: 0.3,
    }),
  ];
}

/** Marigold head with a radius of 33, the size of one bead of a garland. */
export function drawMarigold([dark, base, light]: Tones): SceneNode[] {
  const petals = joinRange(15, (index) => {
    const angle = index * 137.5;
    const [x, y] = getPolarPoint(5.6 * Math.sqrt(index + 0.4), angle);
    return transformPath('M-1,-6Q8,-6 5,0Q8,6 -1,6Q3,0 -1,-6Z', { x: x - 1, y: y - 4, rotation: angle });
  });
  return [
    fillPath(createScallop({ radius: 33, lobeCount: 13, depth: 0.16 }), dark),
    fillPath(createScallop({ x: -1, y: -3, radius: 28, lobeCount: 11, depth: 0.22 }), base),
    fillPath(petals, light),
  ];
}

/** Five-petal florets at `points`, merged into two compound paths. */
export function drawFlorets(
  points: Point[],
  { radius, color, centerColor }: { radius: number; color: string; centerColor: string },
): SceneNode[] {
  const florets = points.map(([x, y]) =>
    createScallop({
      x,
      y,
      radius: radius * createRandom(x, y).getBetween(0.8, 1.15),
      lobeCount: 5,
      depth: 0.55,
      error: 0.05,
    }),
  );
  return [fillPath(florets.join(''), color), strokePath(createDots(points), centerColor, { width: radius * 0.42 })];
}

export interface SpikeOptions {
  rowCount: number;
  floretLength: number;
  tones: Tones;
  stemColor: string;
}

/** Flower spike (lupin, lavender, wheat) whose florets decrease in size along `stem`. */
export function drawSpike(
  stem: string,
  { rowCount, floretLength, tones: [dark, base, light], stemColor }: SpikeOptions,
): SceneNode[] {
  const random = createRandom(stem);
  const samples = samplePath(stem, { count: rowCount, start: 0.3 });
  const createColumn = (rotation: number, scale: number): string =>
    samples
      .map(({ x, y, angle, t }) =>
        transformPath('M0,0C30,-40 100,-44 100,0C100,40 30,30 0,0Z', {
          x,
          y,
          rotation: angle + rotation * (1 - t * 0.55) + random.getJitter(12),
          scale: (floretLength / 100) * scale * (1 - t * 0.66),
        }),
      )
      .join('');
  return [
    strokePath(stem, stemColor, { width: 5 }),
    fillPath(createColumn(84, 1), dark),
    fillPath(createColumn(-84, 1), base),
    fillPath(createColumn(-12, 0.56), light),
  ];
}
