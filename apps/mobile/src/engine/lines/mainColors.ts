import { BYTES_PER_PIXEL } from '@/engine/raster';
import { TimeSlicer } from '@/engine/scheduling';

export type Rgb = [red: number, green: number, blue: number];
export type ColorCluster = { color: Rgb; pixelCount: number };

/** Colors that differ by at most this many levels in every channel count as one. */
const CLUSTER_RADIUS = 32;

function getColorDistance(first: Rgb, second: Rgb): number {
  return Math.max(Math.abs(first[0] - second[0]), Math.abs(first[1] - second[1]), Math.abs(first[2] - second[2]));
}

/** Returns the mean color and the size of each occupied bin of a 16x16x16 histogram of the opaque pixels. */
function createHistogram(rgba: ArrayLike<number>): ColorCluster[] {
  const bins = new Map<number, { red: number; green: number; blue: number; pixelCount: number }>();
  for (let offset = 0; offset < rgba.length; offset += BYTES_PER_PIXEL) {
    if (rgba[offset + 3] !== 255) continue;
    const key = ((rgba[offset]! >> 4) << 8) | ((rgba[offset + 1]! >> 4) << 4) | (rgba[offset + 2]! >> 4);
    const sums = bins.get(key) ?? { red: 0, green: 0, blue: 0, pixelCount: 0 };
    sums.red += rgba[offset]!;
    sums.green += rgba[offset + 1]!;
    sums.blue += rgba[offset + 2]!;
    sums.pixelCount += 1;
    bins.set(key, sums);
  }
  return [...bins.values()].map(({ red, green, blue, pixelCount }) => ({
    color: [Math.round(red / pixelCount), Math.round(green / pixelCount), Math.round(blue / pixelCount)],
    pixelCount,
  }));
}

function sortBySize(clusters: ColorCluster[]): ColorCluster[] {
  return clusters.sort((first, second) => second.pixelCount - first.pixelCount);
}

/** Groups the opaque pixels of `rgba` around their most frequent colors. The largest group comes first. */
export async function findMainColors(rgba: ArrayLike<number>): Promise<ColorCluster[]> {
  const slicer = new TimeSlicer();
  const clusters: ColorCluster[] = [];
  for (const bin of sortBySize(createHistogram(rgba))) {
    const cluster = clusters.find(({ color }) => getColorDistance(color, bin.color) <= CLUSTER_RADIUS);
    if (cluster === undefined) {
      clusters.push(bin);
    } else {
      cluster.pixelCount += bin.pixelCount;
    }
    await slicer.yieldIfExpired();
  }
  return sortBySize(clusters);
}
