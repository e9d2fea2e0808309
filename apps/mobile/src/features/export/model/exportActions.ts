import { triggerHaptic } from '@/shared/lib';
import { runWithBusyOverlay, showDialog, showToast } from '@/shared/model';
import type { Services } from '@/shared/services';

import { writeExportFile, type ExportRequest } from '../lib/exportFile';

async function shareFile({ sharing }: Services, uri: string): Promise<void> {
  await sharing.sharePng(uri).catch(() => showToast("Couldn't open sharing. Try again.", { tone: 'error' }));
}

function showShareDialog(services: Services, uri: string): void {
  showDialog({
    title: "Can't save to Photos",
    message: "Scribloop isn't allowed to add to your photo library. You can share the picture instead.",
    buttons: [
      { label: 'Not now' },
      { label: 'Open Settings', onPress: () => void services.openSystemSettings() },
      { label: 'Share', variant: 'primary', onPress: () => void shareFile(services, uri) },
    ],
  });
}

export async function shareDrawing(services: Services, request: ExportRequest): Promise<void> {
  try {
    await shareFile(services, await runWithBusyOverlay('Preparing picture', () => writeExportFile(services, request)));
  } catch {
    showToast("Couldn't prepare the picture. Free up some storage and try again.", { tone: 'error' });
  }
}

export async function saveDrawingToPhotos(services: Services, request: ExportRequest): Promise<void> {
  try {
    await runWithBusyOverlay('Saving to Photos', async () => {
      const uri = await writeExportFile(services, request);
      if ((await services.photoLibrary.savePhoto(uri)) === 'denied') {
        showShareDialog(services, uri);
      } else {
        triggerHaptic('success');
        showToast('Saved to Photos', { tone: 'success' });
      }
    });
  } catch {
    showToast("Couldn't save to Photos. Free up some storage and try again.", { tone: 'error' });
  }
}
