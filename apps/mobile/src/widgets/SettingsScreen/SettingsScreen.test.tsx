import { advanceTime, renderApp, restartApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), selectionAsync: jest.fn(async () => {}) }));

const url = '/settings';

it.each([
  { role: 'switch', name: 'Pen-only drawing' },
  { role: 'radio', name: 'Left' },
])('keeps "$name" after a restart', async ({ role, name }) => {
  const device = await renderApp({ url });

  fireEvent.press(screen.getByRole(role, { name, checked: false }));
  await restartApp({ url, device });

  expect(screen.getByRole(role, { name })).toBeChecked();
});

it('plays no haptic after the press that turns haptics off', async () => {
  await renderApp({ url });
  selectionAsync.mockClear();

  fireEvent.press(screen.getByRole('switch', { name: 'Haptics' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Left' }));

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('repeats the AI consent notice', async () => {
  await renderApp({ url });

  expect(screen.getByText(/through our server to/)).toBeOnTheScreen();
});

it("describes this platform's backup", async () => {
  await renderApp({ url });

  const expectedText = Platform.OS === 'ios' ? /your own device backup/ : /left out of cloud backup/;
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("shows a font's license", async () => {
  await renderApp({ url });

  fireEvent.press(screen.getByRole('button', { name: 'Licenses' }));
  await advanceTime(0);
  fireEvent.press(screen.getByRole('button', { name: '@expo-google-fonts/rubik' }));

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});
