import { fillPath, type DesignSource } from '../../kit';
import { drawLantern, LID_FRAME } from './lantern';
import { MOON, NIGHT } from './palette';
import { drawField, drawOwl, drawPatch, drawSky, drawTree } from './patch';

export const design: DesignSource = {
  occasionId: 'halloween',
  name: 'Jack-o’-lantern',
  description:
    'Bats fly out from under the lid of a grinning jack-o’-lantern while an owl watches in front of a full moon.',
  titleColor: '#34185c',
  accentColor: '#9c3010',
  backgroundColor: MOON[1],
  isCover: true,
  focusY: 1100,
  posterFrame: LID_FRAME + 70,
  drawScene: () => [
    fillPath('M0,0H1080V1620H0Z', NIGHT),
    drawSky(),
    drawField(),
    drawTree(1),
    drawTree(-1),
    drawOwl(),
    drawLantern(),
    drawPatch(),
  ],
};
