import { createRectPolygon } from '@/engine/geometry';
import { createTestDevice } from '@test/createTestDevice';

import { createUpload, DESCRIBE_INPUT, launchManager, REPLACE_INPUT } from '../testing';

const INITIAL_BALANCE = 5;

let device;
let app;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

function throwDiskFull() {
  throw new Error('no space left on device');
}

async function startPausedRequest() {
  const resumeModel = device.server.pauseModel();
  void app.manager.sendNewPicture(DESCRIBE_INPUT);
  await advanceTime();
  return { requestId: app.getRequests().at(-1).id, resumeModel };
}

async function sendAndLoseReply() {
  device.server.droppedReplyPaths.add('/ai/describe');
  await app.manager.sendNewPicture(DESCRIBE_INPUT);
  await advanceTime();
}

beforeEach(() => {
  jest.useFakeTimers();
  device = createTestDevice({ balance: INITIAL_BALANCE });
  app = launchManager(device);
});

afterEach(() => jest.clearAllTimers());

describe('a successful request', () => {
  it('stores one result per version and costs as many credits', async () => {
    await app.manager.sendRegionEdit({ ...REPLACE_INPUT, versions: 3 }, createUpload);

    const [request] = app.getRequests();
    expect(request.status).toBe('done');
    expect(request.resultPaths.map(path => app.files.has(path))).toEqual([true, true, true]);
    expect(device.getServerBalance()).toBe(INITIAL_BALANCE - 3);
  });

  it('sends its id, the line width and the palette', async () => {
    await app.manager.sendRegionEdit(REPLACE_INPUT, createUpload);

    expect(device.getRequests('/ai/edit')).toMatchObject([
      { requestId: app.getRequests()[0].id, lineWidth: '6', palette: '#2B2238,#FF7A6E' },
    ]);
  });

  it('scales the boxes of a layout with a page above the upload limit', async () => {
    const regions = [{ name: 'lake', polygon: createRectPolygon({ x: 400, y: 800, width: 1000, height: 200 }) }];
    const pageSize = { width: 1536, height: 2048 };

    await app.manager.sendNewPicture({ ...DESCRIBE_INPUT, mode: 'layout', prompt: null, regions, pageSize });

    expect(device.getRequests('/ai/layout')).toMatchObject([
      { width: 1152, height: 1536, regions: [{ name: 'lake', box: { x: 300, y: 600, w: 750, h: 150 } }] },
    ]);
  });

  it('is restored unchanged by the next launch and stays charged', async () => {
    await app.manager.sendRegionEdit(REPLACE_INPUT, createUpload);

    const restartedApp = launchManager(device, app.files);
    await advanceTime();

    expect(restartedApp.getRequests()).toEqual(app.getRequests());
    expect(device.getServerBalance()).toBe(INITIAL_BALANCE - 1);
  });

  it('leaves no file once it is closed', async () => {
    await app.manager.sendRegionEdit(REPLACE_INPUT, createUpload);

    app.manager.closeRequests(REPLACE_INPUT.drawingId);

    expect([...app.files.keys()]).toEqual([]);
  });

  it('is closed by the next launch when Keep had already created its drawing', async () => {
    await app.manager.sendNewPicture(DESCRIBE_INPUT);

    expect(launchManager(device, app.files, [DESCRIBE_INPUT.drawingId]).getRequests()).toEqual([]);
  });

  it('is closed by the next launch when its drawing was deleted', async () => {
    await app.manager.sendRegionEdit(REPLACE_INPUT, createUpload);

    expect(launchManager(device, app.files, []).getRequests()).toEqual([]);
  });

  it('is charged once when it is sent twice at the same time', async () => {
    await Promise.all([app.manager.sendNewPicture(DESCRIBE_INPUT), app.manager.sendNewPicture(DESCRIBE_INPUT)]);

    expect(device.getServerBalance()).toBe(INITIAL_BALANCE - 1);
  });
});

describe('a request that the server ends', () => {
  it.each([
    ['fail', 'model_failed'],
    ['refuse', 'model_refused'],
    ['timeOut', 'model_timeout'],
    ['dropImage', 'model_failed'],
  ])('costs nothing with the model outcome %s', async (modelOutcome, expectedError) => {
    device.server.modelOutcome = modelOutcome;

    await app.manager.sendRegionEdit({ ...REPLACE_INPUT, versions: 3 }, createUpload);

    expect(app.getRequests()).toMatchObject([{ status: 'failed', error: expectedError, isRefundPending: false }]);
    expect(device.getServerBalance()).toBe(INITIAL_BALANCE);
  });

  it('re-reads the balance', async () => {
    device.server.modelOutcome = 'fail';

    await app.manager.sendNewPicture(DESCRIBE_INPUT);
    await advanceTime();

    expect(device.getRequests('/credits')).toHaveLength(1);
  });

  it('is refunded when a successful reply lacks an image', async () => {
    const { describePicture } = device.api;
    device.api.describePicture = async input => ({ ...(await describePicture(input)), images: [] });

    await app.manager.sendNewPicture(DESCRIBE_INPUT);
    await advanceTime();

    expect(app.getRequests()).toMatchObject([{ error: 'partial_result' }]);
    expect(device.getServerBalance()).toBe(INITIAL_BALANCE);
  });
});

