import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CUSTOM_ICON_PATHS, FONT_ASSETS, fonts, ICON_CODE_POINTS, resolveColor } from '@/shared/config';
import type { IconName, ThemeColor } from '@/shared/config';

const FontIcon = createIconSet(ICON_CODE_POINTS, fonts.icons, FONT_ASSETS[fonts.icons]);

type Props = { name: IconName; color?: ThemeColor; size?: number };

function isCustomIcon(name: IconName): name is keyof typeof CUSTOM_ICON_PATHS {
  return name in CUSTOM_ICON_PATHS;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, color = 'text', size = 24 }: Props): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      {isCustomIcon(name) ? (
        <Svg width={size} height={size} viewBox="0 0 12 12">
          <Path d={CUSTOM_ICON_PATHS[name]} fill={resolveColor(color)} />
        </Svg>
      ) : (
        <FontIcon name={name} size={size} color={resolveColor(color)} style={{ includeFontPadding: false }} />
      )}
    </View>
  );
}
