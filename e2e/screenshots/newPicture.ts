import { drawLayoutLine, drawNamedLoop, getKeepButton, getSendButton } from '../support/ai';
import { createArc } from '../support/canvas';
import { captureScreen } from '../support/captureScreen';
import { setModelOutcome } from '../support/servers';
import { test } from '../support/test';

function createEllipse(x, y, radiusX, radiusY, endAngle = 2 * Math.PI) {
  return createArc({ x, y }, { radiusX, radiusY, startAngle: 0, endAngle });
}

test('new picture: describe', async ({ page, servers }) => {
  await page.goto('/new-picture?tab=describe');
  await getSendButton(page).click();
  await captureScreen(page, 'describe-empty');

  await page.getByRole('textbox', { name: 'Describe your picture' }).fill('a lighthouse at dusk');
  await page.getByRole('radio', { name: 'Watercolor' }).click();
  await setModelOutcome(servers, 'hang');
  await getSendButton(page).click();
  await captureScreen(page, 'describe-progress');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await setModelOutcome(servers, 'succeed');
  await getSendButton(page).click();
  await page.getByRole('button', { name: /^Try again/ }).click();
  await page.getByRole('radio', { name: 'Version 2' }).waitFor();
  await captureScreen(page, 'describe-compare');

  await page.getByRole('button', { name: 'Discard' }).click();
  await captureScreen(page, 'describe');
});

test('new picture: layout', async ({ page, context, servers }) => {
  await page.goto('/new-picture?tab=layout');
  await page.getByRole('button', { name: /^Agree/ }).waitFor();
  await captureScreen(page, 'layout-empty');

  await drawNamedLoop(page, 'cloud', createEllipse(0.32, 0.17, 0.25, 0.11));
  await drawNamedLoop(page, 'person', createEllipse(0.28, 0.52, 0.15, 0.17));
  await drawNamedLoop(page, 'lake', createEllipse(0.52, 0.84, 0.41, 0.11));
  await setModelOutcome(servers, 'hang');
  await getSendButton(page).click();
  await captureScreen(page, 'layout-progress');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await setModelOutcome(servers, 'succeed');
  await getSendButton(page).click();
  await getKeepButton(page).waitFor();
  await captureScreen(page, 'layout-compare');

  await page.getByRole('button', { name: 'Discard' }).click();
  await drawLayoutLine(page, createEllipse(0.74, 0.47, 0.16, 0.12, 1.45 * Math.PI));
  await captureScreen(page, 'layout');

  await context.setOffline(true);
  await captureScreen(page, 'layout-offline');

  await page.getByRole('button', { name: 'lake' }).click();
  await captureScreen(page, 'layout-loop-menu');
});
