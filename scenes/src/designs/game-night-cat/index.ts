import {
  createEllipse,
  createGroup,
  createPathMotion,
  createPopIn,
  createRectangle,
  createScallop,
  drawPaintedShape,
  fillPath,
  mapRange,
  repeatPath,
  repeatRadially,
  roughenPath,
  samplePath,
  strokePath,
  transformPath,
  type DesignSource,
  type Keyframe,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { CLUB, DIAMOND, drawCardBack, drawPlayingCard, HEART, SPADE } from '../game-night-shared/cards';
import { drawCardHouse } from './cardHouse';
import { drawCat } from './cat';
import { BLUE, FELT, GOLD, INK, PAPER, RED, TAP_FRAME } from './palette';
import { drawChipStack, drawKnight, drawTable } from './table';

function drawBackdrop(): SceneNode[] {
  const diamonds = repeatPath(
    'M0,-75L45,0L0,75L-45,0Z',
    mapRange(130, (index) => ({ x: (index % 13) * 90, y: Math.floor(index / 13) * 150 })).filter(
      ({ x, y }) => y < 160 || Math.abs(x - 540) > 380,
    ),
  );
  const card = createRectangle({ x: 104, y: 96, width: 872, height: 1300, cornerRadius: 64 });
  return [
    fillPath('M0,0H1080V1620H0Z', RED[1]),
    fillPath(diamonds, RED[0]),
    strokePath(diamonds, GOLD[1], { width: 2.5 }),
    fillPath(transformPath(card, { x: 10, y: 12 }), INK[0], { opacity: 0.35 }),
    fillPath(roughenPath(card, { step: 30 }), PAPER),
    strokePath(createRectangle({ x: 128, y: 120, width: 824, height: 1300, cornerRadius: 44 }), GOLD[0], {
      width: 4,
      drawOn: { delay: 0, duration: 90 },
    }),
    drawPaintedShape(createEllipse({ x: 540, y: 990, radius: 400, radiusY: 420 }), { color: GOLD[1], markCount: 50 }),
    createGroup(
      { x: 540, y: 990 },
      strokePath(repeatRadially('M360,0h1', { count: 44 }), GOLD[2], { width: 11 }),
      fillPath(createScallop({ radius: 330, lobeCount: 22, depth: 0.07, error: 0.005 }), '#f9cf68'),
    ),
    ...[HEART, SPADE, DIAMOND, CLUB].map(({ data, color }, index) =>
      createGroup(
        {
          x: 435 + index * 70,
          y: 166,
          scale: 0.22,
          enter: createPopIn(40 + index * 8, { duration: 30 }),
        },
        fillPath(data, color),
      ),
    ),
  ];
}

function drawCardCascade(path: string, count: number): SceneNode[] {
  return samplePath(path, { count }).map(({ x, y, angle, index }) =>
    createGroup(
      {
        x,
        y,
        scale: 0.62,
        rotation: angle + 66 + (index % 3) * 20,
        enter: { delay: 6 + index * 6, duration: 30, scale: 0 },
      },
      index % 2
        ? drawPlayingCard([HEART, SPADE, DIAMOND, CLUB][((index - 1) / 2) % 4])
        : drawCardBack(index % 4 ? FELT : BLUE),
    ),
  );
}

/** The card that the tap knocks loose sails down to the knight. */
function drawFlutteringCard(): SceneNode {
  const flight = createPathMotion('M440,760C380,540 200,600 210,760S290,940 190,1060S120,1300 90,1540', {
    startFrame: TAP_FRAME,
    duration: 150,
  });
  const keyframes: Keyframe[] = [
    ...flight,
    { frame: TAP_FRAME, scale: 0, rotation: 0 },
    { frame: TAP_FRAME + 14, scale: 0.6 },
    { frame: 216, scale: 0.6 },
    { frame: 234, scale: 0, rotation: -400 },
  ];
  return createGroup({ timeline: { keyframes } }, drawPlayingCard(HEART));
}

function drawScene(): SceneChild[] {
  return [
    drawBackdrop(),
    drawCardCascade('M40,760C80,400 0,110 330,30', 9),
    drawCardCascade('M790,10C1060,50 1020,300 1040,560', 7),
    drawTable(),
    drawCardHouse(),
    drawCat(),
    drawFlutteringCard(),
    createGroup(
      { x: 590, y: 1550, scaleY: 0.6 },
      [CLUB, DIAMOND, SPADE, HEART].map((suit, index) =>
        createGroup({ x: index * 70 - 150, rotation: index * 14 - 22, scale: 0.85 }, drawPlayingCard(suit)),
      ),
    ),
    createGroup({ x: 100, y: 1600, scale: 0.9, enter: { delay: 20, x: -260, fade: false } }, drawKnight()),
    drawChipStack({ x: 1030, y: 1600 }, 6, BLUE),
    drawChipStack({ x: 910, y: 1612 }, 3, RED),
    drawChipStack({ x: 270, y: 1580 }, 3, GOLD),
  ];
}

export const design: DesignSource = {
  occasionId: 'game-night',
  name: 'House of cards',
  description:
    'A black and white cat in a bow tie taps a wobbling house of cards on a green table with chips and a chess knight.',
  titleColor: RED[0],
  accentColor: INK[1],
  backgroundColor: PAPER,
  focusY: 980,
  drawScene,
};
