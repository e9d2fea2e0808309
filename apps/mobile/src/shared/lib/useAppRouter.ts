import { router, useNavigation, type Href } from 'expo-router';
import { useMemo } from 'react';

type AppRouter = {
  push(href: Href): void;
  replace(href: Href): void;
  /** Opens the Gallery when a link left no screen to return to. */
  goBack(): void;
};

/** Navigation that ignores a double tap: the first tap takes the focus from the screen, so the second does nothing. */
export function useAppRouter(): AppRouter {
  const navigation = useNavigation();

  return useMemo(() => {
    function runIfFocused(navigate: () => void): void {
      if (navigation.isFocused()) {
        navigate();
      }
    }

    return {
      push: href => runIfFocused(() => router.push(href)),
      replace: href => runIfFocused(() => router.replace(href)),
      goBack: () => runIfFocused(() => (router.canGoBack() ? router.back() : router.replace('/'))),
    };
  }, [navigation]);
}
