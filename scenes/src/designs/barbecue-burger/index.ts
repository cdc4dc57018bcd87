import { createEllipse, createGroup, createPopIn, fillPath, type DesignSource, type SceneChild } from '../../kit';
import { drawBurger } from './burger';
import { drawPennants, drawSunflowers, drawYard } from './garden';
import { RED, SKY } from './palette';
import { drawAnts, drawBottle, drawCloth, drawCorn, drawMustard, drawPlate, drawWatermelon } from './table';

function drawScene(): SceneChild[] {
  return [
    drawYard(),
    drawPennants(),
    drawSunflowers(1, [
      { x: 70, y: 270, scale: 1.25 },
      { x: 116, y: 600, scale: 0.85 },
      { x: 30, y: 860, scale: 1 },
    ]),
    drawSunflowers(-1, [
      { x: 56, y: 190, scale: 1.05 },
      { x: 84, y: 470, scale: 1.15 },
      { x: 50, y: 780, scale: 0.8 },
    ]),
    drawCloth(),
    fillPath(createEllipse({ x: 152, y: 1292, radius: 70, radiusY: 14 }), RED[0], { opacity: 0.35 }),
    createGroup({ x: 140, y: 1290, enter: createPopIn(42, { duration: 36 }) }, drawBottle(RED)),
    createGroup({ x: 540, y: 1350, scale: 1.12 }, drawPlate(), createGroup({ y: 14 }, drawBurger())),
    drawMustard(),
    drawAnts(),
    createGroup({ x: 40, y: 1380, rotation: -24, scale: 0.85 }, drawWatermelon()),
    createGroup({ x: 100, y: 1480, rotation: 14, scale: 1.05 }, drawWatermelon()),
    createGroup({ x: 1020, y: 1550, scaleX: 0.58, scaleY: 1.3 }, drawPlate()),
    createGroup({ x: 1040, y: 1480, rotation: 34, scale: 0.8 }, drawCorn()),
    createGroup({ x: 970, y: 1560, rotation: 20, scale: 0.85 }, drawCorn()),
  ];
}

export const design: DesignSource = {
  occasionId: 'barbecue',
  name: 'The big burger',
  description:
    'A towering cheeseburger gets a squirt of mustard on a gingham table between sunflowers, while ants carry off the sides.',
  titleColor: '#951c1c',
  accentColor: '#173c78',
  backgroundColor: SKY,
  focusY: 1020,
  drawScene,
};
