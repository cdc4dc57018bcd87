import {
  createDots,
  createGroup,
  createStar,
  createTrimSweep,
  drawPaintedBand,
  fillPath,
  joinRange,
  mapRange,
  repeatRadially,
  scatterPoints,
  strokePath,
  type DesignSource,
  type Keyframe,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, GOLD, RED } from '../fourth-of-july-shared/palette';
import { drawPleatedFan } from '../fourth-of-july-shared/flags';
import { NIGHT, drawLighthouse, drawRowboat, drawSailboat, drawSea, drawTown, drawWaves } from './harbor';

const drawSky = (): SceneChild[] => [
  drawPaintedBand('M-20,600Q540,560 1100,610', { color: NIGHT[1], markCount: 24 }),
  drawPaintedBand('M-20,820Q540,790 1100,830', { color: '#383888', markCount: 24 }),
  drawPaintedBand('M-20,960Q540,940 1100,960', { color: '#844c94', markCount: 24 }),
  drawPaintedBand('M-20,1050Q540,1030 1100,1050', { color: '#e0788c', markCount: 20 }),
  strokePath(createDots(scatterPoints('M0,160H190V540H890V160H1080V900H0Z', { count: 50, minDistance: 44 })), GOLD[2], {
    width: 5,
  }),
];

/** Shell with a radius of 200 that opens at loop frame `delay`. */
function drawShell(placement: Placement, [, base, light]: Tones, delay: number): SceneNode[] {
  const { x = 0, y = 0 } = placement;
  const keyframes: Keyframe[] = [
    { frame: 0, scale: 0, opacity: 1, y: 0, easing: 'settle' },
    { frame: 50, scale: 0.94, easing: 'linear' },
    { frame: 170, opacity: 1 },
    { frame: 200, scale: 1.06, y: 20, opacity: 0 },
  ];
  return [
    strokePath(`M${x * 0.8 + 108},1120Q${x},${y + 300} ${x},${y}`, GOLD[2], {
      width: 4,
      trim: { keyframes: createTrimSweep({ duration: 40, travelRatio: 0.49 }), delay: (delay + 216) % 240 },
    }),
    createGroup(
      { ...placement, enter: { delay: 30 + delay / 6, duration: 44, scale: 0 } },
      createGroup(
        { timeline: { keyframes, delay } },
        fillPath(repeatRadially('M50,0L168,-8Q184,0 168,8Z', { count: 18, error: 2 }), base),
        fillPath(repeatRadially('M20,0L116,-6Q128,0 116,6Z', { count: 18, phase: 10, error: 2 }), light),
        fillPath(
          repeatRadially(createStar({ x: 196, radius: 13 }), { count: 9, phase: 10 }) + createStar({ radius: 20 }),
          CREAM,
        ),
        strokePath(repeatRadially('M148,0h1M170,0h1', { count: 18, phase: 10 }), light, { width: 7 }),
      ),
    ),
  ];
}

const drawBunting = (): SceneNode[] => {
  const fan = drawPleatedFan();
  return [
    ...mapRange(4, (index) =>
      createGroup(
        {
          x: 135 + index * 270,
          y: 22,
          scale: 0.97,
          enter: { delay: index * 7, duration: 40, scaleY: 0, easing: 'overshoot' },
          oscillate: { scaleY: 0.03, cycles: 2, phase: index / 4 },
        },
        fan,
      ),
    ),
    fillPath('M0,0H1080V26H0Z', CREAM),
    fillPath(
      joinRange(5, (index) => createStar({ x: index * 270, y: 36, radius: 38 })),
      GOLD[1],
    ),
  ];
};

export const design: DesignSource = {
  occasionId: 'fourth-of-july',
  name: 'Harbor fireworks',
  description:
    'Fireworks burst over a harbor with a lighthouse, where a boat with stars and stripes on its sails rides the waves under bunting.',
  titleColor: CREAM,
  accentColor: GOLD[1],
  backgroundColor: NIGHT[0],
  isCover: true,
  focusY: 1130,
  posterFrame: 160,
  drawScene: () => [
    drawSky(),
    drawShell({ x: 160, y: 720, scale: 1 }, [RED[0], '#ff5450', '#ffb8a4'], 0),
    drawShell({ x: 730, y: 700, scale: 0.9 }, GOLD, 70),
    drawShell({ x: 770, y: 960, scale: 0.42 }, [BLUE[0], CREAM, BLUE[2]], 136),
    drawShell({ x: 60, y: 340, scale: 0.7 }, [BLUE[0], '#68a8f8', CREAM], 110),
    drawShell({ x: 1040, y: 420, scale: 0.8 }, [RED[0], '#ff5450', CREAM], 36),
    drawTown(),
    drawSea(),
    drawLighthouse(),
    drawWaves(1350, BLUE[1], 0.2),
    drawSailboat(),
    drawWaves(1440, '#3464bc', 0.6),
    drawWaves(1510, BLUE[1], 0.1),
    drawRowboat(),
    drawWaves(1596, BLUE[0], 0.5),
    drawBunting(),
  ],
};
