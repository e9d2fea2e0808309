import sharp from 'sharp';

import { getContrast, MIN_TEXT_CONTRAST } from '../../apps/mobile/test/contrast';

const MIN_TARGET_SIDE = 44;

/** Runs in the page. Lists the enabled controls and text that a screen reader reaches and nothing covers. */
function collectElements() {
  const isReachable = element =>
    element.checkVisibility({ opacityProperty: true }) &&
    !element.closest('[aria-hidden=true], [aria-disabled=true], #outcome-panel');
  const isUncovered = element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.parentElement.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  };
  const describeElement = element => ({
    name: element.ariaLabel ?? element.textContent,
    box: element.getBoundingClientRect().toJSON(),
    colorChannels: getComputedStyle(element).color.match(/\d+/g).slice(0, 3).map(Number),
  });
  const findElements = selector => [...document.querySelectorAll(selector)].filter(isReachable);

  return {
    controls: findElements('button, input, textarea, [role=radio], [role=switch], [role=slider], [role=checkbox]').map(
      describeElement,
    ),
    texts: findElements('[dir=auto]:not(:empty)').filter(isUncovered).map(describeElement),
  };
}

function formatColor(channels) {
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** Frames are SVG, so the color behind a text is read from the screenshot: the most frequent one in its box. */
function findBackgroundColor({ data, info }, box) {
  const pixelCounts = new Map();
  for (let y = Math.max(0, Math.ceil(box.top)); y < Math.min(info.height, box.bottom); y += 1) {
    for (let x = Math.max(0, Math.ceil(box.left)); x < Math.min(info.width, box.right); x += 1) {
      const offset = (y * info.width + x) * info.channels;
      const color = formatColor(data.subarray(offset, offset + 3));
      pixelCounts.set(color, (pixelCounts.get(color) ?? 0) + 1);
    }
  }
  return [...pixelCounts].sort((first, second) => second[1] - first[1])[0][0];
}

/** Describes each control without a name or a 44 pt target, and each text with a contrast under 4.5. */
export async function findAccessibilityViolations(page) {
  const { controls, texts } = await page.evaluate(collectElements);
  const screenshot = await sharp(await page.screenshot({ scale: 'css' }))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const violations = controls.length > 0 && texts.length > 0 ? [] : ['the screen has no controls or no text'];

  for (const { name, box } of controls) {
    if (name === '') {
      violations.push(`the control at (${box.x}, ${box.y}) has no name`);
    }
    if (Math.round(Math.min(box.width, box.height)) < MIN_TARGET_SIDE) {
      violations.push(`"${name}" is ${box.width} x ${box.height}`);
    }
  }
  for (const { name, box, colorChannels } of texts) {
    const contrast = getContrast(formatColor(colorChannels), findBackgroundColor(screenshot, box));
    if (contrast < MIN_TEXT_CONTRAST) {
      violations.push(`"${name}" has a contrast of ${contrast.toFixed(2)}`);
    }
  }
  return violations;
}
