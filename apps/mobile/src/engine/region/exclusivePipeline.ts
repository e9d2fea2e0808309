import { withRetainedLayers, type Layers } from '@/engine/layers';
import { Pipeline } from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

type PipelineAction<Result> = (pipeline: Pipeline) => Promise<Result>;

const queueTails = new WeakMap<BackgroundWork, Promise<void>>();

/**
 * Runs a pipeline after the earlier exclusive ones have ended, so that their memory does not add up. They share one
 * rendering thread and would finish no sooner together. `action` must not await another exclusive pipeline.
 */
export function runExclusivePipeline<Result>(
  backgroundWork: BackgroundWork,
  action: PipelineAction<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const queueTail = queueTails.get(backgroundWork) ?? Promise.resolve();
  const result = queueTail.then(() => Pipeline.run(backgroundWork, action, signal));
  const ignoreOutcome = (): void => undefined;
  queueTails.set(backgroundWork, result.then(ignoreOutcome, ignoreOutcome));
  return result;
}

/** Runs an exclusive pipeline. The images of `layers` stay alive until it ends, even if the drawing is closed. */
export function runLayerPipeline<Result>(
  layers: Layers,
  backgroundWork: BackgroundWork,
  action: PipelineAction<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return withRetainedLayers(layers, () => runExclusivePipeline(backgroundWork, action, signal));
}
