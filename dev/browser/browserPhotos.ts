import { launchImageLibraryAsync } from 'expo-image-picker';

import { limitSize } from '@/engine/geometry';
import { openEncodedImage, withDisposables } from '@/engine/raster';
import type { PhotoLibrary, PhotoPicker, Sharing } from '@/shared/services';

/** Many encoders start a WebP file's EXIF chunk with this JPEG prefix, which Skia does not accept there. */
const EXIF_PREFIX = 'Exif\0\0';

function downloadFile(uri: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: 'drawing.png' }).click();
}

/** Chromium ignores a WebP file's EXIF orientation, so Skia decodes that format. */
async function convertWebpToPng(file: Blob): Promise<Blob> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const prefixOffset = new TextDecoder('latin1').decode(bytes).lastIndexOf(EXIF_PREFIX);
  if (prefixOffset >= 0) {
    const chunkLength = new DataView(bytes.buffer).getUint32(prefixOffset - 4, true);
    bytes.copyWithin(prefixOffset, prefixOffset + EXIF_PREFIX.length, prefixOffset + chunkLength);
  }
  return new Blob([withDisposables(track => track(openEncodedImage(bytes)).encodeToBytes()).slice()]);
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const result = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const asset = result.assets?.[0];
    return asset
      ? { status: 'picked', photo: { uri: asset.uri, fileName: asset.fileName ?? null } }
      : { status: 'cancelled' };
  },
  async convertToPng(photo, maxSideLength) {
    const response = await fetch(photo.uri);
    const file = await response.blob();
    const bitmap = await createImageBitmap(file.type === 'image/webp' ? await convertWebpToPng(file) : file);
    const { width, height } = limitSize({ width: bitmap.width, height: bitmap.height }, maxSideLength);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const png = await canvas.convertToBlob({ type: 'image/png' });
    return new Uint8Array(await png.arrayBuffer());
  },
};

export const browserPhotoLibrary: PhotoLibrary = {
  async savePhoto(uri) {
    downloadFile(uri);
    return 'saved';
  },
};

export const browserSharing: Sharing = { sharePng: async uri => downloadFile(uri) };
