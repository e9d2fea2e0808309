import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { traceSprite, type SpriteName } from '@/shared/lib';

type Props = {
  name: SpriteName;
  /** Points per sprite pixel. Integers keep the edges sharp. */
  scale: number;
};

export function Sprite({ name, scale }: Props): ReactElement {
  const { columnCount, rowCount, paths } = useMemo(() => traceSprite(name), [name]);

  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Svg width={columnCount * scale} height={rowCount * scale} viewBox={`0 0 ${columnCount} ${rowCount}`}>
        {paths.map(({ color, data }) => (
          <Path key={color} d={data} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
