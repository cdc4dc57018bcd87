import { createGroup, type DesignSource, type SceneChild } from '../../kit';
import { drawGrill, drawSmoke } from './grill';
import { drawFence, drawHorizon, drawLawn, drawSky } from './landscape';
import { CREAM } from './palette';
import { drawLeftFlowerBed, drawRightFlowerBed, drawTree } from './plants';
import { drawDog, drawFireflies, drawLights, drawTable } from './yard';

function drawScene(): SceneChild[] {
  return [
    drawSky(),
    drawHorizon(),
    drawFence(),
    drawLawn(),
    createGroup(
      { enter: { delay: 20, duration: 40 } },
      drawLights('M50,650Q480,850 940,716', { count: 9, scale: 0.72, delay: 56 }),
      drawLights('M60,540Q560,720 1090,500', { count: 9, scale: 1.05, delay: 40 }),
    ),
    createGroup({ x: 900, y: 1090, scale: 0.8, enter: { delay: 20, x: 80 } }, drawTable()),
    drawFireflies(),
    drawSmoke(),
    createGroup({ x: 430, y: 1076, scale: 1.1, enter: { delay: 8, y: 50 } }, drawGrill()),
    createGroup({ x: 770, y: 1486, scale: 1.02, enter: { delay: 40, x: 60 } }, drawDog()),
    drawTree(),
    drawLeftFlowerBed(),
    drawRightFlowerBed(),
  ];
}

export const design: DesignSource = {
  occasionId: 'barbecue',
  name: 'Dusk in the yard',
  description: 'A dog watches a red kettle grill under string lights as the sun sets behind a picket fence.',
  titleColor: CREAM,
  accentColor: '#ffcf8a',
  backgroundColor: '#223462',
  isCover: true,
  focusY: 1080,
  drawScene,
};
