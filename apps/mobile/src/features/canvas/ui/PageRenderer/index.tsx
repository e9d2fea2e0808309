import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import type { Polygon } from '@/engine/geometry';
import { drawRuler } from '@/engine/ruler';
import type { CanvasEditor } from '@/engine/tools';
import type { DrawingSession } from '@/entities/drawing';

import { useRecordedPicture, type PictureSource } from '../../model/useRecordedPicture';
import { useSceneCleanup } from '../../model/useSceneCleanup';
import { useWindowViewport } from '../../model/useWindowViewport';
import { SelectionOutline } from '../SelectionOutline';

type Props = {
  editor: CanvasEditor;
  session: DrawingSession;
  selection: Polygon | null;
  dimsOutsideSelection: boolean;
  /** Skia nodes in page pixels. */
  children?: ReactNode;
};

function createPageSource(editor: CanvasEditor, session: DrawingSession): PictureSource {
  return {
    draw: canvas => editor.drawFrame(canvas),
    subscribe: onChange => [
      editor.subscribe(({ type }) => type === 'frameChanged' && onChange()),
      session.store.subscribe((state, previousState) => state.layers !== previousState.layers && onChange()),
    ],
  };
}

function createRulerSource(editor: CanvasEditor): PictureSource {
  return {
    draw: canvas => {
      const ruler = editor.ruler.getRuler();
      const { stage } = editor.viewport.store.getState();
      if (ruler !== null && stage !== null) drawRuler(canvas, ruler, stage);
    },
    subscribe: onChange => [editor.ruler.store.subscribe(onChange)],
  };
}

/**
 * Shows the page. It covers the window behind the toolbars, so that their changes move the page without resizing the
 * GPU surface. `InputStage` takes the input.
 */
export function PageRenderer({ editor, session, selection, dimsOutsideSelection, children }: Props): ReactElement {
  const pagePicture = useRecordedPicture(useMemo(() => createPageSource(editor, session), [editor, session]));
  const rulerPicture = useRecordedPicture(useMemo(() => createRulerSource(editor), [editor]));
  const viewport = useWindowViewport(editor.viewport);
  const transform = useDerivedValue(() => {
    const { x, y, scale, rotation } = viewport.get();
    return [{ translateX: x }, { translateY: y }, { rotate: rotation }, { scale }];
  });

  useSceneCleanup();

  return (
    <View aria-hidden style={styles.container}>
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Group transform={transform}>
          <Picture picture={pagePicture} />
          {children}
          {selection && (
            <SelectionOutline
              selection={selection}
              viewport={viewport}
              dimmedPageSize={dimsOutsideSelection ? session.store.getState().layers.size : null}
            />
          )}
        </Group>
        <Picture picture={rulerPicture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
