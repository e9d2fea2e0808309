import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { limitSize } from '@/engine/geometry';
import type { PhotoLibrary, PhotoPicker, Sharing } from '@/shared/services';

async function writeUprightPng(uri: string, maxSideLength: number): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > maxSideLength) {
      // Both sides are given, because Android rounds a derived side down, which can make it 0.
      const resizedImage = await context.resize(limitSize({ width, height }, maxSideLength)).renderAsync();
      image.release();
      image = resizedImage;
    }
    return new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
  } finally {
    // A 48 MP bitmap takes 195 MB, too much to leave until garbage collection.
    image?.release();
    context.release();
  }
}

/** Android finds no MIME type for a URI whose file name has one of these characters, and then refuses the photo. */
function encodePunctuation(uri: string): string {
  return uri.replace(/[!$&'+,;=@~]/g, character => `%${character.charCodeAt(0).toString(16)}`);
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const permission = await requestMediaLibraryPermissionsAsync();
    if (!permission.granted) {
      return { status: 'denied' };
    }
    const result = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const asset = result.assets?.[0];
    if (asset === undefined) {
      return { status: 'cancelled' };
    }
    return { status: 'picked', photo: { uri: asset.uri, fileName: asset.fileName ?? null } };
  },
  async convertToPng(photo, maxSideLength) {
    // `photo.uri` is the picker's copy in the cache directory, which still holds the photo's location.
    const file = await writeUprightPng(photo.uri, maxSideLength).finally(() => new File(photo.uri).delete());
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};

export const devicePhotoLibrary: PhotoLibrary = {
  async savePhoto(uri) {
    const isWriteOnly = true;
    const permission = await requestPermissionsAsync(isWriteOnly);
    if (!permission.granted) {
      return 'denied';
    }
    await Asset.create(encodePunctuation(uri));
    return 'saved';
  },
};

export const deviceSharing: Sharing = {
  sharePng: uri => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
