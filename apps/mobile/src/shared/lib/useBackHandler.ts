import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Replaces Android's back action with `onBack` while `isEnabled` is true and the screen is focused. The handler that
 * was enabled last has priority.
 */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const navigation = useNavigation();

  const handleBackPress = useEffectEvent((): boolean => {
    if (!navigation.isFocused()) {
      return false;
    }
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
