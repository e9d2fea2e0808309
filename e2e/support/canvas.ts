import { expect } from '@playwright/test';
import sharp from 'sharp';

import { clickButton } from './gallery';

/** The space around a fitted page, in CSS pixels. Points in this module are in page pixels unless named otherwise. */
const PAGE_MARGIN = 12;

export function getStage(page) {
  return page.getByRole('img', { name: /^Drawing page/ });
}

function waitForFrames(page) {
  return page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) await new Promise(requestAnimationFrame);
  });
}

/** Returns the page's size and a function from page pixels to window coordinates. The page must be fitted. */
export async function measurePage(page) {
  const label = await getStage(page).getAttribute('aria-label');
  await waitForFrames(page);
  const stage = await getStage(page).boundingBox();
  const [width, height] = label.match(/\d+/g).map(Number);
  const scale = Math.min((stage.width - 2 * PAGE_MARGIN) / width, (stage.height - 2 * PAGE_MARGIN) / height);
  const toWindowPoint = ({ x, y }) => ({
    x: stage.x + stage.width / 2 + (x - width / 2) * scale,
    y: stage.y + stage.height / 2 + (y - height / 2) * scale,
  });
  return { width, height, scale, toWindowPoint };
}

export async function openBlankDrawing(page) {
  await page.goto('/');
  await page
    .getByRole('button', { name: /^New blank/ })
    .first()
    .click();
  await expect(getStage(page)).toBeVisible();
}

/** Returns points along an ellipse from `startAngle` to `endAngle`, clockwise in radians. */
export function createArc(center, { radiusX, radiusY = radiusX, startAngle, endAngle, pointCount = 25 }) {
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = startAngle + ((endAngle - startAngle) * index) / (pointCount - 1);
    return { x: center.x + radiusX * Math.cos(angle), y: center.y + radiusY * Math.sin(angle) };
  });
}

export function createCircle(center, radius) {
  return createArc(center, { radiusX: radius, startAngle: 0, endAngle: 2 * Math.PI });
}

/** Draws through `points` with a stylus. */
export async function drawStroke(page, points, { pressure = 0.5 } = {}) {
  const windowPoints = points.map((await measurePage(page)).toWindowPoint);
  const session = await page.context().newCDPSession(page);
  const sendEvent = (type, point, buttons) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      ...point,
      button: 'left',
      buttons,
      clickCount: 1,
      pointerType: 'pen',
      force: pressure,
    });
  await sendEvent('mousePressed', windowPoints[0], 1);
  for (const point of windowPoints.slice(1)) await sendEvent('mouseMoved', point, 1);
  await sendEvent('mouseReleased', windowPoints.at(-1), 0);
  await session.detach();
}

export function tapPage(page, point) {
  return drawStroke(page, [point]);
}

/** Moves fingers through `frames`, each of which lists every finger's position in window coordinates. */
export async function moveFingers(page, frames) {
  const session = await page.context().newCDPSession(page);
  const sendEvent = (type, points) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ ...point, id })) });
  // The events are queued together, so that a slow machine does not stretch a tap into a hold.
  await Promise.all([
    ...frames.map((frame, index) => sendEvent(index === 0 ? 'touchStart' : 'touchMove', frame)),
    sendEvent('touchEnd', []),
  ]);
  await session.detach();
}

/** Selects a toolbar tool such as "Fill" or a brush such as "Crayon", unless it is selected already. */
export async function selectTool(page, name) {
  const control = page
    .getByRole('toolbar', { name: 'Tools' })
    .getByRole('button', { name, exact: true })
    .or(page.getByRole('radiogroup', { name: 'Brush' }).getByRole('radio', { name, exact: true }));
  const isSelected = await control.evaluate(element => (element.ariaSelected ?? element.ariaChecked) === 'true');
  if (!isSelected) await control.click();
}

/** Selects a palette color such as "Red", from the tray or else from the Colors sheet. */
export async function selectColor(page, name) {
  const traySwatch = page
    .getByRole('radiogroup', { name: 'Color', exact: true })
    .getByRole('radio', { name, exact: true });
  if (await traySwatch.isVisible()) {
    await traySwatch.click();
    return;
  }
  const palette = page.getByRole('radiogroup', { name: 'Palette', includeHidden: true });
  await page.getByRole('button', { name: 'All colors' }).click();
  await palette.getByRole('radio', { name, exact: true }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(palette).toHaveCount(0);
}

export async function drawLasso(page, points) {
  await selectTool(page, 'Lasso');
  await drawStroke(page, points);
  await expect(page.getByRole('toolbar', { name: 'Circled part' })).toBeVisible();
}

/** Returns the colors that the screen shows at `points`, as #RRGGBB. */
export async function readPageColors(page, points) {
  const { toWindowPoint } = await measurePage(page);
  const screenshot = sharp(await page.screenshot({ scale: 'css' }));
  const { data, info } = await screenshot.raw().toBuffer({ resolveWithObject: true });
  return points.map(toWindowPoint).map(({ x, y }) => {
    const offset = (Math.floor(y) * info.width + Math.floor(x)) * info.channels;
    return `#${data.toString('hex', offset, offset + 3).toUpperCase()}`;
  });
}

export async function readPageColor(page, point) {
  const [color] = await readPageColors(page, [point]);
  return color;
}

/** Saves the open drawing to Photos, which the preview downloads, and returns the file's path. */
export async function exportDrawing(page) {
  await clickButton(page, 'Save or share');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Save to Photos');
  return (await download).path();
}
