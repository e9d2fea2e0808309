import fc from 'fast-check';

import { BRUSHES } from '@/engine/brushes';
import { LAYER_KINDS } from '@/engine/layers';
import { createTestTextItem, registerTestPageFont } from '@/engine/text/testing';

import { getCurrentRound } from '../lib/rounds';
import {
  createSolidImage,
  createTestStroke,
  hashPage,
  hashRounds,
  keepFilledRound,
  openNewDrawing,
  openSession,
  pasteRectangle,
  TEST_PAGE_SIZE,
} from '../testing';

jest.useFakeTimers();
beforeAll(registerTestPageFont);

const createAction = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const createStroke = (...brushes) =>
  fc.tuple(fc.nat(999), fc.constantFrom(...brushes)).map(([index, brush]) => createTestStroke(index, { brush }));

const brushStroke = createStroke(...Object.keys(BRUSHES).filter(brush => brush !== 'eraser'));
const color = fc.constantFrom('#FF7A6E', '#3DDC97', '#9B82FF');
const textId = fc.constantFrom('first', 'second');
const regionFields = {
  point: fc.record({ x: fc.nat(TEST_PAGE_SIZE.width), y: fc.nat(TEST_PAGE_SIZE.height) }),
  gapTolerance: fc.nat(8),
};

const edit = fc.oneof(
  { weight: 6, arbitrary: createAction('stroke', { stroke: brushStroke }) },
  { weight: 2, arbitrary: createAction('fill', { color, ...regionFields }) },
  createAction('stayInLines', { stroke: brushStroke, ...regionFields }),
  createAction('erase', { stroke: createStroke('eraser') }),
  createAction('eraseBackground', { stroke: createStroke('eraser') }),
  createAction('clearBackground'),
  createAction('setText', {
    item: fc
      .record({ id: textId, text: fc.constantFrom('Hi', 'Größe\n🐶'), bubble: fc.boolean() })
      .map(createTestTextItem),
  }),
  createAction('deleteText', { id: textId }),
  createAction('setLayerVisibility', { kind: fc.constantFrom(...LAYER_KINDS), visible: fc.boolean() }),
  createAction('setBackgroundOpacity', { opacity: fc.constantFrom(0.3, 1) }),
);

const action = fc.oneof(
  { weight: 10, arbitrary: createAction('edit', { edit }) },
  { weight: 4, arbitrary: createAction('undo') },
  { weight: 2, arbitrary: createAction('redo') },
  createAction('paste', { color }),
  createAction('keepRound', { color }),
  createAction('keepEdits'),
  createAction('selectRound', { roundNumber: fc.nat() }),
  createAction('save'),
  createAction('restart'),
);

/** The expected behavior: each round is a list of pages and the index of the current one. */
function createRoundModel(page) {
  return { pages: [page], pageIndex: 0, branchPage: null };
}

function pushPage(model, page) {
  model.pageIndex += 1;
  model.pages.splice(model.pageIndex, Infinity, page);
}

const ACTION_RUNNERS = {
  async edit({ session }, model, { edit }) {
    const { journalPosition } = session.store.getState();
    await session.commitEdit(edit);
    if (session.store.getState().journalPosition !== journalPosition) pushPage(model, hashPage(session));
  },
  async paste({ session }, model, { color }) {
    await pasteRectangle(session, `${color}90`);
    pushPage(model, hashPage(session));
  },
  undo({ session }, model) {
    session.undo();
    model.pageIndex = Math.max(0, model.pageIndex - 1);
  },
  redo({ session }, model) {
    session.redo();
    model.pageIndex = Math.min(model.pages.length - 1, model.pageIndex + 1);
  },
  async keepRound({ session, models }, model, { color }) {
    await keepFilledRound(session, `${color}60`);
    model.branchPage = model.pages[model.pageIndex];
    models.push(createRoundModel(hashPage(session)));
  },
  async keepEdits({ session, models }, model) {
    await session.keepEdits();
    const { branchPage } = model;
    if (branchPage === null || branchPage === model.pages[model.pageIndex]) return;
    models.push({ ...model, branchPage: null });
    Object.assign(model, createRoundModel(branchPage), { branchPage });
  },
  selectRound({ session }, _, { roundNumber }) {
    const { rounds } = session.store.getState();
    return session.selectRound(rounds[roundNumber % rounds.length].id);
  },
  save: ({ session }) => session.save(),
  async restart(context) {
    context.session.dispose();
    context.app = context.app.relaunch();
    context.session = await openSession(context.app, context.id);
  },
};

it('shows the same pixels live and reopened after any edits, undos, Keeps, round changes and restarts', async () => {
  const property = fc.asyncProperty(fc.array(action, { maxLength: 90, size: 'max' }), async actions => {
    const changes = { images: { background: createSolidImage('#80C0FF') }, backgroundKind: 'photo' };
    const context = await openNewDrawing({ changes });
    context.models = [createRoundModel(hashPage(context.session))];
    const getCurrentModel = () => context.models[getCurrentRound(context.session.store.getState()).index - 1];
    const getExpectedPage = model => model.pages[model.pageIndex];

    for (const nextAction of [...actions, { type: 'restart' }]) {
      await ACTION_RUNNERS[nextAction.type](context, getCurrentModel(), nextAction);
      await context.session.waitUntilIdle();
      expect(hashPage(context.session)).toEqual(getExpectedPage(getCurrentModel()));
    }

    expect(await hashRounds(context.session)).toEqual(context.models.map(getExpectedPage));
    context.session.dispose();
  });

  await fc.assert(property, { seed: 20270108, numRuns: 40 });
});
