import { test } from './test';

const TRANSITION_DURATION_MS = 600;

/** Writes screenshots/<screenName>/<project name>.png. */
export async function captureScreen(page, screenName) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({
    path: `screenshots/${screenName}/${test.info().project.name}.png`,
    style: '#outcome-panel { display: none }',
  });
}
