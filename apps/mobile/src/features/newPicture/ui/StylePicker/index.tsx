import type { PictureStyle } from '@scribloop/api';
import { View } from 'dripsy';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLayoutClass } from '@/shared/lib';
import { PictureFrame, Pressable, Text } from '@/shared/ui';

import { PICTURE_STYLE_OPTIONS } from '../../config/pictureStyles';

const PREVIEW_ASPECT_RATIO = 6 / 7;
const HALF_GAP = 6;

type Props = { value: PictureStyle; onChange(style: PictureStyle): void };

export function StylePicker({ value, onChange }: Props): ReactElement {
  const columnCount = useLayoutClass() === 'phone' ? 3 : PICTURE_STYLE_OPTIONS.length;

  return (
    <View
      role="radiogroup"
      aria-label="Style"
      sx={{ flexDirection: 'row', flexWrap: 'wrap', rowGap: 'md', mx: -HALF_GAP }}
    >
      {PICTURE_STYLE_OPTIONS.map(({ style, label, previewSource }) => (
        <Pressable
          key={style}
          role="radio"
          aria-label={label}
          aria-checked={style === value}
          haptic="select"
          onPress={() => onChange(style)}
          sx={{ width: `${Math.floor(1000 / columnCount) / 10}%`, gap: 6, px: HALF_GAP }}
        >
          <PictureFrame
            matte="background"
            border="border"
            isSelected={style === value}
            sx={{ aspectRatio: PREVIEW_ASPECT_RATIO }}
          >
            <Image source={previewSource} style={StyleSheet.absoluteFill} />
          </PictureFrame>
          <Text variant={style === value ? 'captionStrong' : 'caption'} sx={{ textAlign: 'center' }}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
