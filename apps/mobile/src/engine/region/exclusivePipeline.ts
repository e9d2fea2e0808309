import { withRetainedLayers, type Layers } from '@/engine/layers';
import { Pipeline } from '@/engine/raster';
import { TaskQueue } from '@/engine/scheduling';
import type { BackgroundWork } from '@/shared/services';

type PipelineAction<Result> = (pipeline: Pipeline) => Promise<Result>;

const queuesByBackgroundWork = new WeakMap<BackgroundWork, TaskQueue>();

/**
 * Runs a pipeline after the earlier exclusive ones have ended, so that their memory does not add up. They share one
 * rendering thread and would finish no sooner together. `action` must not await another exclusive pipeline.
 */
export function runExclusivePipeline<Result>(
  backgroundWork: BackgroundWork,
  action: PipelineAction<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const queue = queuesByBackgroundWork.get(backgroundWork) ?? new TaskQueue();
  queuesByBackgroundWork.set(backgroundWork, queue);
  return queue.enqueue(() => Pipeline.run(backgroundWork, action, signal));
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
