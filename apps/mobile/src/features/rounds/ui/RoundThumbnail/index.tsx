import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/shared/config';
import { PictureFrame } from '@/shared/ui';

const SIZES = { small: { width: 34, height: 40 }, medium: { width: 38, height: 46 }, large: { width: 54, height: 68 } };

type Props = { uri: string; size: keyof typeof SIZES; isCurrent: boolean; matte: ColorToken };

export function RoundThumbnail({ uri, size, isCurrent, matte }: Props): ReactElement {
  return (
    <PictureFrame matte={matte} border={isCurrent ? 'primary' : 'border'} sx={SIZES[size]}>
      <Image source={uri} contentFit="cover" cachePolicy="memory" style={StyleSheet.absoluteFill} />
    </PictureFrame>
  );
}
