import {
  createEllipse,
  createGroup,
  createStripes,
  drawPaintedShape,
  fillPath,
  type DesignSource,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { drawVine } from './harvest';
import { CREAM, GOLD, OXBLOOD } from './palette';
import { drawCloth, drawCornerArrangements, drawRoast, drawTaper } from './table';
import { CLINK_FRAME, drawToast } from './toast';

function drawWall(): SceneNode[] {
  const halos: [radius: number, color: string][] = [
    [430, '#6c1830'],
    [360, '#a8343c'],
    [290, '#e88458'],
  ];
  return [
    fillPath(createStripes('M0,0H1080V1340H0Z', { width: 44, gap: 46 }), '#4e132b'),
    createGroup(
      { x: 540, y: 950, enter: { delay: 0, duration: 70, scale: 0.5 } },
      halos.map(([radius, color]) => drawPaintedShape(createEllipse({ radius }), { color, markCount: 36 })),
    ),
  ];
}

function drawScene(): SceneChild[] {
  return [
    drawWall(),
    drawCloth(),
    drawTaper(96, 520),
    drawTaper(190, 610),
    drawTaper(896, 570),
    drawTaper(990, 480),
    drawRoast(),
    drawToast(),
    drawVine(1),
    drawVine(-1),
    drawCornerArrangements(),
  ];
}

export const design: DesignSource = {
  occasionId: 'dinner-party',
  name: 'Raise a glass',
  description:
    'Two hands clink glasses of wine above a candlelit table with a steaming pot, fruit and flowers, under hanging grapevines.',
  titleColor: CREAM,
  accentColor: GOLD[2],
  backgroundColor: OXBLOOD,
  isCover: true,
  focusY: 900,
  posterFrame: CLINK_FRAME + 16,
  drawScene,
};
