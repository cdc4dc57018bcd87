import {
  brushPath,
  clipLines,
  createBurst,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createHeart,
  createSparkle,
  drawBrushedShape,
  drawShadedShape,
  drawTwinkle,
  fillPath,
  getPolarPoint,
  intersectPaths,
  joinRange,
  mapRange,
  repeatRadially,
  strokePath,
  transformPath,
  type Keyframe,
  type Point,
  type SceneNode,
} from '../../kit';
import { GOLD, ICE, SATIN, VELVET, WINE } from './palette';

const TWIRL_FRAME = 40;

/** Brilliant cut in side view, with the centre of the girdle at the origin. */
function drawDiamond(): SceneNode[] {
  return [
    fillPath('M-72,-64H72L126,0L0,124L-126,0Z', ICE[1]),
    fillPath('M-72,-64L-66,0L-36,-64ZM0,0L36,-64L66,0ZM72,-64L126,0H66ZM126,0L0,124L66,0ZM-66,0L0,124L-20,44Z', ICE[0]),
    fillPath('M-72,-64L-126,0H-66ZM-36,-64H36L0,0ZM-126,0L0,124L-66,0ZM0,0H66L18,56Z', ICE[2]),
    fillPath('M-66,0H0L-20,44Z', '#f4d8ec'),
    strokePath('M-126,0H126M-72,-64H72L126,0L0,124L-126,0ZM0,0V124', ICE[2], { width: 3 }),
  ];
}

function drawRing(): SceneNode {
  const paveStones = [200, 214, 228, 242, 298, 312, 326, 340].map((angle) => getPolarPoint(128, angle));
  const keyframes: Keyframe[] = [
    { frame: TWIRL_FRAME - 20, y: 0 },
    { frame: TWIRL_FRAME + 20, y: -96 },
    { frame: TWIRL_FRAME + 110, y: -96 },
    { frame: TWIRL_FRAME + 150, y: 0 },
    { frame: TWIRL_FRAME, scaleX: 1 },
    { frame: TWIRL_FRAME + 30, scaleX: -1 },
    { frame: TWIRL_FRAME + 60, scaleX: 1 },
  ];
  return createGroup(
    {
      x: 540,
      y: 1090,
      enter: { delay: 56, duration: 44, y: 100, scale: 0, easing: 'overshoot' },
      timeline: { keyframes },
    },
    strokePath(createEllipse({ x: 5, y: 3, radius: 124 }), GOLD[0], { width: 40 }),
    strokePath(createEllipse({ radius: 128 }), GOLD[1], { width: 30 }),
    brushPath('M-130,-20Q-136,50 -84,100M132,-10Q134,30 116,60', GOLD[2], { width: 10 }),
    strokePath(createDots(paveStones), GOLD[0], { width: 28 }),
    strokePath(createDots(paveStones), ICE[2], { width: 20 }),
    createGroup(
      { y: -254 },
      drawDiamond(),
      strokePath('M-10,126Q-70,80 -100,-4M10,126Q70,80 100,-4M0,126V-2', GOLD[1], { width: 10 }),
      strokePath('M-101,-6h1M100,-6h1M0,-4h1M-24,122h48', GOLD[2], { width: 18 }),
      drawTwinkle({ x: -122, y: -62, radius: 34, color: GOLD[2] }),
      drawTwinkle({ x: 126, y: 70, radius: 26, color: GOLD[2] }),
      createGroup(
        { timeline: { keyframes: createBurst({ startFrame: TWIRL_FRAME + 54, duration: 60 }) } },
        fillPath(
          repeatRadially(`M170,0L250,-7V7Z${createSparkle({ x: 280, y: 60, radius: 18 })}`, { count: 12 }),
          GOLD[2],
        ),
      ),
    ),
  );
}

function drawLid(): SceneNode {
  const lining = 'M362,1110V800L440,712H640L718,800V1110Z';
  const pleats = transformPath(repeatRadially('M0,0L600,-40V40Z', { count: 24, error: 0 }), { x: 540, y: 1120 });
  return createGroup(
    { pivot: [540, 1140], enter: { delay: 30, duration: 44, scaleY: 0, easing: 'overshoot' } },
    drawBrushedShape(
      'M316,1150V790Q316,776 326,766L412,674Q420,666 434,666H646Q660,666 668,674L754,766Q764,776 764,790V1150Z',
      { tones: VELVET, shadeWidth: 16 },
    ),
    fillPath(lining, SATIN[0]),
    fillPath(intersectPaths(pleats, lining), SATIN[1]),
    strokePath(lining, GOLD[1], { width: 7 }),
  );
}

export function drawRingBox(): SceneNode {
  const front = 'M286,1210L370,1262H710L794,1210V1390L710,1450H370L286,1390Z';
  const diagonals = joinRange(12, (index) => `M${index * 68 + 98},1230l238,238M${index * 68 + 302},1230l-238,238`);
  return createGroup(
    { pivot: [540, 1450], enter: { delay: 6, duration: 36, scale: 0 } },
    drawLid(),
    fillPath('M330,1136H750L794,1210L710,1262H370L286,1210Z', VELVET[2]),
    fillPath('M356,1150H724L756,1206L700,1242H380L324,1206Z', SATIN[1]),
    strokePath('M410,1186H670', SATIN[0], { width: 18 }),
    drawRing(),
    fillPath('M336,1192Q540,1176 744,1192L756,1206L700,1242H380L324,1206Z', SATIN[2]),
    brushPath('M380,1206Q540,1196 700,1206M400,1226Q540,1218 680,1226', WINE[1], { width: 7 }),
    fillPath(front, VELVET[1]),
    strokePath(clipLines(diagonals, 'M370,1262H710V1450H370Z'), VELVET[0], { width: 3 }),
    strokePath(
      createDots(mapRange(15, (index): Point => [404 + (index % 5) * 68, 1264 + Math.floor(index / 5) * 68]).slice(5)),
      GOLD[2],
      { width: 10 },
    ),
    fillPath(
      `M710,1262L794,1210V1390L710,1450Z${createDryBrush('M700,1270V1440', { spread: 40, count: 14, length: 90, width: 6 })}`,
      VELVET[0],
    ),
    fillPath('M286,1210L370,1262V1450L286,1390Z', '#f2b2b0'),
    fillPath(
      createDryBrush('M326,1250V1410M384,1280V1440', { spread: 40, count: 10, length: 80, width: 5 }),
      VELVET[2],
    ),
    strokePath('M286,1212L370,1264H710L794,1212M286,1390L370,1450H710L794,1390', GOLD[1], { width: 12 }),
    drawShadedShape(createHeart({ x: 540, y: 1284, radius: 34 }), { tones: GOLD, shadeWidth: 8 }),
  );
}
