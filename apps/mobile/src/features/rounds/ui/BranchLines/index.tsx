import { View, type Sx } from 'dripsy';
import type { ReactElement } from 'react';

import type { BranchLine, RoundTreeRow } from '../../lib/layOutRoundTree';

const NODE_SIZE = 12;
const LINE_WIDTH = 4;
const MAX_LANE_WIDTH = 28;
/** Deeply nested branches share this width, so that their rows keep room for text. */
const MAX_INDENT = 56;

type Props = { row: RoundTreeRow; lastLane: number };

function getLineBox({ part, lane }: BranchLine, laneWidth: number): Sx {
  const left = lane * laneWidth + (NODE_SIZE - LINE_WIDTH) / 2;
  if (part === 'fork') return { left: left - laneWidth, top: 0, width: laneWidth + LINE_WIDTH, height: LINE_WIDTH };
  return { left, top: part === 'upper' ? 0 : '50%', width: LINE_WIDTH, height: '50%' };
}

/** One row's part of the diagram that shows which round came from which. */
export function BranchLines({ row, lastLane }: Props): ReactElement {
  const laneWidth = Math.min(MAX_LANE_WIDTH, Math.ceil(MAX_INDENT / lastLane));
  return (
    <View sx={{ width: row.lane * laneWidth + NODE_SIZE, alignItems: 'flex-end', justifyContent: 'center' }}>
      {row.lines.map(line => (
        <View
          key={`${line.part}-${line.lane}`}
          sx={{
            position: 'absolute',
            zIndex: line.isActive ? 1 : 0,
            bg: line.isActive ? 'primary' : 'border',
            ...getLineBox(line, laneWidth),
          }}
        />
      ))}
      <View sx={{ zIndex: 2, width: NODE_SIZE, height: NODE_SIZE, bg: row.isActive ? 'primary' : 'textMuted' }} />
    </View>
  );
}
