import type { Page } from '@playwright/test';

/** Reanimated writes styles on every frame, so this many unchanged frames mean that it is idle. */
const STABLE_FRAME_COUNT = 6;
/** Ends the wait on a screen with an endless animation, such as a pulse. */
const MAX_FRAME_COUNT = 90;

/** Runs in the page. */
function hasLoadedContent(): boolean {
  const loadingMaps = Array.from(document.querySelectorAll('[data-loading=true]'));
  return (
    document.fonts.status === 'loaded' &&
    !loadingMaps.some((map) => map.checkVisibility()) &&
    Array.from(document.images).every((image) => {
      const { top, bottom, left, right } = image.getBoundingClientRect();
      const isOnScreen = bottom > 0 && top < innerHeight && right > 0 && left < innerWidth;
      return image.complete || !isOnScreen;
    })
  );
}

/** Runs in the page. */
async function waitForAnimations(limits: { stableFrameCount: number; maxFrameCount: number }) {
  let stableFrameCount = 0;
  const recordActivity = () => (stableFrameCount = 0);
  const observer = new MutationObserver(recordActivity);
  document.addEventListener('scroll', recordActivity, { capture: true });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frameIndex = 0; frameIndex < limits.maxFrameCount; frameIndex++) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
    if (stableFrameCount === limits.stableFrameCount) break;
  }
  observer.disconnect();
  document.removeEventListener('scroll', recordActivity, { capture: true });

  const finiteAnimations = document
    .getAnimations()
    .filter(
      ({ effect, playState }) =>
        playState === 'running' && effect?.getTiming().iterations !== Infinity,
    );
  await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
}

/** Waits for fonts, images, the map and animations. */
export async function waitUntilRendered(page: Page): Promise<void> {
  await page.waitForFunction(hasLoadedContent);
  await page.evaluate(waitForAnimations, {
    stableFrameCount: STABLE_FRAME_COUNT,
    maxFrameCount: MAX_FRAME_COUNT,
  });
  await page.waitForFunction(hasLoadedContent);
}
