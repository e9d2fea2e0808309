import { View } from 'dripsy';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { changeLayers, drawLayers, type LayerKind } from '@/engine/layers';
import type { CanvasEditor, ToolId } from '@/engine/tools';
import type { DrawingSession } from '@/entities/drawing';
import { Frame, Icon, Pressable, Slider, Text } from '@/shared/ui';

import { formatPercent } from '../../lib/formatPercent';
import { useToolStore } from '../../model/toolStore';

const OPACITY_STEP = 0.05;

/** A row is highlighted while one of its `tools` is active. */
type LayerRowConfig = { kind: LayerKind; label: string; tools: readonly ToolId[] };

/** Top to bottom. */
const LAYER_ROWS: readonly LayerRowConfig[] = [
  { kind: 'text', label: 'Text', tools: ['text'] },
  { kind: 'strokes', label: 'Lines', tools: ['draw', 'erase'] },
  { kind: 'fill', label: 'Fill', tools: ['fill', 'stayInLines', 'erase'] },
  { kind: 'background', label: 'Background', tools: ['eraseBackground'] },
];

type Props = { session: DrawingSession; editor: CanvasEditor };
type RowProps = LayerRowConfig & { session: DrawingSession };

function LayerRow({ session, kind, label, tools }: RowProps): ReactElement {
  const isVisible = useStore(session.store, state => state.layers.visibility[kind]);
  const isToolTarget = useToolStore(state => tools.includes(state.activeTool));
  const color = isVisible ? 'text' : 'textMuted';
  return (
    <Pressable
      role="switch"
      aria-label={`${label} layer`}
      aria-checked={isVisible}
      haptic="select"
      onPress={() => void session.commitEdit({ type: 'setLayerVisibility', kind, visible: !isVisible })}
      sx={{ flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }}
    >
      {isToolTarget && (
        <Frame fill="surfaceRaised" sx={{ position: 'absolute', top: 1, bottom: 1, left: -8, right: -8 }} />
      )}
      <Text sx={{ color }}>{label}</Text>
      <Icon name={isVisible ? 'eye' : 'eye-off'} color={color} />
    </Pressable>
  );
}

/** Previews the opacity during a drag and commits it at the end, as one undo step. */
function BackgroundOpacitySlider({ session, editor }: Props): ReactElement {
  const savedOpacity = useStore(session.store, state => state.layers.backgroundOpacity);
  const [draftOpacity, setDraftOpacity] = useState<number | null>(null);

  useEffect(() => {
    if (draftOpacity === null) return undefined;
    return editor.showPreview(canvas =>
      drawLayers(canvas, changeLayers(session.store.getState().layers, { backgroundOpacity: draftOpacity })),
    );
  }, [draftOpacity, editor, session]);

  function commitOpacity(opacity: number): void {
    if (opacity !== savedOpacity) void session.commitEdit({ type: 'setBackgroundOpacity', opacity });
    setDraftOpacity(null);
  }

  return (
    <Slider
      label="Background opacity"
      value={draftOpacity ?? savedOpacity}
      min={OPACITY_STEP}
      max={1}
      step={OPACITY_STEP}
      formatValue={formatPercent}
      onChange={setDraftOpacity}
      onChangeEnd={commitOpacity}
      sx={{ mt: 'sm' }}
    />
  );
}

export function LayerList({ session, editor }: Props): ReactElement {
  const hasVisibleBackground = useStore(
    session.store,
    ({ layers }) => layers.images.background !== null && layers.visibility.background,
  );
  return (
    <View>
      {LAYER_ROWS.map(row => (
        <LayerRow key={row.kind} session={session} {...row} />
      ))}
      {hasVisibleBackground && <BackgroundOpacitySlider session={session} editor={editor} />}
    </View>
  );
}
