import sharp, { type Sharp } from 'sharp';

import type { Size } from '@/engine/geometry';

/** Unpremultiplied RGBA pixels. */
export type Raster = Size & { data: Buffer };

export async function readRaster(image: Sharp): Promise<Raster> {
  const { data, info } = await image.toColourspace('srgb').ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function openRaster({ data, width, height }: Raster): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Stroke widths in `markup` are in output pixels, whatever transform applies. */
export function renderSvg(markup: string, { width, height }: Size): Promise<Raster> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    stroke-linecap="round" stroke-linejoin="round"><style>* { vector-effect: non-scaling-stroke }</style>${markup}</svg>`;
  return readRaster(sharp(Buffer.from(svg), { unlimited: true }));
}

/** Draws `overlay` onto the opaque `target`, which has the same size. */
export function drawOverlay(target: Raster, overlay: Raster): void {
  for (let offset = 0; offset < target.data.length; offset += 4) {
    const opacity = overlay.data[offset + 3]! / 255;
    if (opacity === 0) continue;
    for (let index = offset; index < offset + 3; index++) {
      target.data[index] = Math.round(target.data[index]! * (1 - opacity) + overlay.data[index]! * opacity);
    }
  }
}
