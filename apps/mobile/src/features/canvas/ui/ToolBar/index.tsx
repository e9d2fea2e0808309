import { View } from 'dripsy';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { RulerController } from '@/engine/ruler';
import type { ToolId } from '@/engine/tools';
import type { IconName } from '@/shared/config';
import { ToolButton } from '@/shared/ui';

import { selectTool, useToolStore } from '../../model/toolStore';

const TOOL_BUTTONS: readonly { tool: ToolId; label: string; icon: IconName; hasOptions: boolean }[] = [
  { tool: 'draw', label: 'Draw', icon: 'pencil', hasOptions: true },
  { tool: 'fill', label: 'Fill', icon: 'bucket', hasOptions: true },
  { tool: 'lasso', label: 'Lasso', icon: 'lasso', hasOptions: false },
  { tool: 'text', label: 'Text', icon: 'message-text', hasOptions: false },
  { tool: 'stayInLines', label: 'In lines', icon: 'shapes', hasOptions: true },
];

type Props = {
  direction: 'row' | 'column';
  ruler: RulerController;
  onOpenOptions(): void;
  onMorePress(): void;
};

export function ToolBar({ direction, ruler, onOpenOptions, onMorePress }: Props): ReactElement {
  const activeTool = useToolStore(state => state.activeTool);
  const isRulerVisible = useStore(ruler.store, state => state.ruler !== null);
  const buttonSx = direction === 'row' ? { flex: 1 } : { width: 56, minHeight: 56 };
  return (
    <View role="toolbar" aria-label="Tools" sx={{ flexDirection: direction }}>
      {TOOL_BUTTONS.map(({ tool, label, icon, hasOptions }) => (
        <ToolButton
          key={tool}
          icon={icon}
          label={label}
          isSelected={tool === (activeTool === 'erase' ? 'draw' : activeTool)}
          onPress={() => (tool === activeTool && hasOptions ? onOpenOptions() : selectTool(tool))}
          sx={buttonSx}
        />
      ))}
      <ToolButton
        icon="ruler"
        label="Ruler"
        isSelected={isRulerVisible}
        onPress={() => ruler.toggleVisibility()}
        sx={buttonSx}
      />
      <ToolButton
        icon="more-horizontal"
        label="More"
        isSelected={activeTool === 'eraseBackground' || activeTool === 'eyedropper'}
        onPress={() => onMorePress()}
        sx={buttonSx}
      />
    </View>
  );
}
