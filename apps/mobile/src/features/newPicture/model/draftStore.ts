import type { PictureStyle } from '@scribloop/api';
import { create } from 'zustand';

import type { NewPictureInput } from '@/entities/aiRequest';

import { convertRegionsToLoops, type Loop } from '../lib/loops';

/** What a form contributes to a request. */
export type NewPictureOptions = Pick<NewPictureInput, 'mode' | 'prompt' | 'regions' | 'style'>;

type Draft = {
  sentence: string;
  style: PictureStyle;
  loops: Loop[];
  /** Earlier values of `loops`, oldest first. */
  undoStack: Loop[][];
};

const EMPTY_DRAFT: Draft = { sentence: '', style: 'simple', loops: [], undoStack: [] };

/** A module-level store, so that the input persists across navigation, a failed request and Discard. */
export const useDraftStore = create<Draft>(() => EMPTY_DRAFT);

export function updateDraft(changes: Partial<Pick<Draft, 'sentence' | 'style'>>): void {
  useDraftStore.setState(changes);
}

export function resetDraft(): void {
  useDraftStore.setState(EMPTY_DRAFT);
}

/** Fills the form that sent a stored request. */
export function restoreDraft({ prompt, regions, style }: NewPictureOptions): void {
  useDraftStore.setState(draft => ({
    sentence: prompt ?? draft.sentence,
    style: style ?? draft.style,
    loops: regions === null ? draft.loops : convertRegionsToLoops(regions),
  }));
}

function commitLoops(changeLoops: (loops: Loop[]) => Loop[]): void {
  useDraftStore.setState(({ loops, undoStack }) => ({ loops: changeLoops(loops), undoStack: [...undoStack, loops] }));
}

function replaceLoop(loops: Loop[], loop: Loop): Loop[] {
  return loops.map(other => (other.id === loop.id ? loop : other));
}

/** Adds `loop`, or replaces the one with its id. */
export function saveLoop(loop: Loop): void {
  commitLoops(loops => (loops.some(({ id }) => id === loop.id) ? replaceLoop(loops, loop) : [...loops, loop]));
}

/** A loop's first name shares the undo step that drew it. */
export function renameLoop(loop: Loop, name: string): void {
  if (loop.name === '') {
    useDraftStore.setState(({ loops }) => ({ loops: replaceLoop(loops, { ...loop, name }) }));
  } else {
    saveLoop({ ...loop, name });
  }
}

export function deleteLoop(loop: Loop): void {
  commitLoops(loops => loops.filter(({ id }) => id !== loop.id));
}

export function undoLoopEdit(): void {
  useDraftStore.setState(({ loops, undoStack }) => ({
    loops: undoStack.at(-1) ?? loops,
    undoStack: undoStack.slice(0, -1),
  }));
}
