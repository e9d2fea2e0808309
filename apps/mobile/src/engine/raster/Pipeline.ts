import { BlendMode, FilterMode, Skia, TileMode, type SkImage } from '@shopify/react-native-skia';

import { createRect, type Rect, type Size } from '@/engine/geometry';
import type { BackgroundWork } from '@/shared/services';

import { withDisposables } from './disposalScope';
import { drawImageAt, drawImageScaled, getReductionMipmapMode } from './draw';
import { getImageSize } from './image';
import { renderImageAsync, type DrawCallback } from './render';
import { drawShader, type ShaderCall } from './shader';

/** A sequence of image passes that run off the JavaScript thread. It owns every image that it returns. */
export class Pipeline {
  private readonly images = new Set<SkImage>();

  private constructor(
    private readonly backgroundWork: BackgroundWork,
    private readonly signal?: AbortSignal,
  ) {}

  /**
   * Runs `action`, then disposes the images of its pipeline that it did not detach, also when it rejects.
   * Once `signal` aborts, it rejects at the end of the current pass.
   */
  static async run<Result>(
    backgroundWork: BackgroundWork,
    action: (pipeline: Pipeline) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    const pipeline = new Pipeline(backgroundWork, signal);
    pipeline.throwIfAborted();
    try {
      return await action(pipeline);
    } finally {
      pipeline.images.forEach(image => image.dispose());
    }
  }

  /** Runs `action` in a nested pipeline, so that its intermediate images are freed as soon as it has a result. */
  async runStage(action: (stage: Pipeline) => Promise<SkImage>): Promise<SkImage> {
    const renderResult = async (stage: Pipeline): Promise<SkImage> => stage.detachImage(await action(stage));
    return this.trackImage(await Pipeline.run(this.backgroundWork, renderResult, this.signal));
  }

  /** Takes ownership of `image`. */
  trackImage(image: SkImage): SkImage {
    this.images.add(image);
    return image;
  }

  /** Passes ownership of `image` to the caller. Call it after the last step that can fail. */
  detachImage(image: SkImage): SkImage {
    this.images.delete(image);
    return image;
  }

  /** Frees `image` before the pipeline ends. */
  disposeImage(image: SkImage): void {
    this.detachImage(image).dispose();
  }

  async renderImage(size: Size, draw: DrawCallback): Promise<SkImage> {
    const image = this.trackImage(await renderImageAsync(this.backgroundWork, size, draw));
    this.throwIfAborted();
    return image;
  }

  /** Renders the part `bounds` of what `draw` draws. */
  renderRect(bounds: Rect, draw: DrawCallback): Promise<SkImage> {
    return this.renderImage(bounds, canvas => {
      canvas.translate(-bounds.x, -bounds.y);
      draw(canvas);
    });
  }

  renderShader(size: Size, call: ShaderCall): Promise<SkImage> {
    return this.renderImage(size, canvas => drawShader(canvas, size, call));
  }

  resizeImage(image: SkImage, size: Size): Promise<SkImage> {
    return this.renderImage(size, canvas =>
      drawImageScaled(canvas, image, createRect(size), { blendMode: BlendMode.Src }),
    );
  }

  /** Like `resizeImage`, but below half size it samples one mipmap level, not two: sharper, and several times faster. */
  reduceImage(image: SkImage, size: Size): Promise<SkImage> {
    const mipmapMode = getReductionMipmapMode(image.width(), size.width);
    return this.renderImage(size, canvas => {
      canvas.scale(size.width / image.width(), size.height / image.height());
      canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, mipmapMode);
    });
  }

  /** The original may be disposed as soon as this returns. An encoded image is decoded. */
  copyImage(image: SkImage): Promise<SkImage> {
    return this.resizeImage(image, getImageSize(image));
  }

  /** By default the result fades out toward its border, which is twice as fast as `TileMode.Clamp`. */
  blurImage(image: SkImage, sigma: number, tileMode: TileMode = TileMode.Decal): Promise<SkImage> {
    return this.renderImage(getImageSize(image), canvas =>
      withDisposables(track => {
        const imageFilter = track(Skia.ImageFilter.MakeBlur(sigma, sigma, tileMode));
        drawImageAt(canvas, image, { x: 0, y: 0 }, { imageFilter });
      }),
    );
  }

  /** React Native's `AbortSignal` has no `throwIfAborted`. */
  private throwIfAborted(): void {
    if (this.signal?.aborted) throw new Error('The signal of the pipeline was aborted');
  }
}
