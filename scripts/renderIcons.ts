import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { COLORS } from '../app/src/constants/theme';
import { createLaunchOptions } from '../tests/e2e/support/createLaunchOptions';
import { runScript } from './runScript';

const ASSETS_DIRECTORY = 'app/assets';
const { accent, brand, onBrand } = COLORS.light;

/** `logoScale` is the height of the logo as a fraction of the image's height. */
const ICONS = [
  { name: 'icon', sizePx: 1024, logoScale: 0.62, fill: accent, background: brand },
  // A launcher may crop everything outside the central 61% of an adaptive icon.
  { name: 'adaptive-icon', sizePx: 1024, logoScale: 0.42, fill: accent, background: 'none' },
  { name: 'splash-icon', sizePx: 512, logoScale: 1, fill: accent, background: 'none' },
  { name: 'notification-icon', sizePx: 96, logoScale: 0.92, fill: onBrand, background: 'none' },
];

runScript(async () => {
  const logo = await readFile(`${ASSETS_DIRECTORY}/logo.svg`, 'utf8');
  const browser = await chromium.launch(createLaunchOptions());
  for (const { name, sizePx, logoScale, fill, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
        svg { height: ${sizePx * logoScale}px; fill: ${fill} }
      </style>
      ${logo}`);
    await page.screenshot({ path: `${ASSETS_DIRECTORY}/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
