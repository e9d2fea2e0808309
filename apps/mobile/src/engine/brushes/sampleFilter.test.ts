import { SampleFilter } from './sampleFilter';

/** Returns the smoothed points of 40 samples at 60 Hz. */
function filterSamples(createSample, { smoothing = 0, viewScale = 1 } = {}) {
  const filter = new SampleFilter(smoothing, viewScale);
  return Array.from({ length: 40 }, (_, index) => {
    const sample = { y: 0, pressure: null, timeMs: 16 * index, ...createSample(index) };
    const [x, y, pressure] = filter.filterSample(sample).smoothedPoint;
    return { x, y, pressure };
  });
}

describe('SampleFilter', () => {
  const createJitterSample = index => ({ x: 3 * index, y: index % 2 === 0 ? 2 : -2 });

  it('keeps positions at smoothing 0', () => {
    expect(filterSamples(createJitterSample).at(-1)).toMatchObject(createJitterSample(39));
  });

  it('removes jitter at smoothing 1', () => {
    expect(Math.abs(filterSamples(createJitterSample, { smoothing: 1 }).at(-1).y)).toBeLessThan(0.4);
  });

  it('gives a fast finger less pressure than a slow one', () => {
    const [slowPoint, fastPoint] = [2, 40].map(step => filterSamples(index => ({ x: step * index })).at(-1));

    expect(fastPoint.pressure).toBeLessThan(slowPoint.pressure / 2);
  });

  it('measures the speed of a finger on the screen, not on the page', () => {
    const [unzoomedPoint, zoomedPoint] = [1, 4].map(viewScale =>
      filterSamples(index => ({ x: (20 * index) / viewScale }), { viewScale }).at(-1),
    );

    expect(zoomedPoint.pressure).toBe(unzoomedPoint.pressure);
  });

  it.each([
    [4.2, 1],
    [-1, 0],
  ])('clamps stylus pressure %d to %d', (pressure, expectedPressure) => {
    expect(filterSamples(index => ({ x: index, pressure })).at(-1).pressure).toBe(expectedPressure);
  });

  it('accepts repeated samples with equal timestamps', () => {
    expect(filterSamples(() => ({ x: 5, timeMs: 0 })).at(-1)).toEqual({ x: 5, y: 0, pressure: 0.5 });
  });
});
