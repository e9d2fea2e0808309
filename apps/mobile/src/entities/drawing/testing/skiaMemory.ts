import { Skia } from '@shopify/react-native-skia';

import { BYTES_PER_PIXEL } from '@/engine/raster';

/**
 * Sums width x height x 4 over the surfaces and images that are created from now on and not yet disposed.
 * `peakByteCount` is the highest sum at an allocation. A snapshot is none: it shares the pixels of its surface.
 */
export function trackSkiaMemory() {
  const memory = { byteCount: 0, peakByteCount: 0, stopTracking };
  const originals = [];

  function trackObject(object, isAllocation) {
    if (object === null) return null;
    const byteCount = object.width() * object.height() * BYTES_PER_PIXEL;
    memory.byteCount += byteCount;
    if (isAllocation) memory.peakByteCount = Math.max(memory.peakByteCount, memory.byteCount);
    const dispose = object.dispose.bind(object);
    object.dispose = () => {
      memory.byteCount -= byteCount;
      dispose();
    };
    if (object.makeImageSnapshot) trackFactory(object, 'makeImageSnapshot');
    return object;
  }

  function trackFactory(owner, methodName) {
    const method = owner[methodName];
    const isAllocation = methodName !== 'makeImageSnapshot';
    owner[methodName] = (...parameters) => trackObject(method.apply(owner, parameters), isAllocation);
    return { owner, methodName, method };
  }

  function stopTracking() {
    originals.forEach(({ owner, methodName, method }) => (owner[methodName] = method));
  }

  originals.push(
    trackFactory(Skia.Surface, 'Make'),
    trackFactory(Skia.Image, 'MakeImage'),
    trackFactory(Skia.Image, 'MakeImageFromEncoded'),
  );
  return memory;
}
