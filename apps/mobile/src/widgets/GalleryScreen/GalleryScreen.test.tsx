import { createTestDevice } from '@test/createTestDevice';
import { advanceTime, renderApp, restartApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderImage } from '@/engine/raster';
import { decodeImage, getPixel } from '@/engine/raster/testing';
import { DrawingLibrary } from '@/entities/drawing';

const PAGE_SIZE = { width: 30, height: 40 };

async function createDeviceWithDrawings(titles) {
  const device = createTestDevice();
  const library = new DrawingLibrary(device.services);
  const drawingIds = [];
  for (const title of titles) {
    drawingIds.push((await library.createDrawing({ size: PAGE_SIZE, title })).id);
  }
  return { device, drawingIds };
}

function readSummaries(device) {
  const { catalog } = new DrawingLibrary(device.services);
  return catalog.store.getState().drawingIds.map(id => catalog.getSummary(id));
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

async function selectCardAction(cardName, actionName) {
  fireEvent(screen.getByRole('button', { name: cardName }), 'longPress');
  await pressButton(actionName);
}

describe('starting a drawing', () => {
  it('shows the empty state and two credits on the first launch', async () => {
    await renderApp();

    expect(screen.getByText('No drawings yet')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Credits: 2' })).toBeOnTheScreen();
  });

  it('creates one drawing for a double tap on New blank', async () => {
    const device = await renderApp();

    fireEvent.press(screen.getByRole('button', { name: 'New blank' }));
    await pressButton('New blank');

    expect(readSummaries(device)).toMatchObject([{ drawing: { width: 1152, height: 1536 } }]);
  });

  it.each([
    ['Square', { width: 1536, height: 1536 }],
    ['Landscape', { width: 1536, height: 1152 }],
  ])('creates a page of the shape %s', async (shapeName, expectedSize) => {
    const device = await renderApp();

    await pressButton('Choose a page shape');
    await pressButton(shapeName);

    expect(readSummaries(device)).toMatchObject([{ drawing: expectedSize }]);
  });

  it('reports a full disk', async () => {
    (await renderApp()).failFileWrites();

    await pressButton('New blank');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save a new drawing/);
  });
});

describe('the grid', () => {
  it('renders only the first rows of a long list', async () => {
    const { device } = await createDeviceWithDrawings(Array(40).fill('Cat'));

    await renderApp({ device });

    expect(screen.getAllByText('Cat')).toHaveLength(8);
  });

  it('keeps a new title after a restart', async () => {
    const { device } = await createDeviceWithDrawings(['Cat']);
    await renderApp({ device });

    await selectCardAction('Cat', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), '  Marmalade ');
    await pressButton('Rename');
    await restartApp({ device });

    expect(screen.getByRole('button', { name: 'Marmalade, Just now' })).toBeOnTheScreen();
  });

  it('does not accept a blank title', async () => {
    await renderApp(await createDeviceWithDrawings(['Cat']));

    await selectCardAction('Cat', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), '  ');

    expect(screen.getByRole('button', { name: 'Rename' })).toBeDisabled();
  });

  it('duplicates a drawing through a screen reader action', async () => {
    await renderApp(await createDeviceWithDrawings(['Cat']));

    fireEvent(screen.getByRole('button', { name: 'Cat' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Duplicate' },
    });
    await advanceTime(100);

    expect(screen.getAllByText(/^Cat/)).toHaveLength(2);
  });

  it('reports a copy that could not be saved', async () => {
    (await renderApp(await createDeviceWithDrawings(['Cat']))).failFileWrites();

    await selectCardAction('Cat', 'Duplicate');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save the copy/);
  });

  it('keeps a drawing when its deletion is cancelled', async () => {
    await renderApp(await createDeviceWithDrawings(['Cat']));

    await selectCardAction('Cat', 'Delete');
    await pressButton('Cancel');

    expect(screen.getByText('Cat')).toBeOnTheScreen();
  });

  it('deletes every file of a drawing, including its export', async () => {
    const { device, drawingIds } = await createDeviceWithDrawings(['Cat']);
    device.services.fileStore.writeFile('exports/Cat.png', 'png');
    await renderApp({ device });

    await selectCardAction('Cat', 'Delete');
    await pressButton('Delete');

    expect(screen.getByText('No drawings yet')).toBeOnTheScreen();
    expect([...device.files.keys()].filter(path => path.includes(drawingIds[0]) || path.includes('Cat'))).toEqual([]);
  });

  it('shows a damaged drawing beside the others', async () => {
    const { device, drawingIds } = await createDeviceWithDrawings(['Cat', 'Dog']);
    const manifestPaths = [...device.files.keys()].filter(
      path => path.includes(drawingIds[1]) && path.endsWith('.json'),
    );
    manifestPaths.forEach(path => device.services.fileStore.writeFile(path, '{}'));

    await renderApp({ device });

    expect(screen.getByText('Damaged drawing')).toBeOnTheScreen();
    expect(screen.getByText('Cat')).toBeOnTheScreen();
  });
});

describe('importing a photo', () => {
  async function renderWithTransparentPhoto() {
    const device = await renderApp();
    const { photoPicker } = device.services;
    photoPicker.pickPhoto.mockResolvedValue({ status: 'picked', photo: { uri: 'file:///a', fileName: 'rose.webp' } });
    photoPicker.convertToPng.mockResolvedValue(renderImage(PAGE_SIZE, () => {}).encodeToBytes());
    return device;
  }

  it("creates a drawing of the photo's size", async () => {
    const device = await renderWithTransparentPhoto();

    await pressButton('Import photo');

    expect(readSummaries(device)).toMatchObject([{ drawing: PAGE_SIZE }]);
  });

  it('shows transparency as paper in the thumbnail', async () => {
    const device = await renderWithTransparentPhoto();

    await pressButton('Import photo');

    const thumbnailPath = readSummaries(device)[0].thumbnailUri.replace('memory:///', '');
    const thumbnail = decodeImage(device.services.fileStore.readBytes(thumbnailPath));
    expect(getPixel(thumbnail, { x: 5, y: 5 })).toEqual([255, 255, 255, 255]);
  });

  it('names a file that cannot be decoded', async () => {
    const device = await renderWithTransparentPhoto();
    device.services.photoPicker.convertToPng.mockRejectedValue(new Error('decode failed'));

    await pressButton('Import photo');

    expect(screen.getByText(/“rose.webp” is damaged/)).toBeOnTheScreen();
  });

  it('reports a full disk', async () => {
    (await renderWithTransparentPhoto()).failFileWrites();

    await pressButton('Import photo');

    expect(screen.getByText(/isn't enough storage/)).toBeOnTheScreen();
  });

  it('offers Open Settings when access is denied', async () => {
    const { services } = await renderApp();
    services.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });

    await pressButton('Import photo');
    await pressButton('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('returns to the Gallery when the picker is cancelled', async () => {
    await renderApp();

    await pressButton('Import photo');

    expect(screen.getByText('No drawings yet')).toBeOnTheScreen();
  });
});

it('leads from an unknown link to the Gallery', async () => {
  await renderApp({ url: '/no-such-screen' });

  await pressButton('Go to Gallery');

  expect(screen.getByText('No drawings yet')).toBeOnTheScreen();
});
