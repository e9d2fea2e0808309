import { View } from 'dripsy';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/shared/config';
import { useServices } from '@/shared/services';
import { PictureFrame, Pressable } from '@/shared/ui';

import type { Clip } from '../../lib/clipFiles';

const THUMBNAIL_SIDE = 68;

type Props = { clips: Clip[]; selectedId: string; onSelect(clipId: string): void };

/** Memoized, since its parent renders on every move of a dragged clip. */
export const ClipTray = memo(function ClipTray({ clips, selectedId, onSelect }: Props): ReactElement {
  const { fileStore } = useServices();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Clips"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {clips.map(({ id, thumbnailPath }, index) => (
        <Pressable
          key={id}
          role="radio"
          aria-label={`Clip ${index + 1} of ${clips.length}`}
          aria-checked={id === selectedId}
          haptic="select"
          onPress={() => onSelect(id)}
        >
          <PictureFrame matte="surface" border="border" isSelected={id === selectedId} sx={{ size: THUMBNAIL_SIDE }}>
            <View sx={{ flex: 1, p: 'xs', bg: 'surfaceRaised' }}>
              <Image
                source={fileStore.getUri(thumbnailPath)}
                contentFit="contain"
                cachePolicy="memory"
                style={styles.image}
              />
            </View>
          </PictureFrame>
        </Pressable>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  // The row scrolls to the edges of the tray, through its padding.
  row: { flexGrow: 0, marginHorizontal: -space.lg },
  content: { gap: space.sm, paddingHorizontal: space.lg },
  image: { flex: 1 },
});
