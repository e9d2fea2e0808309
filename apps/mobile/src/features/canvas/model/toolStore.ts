import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { BRUSHES, DEFAULT_SMOOTHING, type BrushId, type StrokeStyle } from '@/engine/brushes';
import { DEFAULT_GAP_TOLERANCE } from '@/engine/fill';
import type { ToolId } from '@/engine/tools';

import { MAX_RECENT_COLOR_COUNT, PALETTE } from '../config/palette';
import { BRUSH_TOOLS } from '../config/tools';

/** Stay-in-lines and Erase background cover areas, so they start wider than the same brush in Draw. */
const AREA_TOOL_SIZE_FACTOR = 3;

type BrushSettings = Pick<StrokeStyle, 'size' | 'opacity'>;

type SettingsKey = `${ToolId}:${BrushId}`;

type ToolState = {
  activeTool: ToolId;
  /** The tool that the eyedropper returns to. */
  previousTool: ToolId;
  /** The brushes of Draw and Stay-in-lines, most recently chosen first. */
  recentBrushes: [BrushId, ...BrushId[]];
  color: string;
  recentColors: string[];
  brushSettings: Partial<Record<SettingsKey, BrushSettings>>;
  smoothing: number;
  gapTolerance: number;
};

const INITIAL_STATE: ToolState = {
  activeTool: 'draw',
  previousTool: 'draw',
  recentBrushes: ['pen'],
  color: PALETTE[0].color,
  recentColors: [],
  brushSettings: {},
  smoothing: DEFAULT_SMOOTHING,
  gapTolerance: DEFAULT_GAP_TOLERANCE,
};

export const useToolStore = create<ToolState>()(
  persist(() => INITIAL_STATE, {
    name: 'tools',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ activeTool, previousTool, ...settings }) => settings,
  }),
);

export function getActiveBrush({ activeTool, recentBrushes }: ToolState): BrushId {
  return activeTool === 'erase' || activeTool === 'eraseBackground' ? 'eraser' : recentBrushes[0];
}

/** A tool without a brush shows the settings of Draw. */
function getSettingsKey(state: ToolState): SettingsKey {
  return `${BRUSH_TOOLS.includes(state.activeTool) ? state.activeTool : 'draw'}:${getActiveBrush(state)}`;
}

/** Returns the active brush with the size and opacity that the active tool last used for it. */
export function getStrokeStyle(state: ToolState): StrokeStyle {
  const { activeTool, brushSettings, color } = state;
  const brush = getActiveBrush(state);
  const { defaultSize, defaultOpacity, maxSize } = BRUSHES[brush];
  const sizeFactor = activeTool === 'stayInLines' || activeTool === 'eraseBackground' ? AREA_TOOL_SIZE_FACTOR : 1;
  const defaults = { size: Math.min(maxSize, defaultSize * sizeFactor), opacity: defaultOpacity };
  return { brush, color, ...(brushSettings[getSettingsKey(state)] ?? defaults) };
}

export function selectTool(tool: ToolId): void {
  useToolStore.setState(({ activeTool }) =>
    activeTool === tool ? {} : { activeTool: tool, previousTool: activeTool },
  );
}

/** Sets `activeTool` to `erase` for the eraser. Any other `brush` keeps `stayInLines` and otherwise sets `draw`. */
export function selectBrush(brush: BrushId): void {
  if (brush === 'eraser') {
    selectTool('erase');
    return;
  }
  const { activeTool, recentBrushes } = useToolStore.getState();
  useToolStore.setState({ recentBrushes: [brush, ...recentBrushes.filter(other => other !== brush)] });
  if (activeTool !== 'stayInLines') selectTool('draw');
}

/** Also sets `activeTool` to `draw` when the current tool ignores `color`. */
export function selectColor(color: string): void {
  useToolStore.setState(({ activeTool, previousTool }) => {
    const tool = activeTool === 'eyedropper' ? previousTool : activeTool;
    const usesColor = tool === 'fill' || tool === 'text' || tool === 'stayInLines';
    return { color, activeTool: usesColor ? tool : 'draw' };
  });
}

export function addRecentColor(color: string): void {
  useToolStore.setState(({ recentColors }) => ({
    recentColors: [color, ...recentColors.filter(other => other !== color)].slice(0, MAX_RECENT_COLOR_COUNT),
  }));
}

export function updateBrushSettings(changes: Partial<BrushSettings>): void {
  useToolStore.setState(state => {
    const { size, opacity } = getStrokeStyle(state);
    return { brushSettings: { ...state.brushSettings, [getSettingsKey(state)]: { size, opacity, ...changes } } };
  });
}

export function setSmoothing(smoothing: number): void {
  useToolStore.setState({ smoothing });
}

export function setGapTolerance(gapTolerance: number): void {
  useToolStore.setState({ gapTolerance });
}
