import type { PictureStyle } from '@scribloop/api';
import { View } from 'dripsy';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { space } from '@/shared/config';
import { PictureFrame, Pressable, Text } from '@/shared/ui';

import { PICTURE_STYLE_OPTIONS } from '../../config/pictureStyles';

const PREVIEW_ASPECT_RATIO = 6 / 7;
const HALF_GAP = 6;
/** A shorter phone would hide the second row, so it gets one row that scrolls. */
const TWO_ROWS_MIN_WINDOW_HEIGHT = 720;
/** Part of the fourth tile shows that the row scrolls. */
const SCROLLING_COLUMN_COUNT = 3.7;

type Props = { value: PictureStyle; onChange(style: PictureStyle): void };

export function StylePicker({ value, onChange }: Props): ReactElement {
  const window = useWindowDimensions();
  const isPortrait = window.height >= window.width;
  const isScrolling = isPortrait && window.height < TWO_ROWS_MIN_WINDOW_HEIGHT;
  const gridTileWidth = isPortrait ? '33.3%' : '19.99%';
  const tileWidth = isScrolling ? Math.round(window.width / SCROLLING_COLUMN_COUNT) : gridTileWidth;

  const tiles = (
    <View
      role="radiogroup"
      aria-label="Style"
      sx={{ flexDirection: 'row', flexWrap: isScrolling ? 'nowrap' : 'wrap', rowGap: 'md', mx: -HALF_GAP }}
    >
      {PICTURE_STYLE_OPTIONS.map(({ style, label, previewSource }) => (
        <Pressable
          key={style}
          role="radio"
          aria-label={label}
          aria-checked={style === value}
          haptic="select"
          onPress={() => onChange(style)}
          sx={{ width: tileWidth, gap: 6, px: HALF_GAP }}
        >
          <PictureFrame
            matte="background"
            border="border"
            isSelected={style === value}
            sx={{ aspectRatio: PREVIEW_ASPECT_RATIO }}
          >
            <Image source={previewSource} style={StyleSheet.absoluteFill} />
          </PictureFrame>
          <Text
            variant={style === value ? 'captionStrong' : 'caption'}
            // One line per word, so that a name wraps between its words and never inside one.
            numberOfLines={label.split(' ').length}
            adjustsFontSizeToFit
            sx={{ textAlign: 'center' }}
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );

  if (!isScrolling) return tiles;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {tiles}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -space.lg },
  rowContent: { paddingHorizontal: space.lg },
});
