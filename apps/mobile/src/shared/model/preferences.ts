import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Preferences = {
  /** Only a stylus draws; fingers move the page. */
  isPenOnly: boolean;
  /** Set by the first stylus touch, so that later ones leave `isPenOnly` as the user chose it. */
  hasUsedStylus: boolean;
  handedness: 'right' | 'left';
  isHapticsEnabled: boolean;
  seenHints: string[];
};

const DEFAULT_PREFERENCES: Preferences = {
  isPenOnly: false,
  hasUsedStylus: false,
  handedness: 'right',
  isHapticsEnabled: true,
  seenHints: [],
};

export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, { name: 'preferences', storage: createJSONStorage(() => AsyncStorage) }),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}

export function useHasSeenHint(hintName: string): boolean {
  return usePreferences(({ seenHints }) => seenHints.includes(hintName));
}

export function markHintSeen(hintName: string): void {
  const { seenHints } = usePreferences.getState();
  if (!seenHints.includes(hintName)) {
    updatePreferences({ seenHints: [...seenHints, hintName] });
  }
}
