import { type DesignSource } from '../../kit';
import { drawBalloons, drawFavors, drawPanel, drawStreamers, drawTable, drawWallpaper } from './ballroom';
import { BLUSH, EMERALD, ONYX } from './palette';
import { drawTower } from './tower';

export const design: DesignSource = {
  occasionId: 'new-years-eve',
  name: 'Champagne tower',
  description:
    'A gloved hand pours champagne down a tower of coupes in an Art Deco ballroom of blush, emerald and gold.',
  titleColor: ONYX,
  accentColor: EMERALD[0],
  backgroundColor: BLUSH,
  isCover: true,
  focusY: 900,
  posterFrame: 140,
  drawScene: () => [
    drawWallpaper(),
    drawPanel(),
    drawStreamers(1),
    drawStreamers(-1),
    drawTable(),
    drawBalloons(1),
    drawBalloons(-1),
    drawTower(),
    drawFavors(),
  ],
};
