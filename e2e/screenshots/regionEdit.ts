import { fillAiSheet, getKeepButton, getSendButton, keepResult, openAiSheet } from '../support/ai';
import { createArc, measurePage, openBlankDrawing } from '../support/canvas';
import { captureScreen } from '../support/captureScreen';
import { addCredits } from '../support/device';
import { clickButton } from '../support/gallery';
import { drawSample, SAMPLE_DRAWINGS } from '../support/sampleDrawings';
import { setModelOutcome } from '../support/servers';
import { test } from '../support/test';

const STICK_DOG_OUTLINE = `M60 82A5 5 0 1 1 70 82A5 5 0 1 1 60 82 M62 78L60 73 M68 78L70 73 M63 82L63 82 M67 82L67 82
  M69 86Q88 82 88 91Q88 97 76 96Q66 95 69 86 M87 88L92 82 M71 95L69 107 M76 96L76 105 M82 96L82 108 M86 94L90 104`;

test('region edit', async ({ page, context, servers }) => {
  await addCredits(page, servers);
  await openBlankDrawing(page);
  await drawSample(page, SAMPLE_DRAWINGS.house);
  await drawSample(page, { outline: STICK_DOG_OUTLINE, fills: {} });
  const { width } = await measurePage(page);
  const ellipse = { radiusX: 0.21 * width, radiusY: 0.24 * width, startAngle: 0, endAngle: 2 * Math.PI };
  await openAiSheet(page, createArc({ x: 0.75 * width, y: 0.9 * width }, ellipse));
  await captureScreen(page, 'ai-sheet-consent');

  await context.setOffline(true);
  await captureScreen(page, 'ai-sheet-offline');
  await context.setOffline(false);

  await fillAiSheet(page, { mode: 'Replace', prompt: 'a puppy', versionCount: 3 });
  await setModelOutcome(servers, 'hang');
  await getSendButton(page).click();
  await page.getByText(/^([6-9]|\d\d) s$/).waitFor();
  await captureScreen(page, 'ai-progress');

  await clickButton(page, 'Cancel');
  await page.getByText('Cancelled, not charged').waitFor({ state: 'detached' });
  await captureScreen(page, 'ai-sheet');

  await setModelOutcome(servers, 'refuse');
  await getSendButton(page).click();
  await page.getByText("This request couldn't be drawn, not charged").waitFor();
  await captureScreen(page, 'ai-sheet-error');

  await setModelOutcome(servers, 'succeed');
  await getSendButton(page).click();
  await page.getByRole('radio', { name: 'Version 3' }).locator('img').waitFor();
  await captureScreen(page, 'compare');

  await clickButton(page, 'Close');
  await captureScreen(page, 'compare-close');

  await clickButton(page, 'Decide later');
  await captureScreen(page, 'gallery-result-waiting');

  await page.reload();
  await getKeepButton(page).waitFor();
  await clickButton(page, 'Report');
  await captureScreen(page, 'compare-report');

  await clickButton(page, 'Something else');
  await keepResult(page);
  await captureScreen(page, 'canvas-after-keep');
});
