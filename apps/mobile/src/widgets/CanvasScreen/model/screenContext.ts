import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ScreenModel, ScreenState } from './screenModel';

export const ScreenContext = createContext<ScreenModel | null>(null);

export function useCanvasScreen(): ScreenModel {
  const model = use(ScreenContext);
  if (model === null) {
    throw new Error('useCanvasScreen must be called inside ScreenContext');
  }
  return model;
}

export function useScreenState<Value>(selector: (state: ScreenState) => Value): Value {
  return useStore(useCanvasScreen().store, selector);
}

export function useIsReadOnly(): boolean {
  return useScreenState(state => state.mode !== 'draw');
}
