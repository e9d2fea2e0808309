// React Native Skia's drawing API without React Native, for engine tests and benchmarks.
import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless';

export * from '@shopify/react-native-skia/lib/commonjs/skia/types';

export const { Skia } = getSkiaExports();
