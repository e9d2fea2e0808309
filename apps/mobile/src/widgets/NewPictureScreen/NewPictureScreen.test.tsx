import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCirclePolygon } from '@/engine/geometry';
import { createTestDevice } from '@test/createTestDevice';
import { advanceTime, pressControlAndSettle, renderApp, restartApp, SETTLE_DURATION_MS } from '@test/renderApp';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { launchLibrary, openSession } from '@/entities/drawing/testing';

// Line separation takes seconds on a full-size page.
jest.mock('@/shared/lib/pageSize', () => ({ getPageSize: () => ({ width: 150, height: 200 }) }));

const PAGE_AREA = { x: 0, y: 0, width: 600, height: 800 };

let device;

const getSentenceField = () => screen.getByLabelText('Describe your picture');
const pressGenerate = () => pressControlAndSettle(/generate, 1 credit/i);

async function describePicture(sentence, { balance = 2 } = {}) {
  device = await renderApp({ url: '/new-picture', device: createTestDevice({ balance }) });
  fireEvent.changeText(getSentenceField(), sentence);
  await pressControlAndSettle('Watercolor', 'radio');
  await pressGenerate();
}

async function openLayout() {
  device = await renderApp({ url: '/new-picture?tab=layout' });
  fireEvent(screen.getByTestId('page-area'), 'layout', { nativeEvent: { layout: PAGE_AREA } });
  await advanceTime(0);
}

async function drawLine([firstPoint, ...points]) {
  const events = [{ ...firstPoint, state: State.BEGAN }, ...points.map(point => ({ ...point, state: State.ACTIVE }))];
  act(() => fireGestureHandler(getByGestureTestId('layout-line'), events));
  await advanceTime(0);
}

async function submitName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControlAndSettle('Done');
}

async function drawNamedLoop(name) {
  await drawLine(createCirclePolygon({ x: 300, y: 400 }, 120));
  await submitName(name);
}

function runLoopAction(name, actionName) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('Describe it', () => {
  it('creates a drawing at round 1 that stores its style', async () => {
    await describePicture('a lighthouse at dusk');

    await pressControlAndSettle('Keep');
    await waitFor(() => expect(screen.getPathname()).toMatch(/^\/drawing\//));

    const app = launchLibrary(new Map(device.files));
    const session = await openSession(app, app.listDrawingIds()[0]);
    expect(session.store.getState()).toMatchObject({
      drawing: { title: 'A lighthouse at dusk', style: 'watercolor' },
      rounds: [{ index: 1, source: 'describe' }],
    });
  });

  it('requires a sentence', async () => {
    await describePicture('  ');

    expect(screen.getByText('Say what to draw')).toBeOnTheScreen();
    expect(device.getRequests('/ai/describe')).toEqual([]);
  });

  it('opens Credits when the balance is 0', async () => {
    await describePicture('a lighthouse', { balance: 0 });

    expect(screen).toHavePathname('/credits');
  });

  it('creates no drawing after Discard', async () => {
    await describePicture('a lighthouse');

    await pressControlAndSettle('Discard');

    expect([...device.files.keys()]).toEqual([]);
  });

  it('reopens Compare after a restart, with the form behind it', async () => {
    await describePicture('a lighthouse');

    await restartApp({ device });
    await advanceTime(SETTLE_DURATION_MS);
    await pressControlAndSettle('Discard');

    expect(getSentenceField()).toHaveDisplayValue('a lighthouse');
    expect(screen.getByRole('radio', { name: 'Watercolor' })).toBeChecked();
  });

  it('marks the balance as updating until a refund is acknowledged', async () => {
    await describePicture('a lighthouse');
    device.server.droppedReplyPaths.add('/ai/describe').add('/ai/cancel');
    await pressControlAndSettle(/^Try again/);
    expect(screen.getByRole('button', { name: /^Credits/ })).toBeBusy();

    device.server.droppedReplyPaths.clear();
    await advanceTime(2000);

    expect(screen.getByRole('button', { name: 'Credits: 1' })).not.toBeBusy();
  });

  it('shows a message when a lost picture is not refunded', async () => {
    await describePicture('a lighthouse');
    device.server.droppedReplyPaths.add('/ai/describe');
    device.server.ledger.exhaustLateRefunds(device.installId);

    await pressControlAndSettle(/^Try again/);

    expect(
      screen.getByText("Your picture was drawn but didn't arrive, and we couldn't return the credit"),
    ).toBeOnTheScreen();
  });
});

describe('Circle a layout', () => {
  beforeEach(openLayout);

  it('sends a moved loop at its new position', async () => {
    await drawNamedLoop('lake');

    runLoopAction('lake', 'moveDown');
    await pressGenerate();

    expect(device.getRequests('/ai/layout')).toMatchObject([
      { regions: [{ name: 'lake', box: { x: 45, y: 110, w: 60, h: 60 } }] },
    ]);
  });

  it('sends nothing while a loop is open', async () => {
    await drawNamedLoop('lake');
    await drawLine(createCirclePolygon({ x: 300, y: 150 }, 100).slice(0, 40));

    await pressGenerate();

    expect(screen.getByRole('button', { name: 'Close the loop' })).toBeOnTheScreen();
    expect(device.getRequests('/ai/layout')).toEqual([]);
  });

  it('asks for a missing name instead of sending', async () => {
    await drawLine(createCirclePolygon({ x: 300, y: 400 }, 120));
    await pressControlAndSettle('Cancel');

    await pressGenerate();

    expect(screen.getByText('What goes here?')).toBeOnTheScreen();
    expect(device.getRequests('/ai/layout')).toEqual([]);
  });

  it('renames a loop', async () => {
    await drawNamedLoop('lake');

    runLoopAction('lake', 'activate');
    await pressControlAndSettle('Rename');
    await submitName('pond');

    expect(screen.getByRole('button', { name: 'pond' })).toBeOnTheScreen();
  });

  it('restores a deleted loop with Undo', async () => {
    await drawNamedLoop('lake');
    runLoopAction('lake', 'activate');
    await pressControlAndSettle('Delete');
    expect(screen.getByText('0 of 8 loops')).toBeOnTheScreen();

    await pressControlAndSettle('Undo');

    expect(screen.getByRole('button', { name: 'lake' })).toBeOnTheScreen();
  });
});
