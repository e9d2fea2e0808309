import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { BRUSH_GROUPS, BRUSHES } from '@/engine/brushes';
import type { ToolId } from '@/engine/tools';
import type { DrawingSession } from '@/entities/drawing';
import { SegmentedControl, Slider } from '@/shared/ui';

import { formatPercent } from '../../lib/formatPercent';
import {
  getActiveBrush,
  getStrokeStyle,
  selectBrush,
  setSmoothing,
  updateBrushSettings,
  useToolStore,
} from '../../model/toolStore';
import { EraseAllButton } from '../EraseAllButton';
import { GapSlider } from '../GapSlider';
import { SettingsSheet, type SettingsSheetProps } from '../SettingsSheet';
import { SizeSlider } from '../SizeSlider';
import { StrokePreview } from '../StrokePreview';

const PERCENT_STEP = 0.05;

const TOOL_TITLES: Partial<Record<ToolId, string>> = { fill: 'Fill', eraseBackground: 'Erase background' };
const TOOL_DESCRIPTIONS: Partial<Record<ToolId, string>> = {
  erase: 'Erases lines and fill. The background stays.',
  fill: 'Colors under your lines. If it leaks, close bigger gaps.',
  stayInLines: 'Paints only inside the shape where you start.',
  eraseBackground: 'Erases the picture underneath. Your lines stay.',
};

type Props = SettingsSheetProps & { session: DrawingSession };

function BrushOptions({ viewScale }: { viewScale: number }): ReactElement {
  const brush = useToolStore(getActiveBrush);
  const opacity = useToolStore(state => getStrokeStyle(state).opacity);
  const smoothing = useToolStore(state => state.smoothing);
  const isStayInLines = useToolStore(state => state.activeTool === 'stayInLines');
  const variants = BRUSH_GROUPS.find(group => group.length > 1 && group.includes(brush));
  return (
    <>
      <StrokePreview viewScale={viewScale} />
      {variants && (
        <SegmentedControl
          label="Variant"
          options={variants.map(variant => ({ value: variant, label: BRUSHES[variant].label }))}
          value={brush}
          onChange={selectBrush}
        />
      )}
      <View>
        <SizeSlider />
        <Slider
          label="Opacity"
          value={opacity}
          min={PERCENT_STEP}
          max={1}
          step={PERCENT_STEP}
          formatValue={formatPercent}
          onChange={value => updateBrushSettings({ opacity: value })}
        />
        <Slider
          label="Smoothing"
          value={smoothing}
          min={0}
          max={1}
          step={PERCENT_STEP}
          formatValue={formatPercent}
          onChange={setSmoothing}
        />
        {isStayInLines && <GapSlider />}
      </View>
    </>
  );
}

export function ToolOptionsSheet({ session, viewport, isOpen, onClose }: Props): ReactElement {
  const activeTool = useToolStore(state => state.activeTool);
  const brush = useToolStore(getActiveBrush);
  return (
    <SettingsSheet
      viewport={viewport}
      isOpen={isOpen}
      onClose={onClose}
      title={TOOL_TITLES[activeTool] ?? BRUSHES[brush].label}
      subtitle={TOOL_DESCRIPTIONS[activeTool]}
      trayEnd="left"
    >
      {activeTool === 'fill' ? <GapSlider /> : <BrushOptions viewScale={viewport.getViewport().scale} />}
      {activeTool === 'eraseBackground' && <EraseAllButton session={session} onErased={onClose} />}
    </SettingsSheet>
  );
}
