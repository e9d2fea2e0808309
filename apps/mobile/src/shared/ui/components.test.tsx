import { advanceTime, resizeWindow } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DripsyProvider } from 'dripsy';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { theme } from '@/shared/config';
import { useAppRouter } from '@/shared/lib';
import { runWithBusyOverlay, showDialog, showToast } from '@/shared/model';

import { Button, OverlayHost, Sheet, Slider, Text, useDockedSheetWidth } from '.';

let backListeners = [];

beforeEach(() => {
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.unshift(listener);
    return { remove: () => (backListeners = backListeners.filter(other => other !== listener)) };
  });
});

async function pressHardwareBack() {
  act(() => void backListeners.some(listener => listener()));
  await advanceTime(500);
}

function Layout() {
  return (
    <GestureHandlerRootView>
      <DripsyProvider theme={theme}>
        <OverlayHost>
          <Stack />
        </OverlayHost>
      </DripsyProvider>
    </GestureHandlerRootView>
  );
}

async function renderScreen(element, windowSize = { width: 390, height: 844 }) {
  resizeWindow(windowSize);
  renderRouter({ _layout: Layout, index: () => element, other: () => <Text>Other screen</Text> });
  await advanceTime(0);
}

describe('Button', () => {
  it('names its credit cost', async () => {
    await renderScreen(<Button label="Send" creditCost={3} />);

    expect(screen.getByRole('button')).toHaveAccessibleName('Send, 3 credits');
  });

  it('starts a busy task once for a double tap', async () => {
    const keepResult = jest.fn();
    await renderScreen(<Button label="Keep" onPress={() => void runWithBusyOverlay('Saving', keepResult)} />);
    const button = screen.getByRole('button');

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(500);

    expect(keepResult).toHaveBeenCalledTimes(1);
  });

  it('ignores a tap while loading', async () => {
    const onPress = jest.fn();
    await renderScreen(<Button label="Buy" isLoading onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('navigates once for a double tap', async () => {
    function Link() {
      const { push } = useAppRouter();
      return <Button label="Open" onPress={() => push('/other')} />;
    }
    await renderScreen(<Link />);
    const button = screen.getByRole('button');

    fireEvent.press(button);
    fireEvent.press(button);

    expect(screen.getAllByText('Other screen', { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe('Slider', () => {
  it.each([
    { actionName: 'increment', value: 0.2, expectedValue: 0.3 },
    { actionName: 'decrement', value: 0.2, expectedValue: 0.1 },
    { actionName: 'increment', value: 0.95, expectedValue: 1 },
  ])('moves from $value to $expectedValue on $actionName', async ({ actionName, value, expectedValue }) => {
    const onChange = jest.fn();
    await renderScreen(<Slider label="Opacity" min={0} max={1} step={0.05} value={value} onChange={onChange} />);

    fireEvent(screen.getByLabelText('Opacity'), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });
});

describe('Sheet', () => {
  function OpenSheet() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <Sheet isOpen={isOpen} title="Options" onClose={() => setIsOpen(false)}>
        <Text>Docked width: {useDockedSheetWidth()}</Text>
      </Sheet>
    );
  }

  it('closes on the back button', async () => {
    await renderScreen(<OpenSheet />);

    await pressHardwareBack();

    expect(screen.queryByText('Options', { includeHiddenElements: true })).toBeNull();
  });

  it('leaves the back button to a screen above it', async () => {
    await renderScreen(<OpenSheet />);
    act(() => router.push('/other'));

    await pressHardwareBack();

    expect(screen.queryByText('Other screen')).toBeNull();
    expect(screen.getByText('Options')).toBeOnTheScreen();
  });

  it.each([
    { width: 844, height: 390, expectedWidth: 348 },
    { width: 1180, height: 820, expectedWidth: 348 },
    { width: 390, height: 844, expectedWidth: 0 },
    { width: 422, height: 390, expectedWidth: 0 },
  ])('has a docked width of $expectedWidth at $width x $height', async ({ expectedWidth, ...windowSize }) => {
    await renderScreen(<OpenSheet />, windowSize);

    expect(screen.getByText(`Docked width: ${expectedWidth}`)).toBeOnTheScreen();
  });
});

describe('OverlayHost', () => {
  it('hides the screen from screen readers behind a dialog', async () => {
    await renderScreen(<Text>Content</Text>);

    act(() => showDialog({ title: 'Delete?', buttons: [{ label: 'Cancel' }] }));

    expect(screen.queryByText('Content')).toBeNull();
  });

  it('dismisses a dialog on the back button', async () => {
    await renderScreen(null);
    act(() => showDialog({ title: 'Delete?', buttons: [{ label: 'Cancel' }] }));

    await pressHardwareBack();

    expect(screen.queryByText('Delete?')).toBeNull();
  });

  it('shows a short toast for 2.5 seconds', async () => {
    await renderScreen(null);

    act(() => showToast('Saved'));

    await advanceTime(2499);
    expect(screen.getByRole('alert')).toHaveTextContent('Saved');
    await advanceTime(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows the busy overlay until its task fails', async () => {
    await renderScreen(null);
    const rejectAfterDelay = () => new Promise((_resolve, reject) => setTimeout(reject, 1000));

    act(() => void runWithBusyOverlay('Saving', rejectAfterDelay).catch(() => {}));

    await advanceTime(500);
    expect(screen.getByRole('progressbar', { name: 'Saving' })).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});
