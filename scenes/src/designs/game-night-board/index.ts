import { createGroup, drawTwinkle, type DesignSource, type SceneChild } from '../../kit';
import { drawBoard, drawTrack } from './board';
import { drawDice } from './dice';
import { CREAM, FELT, GOLD } from './palette';
import { drawCardFan, drawDomino, drawPawns, drawPopcorn } from './pieces';

function drawScene(): SceneChild[] {
  return [
    drawBoard(),
    createGroup({ pivot: [540, 700], enter: { delay: 0, duration: 50, scale: 1.25 } }, drawTrack()),
    [
      [250, 620],
      [820, 660],
      [250, 1150],
    ].map(([x, y]) => drawTwinkle({ x, y, radius: 22, color: GOLD[2] })),
    drawDice(),
    drawCardFan(),
    drawPopcorn(),
    drawDomino({ x: 480, y: 1530, rotation: -14 }, [3, 5]),
    drawDomino({ x: 86, y: 70, rotation: -38 }, [6, 2]),
    drawDomino({ x: 1000, y: 76, rotation: 42 }, [4, 1]),
    drawPawns(),
  ];
}

export const design: DesignSource = {
  occasionId: 'game-night',
  name: 'Roll the dice',
  description:
    'Two big dice tumble on a green game board while a pawn hops along a colorful track, with cards and popcorn beside it.',
  titleColor: CREAM,
  accentColor: GOLD[2],
  backgroundColor: FELT,
  isCover: true,
  focusY: 920,
  drawScene,
};
