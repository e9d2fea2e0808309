import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { Hint, Notice } from '@/shared/ui';

import type { ExtractionStatus } from '../../model/useExtractedLines';

const NOTICE_WIDTH = 280;

type Props = { status: ExtractionStatus };

/** Shows `status` in the center of the stage while there are no extracted lines. */
export function ExtractionNotice({ status }: Props): ReactElement {
  const sx = { width: NOTICE_WIDTH };
  return (
    <View
      sx={{ position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' }}
    >
      {status === 'loading' && <Hint icon="search" message="Finding lines…" />}
      {status === 'empty' && <Notice message="No lines found. Turn up Detail or try another picture." sx={sx} />}
      {status === 'failed' && <Notice tone="error" message="Couldn't read this picture. Try another one." sx={sx} />}
    </View>
  );
}
