import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createCirclePolygon } from '@/engine/geometry';
import { renderImage } from '@/engine/raster';
import { createTestDevice } from '@test/createTestDevice';
import { interceptBackButton } from '@test/interceptBackButton';
import { advanceTime, pressControlAndSettle, restartApp, SETTLE_DURATION_MS } from '@test/renderApp';
import { useKeepAwake } from 'expo-keep-awake';

import { drawPolygon } from '@/engine/raster/testing';
import { trackSkiaMemory } from '@/entities/drawing/testing';

import { drawLasso, openCanvas, PAGE_SIZE, pressPage, readPageColor, readSavedState } from '../../testing';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const LASSO_CENTER = { x: 60, y: 80 };
const PAPER_COLOR = '#FFFFFF';
/** What the fake server paints inside the mask. */
const VERSION_COLORS = ['#E03030', '#30A030', '#3030E0'];
const OFFLINE_MESSAGE = "You're offline – AI needs a connection";

const PRECOMPUTE_DURATION_MS = 1000;

let device;
let drawingId;
let url;

const getPromptField = () => screen.getByLabelText('Describe the change');
const pressSend = () => pressControlAndSettle(/send, \d credit/i);
const findKeepButton = () => screen.findByRole('button', { name: 'Keep' });
const listRequestFiles = () => device.services.fileStore.listDirectory('ai-requests');

/** A ring inside the lasso, which leaves `LASSO_CENTER` blank. */
function renderRing() {
  return renderImage(PAGE_SIZE, canvas =>
    drawPolygon(canvas, createCirclePolygon(LASSO_CENTER, 20), { strokeWidth: 2 }),
  );
}

async function openSheet({ balance = 5, strokes = renderRing(), changes, ...fields } = {}) {
  const drawing = { ...fields, changes: { images: { strokes }, ...changes } };
  ({ device, drawingId, url } = await openCanvas({ device: createTestDevice({ balance }), drawing }));
  await drawLasso(createCirclePolygon(LASSO_CENTER, 30));
  await pressControlAndSettle('AI on the circled part');
}

async function openCompare(options) {
  await openSheet(options);
  await pressSend();
  await findKeepButton();
}

async function openProgress() {
  await openSheet();
  const resumeModel = device.server.pauseModel();
  await pressSend();
  return resumeModel;
}

describe('the AI Region sheet', () => {
  it.each([
    ['Add', 'Say what to add'],
    ['Replace', 'Say what goes here'],
  ])('requires a prompt for %s', async (modeLabel, expectedError) => {
    await openSheet();
    await pressControlAndSettle(modeLabel, 'radio');
    fireEvent.changeText(getPromptField(), '   ');

    await pressSend();

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(device.getRequests('/ai/edit')).toEqual([]);
  });

  it('sends no Fix for a blank lasso', async () => {
    await openSheet({ strokes: null });

    await pressSend();

    expect(screen.getByText(/^Nothing to fix here/)).toBeOnTheScreen();
    expect(device.getRequests('/ai/edit')).toEqual([]);
  });

  it('keeps the lasso and the prompt during a visit to Credits', async () => {
    await openSheet({ balance: 1 });
    fireEvent.changeText(getPromptField(), 'even legs');
    await pressControlAndSettle('3 versions', 'switch');
    await pressSend();
    await pressControlAndSettle(/^Buy 10 credits/);
    await pressControlAndSettle('Back');

    await pressSend();

    expect(device.getRequests('/ai/edit')).toMatchObject([{ mode: 'fix', prompt: 'even legs', versions: '3' }]);
  });

  it('sends the style of a generated drawing', async () => {
    await openCompare({ style: 'crayon' });

    expect(device.getRequests('/ai/edit')).toMatchObject([{ style: 'crayon' }]);
  });

  it('shows hidden lines and fills when it sends', async () => {
    await openCompare({ changes: { visibility: { fill: false, strokes: false } } });

    expect((await readSavedState({ device, drawingId })).layers.visibility).toMatchObject({
      fill: true,
      strokes: true,
    });
  });

  it('cannot send once the device is offline', async () => {
    await openSheet();

    act(() => device.setOnline(false));

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send, 1 credit' })).toBeDisabled();
  });

  it.each([
    ['refuse', "This request couldn't be drawn, not charged"],
    ['timeOut', 'Took too long, not charged'],
    ['fail', 'Something went wrong, not charged'],
  ])('reopens with its prompt and the reason after the model outcome %s', async (modelOutcome, expectedMessage) => {
    await openSheet();
    device.server.modelOutcome = modelOutcome;
    fireEvent.changeText(getPromptField(), 'even legs');

    await pressSend();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getPromptField()).toHaveDisplayValue('even legs');
  });
});

