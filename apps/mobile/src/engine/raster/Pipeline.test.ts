import { drawPaper } from './draw';
import { Pipeline } from './Pipeline';
import { getPixel, inlineBackgroundWork } from './testing';

const SIZE = { width: 4, height: 4 };

async function renderSpiedImage(pipeline) {
  const image = await pipeline.renderImage(SIZE, drawPaper);
  jest.spyOn(image, 'dispose');
  return image;
}

it('disposes its images except the detached ones', async () => {
  const [intermediate, result] = await Pipeline.run(inlineBackgroundWork, async pipeline => [
    await renderSpiedImage(pipeline),
    pipeline.detachImage(await renderSpiedImage(pipeline)),
  ]);

  expect(intermediate.dispose).toHaveBeenCalledTimes(1);
  expect(result.dispose).not.toHaveBeenCalled();
});

it('disposes its images when a pass fails', async () => {
  let intermediate;

  const run = Pipeline.run(inlineBackgroundWork, async pipeline => {
    intermediate = await renderSpiedImage(pipeline);
    throw new Error('out of memory');
  });

  await expect(run).rejects.toThrow('out of memory');
  expect(intermediate.dispose).toHaveBeenCalledTimes(1);
});

it('frees the intermediate images of a stage before it continues', async () => {
  await Pipeline.run(inlineBackgroundWork, async pipeline => {
    let intermediate;

    const result = await pipeline.runStage(async stage => {
      intermediate = await renderSpiedImage(stage);
      return stage.copyImage(intermediate);
    });

    expect(intermediate.dispose).toHaveBeenCalledTimes(1);
    expect(getPixel(result, { x: 0, y: 0 })).toEqual([255, 255, 255, 255]);
  });
});

it('starts no further pass after its signal aborts, also in a stage', async () => {
  const abortController = new AbortController();
  const drawSecondPass = jest.fn();
  const renderTwice = async stage => {
    await stage.renderImage(SIZE, () => abortController.abort());
    return stage.renderImage(SIZE, drawSecondPass);
  };

  const run = Pipeline.run(inlineBackgroundWork, pipeline => pipeline.runStage(renderTwice), abortController.signal);

  await expect(run).rejects.toThrow('aborted');
  expect(drawSecondPass).not.toHaveBeenCalled();
});
