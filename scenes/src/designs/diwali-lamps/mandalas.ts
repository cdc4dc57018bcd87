import {
  createBlob,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createRandom,
  fillPath,
  getPolarPoint,
  mapRange,
  repeatRadially,
  roughenPath,
  strokePath,
  type SceneNode,
} from '../../kit';
import { CREAM, GOLD, MAGENTA, ORANGE, PLUM, TEAL, YELLOW } from './palette';

export function drawRangoli(): SceneNode[] {
  const random = createRandom('rangoli');
  const createPetalRing = (radius: number, length: number, width: number, count: number, phase = 0): string =>
    repeatRadially(
      `M${radius},${-width}C${radius + length * 0.6},${-width * 1.35} ${radius + length * 0.62},${-width * 0.25} ${radius + length},0C${radius + length * 0.62},${width * 0.25} ${radius + length * 0.6},${width * 1.35} ${radius},${width}Z`,
      { count, phase, error: 0.4 },
    );
  const createDotRing = (radius: number, count: number, phase = 0): string =>
    createDots(mapRange(count, (index) => getPolarPoint(radius + random.getJitter(2), phase + (index * 360) / count)));
  const outerPetals = createPetalRing(410, 160, 76, 16);
  const innerPetals = createPetalRing(250, 128, 46, 16, 11.25);
  return [
    fillPath(createPetalRing(440, 150, 50, 16, 11.25), ORANGE[1]),
    strokePath(
      createDots(mapRange(19, (index) => getPolarPoint(index % 2 ? 598 : 612, index * 11.25 - 11.25))),
      CREAM,
      { width: 17 },
    ),
    strokePath(createDotRing(535, 16, 11.25), YELLOW[2], { width: 20 }),
    fillPath(outerPetals, MAGENTA),
    strokePath(outerPetals, CREAM, { width: 7 }),
    fillPath(createPetalRing(420, 98, 42, 16), '#ff8fa3'),
    fillPath(createPetalRing(420, 56, 19, 16), PLUM),
    fillPath(createBlob({ radius: 430, error: 0.004 }), YELLOW[1]),
    fillPath(createBlob({ radius: 392, error: 0.004 }), TEAL),
    strokePath(createDotRing(410, 64), '#a3203f', { width: 14 }),
    strokePath(createDotRing(358, 16), CREAM, { width: 20 }),
    fillPath(innerPetals, ORANGE[1]),
    strokePath(innerPetals, CREAM, { width: 6 }),
    fillPath(createPetalRing(255, 72, 22, 16, 11.25), YELLOW[2]),
    fillPath(createBlob({ radius: 262, error: 0.005 }), '#7c1746'),
    fillPath(createPetalRing(110, 120, 30, 16), '#ff8fa3'),
    fillPath(createPetalRing(130, 62, 13, 16), MAGENTA),
    strokePath(createDotRing(244, 40), CREAM, { width: 12 }),
  ];
}

/** Concentric painted rings with a line mandala, centred on the main flame. */
export function drawHalo(): SceneNode[] {
  const rings: [number, string][] = [
    [440, '#381657'],
    [362, '#571a5e'],
    [284, '#751c60'],
    [206, '#9c2259'],
    [138, '#c5344f'],
  ];
  const createPetals = (radius: number, length: number, width: number, count: number, phase: number): string =>
    repeatRadially(
      `M${radius},${-width}C${radius + length * 0.6},${-width * 1.1} ${radius + length * 0.6},${-width * 0.2} ${radius + length},0C${radius + length * 0.6},${width * 0.2} ${radius + length * 0.6},${width * 1.1} ${radius},${width}`,
      { count, phase, error: 0 },
    );
  const innerPetals = createPetals(175, 78, 33, 16, 0);
  const outerPetals = createPetals(226, 98, 42, 16, 11.25);
  return [
    ...rings.map(([radius, color]) => {
      const ring = createBlob({ radius, error: 0.012 });
      return fillPath(
        roughenPath(ring, { amplitude: 2.5, step: 18 }) +
          createDryBrush(createBlob({ radius: radius + 12, error: 0.01 }), {
            spread: 30,
            count: Math.round(radius / 7),
            length: 100,
            width: 7,
          }),
        color,
      );
    }),
    createGroup(
      { spin: 22.5 },
      fillPath(outerPetals, '#4a1458', { opacity: 0.55 }),
      strokePath(outerPetals, GOLD, { width: 3 }),
      fillPath(innerPetals, '#c42a5c'),
      strokePath(innerPetals + createEllipse({ radius: 178 }), GOLD, { width: 3.5 }),
      fillPath(
        repeatRadially('M188,0Q204,-13 226,0Q204,13 188,0Z', { count: 16, error: 0 }) +
          repeatRadially('M252,0Q270,-15 296,0Q270,15 252,0Z', { count: 16, phase: 11.25, error: 0 }),
        GOLD,
      ),
      strokePath(
        createDots([
          ...mapRange(48, (index) => getPolarPoint(163, index * 7.5)),
          ...mapRange(32, (index) => getPolarPoint(index % 2 ? 342 : 306, index * 11.25)),
        ]),
        YELLOW[2],
        { width: 6 },
      ),
    ),
  ];
}
