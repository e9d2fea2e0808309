import type { PictureStyle } from '@scribloop/api';

import type { IconName } from '@/shared/config';

type PictureStyleOption = { style: PictureStyle; label: string; icon: IconName; previewSource: number };

export const PICTURE_STYLE_OPTIONS: PictureStyleOption[] = [
  { style: 'simple', label: 'Simple lines', icon: 'pen-square', previewSource: require('../assets/simple.png') },
  { style: 'pencil', label: 'Pencil', icon: 'pencil', previewSource: require('../assets/pencil.png') },
  { style: 'watercolor', label: 'Watercolor', icon: 'brush', previewSource: require('../assets/watercolor.png') },
  { style: 'crayon', label: 'Crayon', icon: 'colors-swatch', previewSource: require('../assets/crayon.png') },
  { style: 'manga', label: 'Manga lines', icon: 'feather', previewSource: require('../assets/manga.png') },
];
