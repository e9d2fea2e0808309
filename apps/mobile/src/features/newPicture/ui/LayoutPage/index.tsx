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

/** In points. A narrower page has room for only one short text. */
const FULL_HINT_MIN_PAGE_WIDTH = 220;

type Props = { pageSize: Size };

function EmptyPageHint({ isCompact }: { isCompact: boolean }): ReactElement {
  return (
    <View sx={{ flex: 1, alignItems: 'center', justifyContent: 'center', gap: 'xs', p: 'sm' }}>
      <Icon name="lasso" color="primary" size={isCompact ? 24 : 48} />
      <Text variant={isCompact ? 'captionStrong' : 'heading'} sx={{ color: 'onLight', textAlign: 'center' }}>
        Draw a loop for each thing
      </Text>
      {!isCompact && (
        <Text variant="caption" sx={{ color: 'border', textAlign: 'center' }}>
          Name it, and AI draws it right there.
        </Text>
      )}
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
          {loops.length === 0 && <EmptyPageHint isCompact={pageSize.width * scale < FULL_HINT_MIN_PAGE_WIDTH} />}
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
