import { useState } from 'react';

import type { Point } from '@/engine/geometry';
import { findTextItemAt, type TextItem } from '@/engine/text';
import type { DrawingSession } from '@/entities/drawing';
import { createId } from '@/shared/lib';

import { changeText, createTextItem, getDefaultTextSize } from '../lib/textChanges';

/** Marks the position on the page while the field is empty. It is never saved. */
const PLACEHOLDER_TEXT = 'Your text';
/** In default font sizes. */
const TAP_TOLERANCE = 0.5;

type TextSelection = {
  /** The item before the change in progress. Each step of a drag or of typing is computed from it. */
  item: TextItem;
  /** The item as the page shows it. */
  draft: TextItem;
};

export type TextEditor = {
  selection: TextSelection | null;
  isTyping: boolean;
  typedText: string;
  /** Selects the item at `point`. Elsewhere it clears the selection or, without one, starts an item in `color`. */
  selectItemAt(point: Point, color: string): void;
  clearSelection(): void;
  /** Shows `draft` without saving it. */
  previewItem(draft: TextItem): void;
  /** Saves `item` as one undo step. */
  commitItem(item: TextItem): void;
  deleteItem(): void;
  startTyping(): void;
  changeTypedText(text: string): void;
  /** Saves the typed text, or removes the item when there is none. */
  finishTyping(): void;
};

export function useTextEditor(session: DrawingSession): TextEditor {
  const [selection, setSelection] = useState<TextSelection | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const [typedText, setTypedText] = useState('');
  const pageSize = session.store.getState().layers.size;

  function findSavedItem(): TextItem | undefined {
    return session.store.getState().layers.textItems.find(({ id }) => id === selection?.item.id);
  }

  function clearSelection(): void {
    setSelection(null);
  }

  function startTyping(): void {
    setTypedText(selection?.item.text ?? '');
    setIsTyping(true);
  }

  function selectItemAt(point: Point, color: string): void {
    if (isTyping) return;
    const { textItems, visibility } = session.store.getState().layers;
    const tolerance = TAP_TOLERANCE * getDefaultTextSize(pageSize);
    const tappedItem = visibility.text ? findTextItemAt(textItems, point, tolerance) : undefined;
    if (tappedItem !== undefined) {
      setSelection({ item: tappedItem, draft: tappedItem });
    } else if (selection !== null) {
      clearSelection();
    } else {
      const item = createTextItem({ id: createId(), text: PLACEHOLDER_TEXT, color, center: point }, pageSize);
      setSelection({ item, draft: item });
      startTyping();
    }
  }

  function previewItem(draft: TextItem): void {
    setSelection(current => current && { ...current, draft });
  }

  function commitItem(item: TextItem): void {
    if (JSON.stringify(item) !== JSON.stringify(findSavedItem())) void session.commitEdit({ type: 'setText', item });
    setSelection({ item, draft: item });
  }

  function deleteItem(): void {
    const savedItem = findSavedItem();
    if (savedItem !== undefined) void session.commitEdit({ type: 'deleteText', id: savedItem.id });
    clearSelection();
  }

  function changeTypedText(text: string): void {
    // iOS can apply a pending autocorrection as the field loses focus, after the text was saved.
    if (!isTyping || selection === null) return;
    setTypedText(text);
    previewItem(changeText(selection.item, text.trim() || PLACEHOLDER_TEXT, pageSize));
  }

  function finishTyping(): void {
    setIsTyping(false);
    if (typedText.trim() === '') deleteItem();
    else if (selection !== null) commitItem(selection.draft);
  }

  return {
    selection,
    isTyping,
    typedText,
    selectItemAt,
    clearSelection,
    previewItem,
    commitItem,
    deleteItem,
    startTyping,
    changeTypedText,
    finishTyping,
  };
}
