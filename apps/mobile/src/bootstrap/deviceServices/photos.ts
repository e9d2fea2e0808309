import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import type { PhotoLibrary, PhotoPicker, Sharing } from '@/shared/services';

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
    const context = ImageManipulator.manipulate(photo.uri);
    const { width, height } = await context.renderAsync();
    if (Math.max(width, height) > maxSideLength) {
      context.resize(width >= height ? { width: maxSideLength } : { height: maxSideLength });
    }
    const image = await context.renderAsync();
    const file = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};

export const devicePhotoLibrary: PhotoLibrary = {
  async savePhoto(uri) {
    const isWriteOnly = true;
    const permission = await requestPermissionsAsync(isWriteOnly);
    if (!permission.granted) {
      return 'denied';
    }
    await Asset.create(uri);
    return 'saved';
  },
};

export const deviceSharing: Sharing = {
  sharePng: uri => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
