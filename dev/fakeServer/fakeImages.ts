import { PNG } from 'pngjs';

/** The opaque color of each version's result, as 0xRRGGBBAA. */
const VERSION_COLORS = [0xe0_30_30_ff, 0x30_a0_30_ff, 0x30_30_e0_ff];

/** Returns one base64 PNG per version: `image` with the selected pixels in that version's color. */
function paintVersions(image: PNG, versionCount: number, isSelected: (byteOffset: number) => boolean): string[] {
  return VERSION_COLORS.slice(0, versionCount).map(color => {
    for (let byteOffset = 0; byteOffset < image.data.length; byteOffset += 4) {
      if (isSelected(byteOffset)) {
        image.data.writeUInt32BE(color, byteOffset);
      }
    }
    return PNG.sync.write(image, { filterType: 0 }).toString('base64');
  });
}

async function decodePng(file: Blob): Promise<PNG> {
  return PNG.sync.read(Buffer.from(await file.arrayBuffer()));
}

/** Fills the mask's white area. */
export async function createEditedImages(imageFile: Blob, maskFile: Blob, versionCount: number): Promise<string[]> {
  const mask = await decodePng(maskFile);
  return paintVersions(await decodePng(imageFile), versionCount, byteOffset => mask.data.readUInt8(byteOffset) >= 128);
}

/** Fills the lower half of a white page. */
export function createNewImages(width: number, height: number, versionCount: number): string[] {
  const image = new PNG({ width, height });
  image.data.fill(255);
  return paintVersions(image, versionCount, byteOffset => byteOffset >= image.data.length / 2);
}
