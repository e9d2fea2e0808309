import { View } from 'dripsy';
import { type ReactElement, useState } from 'react';

import type { Size } from '@/engine/geometry';
import { Icon, Text } from '@/shared/ui';

import { getLabelCenter } from '../../lib/labelPositions';
import type { Loop } from '../../lib/loops';
import { useDraftStore } from '../../model/draftStore';
import { FittedPage } from '../FittedPage';
import { LoopOutlines } from '../LoopOutlines';
import { LineInput } from './LineInput';
import { LoopLabel } from './LoopLabel';

type Props = { pageSize: Size };

function EmptyPageHint(): ReactElement {
  return (
    <View sx={{ flex: 1, alignItems: 'center', justifyContent: 'center', gap: 'sm', p: 'lg' }}>
      <Icon name="lasso" color="primary" size={48} />
      <Text variant="heading" sx={{ color: 'onLight', textAlign: 'center' }}>
        Draw a loop for each thing
      </Text>
      <Text variant="caption" sx={{ color: 'border', textAlign: 'center' }}>
        Name it, and AI draws it right there.
      </Text>
    </View>
  );
}

export function LayoutPage({ pageSize }: Props): ReactElement {
  const loops = useDraftStore(draft => draft.loops);
  const [draggedLoop, setDraggedLoop] = useState<Loop | null>(null);
  const getVisibleLoop = (loop: Loop): Loop => (loop.id === draggedLoop?.id ? draggedLoop : loop);
  const visibleLoops = loops.map(getVisibleLoop);

  return (
    <FittedPage pageSize={pageSize}>
      {scale => (
        <>
          {loops.length === 0 && <EmptyPageHint />}
          <LoopOutlines loops={visibleLoops} pageSize={pageSize} />
          <LineInput pageSize={pageSize} scale={scale} />
          {loops.map(loop => (
            <LoopLabel
              key={loop.id}
              loop={loop}
              center={getLabelCenter(getVisibleLoop(loop), visibleLoops)}
              pageSize={pageSize}
              scale={scale}
              onDragChange={setDraggedLoop}
            />
          ))}
        </>
      )}
    </FittedPage>
  );
}
