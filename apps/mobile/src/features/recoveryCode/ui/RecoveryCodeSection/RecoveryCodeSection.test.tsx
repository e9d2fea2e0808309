import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '@test/renderApp';

const OTHER_INSTALL_ID = '3f2b8c1e-7a4d-4e9b-b6c2-0d5f1a8e9c47';

async function submitCode(code) {
  fireEvent.changeText(screen.getByLabelText('Code from another device'), code);
  fireEvent.press(screen.getByRole('button', { name: 'Move credits here' }));
  await advanceTime(100);
}

it('shows the installId as the recovery code', async () => {
  const device = await renderApp({ url: '/settings' });

  expect(await screen.findByText(device.installId)).toBeOnTheScreen();
});

it("moves another install's purchased credits", async () => {
  const device = await renderApp({ url: '/settings' });
  device.server.setBalance(OTHER_INSTALL_ID, 12);

  await submitCode(OTHER_INSTALL_ID);

  expect(screen.getByText('10 credits moved to this device')).toBeOnTheScreen();
});

it('explains a code that the server does not know', async () => {
  await renderApp({ url: '/settings' });

  await submitCode(OTHER_INSTALL_ID);

  expect(screen.getByText(/We don't know that code/)).toBeOnTheScreen();
});

it('sends no malformed code', async () => {
  const device = await renderApp({ url: '/settings' });

  await submitCode('1234');

  expect(device.getRequests('/credits/transfer')).toEqual([]);
});
