import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { showDialog } from '@/shared/model';
import { Sprite } from '@/shared/ui';

import { useDrawingActions } from '../../model/useDrawingActions';
import { Card } from '../Card';

const MESSAGES = {
  damaged: {
    title: 'Damaged drawing',
    caption: "Can't be opened",
    explanation:
      "Scribloop can't read this drawing's files, and has left them as they are. Your other drawings are safe.",
  },
  newerVersion: {
    title: 'Newer drawing',
    caption: 'Update to open it',
    explanation: "A newer version of Scribloop saved this drawing. It hasn't been changed. Update the app to open it.",
  },
};

type Props = { drawingId: string; cause: keyof typeof MESSAGES; width: number };

export function UnreadableCard({ drawingId, cause, width }: Props): ReactElement {
  const { confirmDeletion } = useDrawingActions();
  const { title, caption, explanation } = MESSAGES[cause];

  function showExplanation(): void {
    showDialog({
      title,
      message: explanation,
      buttons: [
        { label: 'Delete', onPress: () => confirmDeletion(drawingId, 'Delete this drawing?') },
        { label: 'Leave it', variant: 'primary' },
      ],
    });
  }

  return (
    <Card width={width} title={title} caption={caption} onPress={showExplanation}>
      <View sx={{ flex: 1, alignItems: 'center', justifyContent: 'center', bg: 'surface' }}>
        <Sprite name="mascotSad" scale={4} />
      </View>
    </Card>
  );
}
