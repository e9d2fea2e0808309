import { useEffect, useLayoutEffect, useMemo, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '@/engine/geometry';
import type { CanvasEditor } from '@/engine/tools';

import { createCanvasGesture } from '../../lib/createCanvasGesture';
import { RulerOverlay } from '../RulerOverlay';

type Props = {
  editor: CanvasEditor;
  pageSize: Size;
  /** The ancestor that `PageRenderer` covers. */
  containerRef: RefObject<View | null>;
  /** Controls that float over the page. */
  children: ReactNode;
};

/** Fills the space between the toolbars, takes the pointer input there and tells the editor where that space is. */
export function InputStage({ editor, pageSize, containerRef, children }: Props): ReactElement {
  const stageRef = useRef<View>(null);
  const gesture = useMemo(() => createCanvasGesture(editor.input), [editor]);

  function measureStage(): void {
    if (containerRef.current === null) return;
    stageRef.current?.measureLayout(containerRef.current, (x, y, width, height) => {
      // A screen that another one covers can report an empty layout.
      if (width > 0 && height > 0) editor.viewport.setStage({ x, y, width, height });
    });
  }

  // `onLayout` misses a move of an ancestor, such as the swap of the left-handed layout.
  useLayoutEffect(measureStage);
  useEffect(() => () => editor.input.handleCancel(), [editor]);

  return (
    <View ref={stageRef} onLayout={measureStage} style={styles.stage}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Drawing page, ${pageSize.width} by ${pageSize.height} pixels`}
          style={styles.inputArea}
        />
      </GestureDetector>
      <RulerOverlay editor={editor} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  inputArea: { position: 'absolute', inset: 0 },
});
