import {
  createArc,
  createCircle,
  drawLasso,
  drawStroke,
  getStage,
  measurePage,
  moveFingers,
  openBlankDrawing,
  readPageColors,
  selectColor,
  selectTool,
  tapPage,
} from './support/canvas';
import { expect, test } from './support/test';

const [PAPER, BLACK, RED] = ['#FFFFFF', '#2B2238', '#FF7A6E'];
const CENTER = { x: 576, y: 700 };
const LINE = [{ x: 300, y: 700 }, CENTER, { x: 850, y: 700 }];

/** Allows each channel to be one level off, because the GPU rounds when it scales the page. */
function expectPageColors(page, points, expectedColors) {
  const toChannels = color => [...Buffer.from(color.slice(1), 'hex')];
  const expectedChannels = expectedColors.map(color => toChannels(color).map(level => expect.closeTo(level, -0.5)));
  return expect.poll(async () => (await readPageColors(page, points)).map(toChannels)).toEqual(expectedChannels);
}

async function selectLargestSize(page) {
  const slider = page.getByRole('slider', { name: 'Size' });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width - 2, y: height / 2 } });
  await expect(slider).toHaveAttribute('aria-valuetext', '80 px');
}

test('9. Fill stays inside a circle that has a 2 px gap', { tag: '@acceptance' }, async ({ page }) => {
  const [radius, lineWidth, gapWidth] = [250, 8, 2];
  const insideAndOutside = [CENTER, { x: CENTER.x + radius + 40, y: CENTER.y }, { x: 60, y: 300 }];
  await openBlankDrawing(page);
  await page.getByRole('radio', { name: 'Pen', exact: true }).click();
  await page.getByRole('radiogroup', { name: 'Variant' }).getByRole('radio', { name: 'Monoline' }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('slider', { name: 'Size' })).toHaveAttribute('aria-valuetext', `${lineWidth} px`);
  // Each round cap extends half of `lineWidth` past its end point.
  const startAngle = (gapWidth + lineWidth) / 2 / radius;
  await drawStroke(page, createArc(CENTER, { radiusX: radius, startAngle, endAngle: 2 * Math.PI - startAngle }));

  await selectTool(page, 'Fill');
  await selectColor(page, 'Red');
  await tapPage(page, CENTER);

  await expectPageColors(page, insideAndOutside, [RED, PAPER, PAPER]);

  await test.step('the gap is real: the fill leaks at tolerance 0', async () => {
    await page.getByRole('slider', { name: 'Close gaps' }).click({ position: { x: 2, y: 22 } });
    await tapPage(page, CENTER);

    await expectPageColors(page, insideAndOutside, [RED, RED, RED]);
  });
});

test('stylus pressure widens the pen', async ({ page }) => {
  const besideLine = { x: CENTER.x, y: CENTER.y + 36 };
  await openBlankDrawing(page);
  await selectLargestSize(page);

  await drawStroke(page, LINE, { pressure: 0.05 });
  await expectPageColors(page, [CENTER, besideLine], [BLACK, PAPER]);

  await drawStroke(page, LINE, { pressure: 1 });
  await expectPageColors(page, [besideLine], [BLACK]);
});

test('a pinch zooms without a mark, and Fit brings the page back', async ({ page }) => {
  const belowLine = { x: CENTER.x, y: CENTER.y + 90 };
  await openBlankDrawing(page);
  await selectLargestSize(page);
  await drawStroke(page, LINE);
  const { x, y } = (await measurePage(page)).toWindowPoint(CENTER);

  await moveFingers(
    page,
    [30, 60, 120].map(radius => [
      { x, y: y - radius },
      { x, y: y + radius },
    ]),
  );
  await expectPageColors(page, [belowLine], [BLACK]);

  await page.getByRole('button', { name: 'Fit to screen' }).click();
  await expectPageColors(page, [belowLine], [PAPER]);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('rotating the device refits the page and keeps the lasso', async ({ page }) => {
  await openBlankDrawing(page);
  await selectLargestSize(page);
  await drawStroke(page, LINE);
  await drawLasso(page, createCircle(CENTER, 200));

  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });

  await expectPageColors(page, [CENTER, { x: 1100, y: 1480 }], [BLACK, PAPER]);
  await expect(page.getByRole('button', { name: 'Copy' })).toBeInViewport({ ratio: 1 });
});

test('the left-handed layout has the tools on the right of the page', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await page.goto('/settings');
  await page.getByRole('radio', { name: /^Left/ }).click();

  await openBlankDrawing(page);

  const stage = await getStage(page).boundingBox();
  const toolbar = await page.getByRole('toolbar', { name: 'Tools' }).boundingBox();
  expect(toolbar.x).toBeGreaterThan(stage.x + stage.width);
});
