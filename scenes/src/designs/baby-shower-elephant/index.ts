import {
  createDrift,
  createEllipse,
  createGroup,
  fillPath,
  strokePath,
  type DesignSource,
  type SceneNode,
} from '../../kit';
import { drawPlants, drawRoom, drawTitleCloud, drawTub } from './bathroom';
import { drawDuck, drawElephant, drawFeet, drawSpray, SPRAY_FRAME } from './elephant';
import { CREAM, WATER } from './palette';

function drawBubble([x, y, radius]: number[], index: number): SceneNode {
  return createGroup(
    {
      x,
      y,
      scale: radius / 40,
      timeline: {
        keyframes: createDrift({ x: index % 2 ? 24 : -24, y: -220, vanish: 'scale' }),
        delay: 80 + index * 30,
        playsInIntro: true,
      },
    },
    fillPath(createEllipse({ radius: 40 }), WATER[2], { opacity: 0.6 }),
    strokePath(`${createEllipse({ radius: 40 })}M-26,-4Q-24,-24 -4,-26`, '#ffffff', { width: 4 }),
  );
}

export const design: DesignSource = {
  occasionId: 'baby-shower',
  name: 'Little splash',
  description:
    'A baby elephant in a flower crown sits in a pink bathtub and showers a rubber duck that holds an umbrella.',
  titleColor: '#3c4a86',
  accentColor: '#a8445c',
  backgroundColor: CREAM,
  isCover: true,
  focusY: 960,
  posterFrame: SPRAY_FRAME + 56,
  drawScene: () => [
    drawRoom(),
    drawTitleCloud(),
    drawSpray(),
    drawElephant(),
    drawTub(),
    drawFeet(),
    drawDuck(),
    [
      [90, 1120, 40],
      [1010, 1130, 34],
      [200, 1200, 22],
      [1030, 900, 24],
      [60, 920, 26],
    ].map(drawBubble),
    drawPlants(),
  ],
};
