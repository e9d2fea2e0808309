import type { SkImage } from '@shopify/react-native-skia';
import { useCallback } from 'react';

import { MAX_PAGE_SIDE } from '@/entities/drawing';
import { runWithBusyOverlay, showDialog } from '@/shared/model';
import { useServices, type PickedPhoto, type Services } from '@/shared/services';

import { decodePhoto } from '../lib/decodePhoto';

export function showImportError(message: string): void {
  showDialog({ title: "Couldn't use that picture", message, buttons: [{ label: 'OK', variant: 'primary' }] });
}

async function pickPhoto({ photoPicker, openSystemSettings }: Services): Promise<PickedPhoto | null> {
  const outcome = await photoPicker.pickPhoto().catch(() => null);
  if (outcome === null) {
    showImportError(
      "Your photo library couldn't hand it over. If it's stored in the cloud, check your connection and try again.",
    );
  } else if (outcome.status === 'denied') {
    showDialog({
      title: 'Allow access to photos',
      message: 'Scribloop needs your permission to open a photo. It only reads the one you pick.',
      buttons: [
        { label: 'Not now' },
        { label: 'Open Settings', variant: 'primary', onPress: () => void openSystemSettings() },
      ],
    });
  }
  return outcome?.status === 'picked' ? outcome.photo : null;
}

async function loadPhoto(
  { photoPicker, backgroundWork }: Services,
  photo: PickedPhoto,
  maxSideLength: number,
): Promise<SkImage | null> {
  try {
    return await decodePhoto(await photoPicker.convertToPng(photo, maxSideLength), backgroundWork);
  } catch {
    const fileLabel = photo.fileName === null ? 'The file' : `“${photo.fileName}”`;
    showImportError(
      `${fileLabel} is damaged, or is in a format that this device can't read. Try a JPEG or PNG copy of it.`,
    );
    return null;
  }
}

/**
 * Returns a function that lets the user pick a photo and resolves to its pixels, which the caller disposes. It resolves
 * to null when the user cancels, or after it has explained a failure in a dialog.
 */
export function usePhotoPicker(): (maxSideLength?: number) => Promise<SkImage | null> {
  const services = useServices();

  return useCallback(
    // The overlay also covers picking: it blocks a second tap, and a cloud photo downloads after the picker closes.
    (maxSideLength = MAX_PAGE_SIDE) =>
      runWithBusyOverlay('Opening photo', async () => {
        const photo = await pickPhoto(services);
        return photo && loadPhoto(services, photo, maxSideLength);
      }),
    [services],
  );
}
