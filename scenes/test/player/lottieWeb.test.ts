import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { after, before, test } from 'node:test';
import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';
import { findChromium } from '../../../scripts/findChromium';
import { loadDesign } from '../../src/build/discovery';
import { renderFrame } from '../../src/build/stills';
import {
  createBurst,
  createDrift,
  createEllipse,
  createGroup,
  createHop,
  createPathMotion,
  createStar,
  createTrimSweep,
  drawGlow,
  fillPath,
  strokePath,
  type GroupOptions,
  type SceneChild,
} from '../../src/kit';
import { compileDesign } from '../../src/lottie/compileScene';
import type { Animation } from '../../src/lottie/types';
import { getDifferenceRatio } from '../../src/review/checks';
import { BLACK, compileOnWhite, RED } from '../pixels';

const PLAYER_PATH = createRequire(import.meta.url).resolve('lottie-web/build/player/lottie_light.min.js');
const VIEWPORT = { width: 360, height: 540 };
const FRAMES = [0, 25, 60, 120, 145, 200, 275, 359];
/** The two rasterizers antialias differently, which matters in a dense design. */
const MAX_DIFFERENCE = { motion: 0.001, design: 0.005 };
const CURVE = 'M100,1400C100,200 1000,1600 900,200';

const drawStar = (options: GroupOptions) =>
  createGroup({ x: 540, y: 800, ...options }, fillPath(createStar({ radius: 300 }), BLACK));

const SCENES: Record<string, SceneChild> = {
  entrance: drawStar({ enter: { delay: 10, duration: 90, x: -300, rotation: 40, scale: 0.4, easing: 'overshoot' } }),
  oscillation: drawStar({ pivot: [0, 200], oscillate: { x: 90, rotation: 20, scaleY: 0.3, cycles: 3, phase: 0.2 } }),
  spin: drawStar({ spin: 72 }),
  hop: drawStar({ timeline: { keyframes: createHop({ duration: 110, height: 400 }), cycles: 2 } }),
  'delayed drift': drawStar({
    enter: { delay: 10 },
    timeline: { keyframes: createDrift({ y: -400 }), delay: 170, playsInIntro: true },
  }),
  burst: drawStar({ timeline: { keyframes: createBurst({ duration: 200, y: 200 }) } }),
  hold: drawStar({
    intro: [
      { frame: 0, x: -200, easing: 'hold' },
      { frame: 50, x: 0 },
    ],
  }),
  'path motion': drawStar({ x: 0, y: 0, timeline: { keyframes: createPathMotion(CURVE, { orient: true }) } }),
  'draw-on': strokePath(CURVE + createEllipse({ x: 500, y: 400, radius: 250 }), BLACK, {
    width: 50,
    drawOn: { delay: 5, duration: 100 },
  }),
  'trim sweep': strokePath(CURVE, BLACK, { width: 50, trim: { keyframes: createTrimSweep({ duration: 200 }) } }),
  hole: fillPath(createEllipse({ x: 540, y: 800, radius: 400 }), BLACK, {
    holes: createStar({ x: 540, y: 800, radius: 300 }),
  }),
  gradients: [
    fillPath('M0,0H1080V800H0Z', {
      type: 'linear',
      start: [0, 0],
      end: [1080, 800],
      stops: [
        [0, RED],
        [1, BLACK],
      ],
    }),
    drawGlow({ x: 540, y: 1100, radius: 500, color: BLACK, opacity: 1 }),
  ],
};

let browser: Browser;
before(async () => {
  browser = await chromium.launch({ executablePath: findChromium() });
});
after(() => browser.close());

async function assertPlayerMatches(animation: Animation, maxDifference: number) {
  const page = await browser.newPage({ viewport: VIEWPORT });
  await page.setContent('<body style="margin:0;height:100vh;overflow:hidden">');
  await page.addScriptTag({ path: PLAYER_PATH });
  await page.addScriptTag({
    content: `const player = lottie.loadAnimation({ container: document.body, autoplay: false, animationData: ${JSON.stringify(animation)} });`,
  });
  for (const frame of FRAMES) {
    await page.evaluate(`player.goToAndStop(${frame}, true)`);
    const actual = await sharp(await page.screenshot())
      .removeAlpha()
      .raw()
      .toBuffer();
    const ratio = getDifferenceRatio(actual, await renderFrame(animation, frame, VIEWPORT.width).raw().toBuffer());
    assert.ok(ratio <= maxDifference, `frame=${frame} differs in ratio=${ratio} of its pixels`);
  }
  await page.close();
}

for (const [name, nodes] of Object.entries(SCENES)) {
  test(`lottie-web matches the SVG frames: ${name}`, () =>
    assertPlayerMatches(compileOnWhite(nodes), MAX_DIFFERENCE.motion));
}

test('lottie-web matches the SVG frames of a whole design', async () => {
  await assertPlayerMatches(compileDesign('birthday-cake', await loadDesign('birthday-cake')), MAX_DIFFERENCE.design);
});
