import type { ReactElement } from 'react';

import type { Resource } from '@/shared/lib';
import { Button, Notice, Switch } from '@/shared/ui';

import type { Clip } from '../../lib/clipFiles';
import type { ClipTrayState } from '../../model/useClipTray';
import { ClipTray } from '../ClipTray';

type Props = { tray: ClipTrayState; clip: Clip; imageStatus: Resource<unknown>['status']; onPaste(): void };

export function PastePanel({ tray, clip, imageStatus, onPaste }: Props): ReactElement {
  return (
    <>
      <ClipTray clips={tray.clips} selectedId={clip.id} onSelect={tray.selectClip} />
      {imageStatus === 'failed' ? (
        <Notice tone="error" message="This clip can't be opened. Copy the part again." />
      ) : (
        <Switch
          label="Remove paper"
          description="Leave out the paper around it"
          value={clip.paperRemoved}
          onChange={paperRemoved => tray.setPaperRemoved(clip.id, paperRemoved)}
        />
      )}
      <Button
        label="Paste here"
        variant="success"
        haptic={null}
        disabled={imageStatus === 'failed'}
        isLoading={imageStatus === 'loading'}
        onPress={onPaste}
      />
    </>
  );
}
