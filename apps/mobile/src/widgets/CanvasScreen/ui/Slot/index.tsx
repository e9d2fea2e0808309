import { Fragment, useId, useLayoutEffect, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useCanvasScreen, useScreenState } from '../../model';
import type { SlotName } from '../../model/screenModel';

type Props = {
  /**
   * - `header` and `tray` replace the drawing controls.
   * - `stage` floats views over the visible part of the page.
   * - `page` adds Skia nodes in page pixels. React context does not reach them.
   */
  name: SlotName;
  children: ReactNode;
};

/** Renders `children` in another part of the Canvas screen while it is mounted. */
export function Slot({ name, children }: Props): null {
  const { store } = useCanvasScreen();
  const id = useId();

  useLayoutEffect(() => {
    const node = <Fragment key={id}>{children}</Fragment>;
    store.setState(({ slotEntries }) => ({ slotEntries: { ...slotEntries, [id]: { name, node } } }));
    return () => store.setState(({ slotEntries: { [id]: removedEntry, ...slotEntries } }) => ({ slotEntries }));
  }, [children, id, name, store]);

  return null;
}

export function useSlotNodes(name: SlotName): ReactNode[] {
  return useScreenState(
    useShallow(({ slotEntries }) =>
      Object.values(slotEntries).flatMap(entry => (entry.name === name ? [entry.node] : [])),
    ),
  );
}

export function useIsSlotFilled(name: SlotName): boolean {
  return useScreenState(({ slotEntries }) => Object.values(slotEntries).some(entry => entry.name === name));
}
