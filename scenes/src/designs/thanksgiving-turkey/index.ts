import type { DesignSource } from '../../kit';
import {
  drawBlowingLeaves,
  drawClouds,
  drawCornerLeaves,
  drawFields,
  drawQuiltBorder,
  drawRoad,
  drawVerge,
  SKY,
} from './countryside';
import { drawTruck } from './truck';

export const design: DesignSource = {
  occasionId: 'thanksgiving',
  name: 'Over the river',
  description:
    'A turkey in a scarf rides a teal pickup full of pumpkins through autumn fields, with a pie bouncing on the roof, inside a patchwork quilt border.',
  titleColor: '#8c2018',
  accentColor: '#14484c',
  backgroundColor: SKY,
  focusY: 970,
  posterFrame: 30,
  drawScene: () => [
    drawFields(),
    drawClouds(),
    drawRoad(),
    drawVerge(),
    drawBlowingLeaves(),
    drawTruck(),
    drawQuiltBorder(),
    drawCornerLeaves(1),
    drawCornerLeaves(-1),
  ],
};
