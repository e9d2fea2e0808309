import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { SendButton } from '@/entities/aiRequest';
import { showActionMenu } from '@/shared/model';
import { Frame, Icon, IconButton, Pressable, Text } from '@/shared/ui';

import { GENERATE_COST, MAX_LOOP_COUNT } from '../../config/limits';
import { PICTURE_STYLE_OPTIONS } from '../../config/pictureStyles';
import { type NewPictureOptions, undoLoopEdit, updateDraft, useDraftStore } from '../../model/draftStore';
import { validateLayout } from '../../model/loopActions';

type Props = { errorMessage: string | null; onGenerate(options: NewPictureOptions): void };

/** The controls beside a `LayoutPage`. */
export function LayoutForm({ errorMessage, onGenerate }: Props): ReactElement {
  const { loops, style, undoStack } = useDraftStore();
  const styleLabel = PICTURE_STYLE_OPTIONS.find(option => option.style === style)?.label;

  function showStyleMenu(): void {
    showActionMenu({
      title: 'Style',
      items: PICTURE_STYLE_OPTIONS.map(option => ({
        label: option.label,
        icon: option.icon,
        isSelected: option.style === style,
        onPress: () => updateDraft({ style: option.style }),
      })),
    });
  }

  function generatePicture(): void {
    const regions = loops.map(({ name, points }) => ({ name, polygon: points }));
    onGenerate({ mode: 'layout', prompt: null, regions, style });
  }

  return (
    <View sx={{ gap: 'md' }}>
      <View sx={{ flexDirection: 'row', alignItems: 'center', gap: 'sm' }}>
        <Text variant="bodyMuted" aria-live="polite" sx={{ flex: 1 }}>
          {`${loops.length} of ${MAX_LOOP_COUNT} loops`}
        </Text>
        <Pressable aria-label={`Style: ${styleLabel}`} onPress={showStyleMenu}>
          <Frame
            fill="surfaceRaised"
            sx={{ flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 'xs', pl: 'md', pr: 'sm' }}
          >
            <Text>{styleLabel}</Text>
            <Icon name="chevron-down" />
          </Frame>
        </Pressable>
        <IconButton icon="undo" label="Undo" disabled={undoStack.length === 0} onPress={undoLoopEdit} />
      </View>
      <SendButton
        label="Generate"
        cost={GENERATE_COST}
        errorMessage={errorMessage}
        onValidate={validateLayout}
        onSend={generatePicture}
      />
    </View>
  );
}
