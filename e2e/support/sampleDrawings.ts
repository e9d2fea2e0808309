import { readFile } from 'node:fs/promises';

import { createArc, drawStroke, getStage, measurePage, selectColor, selectTool, tapPage } from './canvas';

/** A sample's coordinates span 100 x 133 units of a portrait page. */
const SAMPLE_WIDTH = 100;
const POINT_SPACING = 2;

/** The browser storage that holds the samples, which samples.setup.ts draws once for all scenarios. */
export const SAMPLE_STATE_PATH = 'screenshots/samples.json';

/** `outline` is an SVG path with one stroke per subpath. `fills` lists the points to tap with each palette color. */
export const SAMPLE_DRAWINGS = {
  boat: {
    title: 'Sunday sail',
    outline: `M0 100Q8 94 16 100Q25 106 33 100Q42 94 50 100Q58 106 67 100Q75 94 83 100Q92 106 100 100
      M28 103L16 84L84 84L72 97 M50 84L50 20 M50 24L82 76L50 76 M50 36L22 76L50 76
      M14 20A9 9 0 1 1 32 20A9 9 0 1 1 14 20L15 16 M68 20Q72 16 75 21Q78 16 82 20`,
    fills: {
      Blue: [{ x: 50, y: 120 }],
      Red: [{ x: 50, y: 90 }],
      Yellow: [
        { x: 23, y: 20 },
        { x: 42, y: 68 },
      ],
      Pink: [{ x: 60, y: 64 }],
    },
  },
  cactus: {
    title: 'Desk cactus',
    outline: `M28 84L72 84L72 94L28 94L28 84L32 84 M33 94L37 120L63 120L67 94 M41 84L41 34Q50 18 59 34L59 84
      M41 72Q22 72 23 50Q28 42 33 50Q32 61 41 61 M59 64Q78 64 77 40Q72 32 67 40Q68 53 59 53
      M45 27Q41 15 50 15Q59 15 55 27 M44 102L44 104 M56 102L56 104 M45 110Q50 115 55 110 M50 40L50 48 M50 62L50 72`,
    fills: {
      Green: [
        { x: 50, y: 55 },
        { x: 28, y: 55 },
        { x: 72, y: 45 },
      ],
      Red: [{ x: 50, y: 89 }],
      Pink: [{ x: 50, y: 20 }],
      Yellow: [{ x: 50, y: 99 }],
    },
  },
  cat: {
    title: 'Marmalade',
    outline: `M28 42L26 18L42 30Q50 27 58 30L74 18L72 42Q80 70 50 70Q20 70 28 42L27 38
      M38 68Q22 92 28 114Q50 119 72 114Q78 92 62 68 M43 98L43 116 M57 98L57 116 M73 108Q94 106 88 84
      M41 45L41 49 M59 45L59 49 M43 58Q47 63 50 55Q53 63 57 58 M16 52L32 55 M17 62L32 59 M84 52L68 55 M83 62L68 59`,
    fills: {
      Orange: [
        { x: 50, y: 38 },
        { x: 50, y: 85 },
      ],
    },
  },
  house: {
    title: 'Our house',
    outline: `M8 66L31 42L55 66L8 66L10 64 M13 66L13 102L50 102L50 66 M40 51L40 40L46 40L46 57
      M19 102L19 85Q24 75 29 85L29 102 M34 73L46 73L46 85L34 85L34 73L37 73 M40 73L40 85 M34 79L46 79
      M0 100Q7 97 13 97 M50 99L68 99 M89 98L100 96
      M72 20A8 8 0 1 1 88 20A8 8 0 1 1 72 20A8 8 0 0 1 74 15 M80 4L80 8 M80 32L80 36 M64 20L68 20 M92 20L96 20
      M69 9L72 12 M91 9L88 12 M69 31L72 28 M91 31L88 28 M22 28L12 28Q4 20 15 19Q22 7 30 18Q43 18 37 28L19 28
      M59 91A5 5 0 1 1 69 91A5 5 0 1 1 59 91L60 88 M61 87L60 83 M67 87L69 83 M62 91L62 91 M66 91L66 91
      M68 94Q89 88 89 98Q89 105 77 104Q66 103 68 94 M87 94L92 89 M71 103L70 114 M76 104L76 113 M82 104L82 115
      M86 103L90 111 M9 115A2.5 2.5 0 1 1 14 115A2.5 2.5 0 1 1 9 115L10 113 M11.5 118L11 125
      M25 119A2.5 2.5 0 1 1 30 119A2.5 2.5 0 1 1 25 119L26 117 M27.5 122L28 128`,
    fills: {
      Green: [{ x: 50, y: 120 }],
      Red: [
        { x: 31, y: 57 },
        { x: 11.5, y: 115 },
      ],
      Yellow: [
        { x: 80, y: 20 },
        { x: 40, y: 94 },
        { x: 43, y: 45 },
        { x: 27.5, y: 119 },
      ],
      Blue: [
        { x: 24, y: 92 },
        { x: 22, y: 22 },
      ],
    },
  },
};

function sampleStrokes(page, outline) {
  return page.evaluate(
    ({ subpaths, spacing }) =>
      subpaths.map(subpath => {
        const element = document.createElementNS('http://www.w3.org/2000/svg', 'path');
        element.setAttribute('d', subpath);
        const pointCount = Math.ceil(element.getTotalLength() / spacing) + 1;
        return Array.from({ length: pointCount }, (_, index) => {
          const { x, y } = element.getPointAtLength(index * spacing);
          return { x, y };
        });
      }),
    { subpaths: outline.split(/(?=M)/), spacing: POINT_SPACING },
  );
}

/** Draws a sample on the open page with the current brush and Fill, and leaves Draw and black selected. */
export async function drawSample(page, { outline, fills }) {
  const scale = (await measurePage(page)).width / SAMPLE_WIDTH;
  const toPagePoint = ({ x, y }) => ({ x: x * scale, y: y * scale });

  for (const points of await sampleStrokes(page, outline)) {
    await drawStroke(page, points.map(toPagePoint));
  }
  await selectTool(page, 'Fill');
  for (const [colorName, points] of Object.entries(fills)) {
    await selectColor(page, colorName);
    for (const point of points) {
      await tapPage(page, toPagePoint(point));
    }
  }
  await selectColor(page, 'Black');
  await selectTool(page, 'Draw');
}

/** Opens the Gallery of a fresh install that holds the samples. */
export async function openSampleGallery(page, servers) {
  const { origins } = JSON.parse(await readFile(SAMPLE_STATE_PATH, 'utf8'));
  // Each worker serves the preview on its own port.
  await page.context().setStorageState({ cookies: [], origins: [{ ...origins[0], origin: servers.previewUrl }] });
  await page.goto('/');
}

export async function openHouseSample(page, servers) {
  await openSampleGallery(page, servers);
  await page.getByRole('button', { name: `${SAMPLE_DRAWINGS.house.title},` }).click();
  await getStage(page).waitFor();
}

/** Returns a lasso around the stick dog of the open house sample. */
export async function createDogLasso(page) {
  const scale = (await measurePage(page)).width / SAMPLE_WIDTH;
  const ellipse = { radiusX: 21 * scale, radiusY: 24 * scale, startAngle: 0, endAngle: 2 * Math.PI };
  return createArc({ x: 75 * scale, y: 97 * scale }, ellipse);
}
