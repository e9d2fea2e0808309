import { Skia, type SkImage, type SkSurface } from '@shopify/react-native-skia';

import { BYTES_PER_PIXEL } from '@/engine/raster';

type SkiaMemory = { byteCount: number; peakByteCount: number; stopTracking(): void };

/**
 * Sums width x height x 4 over the surfaces and images that are created from now on and not yet disposed.
 * `peakByteCount` is the highest sum at an allocation. A snapshot is none: it shares the pixels of its surface.
 */
export function trackSkiaMemory(): SkiaMemory {
  const memory = { byteCount: 0, peakByteCount: 0, stopTracking };
  const { Make } = Skia.Surface;
  const { MakeImage, MakeImageFromEncoded } = Skia.Image;

  function trackObject<Tracked extends SkImage | SkSurface>(object: Tracked): Tracked {
    const byteCount = object.width() * object.height() * BYTES_PER_PIXEL;
    memory.byteCount += byteCount;
    const dispose = object.dispose.bind(object);
    object.dispose = () => {
      memory.byteCount -= byteCount;
      dispose();
    };
    return object;
  }

  function trackAllocation<Tracked extends SkImage | SkSurface>(object: Tracked | null): Tracked | null {
    if (object === null) return null;
    trackObject(object);
    memory.peakByteCount = Math.max(memory.peakByteCount, memory.byteCount);
    if ('makeImageSnapshot' in object) {
      const makeImageSnapshot = object.makeImageSnapshot.bind(object);
      object.makeImageSnapshot = (...parameters) => trackObject(makeImageSnapshot(...parameters));
    }
    return object;
  }

  function stopTracking(): void {
    Object.assign(Skia.Surface, { Make });
    Object.assign(Skia.Image, { MakeImage, MakeImageFromEncoded });
  }

  Skia.Surface.Make = (...parameters) => trackAllocation(Make.apply(Skia.Surface, parameters));
  Skia.Image.MakeImage = (...parameters) => trackAllocation(MakeImage.apply(Skia.Image, parameters));
  Skia.Image.MakeImageFromEncoded = data => trackAllocation(MakeImageFromEncoded.call(Skia.Image, data));
  return memory;
}
