import iconCodePoints from './iconCodePoints.json';

/** Code points of the pixelarticons font by icon name. The package lists them only in its stylesheet. */
export const ICON_CODE_POINTS = iconCodePoints;

/** Icons that the font lacks, as SVG paths on a 12 x 12 grid. */
export const CUSTOM_ICON_PATHS = {
  bucket:
    'M3 1h1v1h-1zM4 2h2v1h-2zM4 3h1v1h-1zM6 3h1v1h-1zM3 4h1v1h-1zM7 4h1v1h-1zM2 5h1v1h-1zM8 5h1v1h-1zM1 6h9v1h-9zM2 7h7v1h-7zM3 8h5v1h-5zM10 8h1v1h-1zM4 9h3v1h-3zM9 9h3v1h-3zM5 10h1v1h-1zM9 10h3v1h-3z',
  ruler:
    'M0 3h12v1h-12zM0 4h1v1h-1zM2 4h1v1h-1zM4 4h1v1h-1zM7 4h1v1h-1zM9 4h1v1h-1zM11 4h1v1h-1zM0 5h1v1h-1zM4 5h1v1h-1zM7 5h1v1h-1zM11 5h1v1h-1zM0 6h1v1h-1zM11 6h1v1h-1zM0 7h1v1h-1zM11 7h1v1h-1zM0 8h12v1h-12z',
  'wifi-off':
    'M0 0h1v1h-1zM1 1h1v1h-1zM4 1h5v1h-5zM2 2h1v1h-1zM9 2h2v1h-2zM0 3h1v1h-1zM3 3h1v1h-1zM11 3h1v1h-1zM4 4h1v1h-1zM6 4h3v1h-3zM2 5h1v1h-1zM5 5h1v1h-1zM9 5h1v1h-1zM6 6h1v1h-1zM4 7h1v1h-1zM7 7h1v1h-1zM8 8h1v1h-1zM5 9h2v1h-2zM9 9h1v1h-1zM5 10h2v1h-2zM10 10h1v1h-1z',
  'page-portrait': 'M3 0h6v1h-6zM3 11h6v1h-6zM2 1h1v10h-1zM9 1h1v10h-1z',
  'page-square': 'M2 1h8v1h-8zM2 10h8v1h-8zM1 2h1v8h-1zM10 2h1v8h-1z',
  'page-landscape': 'M1 2h10v1h-10zM1 9h10v1h-10zM0 3h1v6h-1zM11 3h1v6h-1z',
};

export type IconName = keyof typeof ICON_CODE_POINTS | keyof typeof CUSTOM_ICON_PATHS;
