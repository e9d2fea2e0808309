import sharp from 'sharp';

import { parsePrompt, type StyleName } from '../parsePrompt';
import { openRaster, type Raster, readRaster } from '../raster/raster';
import { type Style, STYLES } from '../raster/styles';
import { findSubject, type Subject } from '../sprites/catalog';
import { loadSprite } from '../sprites/sprite';
import { addSprite, replaceWithSprite } from './drawSubject';
import { analyzeEditArea, hasFilledShapes } from './editArea';
import { smoothLines } from './smoothLines';

const DEFAULT_LINE_WIDTH = 7;

/** Real models return the whole picture shifted and tinted, and the server has to undo both. */
const DISTORTIONS = [
  { shift: { left: 2, top: 1 }, tint: [-3, -4, -6] },
  { shift: { left: 1, top: 3 }, tint: [4, -2, -5] },
  { shift: { left: 3, top: 2 }, tint: [-6, -3, 3] },
];

/** Returns the edited page as a PNG. */
export async function drawEdit(
  prompt: string,
  imagePng: Buffer,
  maskPng: Buffer,
  versionIndex: number,
): Promise<Buffer> {
  const { verb, userText, styleName, lineWidth = DEFAULT_LINE_WIDTH } = parsePrompt(prompt);
  const page = await readRaster(sharp(imagePng).flatten({ background: 'white' }));
  const area = await analyzeEditArea(page, maskPng, lineWidth);

  if (verb === 'Fix') {
    await smoothLines(area, versionIndex);
  } else {
    const subject = findSubject(userText);
    const drawSubject = verb === 'Replace' ? replaceWithSprite : addSprite;
    await drawSubject(area, await loadSprite(subject, versionIndex), await selectStyle(page, subject, styleName));
  }

  const { x: left, y: top, width, height } = area.pageBounds;
  const editedPage = await readRaster(
    openRaster(page).composite([{ input: area.image.data, raw: { width, height, channels: 4 }, left, top }]),
  );
  return encodeDistortedPng(editedPage, versionIndex);
}

/** A drawing made of lines alone gets lines alone, unless the prompt names a color. */
async function selectStyle(page: Raster, subject: Subject, styleName: StyleName = 'simple'): Promise<Style> {
  const usesFlatColor = styleName === 'simple' && (subject.color !== undefined || (await hasFilledShapes(page)));
  return STYLES[usesFlatColor ? 'flat' : styleName];
}

function encodeDistortedPng(page: Raster, versionIndex: number): Promise<Buffer> {
  const { shift, tint } = DISTORTIONS[versionIndex % DISTORTIONS.length]!;
  return openRaster(page)
    .extract({ left: 0, top: 0, width: page.width - shift.left, height: page.height - shift.top })
    .extend({ ...shift, extendWith: 'copy' })
    .removeAlpha()
    .linear([1, 1, 1], tint)
    .png({ compressionLevel: 1 })
    .toBuffer();
}
