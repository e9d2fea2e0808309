import { Skia } from '@shopify/react-native-skia';
import { createCirclePolygon } from '@/engine/geometry';
import { advanceTime } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { renderImage } from '@/engine/raster';
import { drawPolygon, getPixel } from '@/engine/raster/testing';

import { openCanvas, PAGE_SIZE, pressControl, pressPage, readPageColor, readSavedState, tapPage } from '../../testing';

const BALL_CENTER = { x: 120, y: 160 };
const BALL_EDGE = { x: 61, y: 160 };
const SKY_POINT = { x: 20, y: 160 };
const [SKY_COLOR, BLACK, WHITE] = ['#99CCFF', '#000000', '#FFFFFF'];

function createBallPhoto(size = PAGE_SIZE) {
  return renderImage(size, canvas => {
    canvas.drawColor(Skia.Color(SKY_COLOR));
    drawPolygon(canvas, createCirclePolygon({ x: size.width / 2, y: size.height / 2 }, 60), { color: '#802010' });
  });
}

async function openExtractLines(background) {
  const changes = background ? { images: { background }, backgroundKind: 'photo' } : undefined;
  const canvas = await openCanvas({ drawing: { changes } });
  await pressControl('More');
  await pressControl('Extract lines');
  await advanceTime(300);
  await advanceTime(100);
  return canvas;
}

it('opens from the suggestion on an unedited photo', async () => {
  await openCanvas({ drawing: { changes: { images: { background: createBallPhoto() }, backgroundKind: 'photo' } } });

  await pressControl('Make a coloring page');

  expect(screen.getByRole('heading', { name: 'Extract lines' })).toBeOnTheScreen();
});

it('previews the lines of the background, and the photo while the page is held', async () => {
  await openExtractLines(createBallPhoto());
  expect([SKY_POINT, BALL_EDGE, BALL_CENTER].map(readPageColor)).toEqual([WHITE, BLACK, WHITE]);

  pressPage(SKY_POINT);
  await advanceTime(600);
  await advanceTime(100);

  expect(readPageColor(SKY_POINT)).toBe(SKY_COLOR);
});

it('keeps the lines as a new round with the photo hidden', async () => {
  const canvas = await openExtractLines(createBallPhoto());

  await pressControl('Keep lines');

  const { rounds, layers } = await readSavedState(canvas);
  expect(rounds.map(({ source }) => source)).toEqual(['manual', 'extract']);
  expect(layers.visibility.background).toBe(false);
  expect(getPixel(layers.images.background, SKY_POINT)).toEqual([0x99, 0xcc, 0xff, 255]);
});

it('gives lines that Fill respects', async () => {
  await openExtractLines(createBallPhoto());
  await pressControl('Keep lines');

  await pressControl('Fill');
  await tapPage(BALL_CENTER);

  expect(readPageColor(BALL_CENTER)).not.toBe(WHITE);
  expect(readPageColor(SKY_POINT)).toBe(WHITE);
});

it('fits a picture from the device to the page and keeps it as the hidden background', async () => {
  const canvas = await openExtractLines(null);
  const { photoPicker } = canvas.device.services;
  photoPicker.pickPhoto.mockResolvedValue({ status: 'picked', photo: { uri: 'file:///ball.png', fileName: null } });
  photoPicker.convertToPng.mockResolvedValue(createBallPhoto({ width: 240, height: 160 }).encodeToBytes());

  await pressControl('Choose a picture');
  await advanceTime(100);
  await pressControl('Keep lines');

  const { layers } = await readSavedState(canvas);
  expect(getPixel(layers.images.strokes, BALL_EDGE)).toEqual([0, 0, 0, 255]);
  expect(layers).toMatchObject({ backgroundKind: 'photo', visibility: { background: false } });
});

it('shows a message when a picture has no lines', async () => {
  await openExtractLines(renderImage(PAGE_SIZE, canvas => canvas.drawColor(Skia.Color(SKY_COLOR))));

  expect(screen.getByText('No lines found. Turn up Detail or try another picture.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Keep lines' })).toBeDisabled();
});

it('stays open when the round cannot be saved', async () => {
  const { device } = await openExtractLines(createBallPhoto());
  device.failFileWrites();

  await pressControl('Keep lines');

  expect(screen.getByText("Couldn't save the lines. Free up some space and try again.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Keep lines' })).toBeEnabled();
});