describe('a request that ends before the upload', () => {
  it('sends nothing and leaves no file when it is closed during preparation', async () => {
    const sending = app.manager.sendRegionEdit(REPLACE_INPUT, createUpload);

    app.manager.closeRequests(REPLACE_INPUT.drawingId);
    await sending;

    expect(device.server.requests.filter(({ path }) => path.startsWith('/ai'))).toEqual([]);
    expect([...app.files.keys()]).toEqual([]);
  });

  it('is not sent when it cannot be stored', async () => {
    app.fileStore.appendText = throwDiskFull;

    await app.manager.sendNewPicture(DESCRIBE_INPUT);

    expect(app.getRequests()).toMatchObject([{ error: 'device_failed', isRefundPending: false }]);
    expect(device.getRequests('/ai/describe')).toEqual([]);
  });
});

describe('a request that ends during the model call', () => {
  it('is refunded after Cancel', async () => {
    const { requestId } = await startPausedRequest();
    expect(device.getServerBalance()).toBe(INITIAL_BALANCE - 1);

    app.manager.cancelRequest(requestId);
    await advanceTime();

    expect(device.getRequests('/ai/cancel')).toMatchObject([{ requestId }]);
    expect(device.getServerBalance()).toBe(INITIAL_BALANCE);
  });

  it('times out after 90 s and is refunded', async () => {
    await startPausedRequest();

    await advanceTime(90_000);

    expect(app.getRequests()).toMatchObject([{ error: 'timeout', isRefundPending: false }]);
    expect(device.getServerBalance()).toBe(INITIAL_BALANCE);
  });

  it('is refunded by the next launch when the app was killed', async () => {
    await startPausedRequest();

    const restartedApp = launchManager(device, app.files);
    await advanceTime();

    expect(restartedApp.getRequests()).toMatchObject([{ error: 'interrupted', isRefundPending: false }]);
    expect(device.getServerBalance()).toBe(INITIAL_BALANCE);
  });

  it('leaves the results of earlier attempts', async () => {
    await app.manager.sendNewPicture(DESCRIBE_INPUT);
    const { requestId } = await startPausedRequest();

    app.manager.cancelRequest(requestId);

    expect(app.getRequests().map(({ status }) => status)).toEqual(['done', 'failed']);
  });
});

describe('a request that ends after the commit', () => {
  it('is refunded when the reply is lost', async () => {
    await sendAndLoseReply();

    expect(app.getRequests()).toMatchObject([{ error: 'network', isRefundPending: false }]);
    expect(device.getServerBalance()).toBe(INITIAL_BALANCE);
  });

  it('is refunded when its result cannot be stored', async () => {
    app.fileStore.writeBase64 = throwDiskFull;

    await app.manager.sendNewPicture(DESCRIBE_INPUT);
    await advanceTime();

    expect(app.getRequests()).toMatchObject([{ error: 'device_failed' }]);
    expect(device.getServerBalance()).toBe(INITIAL_BALANCE);
  });

  it('is refunded once the server is available again', async () => {
    device.server.forcedErrors.set('/ai/cancel', 'unavailable');
    await sendAndLoseReply();
    await advanceTime(600_000);
    expect(app.getRequests()).toMatchObject([{ isRefundPending: true }]);

    device.server.forcedErrors.clear();
    await advanceTime(30_000);

    expect(device.getServerBalance()).toBe(INITIAL_BALANCE);
  });

  it('is refunded by a later launch after the user has dismissed it', async () => {
    app.manager.refundQueue.pause();
    await sendAndLoseReply();
    app.manager.closeRequests(DESCRIBE_INPUT.drawingId);

    const restartedApp = launchManager(device, app.files);
    await advanceTime();

    expect(device.getServerBalance()).toBe(INITIAL_BALANCE);
    expect([...restartedApp.files.keys()]).toEqual([]);
  });

  it('tells the user when the server refuses a late refund', async () => {
    device.server.ledger.exhaustLateRefunds(device.installId);

    await sendAndLoseReply();

    expect(app.getRequests().at(-1).error).toBe('charged_without_result');
    expect(app.onRefundDenied).toHaveBeenCalledTimes(1);
  });
});

describe('the stored requests', () => {
  /** Returns the files as they are halfway through the write at `killedWriteIndex`, or null when there is none. */
  async function sendUntilKilled(killedWriteIndex) {
    let filesAtKill = null;
    let writeIndex = 0;
    app.manager.refundQueue.pause();
    for (const methodName of ['appendText', 'writeFile', 'writeBase64']) {
      const writeContent = app.fileStore[methodName];
      app.fileStore[methodName] = (path, content) => {
        if (writeIndex++ !== killedWriteIndex) return writeContent(path, content);
        writeContent(path, content.slice(0, 4 * Math.floor(content.length / 8)));
        filesAtKill = new Map(app.files);
        throw new Error('the app was killed');
      };
    }
    await app.manager.sendRegionEdit({ ...REPLACE_INPUT, versions: 3 }, createUpload);
    return filesAtKill;
  }

  // The draft, the image, the mask, `sending`, three results and `done`.
  it.each([0, 1, 2, 3, 4, 5, 6, 7])('return the credits when the app is killed during write %i', async writeIndex => {
    const filesAtKill = await sendUntilKilled(writeIndex);

    const restartedApp = launchManager(device, filesAtKill);
    await advanceTime();

    expect(restartedApp.getRequests().flatMap(({ resultPaths }) => resultPaths)).toEqual([]);
    expect(device.getServerBalance()).toBe(INITIAL_BALANCE);
  });

  it('stay unchanged when they have a newer format', () => {
    app.fileStore.writeFile('ai-requests/request-1/request.ndjson', '{"formatVersion":2}');

    const restartedApp = launchManager(device, app.files);

    expect(restartedApp.getRequests()).toEqual([]);
    expect(restartedApp.files).toEqual(app.files);
  });
});