describe('consent', () => {
  it('names the provider before the first request', async () => {
    await openSheet();

    expect(screen.getByText(/through our server to Example AI/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Agree and send, 1 credit' })).toBeOnTheScreen();
  });

  it('is not asked twice', async () => {
    await openCompare();
    await pressControlAndSettle('Discard');

    await pressControlAndSettle('AI on the circled part');

    expect(screen.getByRole('button', { name: 'Send, 1 credit' })).toBeOnTheScreen();
  });

  it('is asked again, even for Try again, when the provider changes', async () => {
    await openCompare();
    device.server.modelProviderName = 'Other AI';
    await restartApp({ url, device });
    await advanceTime(SETTLE_DURATION_MS);

    await pressControlAndSettle(/^Try again/);

    expect(screen.getByText(/through our server to Other AI/)).toBeOnTheScreen();
    expect(device.getRequests('/ai/edit')).toHaveLength(1);
  });
});

describe('Progress', () => {
  it('keeps the screen awake', async () => {
    useKeepAwake.mockClear();

    await openProgress();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('makes the drawing read-only', async () => {
    await openProgress();

    expect(screen.getByRole('button', { name: 'Drawing options' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Draw' })).toBeNull();
  });

  it('returns to the sheet with the credit after Cancel', async () => {
    await openProgress();

    await pressControlAndSettle('Cancel');

    expect(screen.getByText('Change this part')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Credits: 5' })).toBeOnTheScreen();
  });

  it('continues in the Gallery, which links to the result', async () => {
    const resumeModel = await openProgress();
    await pressControlAndSettle('Back');

    resumeModel();
    await screen.findByText('Your picture is ready');
    await pressControlAndSettle('Open');

    expect(await findKeepButton()).toBeOnTheScreen();
  });

  it('is refunded and explained after the app was killed', async () => {
    await openProgress();

    await restartApp({ url, device });

    expect(await screen.findByText('The app closed before your picture arrived, not charged')).toBeOnTheScreen();
    expect(device.getServerBalance()).toBe(5);
  });
});

describe('Compare', () => {
  it('shows the original only while the page is held', async () => {
    await openCompare();

    const pointer = pressPage(LASSO_CENTER);
    await waitFor(() => expect(readPageColor(LASSO_CENTER)).toBe(PAPER_COLOR));
    await pointer.release();

    expect(readPageColor(LASSO_CENTER)).toBe(VERSION_COLORS[0]);
  });

  it('keeps the chosen version as a new round', async () => {
    await openSheet();
    await pressControlAndSettle('3 versions', 'switch');
    await pressSend();
    await pressControlAndSettle('Version 2', 'radio');

    await pressControlAndSettle('Keep');
    await waitFor(() => expect(listRequestFiles()).toEqual([]));

    const { rounds } = await readSavedState({ device, drawingId });
    expect(rounds.map(({ source }) => source)).toEqual(['manual', 'aiFix']);
    expect(readPageColor(LASSO_CENTER)).toBe(VERSION_COLORS[1]);
  });

  it('shows progress while a version loads', async () => {
    await openCompare();
    await pressControlAndSettle(/^Try again/);
    jest.spyOn(device.services.backgroundWork, 'renderPicture').mockReturnValue(new Promise(() => {}));

    await pressControlAndSettle('Version 1', 'radio');

    expect(screen.getByRole('progressbar', { name: 'Loading the result' })).toBeOnTheScreen();
  });

  it('stays open when Keep cannot write', async () => {
    await openCompare();
    device.failFileWrites();

    await pressControlAndSettle('Keep');

    expect(await screen.findByText(/^Couldn't save it/)).toBeOnTheScreen();
    expect(await findKeepButton()).toBeOnTheScreen();
  });

  it('adds no round and leaves no file after Discard', async () => {
    await openCompare();

    await pressControlAndSettle('Discard');

    expect((await readSavedState({ device, drawingId })).rounds).toHaveLength(1);
    expect(listRequestFiles()).toEqual([]);
  });

  it('releases its images after Discard', async () => {
    await openSheet();
    const memory = trackSkiaMemory();
    await pressControlAndSettle('3 versions', 'switch');
    await pressSend();
    await pressControlAndSettle('Version 2', 'radio');
    await advanceTime(PRECOMPUTE_DURATION_MS);

    await pressControlAndSettle('Discard');

    memory.stopTracking();
    expect(memory.peakByteCount).toBeGreaterThan(0);
    expect(memory.byteCount).toBe(0);
  });

  it('offers the earlier result beside the new one after Try again', async () => {
    await openCompare();

    await pressControlAndSettle('Try again, 1 credit');

    expect(await screen.findByRole('radio', { name: 'Version 2' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Version 1' })).toBeOnTheScreen();
  });

  it('still offers the earlier result when Try again fails', async () => {
    await openCompare();
    device.server.modelOutcome = 'fail';

    await pressControlAndSettle(/^Try again/);

    expect(await screen.findByText('Something went wrong, not charged')).toBeOnTheScreen();
    expect(await findKeepButton()).toBeEnabled();
  });

  it('asks before Close discards', async () => {
    await openCompare();

    await pressControlAndSettle('Close');
    expect(listRequestFiles()).toHaveLength(1);
    await pressControlAndSettle('Discard', 'button', within(screen.getByLabelText('Discard this result?')));

    expect(listRequestFiles()).toEqual([]);
  });

  it('reopens after a restart', async () => {
    await openCompare();

    await restartApp({ device });

    expect(await findKeepButton()).toBeOnTheScreen();
  });

  it('does not reopen when the app was killed right after Keep', async () => {
    await openCompare();
    const requestFiles = [...device.files].filter(([path]) => path.startsWith('ai-requests/'));
    await pressControlAndSettle('Keep');
    await waitFor(() => expect(listRequestFiles()).toEqual([]));
    requestFiles.forEach(([path, content]) => device.files.set(path, content));

    await restartApp({ url, device });

    expect(await screen.findByRole('button', { name: 'Lasso' })).toBeOnTheScreen();
    expect(listRequestFiles()).toEqual([]);
  });

  it('lets a screen reader toggle the original', async () => {
    await openCompare();

    fireEvent(screen.getByRole('switch', { name: 'Show before' }), 'accessibilityAction');

    expect(screen.getByRole('switch', { name: 'Show before' })).toBeChecked();
  });

  it('reports a result with its reason', async () => {
    await openCompare();

    await pressControlAndSettle('Report');
    await pressControlAndSettle('Violent');

    const [{ requestId }] = device.getRequests('/ai/edit');
    expect(device.getRequests('/ai/report')).toMatchObject([{ requestId, reason: 'violent' }]);
  });
});

describe("Android's back button", () => {
  let pressBack;

  beforeEach(() => {
    pressBack = interceptBackButton();
  });

  it('closes the sheet and keeps the lasso', async () => {
    await openSheet();

    pressBack();

    expect(await screen.findByRole('button', { name: 'AI on the circled part' })).toBeOnTheScreen();
  });

  it('does not cancel a running request', async () => {
    const resumeModel = await openProgress();

    pressBack();
    resumeModel();

    expect(await findKeepButton()).toBeOnTheScreen();
  });

  it('asks before it discards a result', async () => {
    await openCompare();

    pressBack();

    expect(screen.getByText('Discard this result?')).toBeOnTheScreen();
  });
});
