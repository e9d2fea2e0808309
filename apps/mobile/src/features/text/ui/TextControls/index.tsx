import { View } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';

import type { Size } from '@/engine/geometry';
import { Button, IconButton, SegmentedControl, Slider, Text } from '@/shared/ui';

import { changeStyle, getDefaultTextSize } from '../../lib/textChanges';
import type { TextEditor } from '../../model/useTextEditor';

const STYLE_OPTIONS = [
  { value: 'plain', label: 'Plain' },
  { value: 'bubble', label: 'Bubble' },
] as const;

/** Percentages of the page's default text size. */
const SIZE_RANGE = { min: 40, max: 340, step: 5 };

type Props = { editor: TextEditor; pageSize: Size; colorField: ReactNode };

/** The style, size and actions of the selected text. */
export function TextControls({ editor, pageSize, colorField }: Props): ReactElement | null {
  if (editor.selection === null) return null;
  const { item, draft } = editor.selection;
  const sizePerPercent = getDefaultTextSize(pageSize) / 100;

  return (
    <View sx={{ gap: 'xs' }}>
      <SegmentedControl
        label="Text style"
        options={STYLE_OPTIONS}
        value={draft.bubble ? 'bubble' : 'plain'}
        onChange={style => editor.commitItem(changeStyle(item, { bubble: style === 'bubble' }, pageSize))}
      />
      {colorField}
      <View sx={{ flexDirection: 'row', alignItems: 'center', gap: 'md' }}>
        <Text aria-hidden variant="bodyStrong">
          Size
        </Text>
        <Slider
          label="Text size"
          isLabelHidden
          {...SIZE_RANGE}
          value={Math.round(draft.size / sizePerPercent)}
          formatValue={percent => `${percent}%`}
          onChange={percent => editor.previewItem(changeStyle(item, { size: percent * sizePerPercent }, pageSize))}
          onChangeEnd={percent => editor.commitItem(changeStyle(item, { size: percent * sizePerPercent }, pageSize))}
          sx={{ flex: 1 }}
        />
      </View>
      <View sx={{ flexDirection: 'row', alignItems: 'center', gap: 'sm' }}>
        <IconButton icon="trash" label="Delete text" color="danger" onPress={editor.deleteItem} />
        <Button label="Edit" variant="secondary" size="small" onPress={editor.startTyping} sx={{ flex: 1 }} />
        <Button label="Done" variant="success" size="small" onPress={editor.clearSelection} sx={{ flex: 1 }} />
      </View>
    </View>
  );
}
