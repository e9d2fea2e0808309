import { createCirclePolygon, createRectPolygon } from '@/engine/geometry';
import { advanceTime, restartApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { renderImage } from '@/engine/raster';
import { drawPolygon } from '@/engine/raster/testing';

import { drawLasso, drawStroke, openCanvas, PAGE_SIZE, pressControl, readPageColor } from '../../testing';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

/** A red dot on paper at the top of a page that is blue from y = 100 down. A clip starts in the page's center. */
const DOT_CENTER = { x: 60, y: 50 };
const LASSO = createCirclePolygon(DOT_CENTER, 40);
const PASTED_DOT = { x: 120, y: 160 };
const PASTED_SURROUND = { x: 120, y: 190 };
const [RED, BLUE, WHITE] = ['#FF0000', '#0000FF', '#FFFFFF'];

beforeEach(() => {
  getStringAsync.mockReset().mockResolvedValue('');
  setStringAsync.mockReset().mockResolvedValue(true);
});

async function copyDot() {
  const fill = renderImage(PAGE_SIZE, canvas => {
    drawPolygon(canvas, createCirclePolygon(DOT_CENTER, 15), { color: RED });
    drawPolygon(canvas, createRectPolygon({ x: 0, y: 100, ...PAGE_SIZE }), { color: BLUE });
  });
  const canvas = await openCanvas({ drawing: { changes: { images: { fill } } } });
  await drawLasso(LASSO);
  await pressControl('Copy');
  return canvas;
}

async function openPaste() {
  await pressControl('More');
  await pressControl('Paste');
  await advanceTime(300);
}

const readClipColors = () => [PASTED_DOT, PASTED_SURROUND].map(readPageColor);

it('leads from an empty tray to the lasso', async () => {
  await openCanvas();
  await openPaste();

  await pressControl('Circle a part');

  expect(screen.getByRole('button', { name: 'Lasso' })).toBeSelected();
});

it('previews the clip with its paper, and without it after Remove paper', async () => {
  await copyDot();
  await openPaste();
  expect(readClipColors()).toEqual([RED, WHITE]);

  await pressControl('Remove paper', 'switch');
  await advanceTime(100);

  expect(readClipColors()).toEqual([RED, BLUE]);
});

it('pastes as one undo step', async () => {
  await copyDot();
  await openPaste();
  await pressControl('Paste here');
  await advanceTime(100);
  expect(readClipColors()).toEqual([RED, WHITE]);

  await pressControl('Undo');

  expect(readClipColors()).toEqual([BLUE, BLUE]);
});

it('leaves the drawing unchanged when closed', async () => {
  await copyDot();
  await openPaste();

  await pressControl('Close');

  expect(readClipColors()).toEqual([BLUE, BLUE]);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('keeps a paste after its clip is deleted and the app restarts', async () => {
  const { device, url } = await copyDot();
  await openPaste();
  await pressControl('Paste here');
  await openPaste();
  await pressControl('Delete clip');
  await pressControl('Delete');

  await restartApp({ device, url });
  await advanceTime(100);

  expect(device.services.fileStore.listDirectory('clips')).toEqual([]);
  expect(readClipColors()).toEqual([RED, WHITE]);
});

it('starts from the clip whose id is on the system clipboard', async () => {
  await copyDot();
  await drawStroke(LASSO);
  await pressControl('Copy');
  const [[olderClipId]] = setStringAsync.mock.calls;
  getStringAsync.mockResolvedValue(olderClipId);
  expect(getStringAsync).not.toHaveBeenCalled();

  await openPaste();

  expect(screen.getByRole('radio', { name: 'Clip 2 of 2' })).toBeChecked();
});

it('keeps the lasso when the copy cannot be saved', async () => {
  const { device } = await copyDot();
  await drawStroke(LASSO);
  device.failFileWrites();

  await pressControl('Copy');

  expect(screen.getByText("Couldn't copy it. Free up some space and try again.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
});

it('keeps the clip in place when the paste fails', async () => {
  const { device } = await copyDot();
  await openPaste();
  jest.spyOn(device.services.backgroundWork, 'renderPicture').mockRejectedValue(new Error('Out of memory'));

  await pressControl('Paste here');

  expect(screen.getByText("Couldn't paste it. Make it smaller and try again.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Paste here' })).toBeEnabled();
});

it('shows a message when the image of a clip is damaged', async () => {
  const { fileStore } = (await copyDot()).device.services;
  fileStore.deletePath(`clips/${fileStore.listDirectory('clips')[0]}/image.png`);

  await openPaste();

  expect(screen.getByText("This clip can't be opened. Copy the part again.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Paste here' })).toBeDisabled();
});
