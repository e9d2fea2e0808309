import { DripsyProvider } from 'dripsy';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AiRequestProvider } from '@/entities/aiRequest';
import { DrawingLibraryProvider } from '@/entities/drawing';
import { usePageFont } from '@/features/text';
import { colors, FONT_ASSETS, theme } from '@/shared/config';
import { OverlayHost } from '@/shared/ui';
import { ErrorScreen } from '@/widgets/ErrorScreen';

import { ServerProvider } from './ServerProvider';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };

export function AppShell(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isPageFontLoaded = usePageFont();
  const isReady = (areFontsLoaded || fontError !== null) && isPageFontLoaded;

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DripsyProvider theme={theme}>
          <ServerProvider>
            <DrawingLibraryProvider>
              <StatusBar style="light" />
              <AiRequestProvider>
                <OverlayHost>
                  <Stack screenOptions={SCREEN_OPTIONS} unstable_screenErrorBoundary={ErrorScreen} />
                </OverlayHost>
              </AiRequestProvider>
            </DrawingLibraryProvider>
          </ServerProvider>
        </DripsyProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
