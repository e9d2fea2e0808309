import { screen } from '@testing-library/react-native';

import { decodeImage, getAlpha } from '@/engine/raster/testing';

import { openCanvas, pressControl } from '../../testing';

const EXPORT_PATH = 'exports/Our house.png';

async function openExportSheet() {
  const { device } = await openCanvas({ drawing: { title: 'Our house' } });
  await pressControl('Save or share');
  return device.services;
}

it('saves the drawing to Photos', async () => {
  const { fileStore, photoLibrary } = await openExportSheet();

  await pressControl('Save to Photos');

  expect(photoLibrary.savePhoto).toHaveBeenCalledWith(fileStore.getUri(EXPORT_PATH));
  expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
});

it('shares a transparent picture', async () => {
  const { fileStore, sharing } = await openExportSheet();

  await pressControl('Transparent', 'radio');
  await pressControl('Share');

  expect(sharing.sharePng).toHaveBeenCalledWith(fileStore.getUri(EXPORT_PATH));
  expect(getAlpha(decodeImage(fileStore.readBytes(EXPORT_PATH)), { x: 10, y: 10 })).toBe(0);
});

it('offers Share when the photo library is denied', async () => {
  const { fileStore, photoLibrary, sharing } = await openExportSheet();
  photoLibrary.savePhoto.mockResolvedValue('denied');

  await pressControl('Save to Photos');
  await pressControl('Share');

  expect(sharing.sharePng).toHaveBeenCalledWith(fileStore.getUri(EXPORT_PATH));
});

it('reports a failed save', async () => {
  const { photoLibrary } = await openExportSheet();
  photoLibrary.savePhoto.mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Save to Photos');

  expect(screen.getByText(/Couldn't save to Photos/)).toBeOnTheScreen();
});
