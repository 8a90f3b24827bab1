import { chromium } from '@playwright/test';

import { runScript } from '../../scripts/runScript';
import { createLaunchOptions } from '../../tests/e2e/support/createLaunchOptions';
import { PHOTO_SCENES } from '../fakes/browser/photos/photoScenes';
import { getPhotoPath, PHOTO_NAMES } from './photoFiles';

// Rewrites dev/seed/photos. After changing a scene, run `npx tsx dev/seed/renderPhotos.ts`.
runScript(async () => {
  const browser = await chromium.launch(createLaunchOptions());
  const page = await browser.newPage();
  for (const name of PHOTO_NAMES) {
    await page.setContent(`<svg width="800" height="600">${PHOTO_SCENES[name]}</svg>`);
    await page.locator('svg').screenshot({ path: getPhotoPath(name), quality: 60 });
  }
  await browser.close();
});
