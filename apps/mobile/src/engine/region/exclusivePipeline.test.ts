import { drawPaper } from '@/engine/raster';
import { inlineBackgroundWork } from '@/engine/raster/testing';

import { runExclusivePipeline } from './exclusivePipeline';

it('starts a pipeline after the previous one has ended', async () => {
  const events = [];
  const runPipeline = name =>
    runExclusivePipeline(inlineBackgroundWork, async pipeline => {
      events.push(`start ${name}`);
      await pipeline.renderImage({ width: 4, height: 4 }, drawPaper);
      events.push(`end ${name}`);
    });

  await Promise.all([runPipeline('first'), runPipeline('second')]);

  expect(events).toEqual(['start first', 'end first', 'start second', 'end second']);
});

it('runs a pipeline after the previous one has failed', async () => {
  const failed = runExclusivePipeline(inlineBackgroundWork, () => Promise.reject(new Error('out of memory')));
  const next = runExclusivePipeline(inlineBackgroundWork, async () => 'done');

  await expect(failed).rejects.toThrow('out of memory');
  await expect(next).resolves.toBe('done');
});

it('skips a pipeline whose signal aborts while it waits', async () => {
  const abortController = new AbortController();
  const action = jest.fn();
  const run = runExclusivePipeline(inlineBackgroundWork, action, abortController.signal);

  abortController.abort();

  await expect(run).rejects.toThrow('aborted');
  expect(action).not.toHaveBeenCalled();
});
