import { type ReactElement, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Image } from 'expo-image';
import { View } from 'dripsy';

import { space } from '@/shared/config';
import { useAsyncResource, useLayoutClass, useLayoutSize } from '@/shared/lib';
import { PictureFrame, Pressable, Spinner } from '@/shared/ui';

const COLUMN_COUNT = 3;
/** With more versions than columns, part of the next thumbnail shows that the row scrolls. */
const SCROLLING_COLUMN_COUNT = 3.5;
const GAP = space.md;
/** Under the page, the row leaves the rest of a phone's height to it. */
const MAX_PHONE_HEIGHT_FRACTION = 0.125;
const MAX_THUMBNAIL_SIDE = 104;

type Props = {
  paths: string[];
  selectedPath: string;
  /** Must be memoized. */
  loadThumbnailUri(path: string): Promise<string>;
  onSelect(path: string): void;
};

function Thumbnail({ path, loadThumbnailUri }: Pick<Props, 'loadThumbnailUri'> & { path: string }): ReactElement {
  const { value: uri, status } = useAsyncResource(useCallback(() => loadThumbnailUri(path), [loadThumbnailUri, path]));

  return (
    <View sx={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}>
      {uri !== null && <Image source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />}
      {uri === null && status === 'loading' && <Spinner color="border" />}
    </View>
  );
}

export function VersionPicker({ paths, selectedPath, loadThumbnailUri, onSelect }: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const window = useWindowDimensions();
  const [rowSize, handleLayout] = useLayoutSize();
  const maxHeight = useLayoutClass() === 'phone' ? MAX_PHONE_HEIGHT_FRACTION * window.height : MAX_THUMBNAIL_SIDE;
  const rowWidth = rowSize?.width ?? window.width - 2 * space.lg;
  const columnCount = paths.length > COLUMN_COUNT ? SCROLLING_COLUMN_COUNT : COLUMN_COUNT;
  const width = Math.floor(Math.min((rowWidth + GAP) / columnCount - GAP, 1.25 * maxHeight));
  const height = Math.floor(Math.min(width, maxHeight));

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Versions"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {paths.map((path, index) => (
        <Pressable
          key={path}
          role="radio"
          aria-label={`Version ${index + 1}`}
          aria-checked={path === selectedPath}
          haptic="select"
          onPress={() => onSelect(path)}
        >
          <PictureFrame matte="surface" border="border" isSelected={path === selectedPath} sx={{ width, height }}>
            <Thumbnail path={path} loadThumbnailUri={loadThumbnailUri} />
          </PictureFrame>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center', gap: GAP },
});
