import { getBounds } from '@/engine/geometry';

import { getLabelCenter } from './labelPositions';
import { convertLineToLoop, moveLoop } from './loops';

const PAGE_SIZE = { width: 1152, height: 1536 };

function createArc(startDegrees, endDegrees, { x = 500, y = 500, radius = 200, radiusGrowth = 0 } = {}) {
  const pointCount = 60;
  return Array.from({ length: pointCount + 1 }, (_, index) => {
    const fraction = index / pointCount;
    const angle = ((startDegrees + fraction * (endDegrees - startDegrees)) * Math.PI) / 180;
    const distance = radius + fraction * radiusGrowth;
    return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
  });
}

function drawLoop(line, loops = []) {
  return convertLineToLoop(line, loops, PAGE_SIZE).loop;
}

function createClosedLoops(loopCount) {
  return Array.from({ length: loopCount }, (_, id) => ({ id, points: createArc(0, 360), isClosed: true, name: 'sun' }));
}

describe('convertLineToLoop', () => {
  it('closes a nearly closed loop', () => {
    expect(drawLoop(createArc(0, 330)).isClosed).toBe(true);
  });

  it('closes a spiral that passes its start', () => {
    expect(drawLoop(createArc(0, 460, { radiusGrowth: 60 })).isClosed).toBe(true);
  });

  it('leaves three quarters of a circle open', () => {
    expect(drawLoop(createArc(0, 270)).isClosed).toBe(false);
  });

  it.each([
    ['last', createArc(182, 360)],
    ['first', createArc(358, 180)],
  ])('closes an open loop that is continued from its %s point', (_end, line) => {
    const openLoop = drawLoop(createArc(0, 180));

    expect(drawLoop(line, [openLoop])).toMatchObject({ id: openLoop.id, isClosed: true });
  });

  it('starts a new loop away from the ends of an open one', () => {
    const openLoop = drawLoop(createArc(0, 180));

    expect(drawLoop(createArc(0, 360, { y: 1100 }), [openLoop]).id).not.toBe(openLoop.id);
  });

  it('rejects a tiny loop', () => {
    expect(convertLineToLoop(createArc(0, 360, { radius: 20 }), [], PAGE_SIZE).status).toBe('tooSmall');
  });

  it('rejects a ninth loop', () => {
    expect(convertLineToLoop(createArc(0, 360), createClosedLoops(8), PAGE_SIZE).status).toBe('tooMany');
  });

  it('reuses the id of a deleted loop', () => {
    const loops = createClosedLoops(8).filter(({ id }) => id !== 3);

    expect(drawLoop(createArc(0, 360), loops).id).toBe(3);
  });
});

describe('moveLoop', () => {
  it('stops at the edge of the page', () => {
    const movedLoop = moveLoop(drawLoop(createArc(0, 360)), { x: -5000, y: 100 }, PAGE_SIZE);

    expect(getBounds(movedLoop.points)).toMatchObject({ x: 0, y: 400 });
  });
});

describe('getLabelCenter', () => {
  it("moves an outer loop's label off the loop inside it", () => {
    const outerLoop = drawLoop(createArc(0, 360, { radius: 400 }));
    const loops = [outerLoop, drawLoop(createArc(0, 360), [outerLoop])];

    expect(loops.map(loop => getLabelCenter(loop, loops).y)).toEqual([200, 500]);
  });
});
