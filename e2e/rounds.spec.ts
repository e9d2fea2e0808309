import { fillAiSheet, getKeepButton, getSendButton, keepResult, openAiSheet } from './support/ai';
import { createCircle, drawStroke, openBlankDrawing, readPageColor, selectTool } from './support/canvas';
import { expect, test } from './support/test';

const PAPER_COLOR = '#FFFFFF';
const LINE = [300, 576, 850].map(x => ({ x, y: 1300 }));

test(
  '10. Keep on an earlier round makes a branch and leaves later rounds',
  { tag: '@acceptance' },
  async ({ page }) => {
    const branches = page.getByRole('radiogroup', { name: 'Round branches' });
    const getRoundRadio = roundIndex => page.getByRole('radio', { name: `Round ${roundIndex}` }).first();
    await openBlankDrawing(page);
    await drawStroke(page, createCircle({ x: 576, y: 800 }, 200));
    for (const [prompt, x] of [
      ['a sun', 300],
      ['a cloud', 800],
    ]) {
      await openAiSheet(page, createCircle({ x, y: 300 }, 120));
      await fillAiSheet(page, { mode: 'Add', prompt });
      await getSendButton(page).click();
      await keepResult(page);
    }
    await expect(getRoundRadio(3)).toBeChecked();

    await getRoundRadio(1).click();
    await expect(getRoundRadio(1)).toBeChecked();
    await selectTool(page, 'Draw');
    await selectTool(page, 'Marker');
    await drawStroke(page, LINE);
    await getKeepButton(page).click();
    await expect(getRoundRadio(4)).toBeChecked();
    expect(await readPageColor(page, LINE[1])).not.toBe(PAPER_COLOR);

    const roundsButton = page.getByRole('button', { name: 'Rounds' });
    await roundsButton.hover();
    await page.mouse.down();
    await expect(page.getByText('Showing round 1')).toBeVisible();
    expect(await readPageColor(page, LINE[1])).toBe(PAPER_COLOR);
    await page.mouse.up();

    await roundsButton.click();
    await expect(branches.getByRole('radio', { name: 'Round 4, From round 1' })).toBeChecked();
    await expect(branches.getByRole('radio', { name: 'Round 3, Added “a cloud”' })).toBeVisible();
  },
);
